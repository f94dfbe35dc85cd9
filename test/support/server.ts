import type { Ports } from '@drumbun/api/common/common.module';
import { Config } from '@drumbun/api/common/config';
import { connect } from '@drumbun/api/common/database/open-database';
import { Jobs } from '@drumbun/api/common/jobs';
import { createServer } from '@drumbun/api/create-server';
import { realPorts } from '@drumbun/api/real-ports';
import { Logger, runOnce } from 'graphile-worker';
import { MovableClock } from '../../dev/stand-ins/movable-clock.ts';
import { Outbox } from '../../dev/stand-ins/outbox.ts';
import { emptyInstallation } from './installation.ts';

interface Options {
  env?: Record<string, string>;
  ports?: Partial<Ports>;
  beforeListen?(app: Awaited<ReturnType<typeof createServer>>, outbox: Outbox): void;
}

/** The real server on a throw-away database. Jobs run only when a test says so. */
export async function startServer({ env, ports, beforeListen }: Options = {}) {
  const installation = await emptyInstallation();
  const variables = {
    ...installation.env,
    PUBLIC_URL: 'http://drumbun.test',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  };
  const connectionString = variables.DATABASE_URL;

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
      await installation.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
