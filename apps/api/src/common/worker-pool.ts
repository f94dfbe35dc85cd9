import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';

/**
 * Threads running the module `name` (no extension) that lies beside the caller. They inherit
 * Node's flags, so they load source or built code just as the caller was loaded.
 */
export function workerPool<Task, Result>(
  name: string,
  callerUrl: string,
  maxThreads = Math.min(4, availableParallelism()),
) {
  return new Piscina<Task, Result>({
    filename: new URL(name + extname(callerUrl), callerUrl).href,
    env: { ...process.env } as Record<string, string>,
    minThreads: 0,
    maxThreads,
    // A thread is quick only once it is warm.
    idleTimeout: Infinity,
  });
}
