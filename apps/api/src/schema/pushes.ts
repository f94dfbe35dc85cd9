import type { Push } from '@drumbun/shared/contracts/pushes';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { users } from './users.ts';

export const pushes = pgTable(
  'pushes',
  {
    ...recordColumns(),
    userId: uuid().notNull(),
    kind: text().$type<Push['kind']>().notNull(),
    tag: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    routeId: uuid(),
    orderId: uuid(),
    shownInSessions: uuid().array().notNull().default([]),
    createdAt: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('user', t, t.userId, users),
    unique().on(t.companyId, t.tag, t.userId),
    index().on(t.companyId, t.userId, t.createdAt),
  ],
);
