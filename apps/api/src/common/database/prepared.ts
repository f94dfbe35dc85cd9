import { sql, type Placeholder } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

/** Stands in a prepared query for the values that each run is given. */
export type Given<Values> = { [Name in keyof Values]: Placeholder<string, Values[Name]> };

/** Drizzle on one connection. Companies of one `size` share PostgreSQL's plans there. */
export type Queries = NodePgDatabase & { size?: string };

interface Statement<Rows> {
  execute(values?: Record<string, unknown>): Promise<Rows>;
}

const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });
const queriesByClient = new WeakMap<Pool | PoolClient, Map<Queries['size'], Queries>>();
let preparedCount = 0;

export function queriesOn(client: Pool | PoolClient, size?: string): Queries {
  const bySize = queriesByClient.get(client) ?? new Map<Queries['size'], Queries>();
  const queries =
    bySize.get(size) ?? Object.assign(drizzle(client, { casing: 'snake_case' }), { size });
  queriesByClient.set(client, bySize.set(size, queries));
  return queries;
}

/** For the busiest reads: building and planning a query take longer than running it. */
export function prepared<Values extends Record<string, unknown>, Rows>(
  build: (tx: Queries, given: Given<Values>) => { prepare(name: string): Statement<Rows> },
) {
  const number = ++preparedCount;
  const statements = new WeakMap<Queries, Statement<Rows>>();
  return (tx: Queries, values: Values) => {
    // PostgreSQL keeps a plan for each name, and none for a statement without one.
    const statement =
      statements.get(tx) ??
      build(tx, placeholders as Given<Values>).prepare(tx.size ? `${number} ${tx.size}` : '');
    statements.set(tx, statement);
    return statement.execute(values);
  };
}
