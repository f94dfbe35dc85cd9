import { z } from 'zod';
import { id, instant } from './common.ts';

export const failReason = z.enum([
  'nobody_home',
  'no_answer',
  'refused',
  'wrong_address',
  'not_ready',
  'no_payment',
  'damaged',
  'other',
]);
export type FailReason = z.infer<typeof failReason>;

/** Where pieces were scanned against a list. */
export const checkpoint = z.enum(['pickup', 'load', 'unload', 'delivery']);
export type Checkpoint = z.infer<typeof checkpoint>;

const orderEventType = z.enum([
  'created',
  'edited',
  /** Its route was given to a driver. */
  'assigned',
  /** It was taken off a route, or the route ended without it. */
  'released',
  'picked_up',
  /** The van left the pickup. */
  'moved_on',
  /** Taken on from a depot or a partner. */
  'loaded',
  /** Its delivery became the van's next stop. */
  'out_for_delivery',
  'at_depot',
  'handed_to_partner',
  'pickup_failed',
  'delivery_failed',
  'delivered',
  'return_requested',
  /** Delivered back to the sender. */
  'returned',
  'cancelled',
  /** A dispatcher struck out the events in `data.voids`. */
  'corrected',
  'weighed',
  /** A scan found every piece. */
  'pieces_checked',
  /** A scan did not find those in `data.pieces`. */
  'pieces_missing',
]);

export const orderEvent = z.object({
  id,
  orderId: id,
  type: orderEventType,
  /** When it happened, which may be days before the server heard of it. */
  at: instant,
  receivedAt: instant,
  userId: id.nullable(),
  userName: z.string().nullable(),
  routeId: id.nullable(),
  stopId: id.nullable(),
  data: z
    .object({
      depotId: id,
      partnerId: id,
      /** The depot's, partner's or driver's name at the time. */
      holderName: z.string(),
      reason: failReason,
      note: z.string(),
      receiverName: z.string(),
      voids: z.array(id),
      fields: z.array(z.string()),
      /** The order's version that this edit made. */
      version: z.int(),
      weightKg: z.number(),
      checkpoint,
      pieces: z.array(z.int()),
    })
    .partial(),
});
export type OrderEvent = z.infer<typeof orderEvent>;
