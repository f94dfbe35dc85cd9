import { z } from 'zod';
import {
  amount,
  byId,
  currency,
  id,
  instant,
  orBlank,
  paymentMethod,
  side,
  text,
} from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

export const payment = z.object({
  id,
  orderId: id,
  /** Null for a payment taken at the office. */
  driverId: id.nullable(),
  driverName: z.string().nullable(),
  /** Who made the entry. */
  takenByName: z.string(),
  routeId: id.nullable(),
  stopId: id.nullable(),
  paidBy: side,
  /** Negative in a reversal. Always `carriage + cod`. */
  amount: z.number(),
  carriage: z.number(),
  cod: z.number(),
  currency,
  method: paymentMethod,
  /** What it takes off the debt: the money itself, unless it is free or `covers` another currency. */
  credit: z.object({ currency, carriage: z.number(), cod: z.number() }),
  recordedAt: instant,
  reversesId: id.nullable(),
  reversed: z.boolean(),
  note: z.string().nullable(),
  /** When a transfer was seen at the bank. */
  clearedAt: instant.nullable(),
  /** When its cash on delivery was paid over to the sender. */
  paidOverAt: instant.nullable(),
});

export const newPayment = z.object({
  id,
  orderId: id,
  amount,
  currency,
  method: paymentMethod,
  recordedAt: instant,
  stopId: id.optional(),
  /** Who paid, where no stop says so. */
  paidBy: side.optional(),
  /** Lets the office enter money that this route's driver took. */
  routeId: id.nullish(),
  /** How much of the debt, in the order's currency, a free or other-currency payment stands for. */
  covers: amount.optional(),
  /** What the driver was shown as owed, so that a later office edit cannot get this refused. */
  owedSeen: z.number().min(0).optional(),
  confirmed: z.boolean().optional(),
  note: orBlank(text(200)).optional(),
});
export const reversalFields = z.object({ id: id.optional(), note: text(200).min(1) });

export type Payment = z.infer<typeof payment>;
export type NewPayment = z.infer<typeof newPayment>;
export type ReversalFields = z.infer<typeof reversalFields>;

const change = {
  method: 'POST',
  access: OFFICE,
  response: payment,
  changes: ['money', 'orders', 'routes'],
} as const;

export const paymentsApi = {
  record: {
    ...change,
    summary: 'Record a payment',
    path: '/payments',
    access: EVERY_ROLE,
    body: newPayment,
  },
  reverse: {
    ...change,
    summary: 'Undo a payment with an opposite entry',
    path: '/payments/:id/reversal',
    params: byId,
    body: reversalFields,
  },
  clear: {
    ...change,
    summary: 'Tick off a transfer that reached the bank, or take the tick back',
    path: '/payments/:id/clearance',
    params: byId,
    body: z.object({ cleared: z.boolean() }),
  },
  payOver: {
    ...change,
    summary: 'Mark cash on delivery as paid over to its sender, or take the mark back',
    path: '/payouts',
    body: z.object({ paymentIds: z.array(id).min(1).max(1000), paidOver: z.boolean() }),
    response: z.null(),
  },
} as const satisfies Contracts;
