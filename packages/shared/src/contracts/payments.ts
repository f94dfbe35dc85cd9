import { z } from 'zod';
import { amount, currency, id, instant, paymentMethod, side } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

export const payment = z.object({
  id,
  orderId: id,
  /** Null for a payment taken at the office. */
  driverId: id.nullable(),
  takenByName: z.string(),
  routeId: id.nullable(),
  stopId: id.nullable(),
  /** Negative in a reversal. Always `carriage + cod`. */
  amount: z.number(),
  carriage: z.number(),
  cod: z.number(),
  currency,
  method: paymentMethod,
  recordedAt: instant,
  reversesId: id.nullable(),
  note: z.string().nullable(),
  /** When a transfer was seen at the bank. */
  clearedAt: instant.nullable(),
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
  /** What the driver was shown as owed, so that a later office edit cannot get this refused. */
  owedSeen: z.number().min(0).optional(),
  confirmed: z.boolean().optional(),
});
export type Payment = z.infer<typeof payment>;
export type NewPayment = z.infer<typeof newPayment>;

export const paymentsApi = {
  record: {
    summary: 'Record a payment',
    method: 'POST',
    path: '/payments',
    access: EVERY_ROLE,
    body: newPayment,
    response: payment,
    changes: ['money', 'orders', 'routes'],
  },
} as const satisfies Contracts;
