import { z } from 'zod';
import { text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { notification } from './notifications.ts';
import { orderEvent } from './order-events.ts';
import { newOrder, order, orderTab } from './order.ts';
import { payment } from './payments.ts';
import { photo } from './photos.ts';

/** All that a phone needs to work an order offline. */
export const orderWithHistory = order.extend({
  events: z.array(orderEvent),
  photos: z.array(photo),
  payments: z.array(payment),
});
export const orderDetail = orderWithHistory.extend({ notifications: z.array(notification) });
export type OrderWithHistory = z.infer<typeof orderWithHistory>;
export type OrderDetail = z.infer<typeof orderDetail>;

export const ordersApi = {
  create: {
    summary: 'Enter an order',
    method: 'POST',
    path: '/orders',
    access: OFFICE,
    body: newOrder,
    response: order,
    changes: ['orders'],
  },
  list: {
    summary: "List one tab's orders, or search them all",
    method: 'GET',
    path: '/orders',
    access: OFFICE,
    query: z.object({
      tab: orderTab.optional(),
      q: text(100).optional(),
      cursor: text(100).optional(),
    }),
    response: z.object({
      items: z.array(order),
      counts: z.record(z.enum([...orderTab.options, 'financial']), z.int()),
      nextCursor: z.string().nullable(),
    }),
    reads: ['orders'],
  },
  get: {
    summary: 'One order, by id or waybill number',
    method: 'GET',
    path: '/orders/:id',
    access: EVERY_ROLE,
    params: z.object({ id: text(60) }),
    response: orderDetail,
    reads: ['orders', 'notifications'],
  },
} as const satisfies Contracts;
