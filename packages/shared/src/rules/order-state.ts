import type { OrderEvent } from '../contracts/order-events.ts';
import type { Holder, Order, OrderTab } from '../contracts/order.ts';

export type StateEvent = Pick<OrderEvent, 'id' | 'type' | 'at' | 'routeId' | 'data'>;

export interface OrderState extends Pick<
  Order,
  'status' | 'tab' | 'holder' | 'returning' | 'attempts'
> {
  /** When it was delivered, returned or cancelled. */
  endedAt: string | null;
}

interface Journey extends Omit<OrderState, 'tab'> {
  cancelledAt: string | null;
  atTheDoor: boolean;
  failedOnRouteId: string | null;
}

const WITH_SENDER: Holder = { kind: 'sender', id: null };
const WITH_RECIPIENT: Holder = { kind: 'recipient', id: null };

const NOT_STARTED: Journey = {
  status: 'new',
  holder: WITH_SENDER,
  returning: false,
  attempts: 0,
  endedAt: null,
  cancelledAt: null,
  atTheDoor: false,
  failedOnRouteId: null,
};

/** Where an order stands. Events count in the order they happened, however late they arrived. */
export function orderStateOf(events: readonly StateEvent[]): OrderState {
  const voided = new Set(events.flatMap((event) => event.data.voids ?? []));
  const journey = events
    .filter((event) => !voided.has(event.id))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reduce<Journey>((soFar, event) => ({ ...soFar, ...effectOf(event, soFar) }), NOT_STARTED);

  return {
    status: journey.cancelledAt ? 'cancelled' : journey.status,
    tab: tabOf(journey),
    holder: journey.holder,
    returning: journey.returning,
    attempts: journey.attempts,
    endedAt: journey.cancelledAt ?? journey.endedAt,
  };
}

function effectOf(event: StateEvent, journey: Journey): Partial<Journey> {
  const { status, holder } = journey;
  if (status === 'returned') return {};
  // A delivery outranks a cancellation; only a return reopens it.
  if (status === 'delivered') {
    return event.type === 'return_requested'
      ? { status: 'new', returning: true, endedAt: null }
      : {};
  }

  // A phone's clock may run behind the server's, so a route's own news never undoes its failure.
  const failedHere = status === 'failed' && journey.failedOnRouteId === event.routeId;
  const ended = { endedAt: event.at, cancelledAt: null };

  switch (event.type) {
    case 'assigned':
      return isWithCustomer(holder) && !failedHere ? { status: 'assigned' } : {};
    case 'released':
      if (status === 'assigned') return { status: journey.attempts > 0 ? 'failed' : 'new' };
      return status === 'in_transit' ? { atTheDoor: false } : {};
    case 'picked_up':
      return { status: 'picked_up', holder: carrierOf(event) };
    case 'moved_on':
      return status === 'picked_up' ? { status: 'in_transit' } : {};
    case 'loaded':
    case 'handed_to_partner':
      return { status: 'in_transit', holder: carrierOf(event), atTheDoor: false };
    case 'out_for_delivery':
      return { atTheDoor: true };
    case 'at_depot':
      return {
        status: 'at_depot',
        holder: { kind: 'depot', id: event.data.depotId ?? null },
        atTheDoor: false,
      };
    case 'pickup_failed':
    case 'delivery_failed':
      return {
        status: 'failed',
        attempts: journey.attempts + 1,
        failedOnRouteId: event.routeId,
        atTheDoor: event.type === 'delivery_failed',
      };
    case 'delivered':
      return {
        ...ended,
        status: 'delivered',
        holder: WITH_RECIPIENT,
        returning: false,
        atTheDoor: true,
      };
    case 'returned':
      return { ...ended, status: 'returned', holder: WITH_SENDER, returning: true };
    case 'return_requested':
      return { returning: true, cancelledAt: null };
    case 'cancelled':
      return { cancelledAt: event.at };
    default:
      return {};
  }
}

export const isWithCustomer = ({ kind }: Holder) => kind === 'sender' || kind === 'recipient';

const carrierOf = ({ data, routeId }: StateEvent): Holder =>
  data.partnerId ? { kind: 'partner', id: data.partnerId } : { kind: 'van', id: routeId };

function tabOf({ cancelledAt, returning, holder, atTheDoor }: Journey): OrderTab {
  if (cancelledAt) return 'cancelled';
  if (returning) return 'return';
  if (holder.kind === 'sender') return 'pickup';
  return atTheDoor && holder.kind !== 'depot' ? 'delivery' : 'in_transit';
}
