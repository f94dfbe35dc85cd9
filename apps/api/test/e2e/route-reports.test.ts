import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { range } from 'es-toolkit';
import { hire, signUpCompany } from '../../../../test/support/company.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import {
  act,
  assignedRoute,
  completeStop,
  completeStops,
  getRoute,
  stopOf,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import {
  expectSound,
  ids,
  later,
  localOrder,
  minutes,
  on,
  orderNow,
  TOWNS,
} from '../support/route-checks.ts';

const server = serverForFile();
let company, office, driver, relief;

beforeAll(async () => {
  company = await signUpCompany(server);
  ({ dispatcher: office, driver } = company);
  relief = await hire(company.admin, 'driver', 'Ilie Popa');
});

describe('a driver who was offline', () => {
  const conflictsOn = async (route) =>
    (await getRoute(office, route)).conflicts.map(({ kind }) => kind);
  const statusOf = async (order) => (await orderNow(office, order)).status;

  test('delivers a cancelled order: the delivery stands, and dispatch sees the conflict', async () => {
    const order = await createOrder(office);
    const route = await assignedRoute(company, [order]);
    await completeStop(driver, route.stops[0]);
    await office.call(ordersApi.cancel, on(order));
    expect(await getRoute(driver, route)).toMatchObject({
      stopCount: 1,
      orders: [{ status: 'cancelled', holder: { kind: 'van' } }],
    });

    await completeStop(driver, route.stops[1]);

    const { conflicts, stops } = await getRoute(office, route);
    expect(await statusOf(order)).toBe('delivered');
    expect(ids(stops)).toEqual(ids(route.stops));
    expect(conflicts).toMatchObject([{ kind: 'cancelled', action: 'delivered', awb: order.awb }]);
    await office.call(stopsApi.resolveConflict, on(conflicts[0]));
    expect(await conflictsOn(route)).toEqual([]);
  });

  test('collects an order that was moved: the other van is spared the trip', async () => {
    const [moved, other] = await createOrders(office, 2);
    const from = await assignedRoute(company, [moved]);
    const to = await assignedRoute({ ...company, driver: relief }, [other]);
    await office.call(routesApi.moveOrders, on(from, { orderIds: [moved.id], toRouteId: to.id }));

    await completeStop(driver, from.stops[0]);
    await server.runJobs();

    const spared = await getRoute(office, to);
    expect(spared).toMatchObject({ totalKm: to.totalKm, orders: [{ id: other.id }] });
    expect(await orderNow(office, moved)).toMatchObject({
      status: 'picked_up',
      holder: { id: from.id },
    });
    expect(await conflictsOn(from)).toEqual(['removed']);
  });

  test('works a route that was handed over, but can neither see nor finish it', async () => {
    const order = await createOrder(office);
    const route = await assignedRoute(company, [order]);
    await office.call(routesApi.assign, on(route, { driverId: relief.user.id }));

    await completeStop(driver, route.stops[0]);
    await completeStop(relief, route.stops[1]);
    await act(driver, route.stops[1], 'failed');

    expect(await statusOf(order)).toBe('delivered');
    expect(await conflictsOn(route)).toEqual(['reassigned', 'already_settled']);
    await expect(getRoute(driver, route)).rejects.toMatchObject({ status: 404 });
    await expect(driver.call(routesApi.finish, on(route))).rejects.toMatchObject({
      code: 'ROUTE_TAKEN_AWAY',
    });
  });

  test('for a day adds no phantom waiting to the route’s minutes', async () => {
    const startAt = later(server.clock.nowIso(), -24 * 60);
    const route = await assignedRoute(
      company,
      [await localOrder(office, TOWNS.siret, TOWNS.humor)],
      { startAt },
    );
    await driver.call(routesApi.start, on(route, { at: startAt }));

    for (const stop of route.stops)
      await completeStop(driver, stop, { at: later(startAt, stop.seq * 120) });

    expect((await getRoute(office, route)).totalMin).toBe(240);
  });

  test.each([
    ['close', 'closed'],
    ['discard', 'finished'],
  ])('drives a route that dispatch chose to %s', async (decision, status) => {
    const order = await createOrder(office);
    const route = await assignedRoute(company, [order]);
    await office.call(routesApi[decision], on(route));

    await completeStops(driver, route.stops);

    expect(await getRoute(office, route)).toMatchObject({
      status,
      driverId: driver.user.id,
      stopCount: 2,
    });
    expect(await statusOf(order)).toBe('delivered');
    expect(await conflictsOn(route)).toHaveLength(2);
  });
});

describe('fixes', () => {
  const START = '2031-03-04T06:00:00.000Z';
  const at = (minute) => later(START, minute);
  const north = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_200, lon });
  const report = (route, fixes) =>
    driver.call(fixesApi.record, { body: { routeId: route.id, fixes } });

  beforeAll(async () => {
    server.clock.set(START);
    company = await signUpCompany(server);
    ({ dispatcher: office, driver } = company);
    await server.sql('update companies set door_hours = null');
  });
  beforeEach(() => server.clock.set(START));

  test.each(['as they happen', 'before the tap', 'newest first, after the tap'])(
    'sent %s give arrival and departure, and put the parcel in transit',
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

    expect(minutes(onStopping, rested)).toBeLessThan(5 * 60);
    expect(minutes(rested, overslept)).toBe(120);
  });

  test('are not kept past the route’s end, nor for more than 30 days', async () => {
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
});
