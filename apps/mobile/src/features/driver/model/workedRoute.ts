import { doorOrdersApi } from '@drumbun/shared/contracts/door-orders';
import type { Order } from '@drumbun/shared/contracts/order';
import type { Payment } from '@drumbun/shared/contracts/payments';
import type { Photo } from '@drumbun/shared/contracts/photos';
import type { Route } from '@drumbun/shared/contracts/route';
import { orderStateOf, type StateEvent } from '@drumbun/shared/rules/order-state';
import { entryFor } from '@drumbun/shared/rules/owed';
import { reweighed } from '@drumbun/shared/rules/parcels';
import { applyStopAction } from '@drumbun/shared/rules/stop-action';
import { isOpen } from '@drumbun/shared/rules/stops';
import type { Kind, QueuedItem } from '../../../services/queue/kinds';
import { withDoorOrder } from './doorOrder';

type SetByServer = 'companyId' | 'eta' | 'version' | `tracking${string}` | `${string}At`;

export interface WorkedOrder extends Omit<Order, SetByServer> {
  events: (StateEvent & { userId?: string | null })[];
  photos: Pick<Photo, 'id' | 'stopId' | 'kind' | 'takenAt'>[];
  payments: Pick<Payment, 'id' | 'stopId' | 'amount' | 'currency' | 'method' | 'credit'>[];
}

/** A route as it will stand once the queue has been sent. */
export interface WorkedRoute extends Omit<Route, 'orders'> {
  orders: WorkedOrder[];
}

type RequestFor<K extends Kind> = QueuedItem<K>['request'];

const lastReplay = new WeakMap<Route, { items: QueuedItem[]; worked: WorkedRoute }>();

/** Carries on from the previous answer where it can, so that a tap costs only its own items. */
export function withQueue(route: Route, queue: readonly QueuedItem[]): WorkedRoute {
  const items = queue.filter(({ state }) => state !== 'rejected');
  const last = lastReplay.get(route);
  const from = last?.items.every(({ id }, index) => id === items[index]?.id) ? last : undefined;
  const worked = items.slice(from?.items.length).reduce(withItem, from?.worked ?? route);
  lastReplay.set(route, { items, worked });
  return worked;
}

// The server's answer may hold an item's effect already, so each of these can be applied twice.
function withItem(route: WorkedRoute, { kind, request, at }: QueuedItem): WorkedRoute {
  switch (kind) {
    case 'start':
      if (request.params.id !== route.id || route.status !== 'assigned') return route;
      return { ...route, status: 'active', startedAt: at };
    case 'finish':
      if (request.params.id !== route.id) return route;
      return { ...route, status: 'finished', stops: route.stops.filter((stop) => !isOpen(stop)) };
    case 'order':
      if (request.params.id !== route.id || holds(route.orders, request.body.order.id))
        return route;
      return withDoorOrder(route, doorOrdersApi.take.body.parse(request.body));
    case 'action':
      return withAction(route, request);
    case 'photo':
      return withPhoto(route, request);
    case 'payment':
      return withPayment(route, request);
    case 'weight':
      return withOrder(route, request.params.id, (order) => reweighed(order, request.body.parcels));
    case 'pin': {
      const { side, ...point } = request.body;
      return withOrder(route, request.params.id, (order) => ({
        [side]: { ...order[side], ...point, precision: 'pin' },
      }));
    }
    default:
      return route;
  }
}

function withAction(route: WorkedRoute, { params, body }: RequestFor<'action'>): WorkedRoute {
  const orderId = stopOf(route, params.id)?.orderId;
  const history = route.orders.find(({ id }) => id === orderId)?.events;
  if (!history || holds(history, body.id)) return route;

  const { events, ...outcome } = applyStopAction(route, params.id, body, () => body.id);
  const orders = route.orders.map((order) => {
    const news = events.filter((event) => event.orderId === order.id);
    if (news.length === 0) return order;
    const all = [...order.events, ...news];
    return { ...order, ...orderStateOf(all), events: all };
  });
  return { ...route, ...outcome, orders };
}

function withPhoto(route: WorkedRoute, { body }: RequestFor<'photo'>) {
  return withOrder(route, stopOf(route, body.stopId)?.orderId, ({ photos }) =>
    holds(photos, body.id) ? {} : { photos: [...photos, { kind: 'parcel', ...body }] },
  );
}

function withPayment(route: WorkedRoute, { body }: RequestFor<'payment'>) {
  const stop = stopOf(route, body.stopId);
  return withOrder(route, stop?.orderId, (order) => {
    if (!stop?.side || holds(order.payments, body.id)) return {};
    const entry = entryFor(order, order.payments, stop.side, body);
    return { payments: [...order.payments, { ...body, ...entry, stopId: stop.id }] };
  });
}

function withOrder(
  route: WorkedRoute,
  orderId: string | undefined,
  change: (order: WorkedOrder) => Partial<WorkedOrder>,
): WorkedRoute {
  if (!orderId || !holds(route.orders, orderId)) return route;
  const changed = (order: WorkedOrder) =>
    order.id === orderId ? { ...order, ...change(order) } : order;
  return { ...route, orders: route.orders.map(changed) };
}

const stopOf = ({ stops }: WorkedRoute, stopId?: string) => stops.find(({ id }) => id === stopId);

export const holds = (list: readonly { id: string }[], id: string | undefined) =>
  list.some((each) => each.id === id);
