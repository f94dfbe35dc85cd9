import { availableParallelism } from 'node:os';
import { MessageChannel } from 'node:worker_threads';
import type { Problem, Solution } from '@drumbun/optimiser/problem';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { workerPool, type Threads } from '../../../common/worker-pool.ts';
import type { SolverTask } from './solver.worker.ts';

interface SolveOptions {
  /** Aborting rejects with an `AbortError`, whether the problem is waiting or being solved. */
  signal?: AbortSignal;
  /** Hears the share of the work done, between 0 and 1. */
  onProgress?: (share: number) => void;
}

const solverPool = (threads: Threads) =>
  workerPool<SolverTask, Solution>('solver.worker', import.meta.url, threads);

@Injectable()
export class SolverService implements OnApplicationShutdown {
  private readonly routePool = solverPool({ maxThreads: 2, staysWarm: true });
  // Fleet plans take seconds, so they queue apart and leave most cores to everything else.
  private readonly fleetPool = solverPool({ maxThreads: Math.ceil(availableParallelism() / 3) });

  async solve(problem: Problem, { signal, onProgress }: SolveOptions = {}): Promise<Solution> {
    const pool = problem.vans.length > 1 ? this.fleetPool : this.routePool;
    const { port1: listener, port2: progress } = new MessageChannel();
    if (onProgress) listener.on('message', onProgress);
    try {
      return await pool.run({ problem, progress }, { signal, transferList: [progress] });
    } finally {
      listener.removeAllListeners('message').close();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.routePool.destroy(), this.fleetPool.destroy()]);
  }
}
