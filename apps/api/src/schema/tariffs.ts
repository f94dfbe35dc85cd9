import type { Currency } from '@drumbun/shared/contracts/common';
import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { companyScope, recordColumns } from './company-scope.ts';

export const tariffs = pgTable(
  'tariffs',
  {
    ...recordColumns(),
    fromCountry: text().notNull(),
    toCountry: text().notNull(),
    currency: text().$type<Currency>().notNull(),
    perKgMinor: integer().notNull(),
    minimumMinor: integer().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    unique().on(t.companyId, t.fromCountry, t.toCountry, t.currency),
  ],
);
