import { randomUUID } from 'node:crypto';
import type { Side } from '@drumbun/shared/contracts/common';
import type { Order } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { weightOf } from '@drumbun/shared/rules/parcels';
import { requestedAt } from '@drumbun/shared/rules/stops';
import type { RouteStop, StopDetails, Terminal } from './route-state.ts';
import { bareLeg } from './schedule.calculator.ts';
import { NO_TRAVEL } from './travel.ts';

interface Carriage {
  routeId: string;
  /** Where a parcel that no customer holds is taken on. */
  loadAt: Terminal;
  /** Null takes it to the customer's door. */
  unloadAt: Terminal | null;
}

const NOT_VISITED = {
  state: 'pending',
  arrivedAt: null,
  actedAt: null,
  departedAt: null,
  seenLeaving: false,
  failReason: null,
} as const;

/** The stops that take an order from whoever holds it to where this route leaves it. */
export function stopsFor(order: Order, { routeId, loadAt, unloadAt }: Carriage) {
  const { holder } = order;
  if (!canTravel(order, unloadAt?.id)) throw new AppError('ORDER_NOT_ROUTABLE', { awb: order.awb });

  const stopAt = (kind: Stop['kind'], place: Side | Terminal): RouteStop => ({
    ...{ id: randomUUID(), routeId, orderId: order.id, kind },
    ...{ side: null, depotId: null, depotName: null, partnerId: null, partnerName: null },
    ...{ seq: 0, travel: null, legKm: 0, legMin: 0, leg: bareLeg(NO_TRAVEL) },
    ...{ eta: null, plannedEta: null, problems: [], dispatched: false, announced: false },
    ...NOT_VISITED,
    ...(typeof place === 'string'
      ? { side: place, ...doorDetails(order, kind, place) }
      : { ...atDepot(place), requested: null, weightKg: weightOf(order.parcels) }),
  });

  const drop = unloadAt
    ? stopAt('unload', unloadAt)
    : stopAt('delivery', order.returning ? 'sender' : 'recipient');
  if (holder.kind === 'sender' || holder.kind === 'recipient')
    return [stopAt('pickup', holder.kind), drop];
  return holder.id === routeId ? [drop] : [stopAt('load', loadAt), drop];
}

/** What a stop takes from its order, as the order now stands. */
export const detailsOf = (order: Order, { kind, side }: Stop): Partial<StopDetails> =>
  side ? doorDetails(order, kind, side) : { weightKg: weightOf(order.parcels) };

export const reopened = (stop: RouteStop, order: Order): RouteStop => ({
  ...stop,
  ...NOT_VISITED,
  ...detailsOf(order, stop),
  ...(stop.side && { depotId: null, depotName: null }),
});

/** Whether an order's open stops have lost their point, now that it stands as it does. */
export function areObsolete(stops: Stop[], { status, holder, returning }: Order): boolean {
  if (status === 'delivered' || status === 'returned') return true;
  if (status === 'cancelled') return stops.some(({ kind }) => kind !== 'unload');
  return stops.some(
    ({ kind, side }) =>
      (kind === 'pickup' && side !== holder.kind) ||
      (kind === 'delivery' && side !== (returning ? 'sender' : 'recipient')),
  );
}

export const atDepot = ({ id, name, lat, lon, town, country, timeZone }: Terminal) => ({
  ...{ depotId: id, depotName: name },
  ...{ lat, lon, town, country, timeZone },
});

/** A cancelled parcel that is still on the road can only be brought to a depot. */
export function canTravel({ status, holder }: Order, toDepotId?: string | null) {
  if (status === 'delivered' || status === 'returned') return false;
  if (toDepotId && holder.id === toDepotId) return false;
  const onTheRoad = holder.kind === 'van' || holder.kind === 'partner';
  return status !== 'cancelled' || (onTheRoad && !!toDepotId);
}

function doorDetails(order: Order, kind: Stop['kind'], side: Side): StopDetails {
  const { lat, lon, town, country, timeZone } = order[side];
  return {
    ...{ lat, lon, town, country, timeZone: timeZone ?? 'UTC' },
    requested: requestedAt({ kind, side }, order),
    weightKg: weightOf(order.parcels),
  };
}
