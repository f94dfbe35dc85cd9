import type { OrderEvent } from '../contracts/order-events.ts';
import type { Holder, Order, OrderTab } from '../contracts/order.ts';

export type StateEvent = Pick<OrderEvent, 'id' | 'type' | 'at' | 'routeId' | 'data'> &
  Partial<Pick<OrderEvent, 'receivedAt'>>;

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
  deliveredAt: string | null;
  returnCalledOff: boolean;
  /** The route that is to collect it, and the status that it goes back to if that falls through. */
  assignment: { routeId: string | null; before: Order['status'] };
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
  deliveredAt: null,
  returnCalledOff: false,
  assignment: { routeId: null, before: 'new' },
};

const MAX_CLOCK_LEAD_MS = 24 * 3_600_000;
const REOPENED = { status: 'new', returning: true, endedAt: null } as const;

/** Those that no correction has struck out. */
export function eventsThatCount<Event extends Pick<StateEvent, 'id' | 'data'>>(
  events: readonly Event[],
): Event[] {
  const voided = new Set(events.flatMap((event) => event.data.voids ?? []));
  return events.filter((event) => !voided.has(event.id));
}

/** Where an order stands. Events count in the order they happened, however late they arrived. */
export function orderStateOf(events: readonly StateEvent[]): OrderState {
  const journey = eventsThatCount(events)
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

/** A phone whose date runs ahead would otherwise put off the photos' purge, and the commission. */
const believableTimeOf = ({ at, receivedAt = at }: StateEvent) =>
  Date.parse(at) - Date.parse(receivedAt) > MAX_CLOCK_LEAD_MS ? receivedAt : at;

function effectOf(event: StateEvent, journey: Journey): Partial<Journey> {
  const { status, holder, assignment } = journey;
  if (status === 'returned') return {};
  // A delivery outranks a cancellation; only a return reopens it.
  if (status === 'delivered') {
    if (event.type === 'return_requested') return REOPENED;
    // An offline driver may collect a return that was called off meanwhile.
    const collected = event.type === 'picked_up' && journey.returnCalledOff;
    return collected ? { ...REOPENED, status: 'picked_up', holder: carrierOf(event) } : {};
  }

  // A phone's clock may run behind the server's, so a route's own news never undoes its failure.
  const failedHere = status === 'failed' && journey.failedOnRouteId === event.routeId;
  const ended = { endedAt: believableTimeOf(event), cancelledAt: null };

  switch (event.type) {
    case 'assigned': {
      if (!isWithCustomer(holder) || failedHere) return {};
      const before = status === 'assigned' ? assignment.before : status;
      return { status: 'assigned', assignment: { routeId: event.routeId, before } };
    }
    case 'released':
      if (status !== 'assigned') return status === 'failed' ? {} : { atTheDoor: false };
      // The old route may let go only after the new one has taken the order.
      return event.routeId === assignment.routeId ? { status: assignment.before } : {};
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
      // A driver who was offline may call for a parcel that another van has since collected.
      if (event.type === 'pickup_failed' && holder.kind === 'van' && holder.id !== event.routeId)
        return {};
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
        deliveredAt: event.at,
        holder: WITH_RECIPIENT,
        returning: false,
        atTheDoor: true,
      };
    case 'returned':
      return { ...ended, status: 'returned', holder: WITH_SENDER, returning: true };
    case 'return_requested':
      return { returning: true, cancelledAt: null };
    case 'cancelled':
      // Calling off a return that was never collected leaves the delivery standing.
      return holder.kind === 'recipient'
        ? {
            status: 'delivered',
            returning: false,
            returnCalledOff: true,
            atTheDoor: true,
            endedAt: journey.deliveredAt,
          }
        : { cancelledAt: journey.cancelledAt ?? event.at };
    default:
      return {};
  }
}

export const isWithCustomer = ({ kind }: Holder) => kind === 'sender' || kind === 'recipient';

export const canCancel = ({ status }: Pick<Order, 'status'>) =>
  status !== 'delivered' && status !== 'returned' && status !== 'cancelled';

export const canReturn = ({ holder, tab }: Pick<Order, 'holder' | 'tab'>) =>
  holder.kind !== 'sender' && tab !== 'return';

const carrierOf = ({ data, routeId }: StateEvent): Holder =>
  data.partnerId ? { kind: 'partner', id: data.partnerId } : { kind: 'van', id: routeId };

function tabOf({ cancelledAt, returning, holder, atTheDoor }: Journey): OrderTab {
  if (cancelledAt) return 'cancelled';
  if (returning) return 'return';
  if (holder.kind === 'sender') return 'pickup';
  return atTheDoor && holder.kind !== 'depot' ? 'delivery' : 'in_transit';
}
