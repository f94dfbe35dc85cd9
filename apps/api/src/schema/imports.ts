import type { ImportField } from '@drumbun/shared/contracts/imports';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { companyScope, ownedColumns } from './company-scope.ts';

/** What a company has said that a column of its files means; null if it is to be ignored. */
export const importColumns = pgTable(
  'import_columns',
  { ...ownedColumns(), header: text().notNull(), field: text().$type<ImportField>() },
  (t) => companyScope(t, t.header),
);
