import type { Role } from '@drumbun/shared/contracts/common';
import type { Order } from '@drumbun/shared/contracts/order';
import type { Conflict, StopAction } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { union, unionBy } from 'es-toolkit';
import { mayReportOn } from './access.policy.ts';
import { drivenAfterAll } from './lifecycle.policy.ts';
import type { RouteState, RouteStop } from './route-state.ts';

/** A stop action, and how things stood when it reached the server. The stop may be voided. */
interface Report {
  by: { userId: string; role: Role };
  route: RouteState;
  stop: RouteStop;
  order: Order;
  action: StopAction;
}

/** The route and stop as the reporter, who may have been offline, knew them. */
export function asReported({ by, route, stop, order, action }: Report) {
  const drove = stop.dispatched && mayReportOn({ ...by, role: 'driver' }, route);
  if (!drove && by.role === 'driver') throw new AppError('NOT_FOUND');
  if (!drove && !route.stops.includes(stop)) throw new AppError('ROUTE_CHANGED');

  const byVan = by.role === 'driver' && isOpen(stop);
  const seen = byVan ? { ...stop, partnerId: null, partnerName: null } : stop;
  return {
    stop: seen,
    route: {
      ...drivenAfterAll(route, by.userId, action.at),
      stops: union(route.stops, [stop]).map((each) => (each === stop ? seen : each)),
      orders: unionBy(route.orders, [order], ({ id }) => id),
    },
  };
}

/** The office's decision that the action runs against, if there is one. */
export function conflictOf({ by, route, stop, order, action }: Report): Conflict['kind'] | null {
  if (order.status === 'cancelled' && action.action !== 'depot') return 'cancelled';
  if (!route.stops.includes(stop)) return hasEnded(route) ? 'route_ended' : 'removed';
  const isTheirs = route.driverId === by.userId && isByVan(stop);
  return by.role === 'driver' && !isTheirs ? 'reassigned' : null;
}

/** Whether an action that changes nothing at a settled stop denies its record, or only repeats it. */
export const contradicts = ({ stop: { kind, state }, action: { action } }: Report) =>
  action === 'failed'
    ? state !== 'failed'
    : action === 'depot' && kind === 'delivery' && state === 'done';
