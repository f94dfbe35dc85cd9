import { randomUUID } from 'node:crypto';
import { doorOrdersApi } from '@drumbun/shared/contracts/door-orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { pay } from '../../../../test/support/money.ts';
import { createOrder, createOrders, orderBody } from '../../../../test/support/orders.ts';
import { uploadPhoto } from '../../../../test/support/photos.ts';
import { act, assignedRoute, getRoute, SUCEAVA } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import {
  addDepot,
  ids,
  localOrder,
  on,
  orderNow,
  TOWNS,
  unroutedIds,
} from '../support/route-checks.ts';

const server = serverForFile();
const { company, office, driver, relief } = crewForFile(server);

const parcelForLuton = () => ({
  order: orderBody({ id: randomUUID(), price: 60 }),
  at: server.clock.nowIso(),
  pickup: { id: randomUUID() },
  drop: { id: randomUUID() },
});

/** All that the phone queues for one parcel. */
async function sync(route, taken) {
  const order = await driver.call(doorOrdersApi.take, on(route, taken));
  await uploadPhoto(driver, taken.pickup.id);
  await act(driver, taken.pickup, 'picked_up');
  await pay(driver, order, { stopId: taken.pickup.id, amount: 60, recordedAt: taken.at });
  return order;
}

const stopsOf = async (route, order) =>
  (await getRoute(office, route)).stops.filter(({ orderId }) => orderId === order.id);

test('a van bound for England delivers it, and sending it again changes nothing', async () => {
  const route = await assignedRoute(company, [await createOrder(office)]);
  const taken = parcelForLuton();

  const order = await sync(route, taken);

  expect((await driver.call(doorOrdersApi.take, on(route, taken))).awb).toBe(order.awb);
  expect(await stopsOf(route, order)).toMatchObject([
    { ...taken.pickup, state: 'done' },
    { ...taken.drop, kind: 'delivery', state: 'pending' },
  ]);
});

test('a collection round takes it to its depot; a local round keeps it on the van', async () => {
  const depot = await addDepot(office, 'Burdujeni', SUCEAVA);
  const round = await assignedRoute(company, [await createOrder(office)], { toDepotId: depot.id });
  const local = await assignedRoute(company, [await localOrder(office, TOWNS.siret, TOWNS.humor)]);

  const unloaded = await sync(round, parcelForLuton());
  const kept = await sync(local, parcelForLuton());

  expect((await stopsOf(round, unloaded))[1]).toMatchObject({ kind: 'unload', depotId: depot.id });
  expect(await stopsOf(local, kept)).toMatchObject([{ kind: 'pickup' }]);
  expect(await unroutedIds(office)).toContain(kept.id);
});

async function fillUp(route) {
  const orderIds = ids(await createOrders(office, 124));
  await office.call(routesApi.addOrders, on(route, { orderIds }));
}

test.each([
  ['filled up', 'removed', fillUp],
  ['closed', 'route_ended', (route) => office.call(routesApi.close, on(route))],
  ['discarded', 'removed', (route) => office.call(routesApi.discard, { params: route })],
  [
    'handed over',
    'reassigned',
    (route) => office.call(routesApi.assign, on(route, { driverId: relief.user.id })),
  ],
])('on a route since %s, parcel and money are kept, with a conflict', async (_, kind, change) => {
  const route = await assignedRoute(company, [await createOrder(office)]);
  await change(route);

  const order = await sync(route, parcelForLuton());

  expect(await orderNow(office, order)).toMatchObject({
    status: 'picked_up',
    holder: { kind: 'van', id: route.id },
    photos: [expect.anything()],
    payments: [{ amount: 60, routeId: route.id }],
  });
  expect((await getRoute(office, route)).conflicts).toMatchObject([{ kind, awb: order.awb }]);
});

test("another order's id, or another stop's, is refused", async () => {
  const [own, other] = [await createOrder(office), await createOrder(office)];
  const route = await assignedRoute(company, [own]);

  for (const reuse of [{ order: orderBody({ id: other.id }) }, { drop: route.stops[1] }]) {
    const request = on(route, { ...parcelForLuton(), ...reuse });
    expect((await driver.send(doorOrdersApi.take, request)).status).toBe(404);
  }
  expect((await getRoute(office, route)).stops).toEqual(route.stops);
});
