import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';

// Rows travel as one JSON parameter: Drizzle's `values` is slow, and stops at 65,535 parameters.
// Every row must have the keys of the first.

/** `ending` is the statement's `on conflict` or `returning` clause. */
export async function insertMany<Table extends PgTable>(
  tx: Database['tx'],
  table: Table,
  rows: Table['$inferInsert'][],
  ending: SQL = sql``,
) {
  if (rows.length === 0) return [];
  const { keys, given } = recordset(table, rows);
  const result = await tx.execute(
    sql`insert into ${table} (${listOf(keys.map(columnNamed))}) select * from ${given} ${ending}`,
  );
  return result.rows;
}

/** Gives each row, found by its id, values of its own. */
export async function updateMany<Table extends PgTable & { id: PgColumn }>(
  tx: Database['tx'],
  table: Table,
  rows: ({ id: string } & Partial<Table['$inferInsert']>)[],
) {
  if (rows.length === 0) return;
  const { keys, given } = recordset(table, rows);
  const assignments = keys
    .filter((key) => key !== 'id')
    .map((key) => sql`${columnNamed(key)} = given.${sql.identifier(key)}`);
  // The planner cannot count the rows in JSON; the list of ids keeps it on the index.
  await tx.execute(sql`
    update ${table} set ${listOf(assignments)} from ${given}
    where ${table.id} = given.id and ${table.id} = any(${sql.param(rows.map(({ id }) => id))})`);
}

function recordset(table: PgTable, rows: object[]) {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in Object(rows[0]));
  const types = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return {
    keys: columns.map(([key]) => key),
    given: sql`jsonb_to_recordset(${JSON.stringify(rows)}) as given (${listOf(types)})`,
  };
}

const columnNamed = (key: string) => sql`${sql.identifier(toSnakeCase(key))}`;
const listOf = (parts: SQL[]) => sql.join(parts, sql`, `);
