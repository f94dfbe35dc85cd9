import { sql } from 'drizzle-orm';
import { foreignKey, pgPolicy, primaryKey, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { currentCompanyId } from './columns.ts';
import { companies } from './companies.ts';

interface Owned {
  companyId: AnyPgColumn;
}

/** Filled in by the database, so that no insert has to name the company. */
export const ownedColumns = () => ({
  companyId: uuid()
    .notNull()
    .default(currentCompanyId)
    .references(() => companies.id, { onDelete: 'cascade' }),
});

export const recordColumns = () => ({ ...ownedColumns(), id: uuid().notNull().defaultRandom() });

/** Row security, and a primary key that starts with the company. */
export const companyScope = (table: Owned, ...key: AnyPgColumn[]) => [
  primaryKey({ columns: [table.companyId, ...key] }),
  pgPolicy('own_company', { using: sql`company_id = ${currentCompanyId}` }),
];

/** A foreign key that cannot point into another company. */
export const pointsTo = (
  name: string,
  table: Owned,
  column: AnyPgColumn,
  target: Owned & { id: AnyPgColumn },
) =>
  foreignKey({
    name: `${name}_fk`,
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });
