import type { Currency, PaymentMethod } from '@drumbun/shared/contracts/common';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { orders } from './orders.ts';
import { routes, stops } from './routes.ts';
import { users } from './users.ts';

export const payments = pgTable(
  'payments',
  {
    ...recordColumns(),
    orderId: uuid().notNull(),
    takenById: uuid().notNull(),
    driverId: uuid(),
    routeId: uuid(),
    stopId: uuid(),
    carriageMinor: integer().notNull(),
    codMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    recordedAt: moment().notNull(),
    receivedAt: moment().notNull(),
    reversesId: uuid(),
    note: text(),
    clearedAt: moment(),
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
    index().on(t.companyId, t.recordedAt),
  ],
);
