import type { MessagePort } from 'node:worker_threads';
import type { Problem, Solution } from '@drumbun/optimiser/problem';
import { solve } from '@drumbun/optimiser/solve';

export interface SolverTask {
  problem: Problem;
  progress: MessagePort;
}

export default function run({ problem, progress }: SolverTask): Solution {
  return solve(problem, (share) => progress.postMessage(share));
}
