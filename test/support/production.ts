import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase, siblingDatabase } from '../../dev/database.ts';

/** Settings for a server on a free port, with an empty database and folder of its own. */
export async function emptyInstallation() {
  const PORT = String(await getPort());
  const env = {
    DATABASE_URL: siblingDatabase(`drumbun_test_${randomBytes(6).toString('hex')}`),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    DATA_DIR: await mkdtemp(join(tmpdir(), 'drumbun-')),
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    PORT,
  };
  await ensureDatabase(env.DATABASE_URL);
  return {
    env,
    remove: () =>
      Promise.all([dropDatabase(env.DATABASE_URL), rm(env.DATA_DIR, { recursive: true })]),
  };
}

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
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      server.kill(signal);
      return (await server).exitCode;
    },
  };
}
