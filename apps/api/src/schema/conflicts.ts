import type { Conflict } from '@drumbun/shared/contracts/stops';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { orders } from './orders.ts';
import { routes, stops } from './routes.ts';
import { users } from './users.ts';

/** A conflict has the id of the stop action that raised it. */
export const conflicts = pgTable(
  'conflicts',
  {
    ...recordColumns(),
    routeId: uuid().notNull(),
    stopId: uuid().notNull(),
    orderId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: text().$type<Conflict['kind']>().notNull(),
    action: text().$type<Conflict['action']>().notNull(),
    at: moment().notNull(),
    resolvedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('stop', t, t.stopId, stops),
    pointsTo('order', t, t.orderId, orders),
    pointsTo('user', t, t.userId, users),
    index().on(t.companyId, t.routeId).where(isNull(t.resolvedAt)),
    // Deleting a stop or an order looks here for its conflicts.
    index().on(t.companyId, t.stopId),
    index().on(t.companyId, t.orderId),
  ],
);
