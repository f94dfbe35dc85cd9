import { failReason, type OrderEvent } from '../contracts/order-events.ts';
import type { Order } from '../contracts/order.ts';
import type { Route } from '../contracts/route.ts';
import type { Stop, StopAction } from '../contracts/stops.ts';
import { inSequence, isByVan, isCollection, isOpen } from './stops.ts';

type ActionEvent = Omit<OrderEvent, 'receivedAt' | 'userId' | 'userName'>;

interface WorkedRoute<S> extends Pick<Route, 'id' | 'status' | 'startedAt' | 'depot' | 'end'> {
  stops: S[];
  orders: readonly Pick<Order, 'id' | 'status' | 'holder'>[];
}

interface Outcome<S> extends Pick<WorkedRoute<S>, 'status' | 'startedAt' | 'stops'> {
  /** None if the action changes nothing. The last is the action's own, and has its id. */
  events: ActionEvent[];
}

const ACTIONS_AT: Record<Stop['kind'], StopAction['action'][]> = {
  pickup: ['picked_up', 'failed', 'depot'],
  load: ['picked_up', 'failed', 'depot'],
  delivery: ['delivered', 'failed', 'depot'],
  unload: ['depot', 'failed'],
};

/** Why this action cannot be taken at this stop, if it cannot. */
export function refusalOf(stops: readonly Stop[], stop: Stop, action: StopAction['action']) {
  if (!ACTIONS_AT[stop.kind].includes(action)) return 'WRONG_ACTION';
  if (isCollection(stop))
    return action === 'depot' && stop.state !== 'done' ? 'NOT_COLLECTED' : null;
  // Loading and a partner's pickup need no photo, so the next action on the order implies them.
  const collection = otherOpenStop(stops, stop);
  return collection?.kind === 'pickup' && isByVan(collection) ? 'NOT_COLLECTED' : null;
}

/** What an action does to its route and its orders. The server and the offline phone both run it. */
export function applyStopAction<S extends Stop>(
  route: WorkedRoute<S>,
  stopId: string,
  action: StopAction,
  newId: () => string,
): Outcome<S> {
  const { status, startedAt, stops } = route;
  const unchanged = { status, startedAt, stops, events: [] };
  const stop = stops.find(({ id }) => id === stopId);
  if (!stop || refusalOf(stops, stop, action.action) || !isNews(route, stop, action))
    return unchanged;

  const event = eventOf(route, stop, action);
  // Unloading a parcel that failed or was cancelled leaves the stop's own record as it is.
  if (!isOpen(stop) && action.action === 'depot') return { ...unchanged, events: [event] };

  const other = otherOpenStop(stops, stop);
  const implied = other && isCollection(other) && !isCollection(stop) ? other : undefined;
  const impliedEvent =
    implied && eventOf(route, implied, { id: newId(), action: 'picked_up', at: action.at });
  const stillNeeded = (each: S) => action.action === 'picked_up' && !isCollection(each);
  const starts =
    (status === 'draft' || status === 'assigned') && (isByVan(stop) || !stops.some(isByVan));

  return {
    status: starts ? 'active' : status,
    startedAt: starts ? action.at : startedAt,
    stops: inSequence(
      stops.flatMap((each) => {
        if (each === stop) return settled(each, event);
        if (each === implied && impliedEvent) return settled(each, impliedEvent);
        return each.orderId !== stop.orderId || !isOpen(each) || stillNeeded(each) ? each : [];
      }),
    ),
    events: [
      ...(isByVan(stop) ? movedOnEvents(route, action.at, newId) : []),
      ...(impliedEvent ? [impliedEvent] : []),
      event,
    ],
  };
}

/** The van has left: whatever it has just picked up is now in transit. */
export function movedOnEvents(
  route: Pick<WorkedRoute<Stop>, 'id' | 'orders'>,
  at: string,
  newId: () => string,
): ActionEvent[] {
  const moved = { type: 'moved_on', at, routeId: route.id, stopId: null, data: {} } as const;
  return route.orders
    .filter(({ status, holder }) => status === 'picked_up' && holder.id === route.id)
    .map((order) => ({ ...moved, id: newId(), orderId: order.id }));
}

const otherOpenStop = <S extends Stop>(stops: readonly S[], stop: Stop) =>
  stops.find((each) => each.orderId === stop.orderId && each.id !== stop.id && isOpen(each));

/** A settled stop takes two more things: success after all, and its parcel leaving the van. */
function isNews(route: WorkedRoute<Stop>, stop: Stop, { action }: StopAction) {
  if (isOpen(stop)) return true;
  if (action !== 'depot') return action !== 'failed' && stop.state !== 'done';
  const holder = route.orders.find(({ id }) => id === stop.orderId)?.holder;
  return holder?.id === route.id && !otherOpenStop(route.stops, stop);
}

function settled<S extends Stop>(stop: S, { type, at, data }: ActionEvent): S {
  const arrivedFirst = stop.arrivedAt && Date.parse(stop.arrivedAt) < Date.parse(at);
  const success = type === 'at_depot' ? 'depot' : 'done';
  return {
    ...stop,
    state: data.reason ? 'failed' : success,
    failReason: data.reason ?? null,
    arrivedAt: stop.state === 'arrived' && arrivedFirst ? stop.arrivedAt : at,
    departedAt: at,
  };
}

function eventOf(route: WorkedRoute<Stop>, stop: Stop, action: StopAction): ActionEvent {
  const { id, at, note, receiverName } = action;
  const event = (type: ActionEvent['type'], data: ActionEvent['data']): ActionEvent => ({
    ...{ id, type, at, orderId: stop.orderId, routeId: route.id, stopId: stop.id },
    data: { note: note || undefined, ...data },
  });
  const carrier = {
    partnerId: stop.partnerId ?? undefined,
    holderName: stop.partnerName ?? undefined,
  };

  switch (action.action) {
    case 'picked_up':
      return event(stop.kind === 'load' ? 'loaded' : 'picked_up', carrier);
    case 'delivered':
      return event(stop.side === 'sender' ? 'returned' : 'delivered', {
        ...carrier,
        receiverName: receiverName || undefined,
      });
    case 'failed':
      return event(isCollection(stop) ? 'pickup_failed' : 'delivery_failed', failureOf(action));
    case 'depot': {
      const usual = stop.kind === 'unload' ? stop.depotId : (route.end?.id ?? route.depot.id);
      return event('at_depot', { depotId: action.depotId ?? usual ?? undefined });
    }
  }
}

function failureOf({ reason, note }: StopAction): ActionEvent['data'] {
  const coded = failReason.safeParse(reason);
  if (coded.success) return { reason: coded.data };
  return { reason: 'other', note: [reason, note].filter(Boolean).join(' – ') };
}
