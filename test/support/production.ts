import { execa } from 'execa';

/** The built server as a process of its own, once it listens. If it refuses to start, this throws. */
export async function startProduction(env: Record<string, string>) {
  const server = execa({
    env: { ...env, LOG_LEVEL: 'info' },
    reject: false,
    buffer: { stdout: false },
  })`node apps/api/dist/main.js`;
  const listening = new Promise((resolve) =>
    server.stdout.on('data', (lines) => String(lines).includes('is listening') && resolve(null)),
  );
  if (await Promise.race([listening, server])) throw new Error((await server).stderr);

  return {
    pid: server.pid,
    log: server.stdout,
    /** Null while it runs, and after a signal has ended it. */
    exitCode: () => server.exitCode,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      server.kill(signal);
      return (await server).exitCode;
    },
  };
}
