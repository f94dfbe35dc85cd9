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
