import type { Log } from './common/log.ts';

/** Sends the log's faults to Sentry, and nothing else: its own hooks would add requests and queries. */
export async function reportCrashes(dsn: string, log: Log) {
  const Sentry = await import('@sentry/nestjs');
  Sentry.init({ dsn, defaultIntegrations: false });
  log.faults.subscribe(({ where, error }) => Sentry.captureException(error, { tags: { where } }));
  return () => Sentry.flush(2000);
}
