import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

/** Recent attempts by hashed key, counted here so that every copy of the server sees them. */
export const throttles = pgTable(
  'throttles',
  { key: text().primaryKey(), hits: integer().notNull(), expiresAt: moment().notNull() },
  (t) => [index().on(t.expiresAt)],
);
