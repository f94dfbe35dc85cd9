import { sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import type { Database } from './database/database.ts';
import type { Log } from './log.ts';

const LEASE_SECONDS = 45;
const RENEW_EVERY_MS = 10_000;

/**
 * The queue leaves a dead server's jobs locked for four hours. So each server renews the locks of
 * the jobs that it is running, and frees those that nobody renews. Gives the way to stop.
 */
export function keepJobLeases(events: WorkerEvents, db: Database, log: Log) {
  const running = new Set<string>();
  events.on('job:start', ({ job }) => running.add(job.id));
  events.on('job:complete', ({ job }) => running.delete(job.id));

  const renew = () =>
    db.unscoped
      .execute(
        sql`select renew_job_leases(${sql.param([...running])}, make_interval(secs => ${LEASE_SECONDS}))`,
      )
      .catch((error: unknown) => log.fault('job leases', error));
  void renew();
  const timer = setInterval(renew, RENEW_EVERY_MS);
  return () => clearInterval(timer);
}
