import { randomUUID } from 'node:crypto';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { mapValues } from 'es-toolkit';
import type { Database } from './database.ts';

/** Few enough that working through one batch does not keep other requests waiting. */
const BATCH_ROWS = 500;

/**
 * A query's rows, fetched through a cursor in the open transaction as they are consumed. Values
 * skip Drizzle's mapping: a time is PostgreSQL's own text, which `Date` reads, and a bigint is text.
 */
export async function* streamRows<Fields extends SelectedFieldsFlat>(
  tx: Database['tx'],
  fields: Fields,
  query: (fields: SelectedFieldsFlat) => SQLWrapper,
): AsyncGenerator<SelectResultFields<Fields>> {
  const cursor = sql.identifier(randomUUID());
  const named = mapValues(fields, (field, name) => sql`${field}`.as(String(name)));
  // A cursor is otherwise planned for its first rows, and these are read to the end.
  await tx.execute(sql`set local cursor_tuple_fraction = 1`);
  await tx.execute(sql`declare ${cursor} no scroll cursor for ${query(named)}`);
  for (;;) {
    const { rows } = await tx.execute(sql`fetch ${sql.raw(String(BATCH_ROWS))} from ${cursor}`);
    yield* rows as SelectResultFields<Fields>[];
    if (rows.length < BATCH_ROWS) return;
  }
}
