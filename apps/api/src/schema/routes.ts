import type { Side } from '@drumbun/shared/contracts/common';
import type { FailReason } from '@drumbun/shared/contracts/order-events';
import type { Route, RouteStatus, Terminus } from '@drumbun/shared/contracts/route';
import type { Leg, Stop } from '@drumbun/shared/contracts/stops';
import { doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { depots, vans } from './fleet.ts';
import { orders } from './orders.ts';
import { partners } from './partners.ts';
import { users } from './users.ts';

export const routes = pgTable(
  'routes',
  {
    ...recordColumns(),
    number: integer().notNull(),
    name: text().notNull(),
    status: text().$type<RouteStatus>().notNull(),
    driverId: uuid(),
    vanId: uuid(),
    crew: integer().$type<Route['crew']>().notNull(),
    depot: jsonb().$type<Terminus>().notNull(),
    end: jsonb().$type<Terminus>(),
    endLeg: jsonb().$type<Route['endLeg']>(),
    ordering: text().$type<Route['ordering']>().notNull(),
    startAt: moment().notNull(),
    totalKm: doublePrecision().notNull(),
    totalMin: integer().notNull(),
    version: integer().notNull().default(1),
    createdAt: moment().notNull(),
    startedAt: moment(),
    finishedAt: moment(),
    closedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('driver', t, t.driverId, users),
    pointsTo('van', t, t.vanId, vans),
    index().on(t.companyId, t.status, t.number),
  ],
);

export const stops = pgTable(
  'stops',
  {
    ...recordColumns(),
    routeId: uuid().notNull(),
    orderId: uuid().notNull(),
    kind: text().$type<Stop['kind']>().notNull(),
    side: text().$type<Side>(),
    depotId: uuid(),
    partnerId: uuid(),
    seq: integer().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    timeZone: text().notNull(),
    legKm: doublePrecision().notNull(),
    legMin: integer().notNull(),
    leg: jsonb().$type<Leg>().notNull(),
    eta: moment(),
    plannedEta: moment(),
    problems: jsonb().$type<Stop['problems']>().notNull(),
    state: text().$type<Stop['state']>().notNull(),
    arrivedAt: moment(),
    departedAt: moment(),
    failReason: text().$type<FailReason>(),
    /** A dropped stop is kept, since an offline driver may still report on it. */
    voidedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('order', t, t.orderId, orders),
    pointsTo('depot', t, t.depotId, depots),
    pointsTo('partner', t, t.partnerId, partners),
    index().on(t.companyId, t.routeId),
    index().on(t.companyId, t.orderId),
  ],
);
