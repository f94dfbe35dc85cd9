import { z } from 'zod';
import { currency, paymentMethod, phone, side, text } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';
import { order, party, requestedWindow } from './order.ts';
import { contactPreferences } from './orders.ts';

export const pastedMessage = z.object({ text: text(5000).min(1) });

const readParty = z
  .object({
    name: z.string(),
    phone: z.string(),
    email: z.string(),
    address: z.string(),
    locality: z.string(),
    county: z.string(),
    postcode: z.string(),
    country: z.string(),
    lat: z.number(),
    lon: z.number(),
  })
  .partial();
const readParcel = z
  .object({ count: z.int(), weightKg: z.number(), description: z.string(), value: z.number() })
  .partial();

/** An order body that holds only what the message said. */
const readOrder = z.object({
  sender: readParty,
  recipient: readParty,
  parcels: z.array(readParcel),
  codAmount: z.number().optional(),
  price: z.number().optional(),
  currency: currency.optional(),
  paymentMethod: paymentMethod.optional(),
  payer: side.optional(),
  requestedPickup: requestedWindow.optional(),
  requestedDelivery: requestedWindow.optional(),
  /** The fields that a person should check, such as `sender.name` or `parcels.0.weightKg`. */
  unsure: z.array(z.string()),
});

const knownParty = party.extend(contactPreferences.shape);
const customer = z.object({
  party: knownParty,
  /** Who was at the other end of their latest order. */
  counterpart: knownParty,
  currency,
});

export type ReadParty = z.infer<typeof readParty>;
export type ReadOrder = z.infer<typeof readOrder>;
export type KnownParty = z.infer<typeof knownParty>;
export type Customer = z.infer<typeof customer>;

export const orderEntryApi = {
  parse: {
    summary: 'Read an order out of a chat message, saving nothing',
    method: 'POST',
    path: '/orders/parse',
    access: OFFICE,
    body: pastedMessage,
    response: readOrder,
  },
  customers: {
    summary: 'Suggest earlier customers from a few digits of a phone number or letters of a name',
    method: 'GET',
    path: '/repeat-customers',
    access: OFFICE,
    query: z.object({ q: text(100).default('') }),
    response: z.array(customer),
    reads: ['orders'],
  },
  duplicates: {
    summary: 'List the uncollected orders between two phone numbers',
    method: 'GET',
    path: '/duplicate-orders',
    access: OFFICE,
    query: z.object({ sender: phone, recipient: phone }),
    response: z.array(order),
    reads: ['orders'],
  },
} as const satisfies Contracts;
