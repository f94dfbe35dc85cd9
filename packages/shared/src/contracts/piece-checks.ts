import { z } from 'zod';
import { byId, id, instant, nothing } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';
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
export type PieceCheck = z.infer<typeof pieceCheck>;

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
} as const satisfies Contracts;
