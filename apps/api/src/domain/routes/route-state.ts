import type { Point } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import type { Fix } from '@drumbun/shared/contracts/fixes';
import type { Order, RequestedWindow } from '@drumbun/shared/contracts/order';
import type { Route, Terminus } from '@drumbun/shared/contracts/route';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { compact, uniq } from 'es-toolkit';
import { minutesBetween } from './time.ts';
import type { Travel } from './travel.ts';

interface Surroundings {
  town: string | null;
  country: string | null;
  timeZone: string;
}

/** Where a route starts or ends, or a depot that it calls at. */
export interface Terminal extends Terminus, Surroundings {}

/** What a stop takes from its order or depot, so that timing a route needs no order. */
export interface StopDetails extends Surroundings, Pick<Stop, 'lat' | 'lon'> {
  requested: RequestedWindow | null;
  weightKg: number;
}

export interface RouteStop extends Stop, StopDetails {
  travel: Travel | null;
  actedAt: string | null;
  seenLeaving: boolean;
  dispatched: boolean;
  announced: boolean;
}

/** A route with all that its rules need. The fields are explained in `schema/routes.ts`. */
export interface RouteState
  extends
    Omit<Route, 'lineKey' | 'orders' | 'conflicts'>,
    Pick<Company, 'serviceMinutes' | 'doorHours'> {
  depot: Terminal;
  end: Terminal | null;
  endTravel: Travel | null;
  toPlace: string[] | null;
  dragged: boolean;
  formerDriverIds: string[];
  discardedAt: string | null;
  capacityKg: number | null;
  position: Fix | null;
  /** Settled ones first. A stop that leaves this list is voided when the route is saved. */
  stops: RouteStop[];
  orders: Pick<Order, 'id' | 'status' | 'holder'>[];
}

/** A fix taken just before a tap still says where the van is. */
const FIX_HOLDS_MIN = 5;

export const stopsAhead = ({ stops }: RouteState) => stops.filter(isByVan).filter(isOpen);
export const stopsBehind = ({ stops }: RouteState) =>
  stops.filter((stop) => isByVan(stop) && !isOpen(stop));

export const orderIdsOf = (stops: RouteStop[]) => uniq(stops.map(({ orderId }) => orderId));

export const openStopsOf = ({ stops }: RouteState, orderId: string) =>
  stops.filter((stop) => stop.orderId === orderId && isOpen(stop));

export const withStops = (route: RouteState, change: (stop: RouteStop) => Partial<RouteStop>) => ({
  ...route,
  stops: route.stops.map((stop) => ({ ...stop, ...change(stop) })),
});

export const withStop = (route: RouteState, stopId: string, changes: Partial<RouteStop>) =>
  withStops(route, ({ id }) => (id === stopId ? changes : {}));

export const crossesBorder = ({ depot, end, stops }: Pick<RouteState, 'depot' | 'end' | 'stops'>) =>
  uniq(compact([depot, end, ...stops.filter(isByVan)].map((place) => place?.country))).length > 1;

/** The crew that the driving-time rules bind; null within one country, where they do not apply. */
export const regulatedCrew = (trip: Pick<RouteState, 'depot' | 'end' | 'stops' | 'crew'>) =>
  crossesBorder(trip) ? trip.crew : null;

/** When the van left its last stop, or leaves the depot: the moment that ETAs are summed from. */
export const lastDeparture = (route: RouteState) =>
  stopsBehind(route).at(-1)?.departedAt ?? route.startedAt ?? route.startAt;

/** The latest fix, unless a tap has since shown the van to be somewhere else. */
export function currentFix(route: RouteState): Fix | null {
  const { status, position } = route;
  if (status !== 'active' || !position) return null;
  return minutesBetween(position.at, lastDeparture(route)) <= FIX_HOLDS_MIN ? position : null;
}

export function vanPoint(route: RouteState): Point {
  const reached = stopsBehind(route).filter(({ travel }) => !travel?.unreachable);
  return currentFix(route) ?? compact(reached.map(pointOf)).at(-1) ?? route.depot;
}

/** The kilograms on board now, by order. */
export function cargoOf(route: RouteState): Map<string, number> {
  const cargo = new Map<string, number>();
  for (const stop of stopsBehind(route).filter(({ state }) => state !== 'failed')) {
    if (isCollection(stop)) cargo.set(stop.orderId, stop.weightKg);
    else cargo.delete(stop.orderId);
  }
  // Whatever the van is to drop without collecting it first, it has, or gets from a partner.
  for (const stop of stopsAhead(route).reverse()) {
    if (isCollection(stop)) cargo.delete(stop.orderId);
    else cargo.set(stop.orderId, stop.weightKg);
  }
  return cargo;
}
