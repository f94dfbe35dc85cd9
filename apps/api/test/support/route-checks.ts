import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { sum, sumBy } from 'es-toolkit';
import { createOrder } from '../../../../test/support/orders.ts';

export const TOWNS = {
  radauti: { lat: 47.8425, lon: 25.9192 },
  falticeni: { lat: 47.4597, lon: 26.3 },
  botosani: { lat: 47.7486, lon: 26.6694 },
  humor: { lat: 47.5539, lon: 25.8892 },
  siret: { lat: 47.9531, lon: 26.0725 },
  pascani: { lat: 47.2494, lon: 26.7272 },
};

export const ids = (items) => items.map(({ id }) => id);
export const on = ({ id }, body = {}) => ({ params: { id }, body });
export const minutes = (from, to) => (Date.parse(to) - Date.parse(from)) / 60_000;
export const later = (at, by) => new Date(Date.parse(at) + by * 60_000).toISOString();
export const isPending = ({ state }) => state === 'pending' || state === 'arrived';

export const orderNow = (office, { id }) => office.call(ordersApi.get, { params: { id } });
export const unroutedIds = async (office) => ids(await office.call(routesApi.unrouted));
export const pushTexts = async (person) =>
  (await person.call(pushesApi.poll)).map(({ body }) => body);
export const addDepot = (office, name, point) =>
  office.call(depotsApi.create, { body: { name, ...point } });

/** An order between two points in Romania. */
export const localOrder = (office, from, to, fields = {}) =>
  createOrder(office, {
    sender: from,
    recipient: { country: 'RO', postcode: null, locality: null, ...to },
    ...fields,
  });

/** What holds for every route, worked out apart from the server's own rules. */
export function expectSound(route) {
  const { stops, endLeg } = route;
  const [settled, open] = [stops.filter((stop) => !isPending(stop)), stops.filter(isPending)];
  expect(stops).toEqual([...settled, ...open]);
  expect(stops.map(({ seq }) => seq)).toEqual(stops.map((_, index) => index + 1));

  for (const pickup of open.filter(({ kind }) => kind === 'pickup' || kind === 'load')) {
    const own = open.filter(({ orderId }) => orderId === pickup.orderId);
    expect(own.map(({ kind }) => kind)).toEqual([
      pickup.kind,
      expect.stringMatching(/delivery|unload/),
    ]);
  }

  const legs = endLeg ? [...stops, endLeg] : stops;
  expect(route.totalKm).toBeCloseTo(sumBy(legs, ({ legKm }) => legKm));
  expect(route.totalMin).toBe(sumBy(legs, ({ legMin }) => legMin));
  for (const { leg, legMin } of legs)
    expect(leg.driveMin + leg.ferryMin + leg.waitMin + leg.breakMin + leg.restMin).toBe(legMin);

  const start =
    settled.findLast(({ partnerId }) => !partnerId)?.departedAt ?? route.startedAt ?? route.startAt;
  const timed = open.filter(({ eta }) => eta);
  const visits = timed.map(({ id, side, lat, lon }) => (side ? id : `${lat} ${lon}`));
  const steps = timed.map(
    ({ legMin }, index) => legMin + (index > 0 && visits[index] !== visits[index - 1] ? 5 : 0),
  );
  expect(timed.map(({ eta }) => minutes(start, eta))).toEqual(
    steps.map((_, index) => sum(steps.slice(0, index + 1))),
  );
}
