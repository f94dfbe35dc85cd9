import type { DoorOrder } from '@drumbun/shared/contracts/door-orders';
import type { Party, PartyFields } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { orderStateOf } from '@drumbun/shared/rules/order-state';
import { inSequence, isOpen } from '@drumbun/shared/rules/stops';
import type { WorkedOrder, WorkedRoute } from './workedRoute';

/** The server numbers waybills. */
const AWB_TO_COME = 'AWB …';

const UNPLANNED = {
  state: 'pending',
  ...{ seq: 0, side: null, lat: null, lon: null },
  ...{ depotId: null, depotName: null, partnerId: null, partnerName: null },
  ...{ eta: null, plannedEta: null, arrivedAt: null, departedAt: null, failReason: null },
  legKm: 0,
  legMin: 0,
  leg: { driveMin: 0, ferryMin: 0, waitMin: 0, breakMin: 0, restMin: 0, estimated: true },
} as const;

/** The route with an order that the server has yet to hear of: picked up next, dropped last. */
export function withDoorOrder(route: WorkedRoute, taken: DoorOrder): WorkedRoute {
  const { order, pickup, drop, destination } = taken;
  const here = route.stops.filter((stop) => !isOpen(stop)).pop() ?? route.stops[0];
  const stop = (fields: Pick<Stop, 'id' | 'kind'> & Partial<Stop>): Stop => ({
    ...UNPLANNED,
    ...{ routeId: route.id, orderId: order.id, timeZone: here?.timeZone ?? 'UTC', problems: [] },
    ...fields,
  });

  const stops = [stop({ ...pickup, kind: 'pickup', side: 'sender' }), ...route.stops];
  if (destination?.kind === 'recipient')
    stops.push(stop({ ...drop, kind: 'delivery', side: 'recipient' }));
  if (destination?.kind === 'depot')
    stops.push(stop({ ...drop, kind: 'unload', ...depotOn(route, destination.depotId) }));

  const orders = [...route.orders, orderOf(taken, route.driverId)];
  return { ...route, stops: inSequence(stops), orders };
}

function depotOn({ stops, end }: WorkedRoute, depotId: string) {
  const place = stops.find((stop) => stop.depotId === depotId) ?? { ...end, depotName: end?.name };
  const { lat = null, lon = null, depotName = null } = place;
  return { depotId, depotName, lat, lon };
}

function orderOf({ order, at }: DoorOrder, userId: string | null): WorkedOrder {
  const events = [{ id: order.id, type: 'created', at, userId, routeId: null, data: {} } as const];
  return {
    ...order,
    ...orderStateOf(events),
    ...{ awb: AWB_TO_COME, price: order.price ?? 0, tariff: null },
    ...{ events, photos: [], payments: [] },
    sender: asParty(order.sender),
    recipient: asParty(order.recipient),
    parcels: order.parcels.flatMap(({ id, ...parcel }) => (id ? { ...parcel, id } : [])),
    requestedPickup: order.requestedPickup ?? null,
    requestedDelivery: order.requestedDelivery ?? null,
  };
}

const asParty = ({ lat = null, lon = null, ...typed }: PartyFields): Party => ({
  ...typed,
  ...{ lat, lon, precision: lat === null ? null : 'pin', town: null, timeZone: null },
});
