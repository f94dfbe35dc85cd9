import type { DoorOrder } from '@drumbun/shared/contracts/door-orders';
import type { Order } from '@drumbun/shared/contracts/order';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { isCollection } from '@drumbun/shared/rules/stops';
import { partition } from 'es-toolkit';
import { stopsFor } from './order-stops.policy.ts';
import type { RouteState, RouteStop, Terminal } from './route-state.ts';
import { toBeReplanned } from './sequence.policy.ts';

/** The stops that the phone already shows. The van is at the sender's door, so none is announced. */
export function doorStopsFor(
  route: RouteState,
  order: Order,
  { pickup, drop }: DoorOrder,
  dropAt: Terminal | 'recipient' | 'van',
): RouteStop[] {
  const unloadAt = typeof dropAt === 'string' ? null : dropAt;
  return stopsFor(order, { routeId: route.id, loadAt: route.depot, unloadAt })
    .filter((stop) => dropAt !== 'van' || isCollection(stop))
    .map((stop) => ({
      ...stop,
      ...(isCollection(stop) ? { ...pickup, announced: true } : drop),
      dispatched: true,
    }));
}

export const hasRoomFor = (route: RouteState, added: RouteStop[]) =>
  !hasEnded(route) && !route.discardedAt && route.stops.length + added.length <= MAX_ROUTE_STOPS;

export function withDoorStops(route: RouteState, added: RouteStop[]): RouteState {
  const [pickups, drops] = partition(added, isCollection);
  return toBeReplanned({ ...route, stops: [...pickups, ...route.stops, ...drops] }, drops);
}
