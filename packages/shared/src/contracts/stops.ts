import { z } from 'zod';
import { byId, id, instant, side, text } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';
import { failReason } from './order-events.ts';

/** What the minutes on the way to a stop are spent on; they add up to `legMin`. */
const leg = z.object({
  driveMin: z.number(),
  ferryMin: z.number(),
  waitMin: z.number(),
  breakMin: z.number(),
  restMin: z.number(),
  /** The road data does not describe this leg, so it is worked out from the distance. */
  estimated: z.boolean(),
});

export const stop = z.object({
  id,
  routeId: id,
  orderId: id,
  kind: z.enum(['pickup', 'delivery', 'load', 'unload']),
  /** Whose door it is; null at a depot. A return is a delivery to the sender. */
  side: side.nullable(),
  depotId: id.nullable(),
  depotName: z.string().nullable(),
  partnerId: id.nullable(),
  partnerName: z.string().nullable(),
  /** From 1. */
  seq: z.int(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  timeZone: z.string(),
  legKm: z.number(),
  legMin: z.number(),
  leg,
  eta: instant.nullable(),
  /** The ETA as it stood when the route was assigned. */
  plannedEta: instant.nullable(),
  problems: z.array(z.enum(['unlocated', 'unreachable', 'late', 'overweight'])),
  state: z.enum(['pending', 'arrived', 'done', 'failed', 'depot']),
  arrivedAt: instant.nullable(),
  departedAt: instant.nullable(),
  failReason: failReason.nullable(),
});

export const stopAction = z.object({
  id,
  /** `picked_up` also completes a `load` stop, and `depot` an `unload` stop. */
  action: z.enum(['picked_up', 'delivered', 'failed', 'depot']),
  at: instant,
  /** One of the coded reasons; other text is kept as the note of `other`. */
  reason: text(500).optional(),
  note: text(500).optional(),
  depotId: id.optional(),
  receiverName: text(120).optional(),
});

export type Leg = z.infer<typeof leg>;
export type Stop = z.infer<typeof stop>;
export type StopAction = z.infer<typeof stopAction>;

export const stopsApi = {
  act: {
    summary: 'Say what happened at a stop',
    method: 'POST',
    path: '/stops/:id/actions',
    access: EVERY_ROLE,
    params: byId,
    body: stopAction,
    response: stop,
    changes: ['orders', 'routes'],
  },
} as const satisfies Contracts;
