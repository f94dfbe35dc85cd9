import { isOpen } from '@drumbun/shared/rules/stops';
import { difference, differenceBy, uniq } from 'es-toolkit';
import { orderIdsOf, type RouteState, type RouteStop } from './route-state.ts';

/** A draft promises a customer nothing. */
const promisedStops = ({ status, stops }: RouteState) =>
  status === 'draft' ? [] : stops.filter(isOpen);

const newly = (is: (stop: RouteStop) => boolean, before: RouteState, after: RouteState) =>
  differenceBy(after.stops.filter(is), before.stops.filter(is), ({ id }) => id);

/** What a change to a route means for its orders, beyond what was done at their stops. */
export function orderNewsOf(before: RouteState, after: RouteState) {
  const had = orderIdsOf(promisedStops(before));
  const has = orderIdsOf(promisedStops(after));
  const settled = orderIdsOf(newly((stop) => !isOpen(stop), before, after));
  const [oldEtas, etas] = [etasOf(before), etasOf(after)];

  return {
    assigned: before.driverId === after.driverId ? difference(has, had) : has,
    released: difference(had, [...has, ...settled]),
    headingTo: newly((stop) => stop.announced, before, after).find(isOpen),
    etas: uniq([...had, ...has])
      .filter((id) => oldEtas.get(id) !== etas.get(id))
      .map((id) => ({ id, eta: etas.get(id) ?? null })),
  };
}

/** Each order's ETA is that of its next call at a door. */
function etasOf(route: RouteState) {
  const atDoors = promisedStops(route).filter(({ side }) => side);
  return new Map(atDoors.reverse().map(({ orderId, eta }) => [orderId, eta]));
}
