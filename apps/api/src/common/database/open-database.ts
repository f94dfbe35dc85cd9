import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { Client, Pool } from 'pg';
import { SetupError } from '../config.ts';
import { BatchingClient } from './batching-client.ts';

const MIGRATIONS = fileURLToPath(new URL('../../../migrations', import.meta.url));
const PLAIN_ROLE = 'drumbun_app';

// drizzle-kit only enables row security, which a table's owner would still skip.
const FORCE_ROW_SECURITY = `
  do $$ declare name regclass; begin
    for name in select oid from pg_class
      where relnamespace = 'public'::regnamespace and relrowsecurity and not relforcerowsecurity
    loop execute format('alter table %s force row level security', name); end loop;
  end $$`;

// Only the queue's owner may touch jobs, and requests may run under the plain role.
const DEFINE_JOB_FUNCTIONS = `
  create or replace function enqueue_job(task text, payload json, delay interval, key text)
  returns void language sql security definer set search_path = '' as $$
    select graphile_worker.add_job(task, payload, run_at => now() + delay, job_key => key)
  $$;
  create or replace function drop_jobs_of(company text)
  returns void language sql security definer set search_path = '' as $$
    delete from graphile_worker._private_jobs where payload->>'companyId' = company
  $$;
  create or replace function renew_job_leases(running bigint[], lease interval)
  returns void language sql security definer set search_path = '' as $$
    update graphile_worker._private_jobs set locked_at = now()
    where id = any(running) and locked_at is not null;
    update graphile_worker._private_jobs set locked_at = null, locked_by = null
    where locked_at < now() - lease;
    delete from graphile_worker._private_jobs where locked_at is null and attempts >= max_attempts
  $$`;

const GRANT_PLAIN_ROLE = `
  do $$ begin create role ${PLAIN_ROLE} role current_user;
  exception when duplicate_object or unique_violation then null; end $$;
  grant usage on schema public to ${PLAIN_ROLE};
  grant select, insert, update, delete on all tables in schema public to ${PLAIN_ROLE}`;

/** Brings the database up to date, and gives a pool that row security applies to. */
export async function openDatabase(connectionString: string): Promise<Pool> {
  const owner = await connect(connectionString);
  try {
    // Copies that start together take turns; the lock ends with the connection.
    await owner.query(`select pg_advisory_lock(hashtext('drumbun migrations'))`);
    await runMigrations({ connectionString, logger: new Logger(() => () => undefined) });
    await migrate(drizzle(owner), { migrationsFolder: MIGRATIONS });
    await owner.query(FORCE_ROW_SECURITY);
    await owner.query(DEFINE_JOB_FUNCTIONS);

    const { rowCount: skipsRowSecurity } = await owner.query(
      'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
    );
    if (skipsRowSecurity) await owner.query(GRANT_PLAIN_ROLE);
    const role = skipsRowSecurity ? PLAIN_ROLE : 'none';
    return new Pool({
      connectionString,
      Client: BatchingClient,
      // At the default page cost, meant for spinning disks, a report reads every company's rows.
      options: `-c role=${role} -c jit=off -c random_page_cost=1.1 -c timezone=UTC`,
      max: 20,
      // A new connection has to load the catalogue, and each prepared query, again.
      idleTimeoutMillis: 300_000,
      connectionTimeoutMillis: 10_000,
    });
  } finally {
    await owner.end();
  }
}

export async function connect(connectionString: string): Promise<Client> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    );
  });
  return client;
}
