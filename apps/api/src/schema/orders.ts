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
import { isNull, sql } from 'drizzle-orm';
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
import { creditedColumn, debtIndex } from './order-debt.ts';
import { users } from './users.ts';

export const orders = pgTable(
  'orders',
  {
    ...recordColumns(),
    /** Counts the company's orders from 1. */
    number: integer().notNull(),
    awb: text().notNull(),
    trackingToken: text().notNull(),
    sender: jsonb().$type<Party>().notNull(),
    recipient: jsonb().$type<Party>().notNull(),
    parcels: jsonb().$type<Parcel[]>().notNull(),
    codMinor: integer().notNull(),
    priceMinor: integer().notNull(),
    tariff: jsonb().$type<{ perKgMinor: number; minimumMinor: number }>(),
    credited: creditedColumn(),
    firstPaidAt: moment(),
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
    unique().on(t.companyId, t.number),
    unique().on(t.companyId, t.trackingToken),
    index().on(t.companyId, t.tab, t.number),
    index().on(t.companyId, t.status, t.endedAt, t.firstPaidAt, t.id),
    index('orders_open').on(t.companyId, t.createdAt).where(isNull(t.endedAt)),
    debtIndex(t),
  ],
);

export const reportsMissingPieces = sql`type = 'pieces_missing'`;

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
    index('order_events_missing_pieces').on(t.companyId, t.receivedAt).where(reportsMissingPieces),
  ],
);

/**
 * What search matches: names, and waybill and phone numbers both forwards and reversed. They are
 * kept in blocks of consecutive orders, so that the newest matches are found without reading the rest.
 */
export const orderTerms = pgTable(
  'order_terms',
  {
    ...ownedColumns(),
    block: integer().notNull(),
    term: searchTerm().notNull(),
    orderNumber: integer().notNull(),
  },
  (t) => companyScope(t, t.block, t.term, t.orderNumber),
);

/** A tab's count is the sum of its rows: as many as transactions have ever changed it at once. */
export const orderTallies = pgTable(
  'order_tallies',
  { ...recordColumns(), tab: text().$type<OrderTab>().notNull(), count: integer().notNull() },
  (t) => companyScope(t, t.id),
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
