import { SolverService } from '@drumbun/api/modules/solver/services/solver.service';
import { vansApi } from '@drumbun/shared/contracts/fleet';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { sumBy } from 'es-toolkit';
import { createOrder, createOrders, orderBody } from '../../../../test/support/orders.ts';
import {
  assignedRoute,
  completeStops,
  draftRoute,
  getRoute,
  stopOf,
  SUCEAVA,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import {
  addDepot,
  expectSound,
  ids,
  localOrder,
  on,
  orderNow,
  pushTexts,
  TOWNS,
} from '../support/route-checks.ts';

const server = serverForFile({ env: { LOG_LEVEL: 'silent' } });
const { radauti, falticeni, botosani, humor, siret, pascani } = TOWNS;
const MORNING = '2031-03-04T06:00:00.000Z';
const { company, office, driver } = crewForFile(server);

afterEach(() => jest.restoreAllMocks());

test('acceptance 3: six orders become numbered stops, each pickup before its delivery', async () => {
  const orders = await createOrders(office, 6);

  const route = await draftRoute(office, orders, { startAt: MORNING });

  expectSound(route);
  expect(route).toMatchObject({ status: 'draft', ordering: 'optimised', stopCount: 12 });
  expect(route.name).toMatch(/^Suceava → /);
  expect(route.totalKm).toBeGreaterThan(2400);
  expect(route.totalKm).toBeLessThan(3300);
  expect(sumBy(route.stops, ({ leg }) => leg.ferryMin)).toBeGreaterThan(30);
  expect(sumBy(route.stops, ({ leg }) => leg.restMin)).toBeGreaterThanOrEqual(2 * 600);
  const line = await office.call(routesApi.line, { params: { id: route.id } });
  expect(line.map(({ stopId }) => stopId)).toEqual(ids(route.stops));

  const twoUp = await office.call(routesApi.update, on(route, { crew: 2 }));
  expect(twoUp.totalMin).toBeLessThan(route.totalMin - 600);
  const home = await office.call(routesApi.update, on(route, { end: SUCEAVA }));
  expectSound(home);
  expect(home.endLeg.legKm).toBeGreaterThan(2000);
  expect(twoUp.lineKey).toBe(route.lineKey);
  expect(home.lineKey).not.toBe(route.lineKey);
});

test('acceptance 4: a stop added to an active route replans all but the stops done', async () => {
  const orders = await createOrders(office, 3);
  const planned = await assignedRoute(company, orders);
  await completeStops(driver, planned.stops.slice(0, 2));
  const before = await getRoute(office, planned);
  const extra = await localOrder(office, botosani, pascani);

  const after = await office.call(routesApi.addOrders, on(planned, { orderIds: [extra.id] }));

  expectSound(after);
  expect(after.stops.slice(0, 2)).toEqual(before.stops.slice(0, 2));
  expect(stopOf(after, extra, 'delivery').seq).toBeLessThanOrEqual(5);
  expect(after.totalKm).toBeGreaterThan(before.totalKm);
  expect(await orderNow(office, extra)).toMatchObject({
    status: 'assigned',
    eta: stopOf(after, extra, 'pickup').eta,
  });
  expect(await pushTexts(driver)).toContainEqual(expect.stringContaining(extra.awb));
});

test('a dragged order survives additions and edits, and a reshuffle saves what it said', async () => {
  const [north, south] = [
    await localOrder(office, radauti, siret),
    await localOrder(office, falticeni, pascani),
  ];
  const draft = await draftRoute(office, [north, south], { startAt: MORNING });
  const zigzag = ids(
    ['pickup', 'delivery'].flatMap((kind) => [
      stopOf(draft, north, kind),
      stopOf(draft, south, kind),
    ]),
  );
  const reorder = (stopIds) => office.call(routesApi.reorder, on(draft, { stopIds }));
  await expect(reorder(zigzag.toReversed())).rejects.toMatchObject({
    code: 'DELIVERY_BEFORE_PICKUP',
  });
  await expect(reorder(zigzag.slice(1))).rejects.toMatchObject({ code: 'ROUTE_CHANGED' });

  await reorder(zigzag);
  const extra = await localOrder(office, humor, botosani);
  await office.call(routesApi.addOrders, on(draft, { orderIds: [extra.id] }));
  await office.call(ordersApi.movePin, on(extra, { side: 'recipient', ...siret }));

  const dragged = await getRoute(office, draft);
  expectSound(dragged);
  expect(dragged.ordering).toBe('manual');
  expect(ids(dragged.stops).filter((id) => zigzag.includes(id))).toEqual(zigzag);
  expect(stopOf(dragged, extra, 'delivery')).toMatchObject(siret);

  const { savedKm } = await office.call(routesApi.reshuffleSaving, { params: { id: draft.id } });
  const reshuffled = await office.call(routesApi.reshuffle, on(draft));
  expect(savedKm).toBeGreaterThan(50);
  expect(reshuffled.totalKm).toBeCloseTo(dragged.totalKm - savedKm);
});

test('a van is not sent back from England for a second load: it is named as overloaded', async () => {
  const van = await office.call(vansApi.create, { body: { plate: 'SV 02 DRB', capacityKg: 70 } });
  const outbound = await createOrders(office, 3);
  const { sender, recipient } = orderBody();
  const homebound = await createOrder(office, {
    sender: { ...recipient, county: null },
    recipient: { ...sender, postcode: null },
  });

  const { stops } = await draftRoute(office, [...outbound, homebound], { vanId: van.id });

  const zones = stops.map(({ timeZone }) => timeZone);
  expect(zones.filter((zone, index) => zone !== zones[index - 1])).toEqual([
    'Europe/Bucharest',
    'Europe/London',
    'Europe/Bucharest',
  ]);
  expect(stops.slice(0, 3).map(({ problems }) => problems)).toEqual([[], [], ['overweight']]);
});

test('requested times and the van’s size shape the plan, and what cannot be met is named', async () => {
  const van = await office.call(vansApi.create, { body: { plate: 'SV 01 DRB', capacityKg: 40 } });
  const afternoon = { from: '2031-03-04T14:00:00.000Z', to: '2031-03-04T15:00:00.000Z' };
  const waits = await localOrder(office, radauti, pascani, { requestedDelivery: afternoon });
  const other = await localOrder(office, radauti, pascani);

  const route = await draftRoute(office, [waits, other], { startAt: MORNING, vanId: van.id });

  expect(route.stops.map(({ kind }) => kind)).toEqual(['pickup', 'delivery', 'pickup', 'delivery']);
  expect(stopOf(route, waits, 'delivery').eta).toBe(afternoon.from);
  expect(route.stops.flatMap(({ problems }) => problems)).toEqual([]);

  const impossible = await localOrder(office, siret, humor, {
    parcels: [{ count: 1, weightKg: 90 }],
    requestedDelivery: { from: null, to: '2031-03-04T06:10:00.000Z' },
  });
  const nowhere = await localOrder(office, humor, { address: 'Zzyzx 1', locality: 'Qqwx' });
  const atSea = await localOrder(office, humor, { lat: 40, lon: -40 });
  const full = await office.call(
    routesApi.addOrders,
    on(route, { orderIds: ids([impossible, nowhere, atSea]) }),
  );

  expectSound(full);
  expect(full.ordering).toBe('optimised');
  expect(stopOf(full, impossible, 'pickup').problems).toEqual(['overweight']);
  expect(stopOf(full, impossible, 'delivery').problems).toEqual(['late']);
  expect(stopOf(full, nowhere, 'delivery')).toMatchObject({ problems: ['unlocated'], eta: null });
  expect(stopOf(full, atSea, 'delivery')).toMatchObject({ problems: ['unreachable'], eta: null });
});

test('an unlocated pickup goes with the others of its round, before the unloading', async () => {
  const depot = await addDepot(office, 'Suceava', SUCEAVA);
  const lost = await createOrder(office, {
    sender: { address: 'Zzyzx 1', locality: 'Qqwx', county: null },
  });

  const route = await draftRoute(office, [lost, await createOrder(office)], {
    toDepotId: depot.id,
  });

  expect(route.stops.map(({ kind }) => kind)).toEqual(['pickup', 'pickup', 'unload', 'unload']);
  expect(route.stops[1].problems).toEqual(['unlocated']);
});

test('when the optimiser fails, stops stay in entry order with new ones last', async () => {
  jest.spyOn(server.app.get(SolverService), 'solve').mockRejectedValue(new Error('down'));
  const orders = await createOrders(office, 3);
  const draft = await draftRoute(office, orders.slice(0, 2));

  const route = await office.call(routesApi.addOrders, on(draft, { orderIds: [orders[2].id] }));

  expectSound(route);
  expect(route.ordering).toBe('unavailable');
  expect(route.stops.map(({ orderId }) => orderId)).toEqual(orders.flatMap(({ id }) => [id, id]));
});
