import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import {
  act,
  assignedRoute,
  completeStop,
  completeStops,
  getRoute,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import { ids, later, localOrder, on, orderNow, TOWNS } from '../support/route-checks.ts';

const server = serverForFile();
const { company, office, driver, relief } = crewForFile(server);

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
