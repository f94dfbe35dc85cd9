import type { Order } from '../contracts/order.ts';
import type { Stop } from '../contracts/stops.ts';

export const isOpen = ({ state }: Pick<Stop, 'state'>) =>
  state === 'pending' || state === 'arrived';

/** The parcel comes on board here; at every other stop it leaves. */
export const isCollection = ({ kind }: Pick<Stop, 'kind'>) => kind === 'pickup' || kind === 'load';

export const isByVan = ({ partnerId }: Pick<Stop, 'partnerId'>) => partnerId === null;

/** The time that the customer asked for. Those are of the way out; a return has none. */
export function requestedAt(
  { kind, side }: Pick<Stop, 'kind' | 'side'>,
  order: Pick<Order, 'requestedPickup' | 'requestedDelivery'>,
) {
  if (kind === 'pickup') return side === 'sender' ? order.requestedPickup : null;
  return side === 'recipient' ? order.requestedDelivery : null;
}

/** The action that completes each kind of stop. */
export const SUCCESS_AT = {
  pickup: 'picked_up',
  load: 'picked_up',
  delivery: 'delivered',
  unload: 'depot',
} as const;

/** Whether, among these open stops, a parcel would be dropped before it is collected. */
export function dropsBeforeCollecting(stops: readonly Pick<Stop, 'kind' | 'orderId'>[]) {
  const dropped = new Set<string>();
  for (const stop of stops) {
    if (!isCollection(stop)) dropped.add(stop.orderId);
    else if (dropped.has(stop.orderId)) return true;
  }
  return false;
}

/** Numbers the stops: settled ones keep their places, and one done out of turn joins them. */
export const inSequence = <S extends Pick<Stop, 'state' | 'seq'>>(stops: readonly S[]): S[] =>
  [...stops.filter((stop) => !isOpen(stop)), ...stops.filter(isOpen)].map((stop, index) =>
    stop.seq === index + 1 ? stop : { ...stop, seq: index + 1 },
  );
