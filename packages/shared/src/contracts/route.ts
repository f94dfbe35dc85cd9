import { z } from 'zod';
import { id, instant, point } from './common.ts';
import { orderWithHistory } from './orders.ts';
import { conflict, stop } from './stops.ts';

export const MAX_ROUTE_STOPS = 250;

export const routeStatus = z.enum(['draft', 'assigned', 'active', 'finished', 'closed']);

/** Where a route starts or ends: one of the company's depots, or a bare point. */
const terminus = point.extend({ id: id.nullable(), name: z.string().nullable() });

export const routeSummary = z.object({
  id,
  companyId: id,
  number: z.int(),
  /** From where to where, such as "Suceava → London". */
  name: z.string(),
  status: routeStatus,
  driverId: id.nullable(),
  driverName: z.string().nullable(),
  vanId: id.nullable(),
  vanPlate: z.string().nullable(),
  crew: z.literal([1, 2]),
  depot: terminus,
  end: terminus.nullable(),
  startAt: instant,
  totalKm: z.number(),
  totalMin: z.number(),
  stopCount: z.int(),
  openStopCount: z.int(),
  version: z.int(),
  createdAt: instant,
  startedAt: instant.nullable(),
  finishedAt: instant.nullable(),
  closedAt: instant.nullable(),
});

export const route = routeSummary.extend({
  /** `unavailable`: optimisation failed, and the stops kept the order they had. */
  ordering: z.enum(['optimised', 'manual', 'unavailable']),
  /** From the last stop to `end`. */
  endLeg: stop.pick({ legKm: true, legMin: true, leg: true, eta: true }).nullable(),
  /** Changes whenever the line on the map does. */
  lineKey: z.string(),
  stops: z.array(stop),
  /** The stops' orders, and any other that is still on this van. */
  orders: z.array(orderWithHistory),
  /** Those that nobody has resolved yet; always empty for a driver. */
  conflicts: z.array(conflict),
});

export type RouteStatus = z.infer<typeof routeStatus>;
export type Terminus = z.infer<typeof terminus>;
export type RouteSummary = z.infer<typeof routeSummary>;
export type Route = z.infer<typeof route>;
