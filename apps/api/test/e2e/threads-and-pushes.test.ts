import { randomUUID } from 'node:crypto';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { hire, signUpCompany } from '../../../../test/support/company.ts';
import { orderOnRoute } from '../../../../test/support/order-on-route.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { act } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
afterEach(() => server.clock.set(Date.now()));

/** Polls and acknowledges, as a device does. */
async function receive(person) {
  const pushes = await person.call(pushesApi.poll);
  const ids = pushes.map(({ id }) => id);
  if (ids.length > 0) await person.call(pushesApi.acknowledge, { body: { ids } });
  return pushes;
}

test('a message sent twice is stored and pushed once, and is unread until each has read it', async () => {
  const { admin, dispatcher, driver, params } = await orderOnRoute(await signUpCompany(server));
  const unread = () =>
    Promise.all(
      [admin, dispatcher, driver].map(
        async (person) => (await person.call(messagesApi.threads))[0].unread,
      ),
    );
  await dispatcher.call(messagesApi.send, { params, body: { text: 'Where are you?' } });
  const body = { id: randomUUID(), text: 'On the ferry', at: '2026-05-01T09:00:00.000Z' };

  const message = await driver.call(messagesApi.send, { params, body });

  expect(await driver.call(messagesApi.send, { params, body })).toEqual(message);
  expect(await admin.call(messagesApi.list, { params })).toMatchObject([
    { fromName: 'Dana Ilieș' },
    body,
  ]);
  expect(await receive(dispatcher)).toMatchObject([
    { title: 'Vasile Țurcanu · Route 1', body: 'On the ferry' },
  ]);
  expect(await unread()).toEqual([2, 1, 1]);
  await dispatcher.call(messagesApi.markRead, { params, body: { messageId: message.id } });
  expect(await unread()).toEqual([2, 0, 1]);
});

test("a thread is its driver's alone, but a former driver's queued message is kept", async () => {
  const { admin, driver, params } = await orderOnRoute(await signUpCompany(server));
  const relief = await hire(admin, 'driver', 'Radu Ene');
  const write = { params, body: { text: 'Keys are in the office' } };

  expect(await relief.call(messagesApi.threads)).toEqual([]);
  expect((await relief.send(messagesApi.send, write)).status).toBe(404);

  await admin.call(routesApi.assign, { params, body: { driverId: relief.user.id } });
  await driver.call(messagesApi.send, write);
  expect(await relief.call(messagesApi.list, { params })).toHaveLength(1);
  expect((await driver.send(messagesApi.list, { params })).status).toBe(404);
});

test('pushes tell of an assignment, a change and a failure, once, and old ones are swept', async () => {
  const { admin, dispatcher, driver, order, route, params } = await orderOnRoute(
    await signUpCompany(server, 'ro'),
  );
  const added = await createOrder(dispatcher, {}, 1);
  await dispatcher.call(routesApi.addOrders, { params, body: { orderIds: [added.id] } });
  await act(driver, route.stops[0], 'failed');

  expect(await receive(driver)).toMatchObject([
    { kind: 'assigned', title: 'Ai o rută nouă', routeId: route.id },
    { kind: 'route_changed', body: `Ruta 1 · S-a adăugat: ${added.awb}` },
  ]);
  expect(await receive(driver)).toEqual([]);
  await server.runSweep('purge-pushes');
  expect(await receive(dispatcher)).toMatchObject([{ kind: 'failed_stop', orderId: order.id }]);

  server.clock.advance(4 * 24 * 60);
  await server.runSweep('purge-pushes');
  expect(await receive(admin)).toEqual([]);
});

test('acceptance 9: a route still active at 20:00 reminds its driver and dispatch, daily', async () => {
  server.clock.set('2030-03-30T08:00:00Z');
  const { dispatcher, driver, params } = await orderOnRoute(await signUpCompany(server));
  await driver.call(routesApi.start, { params, body: {} });
  async function remindersAt(moment) {
    server.clock.set(moment);
    // Two servers sweep at once.
    await Promise.all([1, 2].map(() => server.runSweep('remind-of-open-routes')));
    const received = await Promise.all([driver, dispatcher].map(receive));
    return received.map((pushes) => pushes.filter(({ kind }) => kind === 'reminder').length);
  }

  expect(await remindersAt('2030-03-30T19:55:00+02:00')).toEqual([0, 0]);
  expect(await remindersAt('2030-03-30T20:00:00+02:00')).toEqual([1, 1]);
  // The clocks go forward that night.
  expect(await remindersAt('2030-03-31T19:55:00+03:00')).toEqual([0, 0]);
  expect(await remindersAt('2030-03-31T20:00:00+03:00')).toEqual([1, 1]);

  await driver.call(routesApi.finish, { params, body: {} });
  // No server ran at 20:00 the next evening.
  expect(await remindersAt('2030-04-02T00:10:00+03:00')).toEqual([1, 1]);
  await dispatcher.call(routesApi.close, { params, body: {} });
  expect(await remindersAt('2030-04-02T20:00:00+03:00')).toEqual([0, 0]);
});
