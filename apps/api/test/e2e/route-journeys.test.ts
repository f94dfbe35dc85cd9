import { randomUUID } from 'node:crypto';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { partnersApi } from '@drumbun/shared/contracts/partners';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { pay } from '../../../../test/support/money.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import { uploadPhoto } from '../../../../test/support/photos.ts';
import {
  act,
  assignedRoute,
  completeStop,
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
  on,
  orderNow,
  pushTexts,
  unroutedIds,
} from '../support/route-checks.ts';

const server = serverForFile();
const { company, office, driver } = crewForFile(server);
let suceava, luton;

beforeAll(async () => {
  suceava = await addDepot(office, 'Suceava', SUCEAVA);
  luton = await addDepot(office, 'Luton', { lat: 51.89, lon: -0.44 });
});

const expectOrder = async (order, state) =>
  expect(await orderNow(office, order)).toMatchObject(state);
const kinds = ({ stops }) =>
  stops.map(({ kind, side, depotName }) => `${kind} ${side ?? depotName}`);
const messages = async (order) =>
  (await orderNow(office, order)).notifications.map(({ event, side }) => `${event} ${side}`).sort();

test('acceptance 5: a pickup needs a photo, and then WhatsApp is logged as sent', async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  const [pickup] = route.stops;

  await expect(act(driver, pickup, 'picked_up')).rejects.toMatchObject({ code: 'PHOTO_REQUIRED' });
  await expect(act(driver, route.stops[1], 'delivered')).rejects.toMatchObject({
    code: 'NOT_COLLECTED',
  });
  await uploadPhoto(driver, pickup.id);
  const tap = { id: randomUUID(), at: new Date().toISOString() };
  const answers = await Promise.all([1, 2, 3].map(() => act(driver, pickup, 'picked_up', tap)));
  await server.runJobs();

  expect(answers).toMatchObject(Array(3).fill({ state: 'done', departedAt: tap.at }));
  expect(await getRoute(driver, route)).toMatchObject({ status: 'active', startedAt: tap.at });
  const { status, events, notifications } = await orderNow(office, order);
  expect(status).toBe('picked_up');
  expect(ids(events.filter(({ type }) => type === 'picked_up'))).toEqual([tap.id]);
  expect(notifications.filter(({ event }) => event === 'picked_up')).toMatchObject(
    Array(2).fill({ channel: 'whatsapp', status: 'sent' }),
  );
});

test('a parcel rides three routes: collection round, long haul and delivery round', async () => {
  const order = await createOrder(office);

  const round = await assignedRoute(company, [order], { depot: suceava, toDepotId: suceava.id });
  expect(kinds(round)).toEqual(['pickup sender', 'unload Suceava']);
  await driver.call(routesApi.start, on(round));
  await completeStops(driver, round.stops);
  await expectOrder(order, { status: 'at_depot', holder: { kind: 'depot', id: suceava.id } });

  const haul = await assignedRoute(company, [order], { depot: suceava, toDepotId: luton.id });
  expect(kinds(haul)).toEqual(['load Suceava', 'unload Luton']);
  await completeStop(driver, haul.stops[0]);
  await expectOrder(order, { status: 'in_transit', tab: 'in_transit', holder: { id: haul.id } });
  await completeStop(driver, haul.stops[1]);

  const last = await assignedRoute(company, [order], { depot: luton });
  expect(kinds(last)).toEqual(['load Luton', 'delivery recipient']);
  await completeStop(driver, last.stops[0]);
  await expectOrder(order, { tab: 'delivery', eta: (await getRoute(driver, last)).stops[1].eta });
  await completeStop(driver, last.stops[1]);

  await expectOrder(order, { status: 'delivered', eta: null });
  expect(await messages(order)).toEqual(
    ['delivered', 'on_the_way', 'picked_up'].flatMap((event) => [
      `${event} recipient`,
      `${event} sender`,
    ]),
  );
  await expect(draftRoute(office, [order])).rejects.toMatchObject({ code: 'ORDER_NOT_ROUTABLE' });
  expect(await office.call(routesApi.close, on(last))).toMatchObject({ status: 'closed' });
  expect(ids(await driver.call(routesApi.mine))).not.toContain(last.id);
});

test('a failed pickup drops its delivery, and finishing frees what was not reached', async () => {
  const [failed, collected, missed] = await createOrders(office, 3);
  const route = await assignedRoute(company, [failed, collected, missed]);
  const door = stopOf(route, failed, 'pickup');
  await completeStop(driver, stopOf(route, collected, 'pickup'));
  await expect(act(driver, door, 'failed', { reason: ' ' })).rejects.toMatchObject({
    code: 'REASON_REQUIRED',
  });

  await act(driver, door, 'failed');

  expect(await getRoute(office, route)).toMatchObject({ stopCount: 5, conflicts: [] });
  await expectOrder(failed, { status: 'failed', tab: 'pickup', attempts: 1 });
  await expectOrder(collected, { status: 'in_transit' });
  expect(await pushTexts(office)).toContainEqual(expect.stringContaining(failed.awb));

  expectSound(await driver.call(routesApi.finish, on(route)));
  await expectOrder(missed, { status: 'new', eta: null });
  const second = await assignedRoute(company, [failed, collected, missed], { depot: suceava });
  expect(stopOf(second, collected, 'load').depotId).toBe(suceava.id);
  await completeStops(
    driver,
    second.stops.filter(({ kind }) => kind !== 'load'),
  );
  expect(await getRoute(office, second)).toMatchObject({
    openStopCount: 0,
    orders: Array(3).fill({ status: 'delivered' }),
  });
});

test('a customer who turns up after all is served on the same route', async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  const [pickup, delivery] = route.stops;

  await act(driver, pickup, 'failed');
  await completeStop(driver, pickup);
  await act(driver, delivery, 'failed');
  const again = await office.call(routesApi.addOrders, on(route, { orderIds: [order.id] }));
  await completeStops(driver, again.stops);

  expect(kinds(again)).toEqual(['pickup sender', 'delivery recipient', 'delivery recipient']);
  expect(again.conflicts).toEqual([]);
  await expectOrder(order, { status: 'delivered', attempts: 2 });
});

test('a failed delivery stays on the van until it is unloaded, and is then returned', async () => {
  const order = await createOrder(office);
  const out = await assignedRoute(company, [order]);
  await completeStop(driver, out.stops[0]);
  await act(driver, out.stops[1], 'failed', { reason: 'refused' });
  await expectOrder(order, { status: 'failed', tab: 'delivery', holder: { kind: 'van' } });

  await office.call(ordersApi.return, on(order));
  const planned = await assignedRoute(company, [order], { depot: suceava });
  await act(driver, out.stops[1], 'depot', { depotId: luton.id });
  const back = await getRoute(driver, planned);
  await completeStops(driver, back.stops);

  expect(kinds(back)).toEqual(['load Luton', 'delivery sender']);
  expect((await getRoute(office, out)).stops[1]).toMatchObject({
    state: 'failed',
    failReason: 'refused',
  });
  await expectOrder(order, { status: 'returned', tab: 'return', holder: { kind: 'sender' } });
});

test('a partner’s stops leave the driver’s list and kilometres, and outlive the van’s route', async () => {
  const order = await createOrder(office);
  const body = { name: 'Chiltern Parcels', contactPhone: '07400 123456' };
  const partnerId = (await company.admin.call(partnersApi.create, { body })).id;
  const draft = await draftRoute(office, [order]);
  const [pickup, delivery] = draft.stops;

  const route = await office.call(
    routesApi.setPartner,
    on(draft, { stopIds: [delivery.id], partnerId }),
  );
  await office.call(routesApi.assign, on(route, { driverId: driver.user.id }));

  expectSound(route);
  expect(route.totalKm).toBe(pickup.legKm);
  expect(ids((await getRoute(driver, route)).stops)).toEqual([pickup.id]);
  await completeStop(driver, pickup);
  await expect(act(driver, delivery, 'delivered')).rejects.toMatchObject({ status: 404 });

  await office.call(routesApi.handToPartner, on(route, { partnerId }));
  await driver.call(routesApi.finish, on(route));
  await expectOrder(order, { holder: { kind: 'partner', id: partnerId } });
  expect(await unroutedIds(office)).not.toContain(order.id);

  expect(await act(office, delivery, 'delivered')).toMatchObject({ state: 'done', partnerId });
  await expectOrder(order, { status: 'delivered' });
});

test('a dispatcher corrects a wrong tap with a new event, latest stop first', async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  const [pickup, delivery] = route.stops;
  await completeStops(driver, route.stops);
  const correct = (stop, action, fields) =>
    office.call(
      stopsApi.correct,
      on(stop, { id: randomUUID(), action, note: 'Wrong tap', ...fields }),
    );

  await expect(correct(pickup, 'reopen')).rejects.toMatchObject({ code: 'CORRECT_LATER_FIRST' });
  expect(await correct(delivery, 'failed', { reason: 'refused' })).toMatchObject({
    state: 'failed',
  });
  await expectOrder(order, { status: 'failed', attempts: 1 });
  await correct(delivery, 'reopen');
  await correct(pickup, 'failed', { reason: 'not_ready' });
  expect(ids((await getRoute(office, route)).stops)).toEqual([pickup.id]);
  await correct(pickup, 'reopen');

  const restored = await getRoute(office, route);
  expectSound(restored);
  expect(restored).toMatchObject({
    openStopCount: 2,
    orders: [{ status: 'assigned', attempts: 0 }],
  });
  expect(restored.orders[0].events.map(({ type }) => type)).toContain('delivered');
});

test("a stop's time is corrected, within the order's steps before and after it", async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  const [pickup, delivery] = route.stops;
  const [lastWeek, dawn, morning, noon, evening, tomorrow] = [-170, -9, -7, -5, -3, 9].map(
    (hours) => new Date(Date.now() + hours * 3_600_000).toISOString(),
  );
  await completeStop(driver, pickup, { at: morning });
  await completeStop(driver, delivery, { at: evening, receiverName: 'A neighbour' });
  const retime = (stop, at) =>
    office.call(
      stopsApi.correct,
      on(stop, { id: randomUUID(), action: 'retime', at, note: 'Late' }),
    );

  expect(await retime(delivery, noon)).toMatchObject({ state: 'done', arrivedAt: noon });
  await expect(retime(delivery, dawn)).rejects.toMatchObject({ code: 'STOP_TIME_OUT_OF_TURN' });
  await expect(retime(pickup, evening)).rejects.toMatchObject({ code: 'STOP_TIME_OUT_OF_TURN' });
  await expect(retime(delivery, tomorrow)).rejects.toMatchObject({ code: 'STOP_TIME_IN_FUTURE' });
  await expect(retime(pickup, lastWeek)).rejects.toMatchObject({ code: 'STOP_TIME_BEFORE_ROUTE' });
  expect(await getRoute(office, route)).toMatchObject({ startedAt: morning });
  expect(await retime(pickup, dawn)).toMatchObject({ departedAt: dawn });
  expect(await getRoute(office, route)).toMatchObject({ startedAt: dawn });

  const { status, events } = await orderNow(office, order);
  expect(status).toBe('delivered');
  expect(events.find(({ at }) => at === noon).data.receiverName).toBe('A neighbour');
});

test('dropped stops stay in the history with their money, unless no driver had them', async () => {
  const [kept, paid, neverSent] = await createOrders(office, 3);
  const route = await draftRoute(office, [kept, paid, neverSent]);
  await office.call(routesApi.removeOrders, on(route, { orderIds: [neverSent.id] }));
  await office.call(routesApi.assign, on(route, { driverId: driver.user.id }));
  const stopId = stopOf(route, paid, 'delivery').id;
  await office.call(routesApi.removeOrders, on(route, { orderIds: [paid.id] }));
  await pay(driver, paid, { stopId });

  expect(await office.call(stopsApi.dropped, { params: { id: route.id } })).toMatchObject({
    stops: [{ kind: 'pickup' }, { id: stopId }],
    orders: [{ id: paid.id, payments: [{ stopId, amount: 150 }] }],
  });
});

test('a route is named after its depot, or else the city on whose edge it starts', async () => {
  const outskirts = { lat: 47.6635, lon: 26.2732 };
  const nameFrom = async (depot) =>
    (await draftRoute(office, [await createOrder(office)], { depot })).name;

  expect(await nameFrom(outskirts)).toBe('Suceava → Luton');
  expect(await nameFrom(await addDepot(office, 'The yard', outskirts))).toBe('The yard → Luton');
});
