import type { Order } from '../contracts/order.ts';
import type { Stop } from '../contracts/stops.ts';
import { isByVan, isCollection, isOpen } from './stops.ts';

type Held = Pick<Order, 'id' | 'holder'>;

interface Laden<O> {
  id: string;
  stops: readonly Stop[];
  orders: readonly O[];
}

/** What the van has or is still to take on. Whatever leaves last, or never, goes in first. */
export function inLoadingOrder<O extends Held>(route: Laden<O>) {
  const ahead = route.stops.filter((stop) => isByVan(stop) && isOpen(stop));
  const byOrder = (stops: Stop[]) => new Map(stops.map((stop) => [stop.orderId, stop]));
  const collections = byOrder(ahead.filter(isCollection));
  const drops = byOrder(ahead.filter((stop) => !isCollection(stop)));
  const leavesAt = ({ id }: O) => drops.get(id)?.seq ?? Number.MAX_SAFE_INTEGER;

  return route.orders
    .filter(({ id, holder }) => holder.id === route.id || collections.has(id) || drops.has(id))
    .sort((a, b) => leavesAt(b) - leavesAt(a))
    .map((order) => ({ order, collection: collections.get(order.id), drop: drops.get(order.id) }));
}

/** The loading list as a check. What the van only takes on further along the road is optional. */
export function toLoad<O extends Held>(route: Laden<O>) {
  const depot = nextStop(route, 'load');
  return withSomeDue(
    inLoadingOrder(route).map(({ order, collection }) => ({
      order,
      optional: collection ? !isSameCall(collection, depot) : order.holder.id !== route.id,
    })),
  );
}

/** What comes off at the next depot, each with its stop. Parcels with nowhere to go are optional. */
export function toUnload<O extends Held>(route: Laden<O>) {
  const depot = nextStop(route, 'unload');
  const lastStops = new Map(route.stops.map((stop) => [stop.orderId, stop]));
  const parcels = route.orders.flatMap((order) => {
    const stop = lastStops.get(order.id);
    if (!stop || order.holder.id !== route.id) return [];
    return !isOpen(stop) || isSameCall(stop, depot) ? { order, stop, optional: !isOpen(stop) } : [];
  });
  return { depot, parcels: withSomeDue(parcels) };
}

const nextStop = ({ stops }: Laden<Held>, kind: Stop['kind']) =>
  stops.find((stop) => stop.kind === kind && isByVan(stop) && isOpen(stop));

const isSameCall = (stop: Stop, other: Stop | undefined) =>
  stop.kind === other?.kind && stop.depotId === other.depotId;

/** Whoever scans against a list of only optional parcels has those parcels at hand. */
const withSomeDue = <Line extends { optional: boolean }>(lines: Line[]): Line[] =>
  lines.every(({ optional }) => optional)
    ? lines.map((line) => ({ ...line, optional: false }))
    : lines;
