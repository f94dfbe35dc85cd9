import { doublePrecision, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, ownedColumns, pointsTo } from './company-scope.ts';
import { routes } from './routes.ts';
import { users } from './users.ts';

export const fixes = pgTable(
  'fixes',
  {
    ...ownedColumns(),
    routeId: uuid().notNull(),
    driverId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    at: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.routeId, t.at),
    pointsTo('route', t, t.routeId, routes),
    pointsTo('driver', t, t.driverId, users),
  ],
);

/** Each route's latest fix. */
export const positions = pgTable(
  'positions',
  {
    ...ownedColumns(),
    routeId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    at: moment().notNull(),
    /** The time of the fix that the route's ETAs were last checked against. */
    checkedAt: moment(),
  },
  (t) => [...companyScope(t, t.routeId), pointsTo('route', t, t.routeId, routes)],
);
