import { date, doublePrecision, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { users } from './users.ts';

export const commissionRates = pgTable(
  'commission_rates',
  {
    ...recordColumns(),
    /** Null for the company's rate. */
    driverId: uuid(),
    /** Null puts a driver back on the company's rate. */
    pct: doublePrecision(),
    since: date().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('driver', t, t.driverId, users),
    unique().on(t.companyId, t.driverId, t.since).nullsNotDistinct(),
  ],
);
