import type { Currency } from '@drumbun/shared/contracts/common';
import type { Expense } from '@drumbun/shared/contracts/expenses';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { routes } from './routes.ts';
import { users } from './users.ts';

export const awaitsHandover = sql`expenses.handed_over_at is null and expenses.voided_at is null`;

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns(),
    routeId: uuid().notNull(),
    driverId: uuid().notNull(),
    kind: text().$type<Expense['kind']>().notNull(),
    amountMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    note: text().notNull(),
    at: moment().notNull(),
    handedOverAt: moment(),
    /** A removed expense is kept, or a phone that sends it again would bring it back. */
    voidedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('driver', t, t.driverId, users),
    index().on(t.companyId, t.routeId),
    index().on(t.companyId, t.at),
    index('expenses_awaiting_handover').on(t.companyId).where(awaitsHandover),
  ],
);

/** One currency's count. */
export const handovers = pgTable(
  'handovers',
  {
    ...recordColumns(),
    routeId: uuid().notNull(),
    currency: text().$type<Currency>().notNull(),
    collectedMinor: bigint({ mode: 'number' }).notNull(),
    expensesMinor: bigint({ mode: 'number' }).notNull(),
    countedMinor: integer().notNull(),
    countedById: uuid().notNull(),
    at: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('counted_by', t, t.countedById, users),
    index().on(t.companyId, t.routeId),
  ],
);
