import { z } from 'zod';
import { byId, id, instant, language, point, side, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { notification } from './notifications.ts';
import { orderEvent } from './order-events.ts';
import {
  MAX_PARCEL_LINES,
  newOrder,
  order,
  orderChanges,
  orderTab,
  parcelFields,
} from './order.ts';
import { payment } from './payments.ts';
import { photo } from './photos.ts';

/** All that a phone needs to work an order offline. */
export const orderWithHistory = order.extend({
  events: z.array(orderEvent),
  photos: z.array(photo),
  payments: z.array(payment),
});
export const contactPreferences = z.object({ language, whatsappUpdates: z.boolean() });
export const orderDetail = orderWithHistory.extend({
  notifications: z.array(notification),
  contacts: z.record(side, contactPreferences),
  /** The routes that it has ridden or is planned on, oldest first. */
  routes: z.array(
    z.object({
      id,
      number: z.int(),
      name: z.string(),
      driverName: z.string().nullable(),
      /** It still has a stop to make for this order. */
      pending: z.boolean(),
    }),
  ),
});

/** `financial` counts today's payments, and lists the orders that they paid. */
export const homeTab = z.enum([...orderTab.options, 'financial']);
const orderQuery = z.object({
  tab: homeTab.optional(),
  /** Searches every tab. */
  q: text(100).optional(),
  cursor: z
    .string()
    .regex(/^\d{0,9}$/)
    .optional(),
});
const orderPage = z.object({
  items: z.array(order),
  counts: z.record(homeTab, z.int()),
  nextCursor: z.string().nullable(),
});
/** The details of `STALE_ORDER`: the fields changed since the edited version, and by whom. */
export const staleEdit = z.object({
  changed: z.array(z.string()),
  changedBy: z.array(z.string()),
  current: order,
});
const withNote = z.object({ note: text(500).optional() });
const weighing = z.object({
  id,
  at: instant,
  parcels: z
    .array(z.object({ id, weightKg: parcelFields.shape.weightKg }))
    .min(1)
    .max(MAX_PARCEL_LINES),
});

export type ContactPreferences = z.infer<typeof contactPreferences>;
export type HomeTab = z.infer<typeof homeTab>;
export type OrderQuery = z.infer<typeof orderQuery>;
export type OrderPage = z.infer<typeof orderPage>;
export type StaleEdit = z.infer<typeof staleEdit>;
export type Weighing = z.infer<typeof weighing>;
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
    query: orderQuery,
    response: orderPage,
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
  edit: {
    summary: 'Change some fields of an order',
    method: 'PATCH',
    path: '/orders/:id',
    access: OFFICE,
    params: byId,
    body: orderChanges,
    response: orderDetail,
    changes: ['orders', 'routes', 'money'],
  },
  cancel: {
    summary: 'Cancel an order, or a return that has not been collected',
    method: 'POST',
    path: '/orders/:id/cancel',
    access: OFFICE,
    params: byId,
    body: withNote,
    response: orderDetail,
    changes: ['orders', 'routes', 'money'],
  },
  return: {
    summary: 'Send a collected order back to its sender',
    method: 'POST',
    path: '/orders/:id/return',
    access: OFFICE,
    params: byId,
    body: withNote,
    response: orderDetail,
    changes: ['orders', 'routes', 'money'],
  },
  movePin: {
    summary: "Put a party's pin on its door, and remember it for that address",
    method: 'POST',
    path: '/orders/:id/pin',
    access: EVERY_ROLE,
    params: byId,
    body: point.extend({ side }),
    response: orderDetail,
    changes: ['orders', 'routes', 'money'],
  },
  reweigh: {
    summary: 'Correct weights; a price from a tariff follows',
    method: 'POST',
    path: '/orders/:id/weight',
    access: EVERY_ROLE,
    params: byId,
    body: weighing,
    response: orderDetail,
    changes: ['orders', 'routes', 'money'],
  },
} as const satisfies Contracts;
