import { z } from 'zod';
import { id, instant, side } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';
import { fix } from './fixes.ts';
import { notification } from './notifications.ts';
import { failReason } from './order-events.ts';
import { conflict } from './stops.ts';

const onRoute = z.object({
  routeId: id,
  routeNumber: z.int(),
  routeName: z.string(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
});
const onOrder = z.object({ orderId: id, awb: z.string() });

const liveVan = onRoute.extend({
  vanPlate: z.string().nullable(),
  startedAt: instant.nullable(),
  stopCount: z.int(),
  openStopCount: z.int(),
  /** Null until the phone reports a position. */
  fix: fix.nullable(),
});

/** `id` is unique within its kind; `at` is when it happened or, for a late stop, when it is due. */
const concernOf = <Kind extends string>(kind: Kind) =>
  z.object({ kind: z.literal(kind), id: z.string(), at: instant });

const concern = z.discriminatedUnion('kind', [
  concernOf('conflict').extend({ ...onRoute.shape, ...onOrder.shape, cause: conflict.shape.kind }),
  concernOf('failure').extend({ ...onOrder.shape, reason: failReason.nullable() }),
  concernOf('missing_pieces').extend({ ...onOrder.shape, count: z.int() }),
  concernOf('late').extend({ ...onRoute.shape, stopId: id, count: z.int() }),
  concernOf('silent_van').extend(onRoute.shape),
  concernOf('unlocated').extend({ ...onOrder.shape, side, address: z.string() }),
  concernOf('failed_message').extend({
    ...onOrder.shape,
    side,
    channel: notification.shape.channel,
  }),
  concernOf('open_route').extend(onRoute.shape),
]);

export type LiveVan = z.infer<typeof liveVan>;
export type Concern = z.infer<typeof concern>;

export const liveApi = {
  vans: {
    summary: 'The vans on active routes, each with its latest position',
    method: 'GET',
    path: '/live/vans',
    access: OFFICE,
    /** Fixes are aged against `now`, the server's time, since a desk's clock may be wrong. */
    response: z.object({ now: instant, vans: z.array(liveVan) }),
    reads: ['routes', 'positions'],
  },
  attention: {
    summary: 'What needs a dispatcher, most pressing kind first, up to 100 of each kind',
    method: 'GET',
    path: '/live/attention',
    access: OFFICE,
    response: z.array(concern),
    // Not positions: what they and the clock change is asked for on a timer.
    reads: ['routes', 'orders'],
  },
} as const satisfies Contracts;
