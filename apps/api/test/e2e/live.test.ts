import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { vansApi } from '@drumbun/shared/contracts/fleet';
import { liveApi } from '@drumbun/shared/contracts/live';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import type { Client } from '../../../../dev/client.ts';
import { signUpCompany } from '../../../../test/support/company.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import {
  act,
  assignedRoute,
  completeStop,
  draftRoute,
  stopOf,
  SUCEAVA,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const concerns = async (office: Client, kind: string) =>
  (await office.call(liveApi.attention)).filter((concern) => concern.kind === kind);

afterEach(() => server.clock.set(Date.now()));

test('a van shows its latest fix, then falls silent, runs late and is left open', async () => {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const van = await dispatcher.call(vansApi.create, {
    body: { plate: 'SV 01 BUC', capacityKg: 1200 },
  });
  const route = await assignedRoute(company, await createOrders(dispatcher, 2), { vanId: van.id });
  const params = { id: route.id };
  expect((await dispatcher.call(liveApi.vans)).vans).toEqual([]);

  await driver.call(routesApi.start, { params, body: {} });
  expect((await dispatcher.call(liveApi.vans)).vans).toMatchObject([{ fix: null }]);
  const fix = { ...SUCEAVA, at: server.clock.nowIso() };
  await driver.call(fixesApi.record, { body: { routeId: route.id, fixes: [fix] } });
  expect((await dispatcher.call(liveApi.vans)).vans).toMatchObject([
    { driverName: driver.user.name, vanPlate: 'SV 01 BUC', openStopCount: 4, fix },
  ]);
  expect(await dispatcher.call(liveApi.attention)).toEqual([]);

  server.clock.set(Date.now() + 16 * MINUTE);
  expect(await dispatcher.call(liveApi.attention)).toMatchObject([
    { kind: 'silent_van', at: fix.at, driverPhone: driver.user.phone },
  ]);

  server.clock.set(Date.now() + 10 * DAY);
  expect(await dispatcher.call(liveApi.attention)).toMatchObject([
    { kind: 'late', stopId: route.stops[0]?.id, count: 4 },
    { kind: 'silent_van' },
    { kind: 'open_route', routeId: route.id },
  ]);

  const stranger = (await signUpCompany(server)).dispatcher;
  expect(await stranger.call(liveApi.attention)).toEqual([]);
  expect((await stranger.call(liveApi.vans)).vans).toEqual([]);
});

test('a failure needs attention until it is planned again, and its route until closed', async () => {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher);
  const route = await assignedRoute(company, [order]);
  const params = { id: route.id };

  await act(driver, stopOf(route, order, 'pickup'), 'failed');
  await driver.call(routesApi.finish, { params, body: {} });
  expect(await dispatcher.call(liveApi.attention)).toMatchObject([
    { kind: 'failure', awb: order.awb, reason: 'nobody_home' },
    { kind: 'open_route', routeNumber: route.number },
  ]);

  await draftRoute(dispatcher, [order]);
  await dispatcher.call(routesApi.close, { params, body: {} });
  expect(await dispatcher.call(liveApi.attention)).toEqual([]);
});

test('an address needs attention until it has a pin', async () => {
  const { dispatcher } = await signUpCompany(server);
  const order = await createOrder(dispatcher, { sender: { locality: 'Nicăieri de Jos' } });
  expect(await dispatcher.call(liveApi.attention)).toMatchObject([
    { kind: 'unlocated', side: 'sender', address: 'Str. Principală 12, Nicăieri de Jos' },
  ]);

  await dispatcher.call(ordersApi.movePin, {
    params: { id: order.id },
    body: { side: 'sender', ...SUCEAVA },
  });
  expect(await dispatcher.call(liveApi.attention)).toEqual([]);
});

test('a conflict needs attention until resolved', async () => {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher);
  const route = await assignedRoute(company, [order, await createOrder(dispatcher, {}, 1)]);

  await dispatcher.call(ordersApi.cancel, { params: { id: order.id } });
  await completeStop(driver, stopOf(route, order, 'pickup'));
  const [conflict] = await concerns(dispatcher, 'conflict');
  expect(conflict).toMatchObject({ awb: order.awb, driverName: driver.user.name });

  await dispatcher.call(stopsApi.resolveConflict, { params: { id: conflict.id } });
  expect(await concerns(dispatcher, 'conflict')).toEqual([]);
});

test('a failed message needs attention for three days', async () => {
  const company = await signUpCompany(server);
  const order = await createOrder(company.dispatcher);
  const route = await assignedRoute(company, [order]);
  await completeStop(company.driver, stopOf(route, order, 'pickup'));

  await server.sql(
    `update notifications set status = 'failed'
     where order_id = $1 and event = 'picked_up' and side = 'sender'`,
    [order.id],
  );
  expect(await concerns(company.dispatcher, 'failed_message')).toMatchObject([
    { awb: order.awb, channel: 'whatsapp', side: 'sender' },
  ]);

  server.clock.set(Date.now() + 3 * DAY + MINUTE);
  expect(await concerns(company.dispatcher, 'failed_message')).toEqual([]);
});
