import { sql, type Placeholder } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

/** Stands in a prepared query for the values that each run is given. */
export type Given<Values> = { [Name in keyof Values]: Placeholder<string, Values[Name]> };

interface Statement<Rows> {
  execute(values?: Record<string, unknown>): Promise<Rows>;
}

const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

/** For the busiest reads: Drizzle takes longer to build a query than PostgreSQL takes to run it. */
export function prepared<Values extends Record<string, unknown>, Rows>(
  build: (tx: NodePgDatabase, given: Given<Values>) => { prepare(name: string): Statement<Rows> },
) {
  const statements = new WeakMap<NodePgDatabase, Statement<Rows>>();
  return (tx: NodePgDatabase, values: Values) => {
    // Unnamed, or PostgreSQL would keep a small company's plan and use it for a large one.
    const statement = statements.get(tx) ?? build(tx, placeholders as Given<Values>).prepare('');
    statements.set(tx, statement);
    return statement.execute(values);
  };
}
