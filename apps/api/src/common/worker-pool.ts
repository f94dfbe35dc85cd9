import { extname } from 'node:path';
import { Piscina } from 'piscina';

const IDLE_MS = 5 * 60_000;

export interface Threads {
  /** Each holds its own heap, and its own copy of whatever the module loads. */
  maxThreads: number;
  /** For work that someone always waits on: a thread is quick only once it is warm. */
  staysWarm?: boolean;
}

/**
 * Threads running the module `name` (no extension) that lies beside the caller. They inherit
 * Node's flags, so they load source or built code just as the caller was loaded.
 */
export function workerPool<Task, Result>(
  name: string,
  callerUrl: string,
  { maxThreads, staysWarm }: Threads = { maxThreads: 1 },
) {
  return new Piscina<Task, Result>({
    filename: new URL(name + extname(callerUrl), callerUrl).href,
    env: { ...process.env } as Record<string, string>,
    minThreads: 0,
    maxThreads,
    idleTimeout: staysWarm ? Infinity : IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
}
