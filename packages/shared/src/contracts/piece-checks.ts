import { z } from 'zod';
import { byId, id, instant, nothing } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { checkpoint } from './order-events.ts';
import { MAX_PARCEL_LINES } from './order.ts';
import { MAX_ROUTE_STOPS } from './route.ts';

const MAX_PIECES = MAX_PARCEL_LINES * 99;

const pieceCheck = z.object({
  at: instant,
  checkpoint,
  orders: z
    .array(
      z.object({
        /** Of the event that this puts on the order's timeline. */
        id,
        orderId: id,
        missing: z.array(z.int().min(1).max(MAX_PIECES)).max(MAX_PIECES),
      }),
    )
    .min(1)
    .max(MAX_ROUTE_STOPS),
});
const unloading = pieceCheck.omit({ checkpoint: true }).extend({
  /** The stops of the orders that came off. */
  stopIds: z.array(id).max(MAX_ROUTE_STOPS),
  depotId: id.optional(),
});

export type PieceCheck = z.infer<typeof pieceCheck>;
export type Unloading = z.infer<typeof unloading>;

export const pieceChecksApi = {
  record: {
    summary: "Put the result of scanning a route's parcels on each order's timeline",
    method: 'POST',
    path: '/routes/:id/piece-checks',
    access: EVERY_ROLE,
    params: byId,
    body: pieceCheck,
    response: nothing,
    changes: ['orders'],
  },
  unload: {
    summary: 'Record a check, and leave the orders that it found at the depot',
    method: 'POST',
    path: '/routes/:id/unloadings',
    access: OFFICE,
    params: byId,
    body: unloading,
    response: nothing,
    changes: ['orders', 'routes'],
  },
} as const satisfies Contracts;
