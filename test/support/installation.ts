import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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
