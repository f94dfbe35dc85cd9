import { boolean, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { companyScope, recordColumns } from './company-scope.ts';

export const depots = pgTable(
  'depots',
  {
    ...recordColumns(),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    archived: boolean().notNull().default(false),
  },
  (t) => companyScope(t, t.id),
);

export const vans = pgTable(
  'vans',
  {
    ...recordColumns(),
    plate: text().notNull(),
    capacityKg: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (t) => companyScope(t, t.id),
);
