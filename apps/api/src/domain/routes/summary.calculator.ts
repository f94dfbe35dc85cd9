import { distanceKm, pointOf } from '@drumbun/shared/rules/geo';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { compact, maxBy, uniq } from 'es-toolkit';
import { stopsAhead, withStops, type RouteState } from './route-state.ts';

/** Brings all that follows from a route's timed stops up to date. */
export function summarised(route: RouteState): RouteState {
  const { status, stops } = route;
  const isPromised = status !== 'draft' && !route.toPlace;
  const next = status === 'active' && isPromised ? stopsAhead(route)[0] : undefined;

  return {
    ...withStops(route, (stop) => ({
      plannedEta:
        isPromised && (status === 'assigned' || !stop.plannedEta) ? stop.eta : stop.plannedEta,
      dispatched: stop.dispatched || (route.driverId !== null && isByVan(stop)),
      announced: stop.announced || (stop === next && stop.side !== null),
    })),
    name: nameOf(route),
    stopCount: stops.length,
    openStopCount: stops.filter(isOpen).length,
  };
}

function nameOf({ depot, stops }: RouteState) {
  const furthest = maxBy(stops, (stop) => distanceKm(depot, pointOf(stop) ?? depot));
  return uniq(compact([depot.name ?? depot.town, furthest?.town])).join(' → ');
}
