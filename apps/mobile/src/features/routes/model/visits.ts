import type { Party } from '@drumbun/shared/contracts/order';
import type { OrderWithHistory } from '@drumbun/shared/contracts/orders';
import type { Route } from '@drumbun/shared/contracts/route';
import type { Stop } from '@drumbun/shared/contracts/stops';

/** One row of a timeline: a call at a door, or all that is loaded or unloaded at a depot in one go. */
export interface Visit {
  id: string;
  /** The first stop, whose leg leads here. */
  stop: Stop;
  stops: Stop[];
  orders: OrderWithHistory[];
  /** Null at a depot. */
  party: Party | null;
}

/** Each stop as a visit of its own. */
export function singleVisitsOf({ stops, orders }: Pick<Route, 'stops' | 'orders'>): Visit[] {
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  return stops.flatMap((stop) => {
    const order = ordersById.get(stop.orderId);
    if (!order) return [];
    const party = stop.side && order[stop.side];
    return { id: stop.id, stop, stops: [stop], orders: [order], party };
  });
}

export function visitsOf(route: Pick<Route, 'stops' | 'orders'>): Visit[] {
  const visits: Visit[] = [];
  for (const visit of singleVisitsOf(route)) {
    const last = visits.at(-1);
    if (last && isSameDepotCall(last.stop, visit.stop)) {
      last.stops.push(...visit.stops);
      last.orders.push(...visit.orders);
    } else visits.push(visit);
  }
  return visits;
}

const isSameDepotCall = (a: Stop, b: Stop) =>
  a.side === null &&
  (['kind', 'depotId', 'lat', 'lon', 'partnerId', 'state'] as const).every(
    (field) => a[field] === b[field],
  );

export const stopIdsOf = (visits: readonly Visit[]) =>
  visits.flatMap((visit) => visit.stops.map((stop) => stop.id));
