import type { Currency, PaymentMethod, Side } from '@drumbun/shared/contracts/common';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { orders } from './orders.ts';
import { routes, stops } from './routes.ts';
import { users } from './users.ts';

// Each is the condition of a partial index, which a query must repeat to use it.
export const isWithDriver = sql`payments.method = 'cash' and payments.driver_id is not null and payments.handed_over_at is null`;
export const awaitsBank = sql`payments.method = 'transfer' and payments.cleared_at is null and payments.reverses_id is null`;
export const awaitsPayout = sql`payments.cod_minor <> 0 and payments.paid_over_at is null`;

export const payments = pgTable(
  'payments',
  {
    ...recordColumns(),
    orderId: uuid().notNull(),
    takenById: uuid().notNull(),
    driverId: uuid(),
    routeId: uuid(),
    stopId: uuid(),
    paidBy: text().$type<Side>().notNull(),
    carriageMinor: integer().notNull(),
    codMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    creditCarriageMinor: integer().notNull(),
    creditCodMinor: integer().notNull(),
    creditCurrency: text().$type<Currency>().notNull(),
    recordedAt: moment().notNull(),
    receivedAt: moment().notNull(),
    reversesId: uuid(),
    note: text(),

    // The only columns that ever change: ticks that follow the money.
    handedOverAt: moment(),
    clearedAt: moment(),
    paidOverAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('order', t, t.orderId, orders),
    pointsTo('taken_by', t, t.takenById, users),
    pointsTo('driver', t, t.driverId, users),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('stop', t, t.stopId, stops),
    unique().on(t.companyId, t.reversesId),
    index().on(t.companyId, t.orderId),
    index().on(t.companyId, t.routeId),
    // Deleting a stop looks here for its payments.
    index().on(t.companyId, t.stopId),
    index().on(t.companyId, t.recordedAt, t.id),
    index('payments_with_driver').on(t.companyId, t.routeId).where(isWithDriver),
    index('payments_awaiting_bank').on(t.companyId, t.recordedAt, t.id).where(awaitsBank),
    index('payments_awaiting_payout').on(t.companyId, t.orderId).where(awaitsPayout),
  ],
);
