import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { companyScope, ownedColumns } from './company-scope.ts';

export const counters = pgTable(
  'counters',
  { ...ownedColumns(), name: text().notNull(), value: integer().notNull() },
  (t) => companyScope(t, t.name),
);
