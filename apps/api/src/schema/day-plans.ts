import type { DayPlan } from '@drumbun/shared/contracts/day-plans';
import { doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, recordColumns } from './company-scope.ts';

/** Any copy of the server can follow or cancel a plan here, whichever copy is solving it. */
export const dayPlans = pgTable(
  'day_plans',
  {
    ...recordColumns(),
    status: text().$type<DayPlan['status']>().notNull(),
    progress: doublePrecision().notNull().default(0),
    request: jsonb().$type<DayPlan['request']>().notNull(),
    routeIds: uuid().array().notNull(),
    entryOrder: jsonb().$type<DayPlan['entryOrder']>(),
    createdAt: moment().notNull(),
  },
  (t) => [...companyScope(t, t.id), index().on(t.companyId, t.status)],
);
