import { z } from 'zod';
import { byId, id, instant, nothing, side, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { failReason } from './order-events.ts';
import { orderWithHistory } from './orders.ts';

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
  /** The ETA as it stood when the route set off, or when the stop was added after that. */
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

const stopCorrection = stopAction.extend({
  /** What really happened; `reopen` says that nothing has yet, `retime` that only the time was wrong. */
  action: z.enum([...stopAction.shape.action.options, 'reopen', 'retime']),
  /** By default the time of the tap that it replaces. */
  at: instant.optional(),
  /** Why the stop is corrected. */
  note: text(500).min(1),
});

/** An action that reached the server after the office had decided otherwise. */
export const conflict = z.object({
  id,
  routeId: id,
  stopId: id,
  orderId: id,
  awb: z.string(),
  userName: z.string(),
  kind: z.enum(['cancelled', 'removed', 'reassigned', 'route_ended', 'already_settled']),
  action: stopAction.shape.action,
  at: instant,
});

export type Conflict = z.infer<typeof conflict>;
export type StopCorrection = z.infer<typeof stopCorrection>;
export type Leg = z.infer<typeof leg>;
export type Stop = z.infer<typeof stop>;
export type StopAction = z.infer<typeof stopAction>;

export const stopsApi = {
  dropped: {
    summary: 'Stops that left a route after a driver had them, or that money was taken at',
    method: 'GET',
    path: '/routes/:id/dropped-stops',
    access: OFFICE,
    params: byId,
    response: z.object({ stops: z.array(stop), orders: z.array(orderWithHistory) }),
    reads: ['routes'],
  },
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
  correct: {
    summary: 'Strike out what was recorded at a stop, and record what really happened',
    method: 'POST',
    path: '/stops/:id/corrections',
    access: OFFICE,
    params: byId,
    body: stopCorrection,
    response: stop,
    changes: ['orders', 'routes', 'money'],
  },
  resolveConflict: {
    summary: 'Mark a conflict as dealt with',
    method: 'POST',
    path: '/conflicts/:id/resolve',
    access: OFFICE,
    params: byId,
    response: nothing,
    changes: ['routes'],
  },
} as const satisfies Contracts;
