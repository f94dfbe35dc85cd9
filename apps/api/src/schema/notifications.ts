import type { Side } from '@drumbun/shared/contracts/common';
import type { Notification } from '@drumbun/shared/contracts/notifications';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { orders } from './orders.ts';

/** Holds no name, number or text: each try words its message from the order as it then stands. */
export const notifications = pgTable(
  'notifications',
  {
    ...recordColumns(),
    orderId: uuid().notNull(),
    stopId: uuid().notNull(),
    side: text().$type<Side>().notNull(),
    channel: text().$type<Notification['channel']>().notNull(),
    event: text().$type<Notification['event']>().notNull(),
    status: text().$type<Notification['status']>().notNull().default('queued'),
    reason: text().$type<Notification['reason']>(),
    receipt: text().$type<Notification['receipt']>(),
    attempts: integer().notNull().default(0),
    /** Jobs and WhatsApp's reports name the version they are about, which tells the stale ones. */
    version: integer().notNull().default(0),
    /** When its current try began, or its next one should. */
    dueAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('order', t, t.orderId, orders).onDelete('cascade'),
    unique('notifications_once').on(t.companyId, t.orderId, t.stopId, t.event, t.side, t.channel),
    index().on(t.companyId, t.status, t.createdAt),
  ],
);
