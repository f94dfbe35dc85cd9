import type { Destination } from '../contracts/door-orders.ts';
import type { Order } from '../contracts/order.ts';
import type { Route } from '../contracts/route.ts';
import { isByVan } from './stops.ts';

interface LoadedRoute extends Pick<Route, 'stops' | 'end'> {
  orders: readonly Pick<Order, 'id' | 'sender' | 'recipient'>[];
}

/** A parcel taken at a door goes with the van's other cargo, and never sends it to a new country. */
export function destinationOf(route: LoadedRoute, recipientCountry: string): Destination {
  const stops = route.stops.filter(isByVan);
  const deliversThere = stops.some(
    ({ kind, side, orderId }) =>
      kind === 'delivery' &&
      side &&
      route.orders.find(({ id }) => id === orderId)?.[side].country === recipientCountry,
  );
  if (deliversThere) return { kind: 'recipient' };

  const depotId = stops.filter(({ kind }) => kind === 'unload').pop()?.depotId ?? route.end?.id;
  return depotId ? { kind: 'depot', depotId } : { kind: 'van' };
}
