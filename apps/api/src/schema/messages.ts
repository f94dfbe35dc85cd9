import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, ownedColumns, pointsTo, recordColumns } from './company-scope.ts';
import { routes } from './routes.ts';
import { users } from './users.ts';

export const messages = pgTable(
  'messages',
  {
    ...recordColumns(),
    /** A thread's order: one written offline hours ago is still the newest to its readers. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    routeId: uuid().notNull(),
    fromUserId: uuid().notNull(),
    text: text().notNull(),
    at: moment().notNull(),
    receivedAt: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('route', t, t.routeId, routes).onDelete('cascade'),
    pointsTo('from_user', t, t.fromUserId, users),
    index().on(t.companyId, t.routeId, t.arrival),
    index().on(t.companyId, t.receivedAt),
  ],
);

/** How far each person has read each thread. */
export const threadReads = pgTable(
  'thread_reads',
  {
    ...ownedColumns(),
    routeId: uuid().notNull(),
    userId: uuid().notNull(),
    arrival: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [
    ...companyScope(t, t.routeId, t.userId),
    pointsTo('route', t, t.routeId, routes).onDelete('cascade'),
    pointsTo('user', t, t.userId, users),
  ],
);
