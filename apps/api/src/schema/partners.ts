import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { companyScope, recordColumns } from './company-scope.ts';

export const partners = pgTable(
  'partners',
  {
    ...recordColumns(),
    name: text().notNull(),
    contactPhone: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  (t) => companyScope(t, t.id),
);
