import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { range } from 'es-toolkit';
import { createOrder } from '../../../../test/support/orders.ts';
import { assignedRoute, completeStop, getRoute, stopOf } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import { expectSound, later, localOrder, minutes, on, TOWNS } from '../support/route-checks.ts';

const server = serverForFile();
const START = '2031-03-04T06:00:00.000Z';
beforeAll(() => server.clock.set(START));
const { company, office, driver } = crewForFile(server);

const at = (minute) => later(START, minute);
const north = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_200, lon });
const report = (route, fixes) =>
  driver.call(fixesApi.record, { body: { routeId: route.id, fixes } });

beforeAll(() => server.sql('update companies set door_hours = null'));
beforeEach(() => server.clock.set(START));

test.each(['as they happen', 'before the tap', 'newest first, after the tap'])(
  'fixes sent %s give arrival and departure, and put the parcel in transit',
  async (sending) => {
    const door = TOWNS.radauti;
    const order = await localOrder(office, door, TOWNS.pascani);
    const route = await assignedRoute(company, [order]);
    const [nearing, parked, waiting, reversing, gone] = [
      [-900, 38],
      [-20, 40],
      [0, 42],
      [150, 51],
      [700, 53],
    ].map(
      ([metres, minute]) =>
        () =>
          report(route, [{ ...north(door, metres), at: at(minute) }]),
    );
    const tap = () => completeStop(driver, route.stops[0], { at: at(45) });
    const expecting = (state, status) => async () =>
      expect(await getRoute(office, route)).toMatchObject({
        stops: [{ state }, {}],
        orders: [{ status }],
      });
    await driver.call(routesApi.start, on(route, { at: START }));
    server.clock.set(at(53));

    for (const step of {
      'as they happen': [
        nearing,
        parked,
        expecting('arrived', 'assigned'),
        waiting,
        tap,
        reversing,
        expecting('done', 'picked_up'),
        gone,
      ],
      'before the tap': [nearing, parked, waiting, reversing, gone, tap],
      'newest first, after the tap': [tap, gone, reversing, waiting, parked, nearing],
    }[sending])
      await step();

    const after = await getRoute(office, route);
    expectSound(after);
    expect(after.stops[0]).toMatchObject({ arrivedAt: at(40), departedAt: at(51) });
    expect(after.orders[0].status).toBe('in_transit');
  },
);

test('on a long leg a hold-up moves the ETA, and a rest that is taken does not', async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  await completeStop(driver, route.stops[0], { at: START });
  const etaAfter = async (point, times) => {
    server.clock.set(at(times.at(-1)));
    await report(
      route,
      times.map((minute) => ({ ...point, at: at(minute) })),
    );
    const now = await getRoute(office, route);
    expectSound(now);
    expect(now.orders[0].eta).toBe(stopOf(now, order, 'delivery').eta);
    return now.orders[0].eta;
  };
  const budapest = { lat: 47.45, lon: 19.2 };
  const restFrom = 9 * 60;

  const onStopping = await etaAfter(budapest, [restFrom]);
  const rested = await etaAfter(budapest, range(restFrom + 10, restFrom + 661, 10));
  const overslept = await etaAfter(budapest, [restFrom + 660 + 120]);

  expect(Math.abs(minutes(onStopping, rested))).toBeLessThanOrEqual(45);
  expect(minutes(rested, overslept)).toBe(120);
});

test('fixes are not kept past the route’s end, nor for more than 30 days', async () => {
  const route = await assignedRoute(company, [await createOrder(office)]);
  const stored = () => server.sql('select from fixes where route_id = $1', [route.id]);
  await driver.call(routesApi.finish, on(route, { at: at(10) }));

  await report(
    route,
    [5, 15].map((minute) => ({ ...TOWNS.siret, at: at(minute) })),
  );
  await server.runSweep('purge-fixes');
  expect(await stored()).toHaveLength(1);

  server.clock.set(at(30 * 24 * 60 + 6));
  await server.runSweep('purge-fixes');
  expect(await stored()).toHaveLength(0);
});
