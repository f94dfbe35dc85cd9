import type { Photo } from '@drumbun/shared/contracts/photos';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { orders } from './orders.ts';
import { stops } from './routes.ts';

export const photos = pgTable(
  'photos',
  {
    ...recordColumns(),
    orderId: uuid().notNull(),
    stopId: uuid().notNull(),
    kind: text().$type<Photo['kind']>().notNull(),
    takenAt: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('order', t, t.orderId, orders),
    pointsTo('stop', t, t.stopId, stops),
    index().on(t.companyId, t.orderId),
    index().on(t.companyId, t.stopId),
  ],
);
