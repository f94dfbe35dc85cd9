import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import { AppError } from '@drumbun/shared/errors/app-error';
import { eventsThatCount, isWithCustomer } from '@drumbun/shared/rules/order-state';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { minutesInDay } from 'date-fns/constants';
import { dropWhile } from 'es-toolkit';
import { withoutVanWork } from './lifecycle.policy.ts';
import { areObsolete } from './order-stops.policy.ts';
import { openStopsOf, type RouteState, type RouteStop } from './route-state.ts';
import { withoutOrders } from './sequence.policy.ts';
import { byTime, earlierOf, isBefore, plusMinutes } from './time.ts';

const DONE_AT_STOPS: OrderEvent['type'][] = [
  'picked_up',
  'loaded',
  'at_depot',
  'delivered',
  'returned',
  'pickup_failed',
  'delivery_failed',
];

const STEPS: OrderEvent['type'][] = [...DONE_AT_STOPS, 'handed_to_partner', 'return_requested'];

const standing = (events: OrderEvent[], types: OrderEvent['type'][]) =>
  eventsThatCount(events)
    .filter(({ type }) => types.includes(type))
    .sort(byTime);

/** The event that settled this stop. */
export const recordOf = (stop: RouteStop, events: OrderEvent[]) =>
  standing(events, DONE_AT_STOPS).find(({ stopId }) => stopId === stop.id);

/** Events count in the order they happened, so a new time must not change that order. */
export function checkNewTime(stop: RouteStop, events: OrderEvent[], at: string, now: string) {
  if (isBefore(now, at)) throw new AppError('STOP_TIME_IN_FUTURE');
  const steps = standing(events, STEPS);
  const own = recordOf(stop, events);
  const turn = own ? steps.indexOf(own) : steps.length;
  const [previous, next] = [steps[turn - 1], steps[turn + 1]];
  if ((previous && !isBefore(previous.at, at)) || (next && !isBefore(at, next.at)))
    throw new AppError('STOP_TIME_OUT_OF_TURN');
}

/** A van that was at a stop had set out, however late that was tapped. Days earlier is a slip. */
export function startedBy(route: RouteState, stop: RouteStop, at: string): RouteState {
  const { startAt, startedAt } = route;
  if (isBefore(plusMinutes(at, minutesInDay), earlierOf(startAt, startedAt ?? startAt)))
    throw new AppError('STOP_TIME_BEFORE_ROUTE');
  const movesStart = startedAt && (isByVan(stop) || !route.stops.some(isByVan));
  return movesStart ? { ...route, startedAt: earlierOf(startedAt, at) } : route;
}

/**
 * The ids of the events that correcting this stop strikes out. An order's journey is undone from
 * its end, so nothing may have been done or planned on the strength of them, but their own drop.
 */
export function eventsToVoid(stop: RouteStop, events: OrderEvent[], openStops: RouteStop[]) {
  if (isOpen(stop)) return [];
  const actions = standing(events, DONE_AT_STOPS);
  const since = dropWhile(actions, ({ stopId }) => stopId !== stop.id);
  const isOwnDrop = (open: RouteStop) =>
    open.routeId === stop.routeId && isCollection(stop) && !isCollection(open);

  if (since.some(({ stopId }) => stopId !== stop.id) || !openStops.every(isOwnDrop))
    throw new AppError('CORRECT_LATER_FIRST');
  return since.map(({ id }) => id);
}

/** A correction reopens nothing on a route that has ended, or for an order that has since left it. */
export function withoutLapsedWork(route: RouteState, order: Order): RouteState {
  const open = openStopsOf(route, order.id);
  const isHalfATrip =
    open.every(isCollection) || (isWithCustomer(order.holder) && !open.some(isCollection));
  const lapsed = isHalfATrip || areObsolete(open, order) ? [order.id] : [];
  return withoutOrders(hasEnded(route) ? withoutVanWork(route) : route, lapsed);
}
