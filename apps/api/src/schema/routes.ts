import type { Side } from '@drumbun/shared/contracts/common';
import type { RequestedWindow } from '@drumbun/shared/contracts/order';
import type { FailReason } from '@drumbun/shared/contracts/order-events';
import type { Route, RouteStatus } from '@drumbun/shared/contracts/route';
import type { Leg, Stop } from '@drumbun/shared/contracts/stops';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Terminal } from '../domain/routes/route-state.ts';
import type { Travel } from '../domain/routes/travel.ts';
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
    /** They may still hold unsent work for it. */
    formerDriverIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    vanId: uuid(),
    crew: integer().$type<Route['crew']>().notNull(),
    depot: jsonb().$type<Terminal>().notNull(),
    end: jsonb().$type<Terminal>(),
    endLeg: jsonb().$type<Route['endLeg']>(),
    endTravel: jsonb().$type<Travel>(),
    /** The stops that the optimiser has yet to place; null once the route is planned. */
    toPlace: uuid().array(),
    /** A dispatcher has ordered its stops, so replanning only inserts. */
    dragged: boolean().notNull().default(false),
    ordering: text().$type<Route['ordering']>().notNull(),
    startAt: moment().notNull(),
    totalKm: doublePrecision().notNull(),
    totalMin: integer().notNull(),
    stopCount: integer().notNull().default(0),
    openStopCount: integer().notNull().default(0),
    version: integer().notNull().default(1),
    createdAt: moment().notNull(),
    startedAt: moment(),
    finishedAt: moment(),
    closedAt: moment(),
    /** A discarded route stays as a hidden draft, since an offline driver may have driven it. */
    discardedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('driver', t, t.driverId, users),
    pointsTo('van', t, t.vanId, vans),
    index().on(t.companyId, t.number),
    index().on(t.companyId, t.startedAt),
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
    town: text(),
    country: text(),
    requested: jsonb().$type<RequestedWindow>(),
    weightKg: doublePrecision().notNull().default(0),
    /** The road from the stop before, kept so that new times need no new search. */
    travel: jsonb().$type<Travel>(),
    legKm: doublePrecision().notNull(),
    legMin: integer().notNull(),
    leg: jsonb().$type<Leg>().notNull(),
    eta: moment(),
    plannedEta: moment(),
    problems: jsonb().$type<Stop['problems']>().notNull(),
    state: text().$type<Stop['state']>().notNull(),
    arrivedAt: moment(),
    /** The time of the tap that settled it. */
    actedAt: moment(),
    departedAt: moment(),
    /** A fix has shown the van away from here after the tap. */
    seenLeaving: boolean().notNull().default(false),
    /** It has been on a driver's list. */
    dispatched: boolean().notNull().default(false),
    /** Its customer has been told that the van is on the way. */
    announced: boolean().notNull().default(false),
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
