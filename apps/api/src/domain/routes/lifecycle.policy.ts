import type { User } from '@drumbun/shared/contracts/users';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasEnded, hasStarted } from '@drumbun/shared/rules/route-status';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { compact, union, without } from 'es-toolkit';
import { orderIdsOf, stopsAhead, type RouteState } from './route-state.ts';
import { withoutOrders } from './sequence.policy.ts';

type Driver = Pick<User, 'id' | 'name'> | null;

const withDriver = (route: RouteState, driver: Driver): RouteState => ({
  ...route,
  driverId: driver?.id ?? null,
  driverName: driver?.name ?? null,
  formerDriverIds: compact(without(union(route.formerDriverIds, [route.driverId]), driver?.id)),
});

export function assignedTo(route: RouteState, driver: Driver): RouteState {
  if (!driver && route.stops.some(isByVan)) throw new AppError('ROUTE_NEEDS_DRIVER');
  return { ...withDriver(route, driver), status: hasStarted(route) ? route.status : 'assigned' };
}

export function started(route: RouteState, at: string): RouteState {
  if (route.status === 'draft') throw new AppError('ROUTE_NEEDS_DRIVER');
  return hasStarted(route) ? route : { ...route, status: 'active', startedAt: at };
}

/** A partner works on after the van is home, so its stops stay open unless they need the van. */
export const withoutVanWork = (route: RouteState) =>
  withoutOrders(route, orderIdsOf(stopsAhead(route)));

export function finished(route: RouteState, at: string): RouteState {
  if (hasEnded(route)) return route;
  return {
    ...withoutVanWork(started(route, at)),
    status: 'finished',
    finishedAt: at,
    toPlace: null,
  };
}

export function closed(route: RouteState, at: string): RouteState {
  if (route.status === 'closed') return route;
  return { ...finished(route, at), status: 'closed', closedAt: at };
}

export function discarded(route: RouteState, at: string): RouteState {
  if (hasStarted(route) || !route.stops.every(isOpen)) throw new AppError('ROUTE_STARTED');
  return { ...withDriver(route, null), status: 'draft', discardedAt: at, stops: [], toPlace: null };
}

/** A driver who was offline drove it all the same: it comes back, so that its cash can be closed. */
export function drivenAfterAll(route: RouteState, driverId: string, at: string): RouteState {
  if (!route.discardedAt) return route;
  return finished({ ...route, status: 'assigned', driverId, discardedAt: null }, at);
}
