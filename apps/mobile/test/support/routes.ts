import { randomUUID } from 'node:crypto';
import { orderStateOf } from '@drumbun/shared/rules/order-state';

const AT = '2027-01-05T08:00:00.000Z';
const SIDES = { pickup: 'sender', delivery: 'recipient' };

export const DEPOT = { id: randomUUID(), name: 'Suceava yard', address: 'Calea Unirii 22' };

export const party = (name, address, more = {}) => ({
  ...{ name, address, phone: '+40740000101', locality: 'Putna', country: 'RO' },
  ...{ lat: 47.87, lon: 25.61, precision: 'locality', ...more },
});

export const anOrder = (awb, fields = {}) => ({
  ...orderStateOf([]),
  ...{ id: randomUUID(), awb, notes: '', events: [], photos: [], payments: [] },
  sender: party('Maria Pop', 'Str. Principală 12'),
  recipient: party('Ion Pop', '14 Oak Road'),
  parcels: [{ id: randomUUID(), count: 2, weightKg: 30, description: 'Preserves' }],
  ...{ codAmount: 0, price: 0, tariff: null, payer: 'sender' },
  ...{ currency: 'RON', paymentMethod: 'cash', ...fields },
});

/** A route through these `[kind, order]` stops, all in one village. */
export function aRoute(plan, status = 'active') {
  const id = randomUUID();
  const stops = plan.map(([kind, order], index) => ({
    ...{ id: randomUUID(), routeId: id, orderId: order.id, kind, seq: index + 1 },
    ...(SIDES[kind] ? { side: SIDES[kind] } : { side: null, depotId: DEPOT.id }),
    ...{ depotName: DEPOT.name, partnerId: null, lat: 47.87, lon: 25.61, state: 'pending' },
    ...{ timeZone: 'Europe/Bucharest', legKm: 0, legMin: 0, eta: AT },
  }));
  const orders = [...new Set(plan.map(([, order]) => order))];
  return {
    id,
    number: 7,
    name: 'Suceava → Putna',
    status,
    startAt: AT,
    depot: DEPOT,
    stops,
    orders,
  };
}
