import type { Order } from '@drumbun/shared/contracts/order';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import {
  dropsBeforeCollecting,
  inSequence,
  isByVan,
  isCollection,
  isOpen,
} from '@drumbun/shared/rules/stops';
import { difference, differenceBy, isEqual, partition, pick, takeWhile, union } from 'es-toolkit';
import { detailsOf } from './order-stops.policy.ts';
import { openStopsOf, withStops, type RouteState, type RouteStop } from './route-state.ts';

/** Hands the optimiser every open stop or, once a dispatcher has dragged some, only these. */
export function toBeReplanned(route: RouteState, newOrMoved: RouteStop[] = []): RouteState {
  if (hasEnded(route)) return route;
  const free = route.dragged ? newOrMoved : route.stops.filter(isOpen);
  return {
    ...route,
    toPlace: union(
      route.toPlace ?? [],
      free.map(({ id }) => id),
    ),
  };
}

/** Settling a stop leaves the plan alone, unless others came or went with it. */
export function replannedIfStopsDiffer(before: RouteState, after: RouteState): RouteState {
  const added = differenceBy(after.stops.filter(isOpen), before.stops, ({ id }) => id);
  const dropped = differenceBy(before.stops, after.stops, ({ id }) => id);
  return added.length + dropped.length > 0 ? toBeReplanned(after, added) : after;
}

/** A new place or time replans its stop; a new weight only shows. */
export function withEditedOrder(route: RouteState, order: Order): RouteState {
  const own = openStopsOf(route, order.id);
  const whereAndWhen = (stop: RouteStop) => pick(stop, ['lat', 'lon', 'requested']);
  const moved = own.filter(
    (stop) => !isEqual(whereAndWhen(stop), whereAndWhen({ ...stop, ...detailsOf(order, stop) })),
  );
  const edited = withStops(route, (stop) => (own.includes(stop) ? detailsOf(order, stop) : {}));
  return moved.length > 0 ? toBeReplanned(edited, moved) : edited;
}

export function withoutOrders(route: RouteState, orderIds: string[]): RouteState {
  const stays = (stop: RouteStop) => !isOpen(stop) || !orderIds.includes(stop.orderId);
  return { ...route, stops: route.stops.filter(stays) };
}

/** The dispatcher's own order. Partners' stops may be left out of it. */
export function withDraggedOrder(route: RouteState, listed: RouteStop[]): RouteState {
  const leftOut = difference(route.stops.filter(isOpen), listed);
  if (leftOut.some(isByVan)) throw new AppError('ROUTE_CHANGED');

  const open = listed.filter(isOpen);
  if (dropsBeforeCollecting(open)) throw new AppError('DELIVERY_BEFORE_PICKUP');
  const reordered = withOpenStops(route, [...open, ...leftOut]);
  return { ...reordered, dragged: true, ordering: 'manual', toPlace: [] };
}

/** An order solved before the route existed. The stops that it lacks are still to be placed. */
export function withPlannedOrder(route: RouteState, visits: RouteStop[]): RouteState {
  const open = route.stops.filter(isOpen);
  const planned = visits.flatMap(({ orderId, kind }) =>
    open.filter((stop) => stop.orderId === orderId && stop.kind === kind),
  );
  const others = difference(open, planned);
  return { ...withOpenStops(route, [...planned, ...others]), toPlace: others.map(({ id }) => id) };
}

/**
 * The optimiser's order, with the stops that it could not take: those that were placed stay after
 * their neighbour. Of the others, a drop goes last, and a collection joins those before its drop.
 */
export function withSolvedOrder(route: RouteState, solved: RouteStop[]): RouteState {
  const toPlace = new Set(route.toPlace);
  const [free, placed] = partition(route.stops.filter(isOpen), ({ id }) => toPlace.has(id));
  const open = [...solved];
  placed.forEach((stop, index) => {
    const neighbour = placed[index - 1];
    if (!open.includes(stop)) open.splice(neighbour ? open.indexOf(neighbour) + 1 : 0, 0, stop);
  });
  const [collections, drops] = partition(difference(free, solved), isCollection);
  open.push(...drops);
  for (const stop of collections) {
    const beforeDrop = takeWhile(open, ({ orderId }) => orderId !== stop.orderId);
    open.splice(beforeDrop.findLastIndex(isCollection) + 1, 0, stop);
  }
  return withOpenStops(route, open);
}

/** Any collection that comes too late is brought forward to just before its drop. */
function withOpenStops(route: RouteState, open: RouteStop[]): RouteState {
  const collections = new Map(open.filter(isCollection).map((stop) => [stop.orderId, stop]));
  const paired = new Set(open.flatMap((stop) => [collections.get(stop.orderId) ?? stop, stop]));
  const settled = route.stops.filter((stop) => !isOpen(stop));
  return { ...route, stops: inSequence([...settled, ...paired]) };
}
