import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownedColumns } from './company-scope.ts';

/** The one company table without row security: hashed keys that lead a stranger to a company. */
export const directory = pgTable(
  'directory',
  {
    ...ownedColumns(),
    kind: text().$type<'company' | 'email' | 'tracking' | 'bank_reference'>().notNull(),
    keyHash: text().notNull(),
  },
  (t) => [primaryKey({ columns: [t.kind, t.keyHash] }), index().on(t.companyId)],
);
