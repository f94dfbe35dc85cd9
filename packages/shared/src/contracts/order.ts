import { isValid as isUkPostcode } from 'postcode';
import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import {
  amount,
  country,
  currency,
  email,
  id,
  instant,
  language,
  name,
  orBlank,
  paymentMethod,
  phone,
  point,
  precision,
  side,
  text,
} from './common.ts';

export const orderStatus = z.enum([
  'new',
  'assigned',
  'picked_up',
  'in_transit',
  'at_depot',
  'delivered',
  'failed',
  'returned',
  'cancelled',
]);
export const orderTab = z.enum(['pickup', 'in_transit', 'delivery', 'return', 'cancelled']);

/** Who has the parcel. `id` is the route's, the depot's or the partner's. */
const holder = z.object({
  kind: z.enum(['sender', 'van', 'depot', 'partner', 'recipient']),
  id: id.nullable(),
});

/** When a customer asked to be called on; either end may be open. */
export const requestedWindow = z
  .object({ from: instant.nullable(), to: instant.nullable() })
  .refine(({ from, to }) => !from || !to || Date.parse(from) < Date.parse(to), {
    ...because('BAD_WINDOW'),
    path: ['to'],
  });

export const hasValidPostcode = (party: { country: string; postcode?: string | null }) =>
  party.country !== 'GB' || !party.postcode || isUkPostcode(party.postcode);

const typedParty = z.object({
  name,
  phone,
  email: orBlank(email),
  address: text(300).min(1),
  locality: orBlank(text(120)),
  county: orBlank(text(120)),
  postcode: orBlank(text(12)),
  country,
  /** Given coordinates are a pin; without them the server looks the address up. */
  lat: point.shape.lat.nullish(),
  lon: point.shape.lon.nullish(),
  language: language.optional(),
  whatsappUpdates: z.boolean().optional(),
});
const postalPart = typedParty.pick({ country: true, postcode: true });
export const partyFields = typedParty.refine(hasValidPostcode, {
  ...because('BAD_POSTCODE'),
  path: ['postcode'],
  // Also while other fields are still empty, so that a form can say so at once.
  when: ({ value }) => postalPart.safeParse(value).success,
});

export const party = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  address: z.string(),
  locality: z.string().nullable(),
  county: z.string().nullable(),
  postcode: z.string().nullable(),
  country: z.string(),
  /** The rest is what the look-up found; all null while the address cannot be located. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  precision: precision.nullable(),
  town: z.string().nullable(),
  timeZone: z.string().nullable(),
});

export const MAX_PARCEL_LINES = 50;
export const parcelFields = z.object({
  id: id.optional(),
  count: z.int().min(1).max(99),
  /** Of all `count` pieces together. */
  weightKg: z.number().min(0.1).max(1000),
  description: text(200).default(''),
  /** For customs, in the order's currency. */
  value: amount.nullish(),
  hsCode: orBlank(z.string().regex(/^\d{6,10}$/)),
});
const parcel = parcelFields.extend({ id });

export const orderFields = z.object({
  sender: partyFields,
  recipient: partyFields,
  parcels: z.array(parcelFields).min(1).max(MAX_PARCEL_LINES),
  codAmount: amount.default(0),
  currency,
  paymentMethod,
  /** Carriage. When absent, the company's tariff sets it. */
  price: amount.nullish(),
  payer: side.default('sender'),
  requestedPickup: requestedWindow.nullish(),
  requestedDelivery: requestedWindow.nullish(),
  notes: text(1000).default(''),
});
export const newOrder = orderFields.extend({ id: id.optional() });

/** Any subset of the fields. Plain `partial` would still fill the defaults in. */
const someOf = <Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) =>
  schema.required().partial();

/** A party sent with both `address` and `country` replaces the whole address. */
export const orderChanges = someOf(
  orderFields.extend({
    sender: someOf(typedParty),
    recipient: someOf(typedParty),
    /** The version that was edited. Without it the changes apply to whatever is stored. */
    version: z.int(),
  }),
);

export const order = z.object({
  id,
  companyId: id,
  awb: z.string(),
  sender: party,
  recipient: party,
  parcels: z.array(parcel),
  codAmount: z.number(),
  currency,
  paymentMethod,
  price: z.number(),
  /** The rate that set the price, kept so that a new weight reprices offline. Null if typed. */
  tariff: z.object({ perKg: z.number(), minimum: z.number() }).nullable(),
  payer: side,
  requestedPickup: requestedWindow.nullable(),
  requestedDelivery: requestedWindow.nullable(),
  notes: z.string(),
  status: orderStatus,
  tab: orderTab,
  holder,
  returning: z.boolean(),
  attempts: z.int(),
  /** Our estimate for its next pending pickup or delivery. */
  eta: instant.nullable(),
  trackingToken: z.string(),
  trackingUrl: z.string(),
  /** Counts edits, so that a stale one is refused. */
  version: z.int(),
  createdAt: instant,
  updatedAt: instant,
});

export type OrderStatus = z.infer<typeof orderStatus>;
export type OrderTab = z.infer<typeof orderTab>;
export type Holder = z.infer<typeof holder>;
export type RequestedWindow = z.infer<typeof requestedWindow>;
export type PartyFields = z.infer<typeof partyFields>;
export type Party = z.infer<typeof party>;
export type Parcel = z.infer<typeof parcel>;
export type OrderFields = z.infer<typeof orderFields>;
export type NewOrder = z.infer<typeof newOrder>;
export type OrderChanges = z.infer<typeof orderChanges>;
export type Order = z.infer<typeof order>;
