import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Ports } from '@drumbun/api/common/common.module';
import { Config } from '@drumbun/api/common/config';
import { connect } from '@drumbun/api/common/database/open-database';
import { Jobs } from '@drumbun/api/common/jobs';
import { createServer } from '@drumbun/api/create-server';
import { realPorts } from '@drumbun/api/real-ports';
import { Logger, runOnce } from 'graphile-worker';
import { dropDatabase, ensureDatabase, siblingDatabase } from '../../dev/database.ts';
import { MovableClock } from '../../dev/stand-ins/movable-clock.ts';
import { Outbox } from '../../dev/stand-ins/outbox.ts';

interface Options {
  env?: Record<string, string>;
  ports?: Partial<Ports>;
  beforeListen?(app: Awaited<ReturnType<typeof createServer>>, outbox: Outbox): void;
}

/** The real server on a throw-away database. Jobs run only when a test says so. */
export async function startServer({ env, ports, beforeListen }: Options = {}) {
  const variables = {
    DATABASE_URL: siblingDatabase(`drumbun_test_${randomBytes(6).toString('hex')}`),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://drumbun.test',
    DATA_DIR: await mkdtemp(join(tmpdir(), 'drumbun-')),
    LOG_LEVEL: 'error',
    PORT: '0',
    ...env,
  };
  const connectionString = variables.DATABASE_URL;
  await ensureDatabase(connectionString);

  const config = new Config(variables);
  const clock = new MovableClock();
  const outbox = new Outbox();
  const app = await createServer(config, {
    ...realPorts(config),
    clock,
    sender: outbox,
    ...ports,
  });
  beforeListen?.(app, outbox);
  await app.listen(config.env.PORT, '127.0.0.1');
  const owner = await connect(connectionString);
  const { tasks } = app.get(Jobs);

  return {
    app,
    config,
    clock,
    outbox,
    url: await app.getUrl(),
    /** SQL as the database's superuser, who sees every company. */
    sql: async (text: string, values?: unknown[]) => (await owner.query(text, values)).rows,
    /** Runs every queued job, without waiting out its delay. */
    async runJobs() {
      await owner.query(
        'update graphile_worker._private_jobs set run_at = now() where run_at > now()',
      );
      await runOnce({
        connectionString,
        taskList: tasks,
        noHandleSignals: true,
        logger: new Logger(() => () => undefined),
      });
    },
    runSweep: (name: string) => (tasks[name] as () => Promise<void>)(),
    async stop() {
      await Promise.all([app.close(), owner.end()]);
      await Promise.all([
        dropDatabase(connectionString),
        rm(variables.DATA_DIR, { recursive: true }),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
