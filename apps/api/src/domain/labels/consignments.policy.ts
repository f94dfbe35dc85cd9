import type { Order, Party } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { isByVan, isCollection } from '@drumbun/shared/rules/stops';
import { groupBy, uniq } from 'es-toolkit';

export interface Consignment {
  order: Order;
  from: Party;
  to: Party;
}

/** What the van carries, and which way. A parcel that goes out and is brought back is two. */
export function consignmentsOf(route: { stops: Stop[]; orders: Order[] }): Consignment[] {
  const carrying = route.stops.filter(
    (stop) => isByVan(stop) && !(isCollection(stop) && stop.state === 'failed'),
  );
  const stopsOf = groupBy(carrying, ({ orderId }) => orderId);

  return route.orders.flatMap((order) => {
    const doors = stopsOf[order.id]?.filter(({ side }) => side !== null);
    if (!doors) return [];
    const { sender, recipient, returning } = order;
    return (doors.length > 0 ? uniq(doors.map(isOnWayBack)) : [returning]).map((back) =>
      back ? { order, from: recipient, to: sender } : { order, from: sender, to: recipient },
    );
  });
}

const isOnWayBack = (stop: Stop) => stop.side === (isCollection(stop) ? 'recipient' : 'sender');
