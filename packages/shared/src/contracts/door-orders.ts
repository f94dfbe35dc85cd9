import { z } from 'zod';
import { byId, id, instant } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';
import { order, orderFields } from './order.ts';

/** Where this route leaves the parcel. `van` keeps it on board for a later route. */
const destination = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('depot'), depotId: id }),
  z.object({ kind: z.enum(['recipient', 'van']) }),
]);

const doorOrder = z
  .object({
    order: orderFields.extend({ id }),
    /** When the driver took it. */
    at: instant,
    pickup: byId,
    /** The delivery or unload; no such stop is made for a parcel that stays on the van. */
    drop: byId,
    /** What the phone showed the driver. By default it is worked out from the route as it is now. */
    destination: destination.optional(),
  })
  .refine(({ pickup, drop }) => pickup.id !== drop.id, { path: ['drop', 'id'] });

export type Destination = z.infer<typeof destination>;
export type DoorOrder = z.infer<typeof doorOrder>;

export const doorOrdersApi = {
  take: {
    summary: "Add an order that was handed over at the door to the caller's own route",
    method: 'POST',
    path: '/routes/:id/door-orders',
    access: EVERY_ROLE,
    params: byId,
    body: doorOrder,
    response: order,
    changes: ['orders', 'routes'],
  },
} as const satisfies Contracts;
