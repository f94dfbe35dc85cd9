import type { Currency, Language, PaymentMethod, Side } from '@drumbun/shared/contracts/common';
import type {
  Holder,
  OrderStatus,
  OrderTab,
  Parcel,
  Party,
  RequestedWindow,
} from '@drumbun/shared/contracts/order';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, searchTerm } from './columns.ts';
import { companyScope, ownedColumns, pointsTo, recordColumns } from './company-scope.ts';
import { users } from './users.ts';

export const orders = pgTable(
  'orders',
  {
    ...recordColumns(),
    awb: text().notNull(),
    trackingToken: text().notNull(),
    sender: jsonb().$type<Party>().notNull(),
    recipient: jsonb().$type<Party>().notNull(),
    parcels: jsonb().$type<Parcel[]>().notNull(),
    codMinor: integer().notNull(),
    priceMinor: integer().notNull(),
    tariff: jsonb().$type<{ perKgMinor: number; minimumMinor: number }>(),
    payer: text().$type<Side>().notNull(),
    currency: text().$type<Currency>().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    requestedPickup: jsonb().$type<RequestedWindow>(),
    requestedDelivery: jsonb().$type<RequestedWindow>(),
    notes: text().notNull(),
    eta: moment(),
    version: integer().notNull().default(1),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),

    // What `orderStateOf` makes of the order's events.
    status: text().$type<OrderStatus>().notNull(),
    tab: text().$type<OrderTab>().notNull(),
    holder: jsonb().$type<Holder>().notNull(),
    returning: boolean().notNull(),
    attempts: integer().notNull(),
    endedAt: moment(),
  },
  (t) => [
    ...companyScope(t, t.id),
    unique().on(t.companyId, t.awb),
    index().on(t.companyId, t.tab, t.createdAt, t.id),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    ...recordColumns(),
    /** Order of arrival, which settles events that share a time. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    orderId: uuid().notNull(),
    type: text().$type<OrderEvent['type']>().notNull(),
    at: moment().notNull(),
    receivedAt: moment().notNull(),
    userId: uuid(),
    routeId: uuid(),
    stopId: uuid(),
    data: jsonb().$type<OrderEvent['data']>().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('order', t, t.orderId, orders),
    pointsTo('user', t, t.userId, users),
    index().on(t.companyId, t.orderId),
  ],
);

/** What search matches: names, and waybill and phone numbers both forwards and reversed. */
export const orderTerms = pgTable(
  'order_terms',
  { ...ownedColumns(), term: searchTerm().notNull(), orderId: uuid().notNull() },
  (t) => [
    ...companyScope(t, t.term, t.orderId),
    pointsTo('order', t, t.orderId, orders),
    index().on(t.companyId, t.orderId),
  ],
);

export const contacts = pgTable(
  'contacts',
  {
    ...ownedColumns(),
    phone: text().notNull(),
    language: text().$type<Language>().notNull(),
    whatsappUpdates: boolean().notNull().default(true),
  },
  (t) => companyScope(t, t.phone),
);
