import { randomUUID } from 'node:crypto';
import { cashApi } from '@drumbun/shared/contracts/cash';
import { expensesApi } from '@drumbun/shared/contracts/expenses';
import { ledgerApi } from '@drumbun/shared/contracts/ledger';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { statsApi } from '@drumbun/shared/contracts/stats';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { hire, signUpCompany } from '../../../../test/support/company.ts';
import { pay, reverse, spend } from '../../../../test/support/money.ts';
import { orderOnRoute } from '../../../../test/support/order-on-route.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { completeStop, completeStops, stopOf } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const refusal = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a tariff prices an order one way, unless a price is typed', async () => {
  const { admin } = await signUpCompany(server);
  const body = { fromCountry: 'RO', toCountry: 'GB', currency: 'GBP', perKg: 1.75, minimum: 15 };
  await admin.call(tariffsApi.create, { body });
  const back = await admin.call(tariffsApi.create, {
    body: { ...body, fromCountry: 'GB', toCountry: 'RO', currency: 'RON' },
  });

  expect((await createOrder(admin, { currency: 'GBP' })).price).toBe(52.5);
  expect((await createOrder(admin, { currency: 'GBP', price: 45 })).price).toBe(45);
  expect((await createOrder(admin, { currency: 'RON' })).price).toBe(0);
  await refusal(admin.call(tariffsApi.create, { body }), 'TARIFF_EXISTS');
  await refusal(admin.call(tariffsApi.update, { params: back, body }), 'TARIFF_EXISTS');
});

test('a payment is split, stored once, and questioned when it is more than is owed', async () => {
  const { driver, order, route } = await orderOnRoute(await signUpCompany(server), {
    price: 50,
    payer: 'recipient',
  });
  const first = { id: randomUUID(), amount: 120.5, recordedAt: '2024-05-01T10:00:00.000Z' };

  const [payment, again] = await Promise.all([
    pay(driver, order, first),
    pay(driver, order, first),
  ]);

  expect(again).toEqual(payment);
  expect(payment).toMatchObject({
    ...first,
    carriage: 50,
    cod: 70.5,
    driverId: driver.user.id,
    stopId: stopOf(route, order, 'delivery').id,
  });
  await refusal(pay(driver, order, { amount: 79.51 }), 'PAYMENT_NEEDS_CONFIRMATION');
  await refusal(pay(driver, order, { amount: 1, currency: 'EUR' }), 'PAYMENT_NEEDS_CONFIRMATION');
  expect(await pay(driver, order, { amount: 100, owedSeen: 100 })).toMatchObject({
    carriage: 20.5,
    cod: 79.5,
  });
});

test('of several full payments that arrive together, all but one are questioned', async () => {
  const { dispatcher } = await signUpCompany(server);
  const order = await createOrder(dispatcher);

  await Promise.allSettled(Array.from({ length: 8 }, () => pay(dispatcher, order)));

  expect((await dispatcher.call(ordersApi.get, { params: order })).payments).toHaveLength(1);
});

test('a debt falls due at the door, ages, and follows payments and reversals', async () => {
  const { dispatcher, driver, order, route } = await orderOnRoute(await signUpCompany(server), {
    price: 50,
  });
  const debts = (query) => dispatcher.call(ledgerApi.debts, { query });
  const owed = async () =>
    (await debts()).items.flatMap(({ debtors }) =>
      debtors.map(({ side, amount }) => `${side} ${amount}`),
    );

  expect(await owed()).toEqual([]);
  await completeStop(driver, stopOf(route, order, 'pickup'));
  expect(await owed()).toEqual(['sender 50']);
  await completeStop(driver, stopOf(route, order, 'delivery'));
  await pay(dispatcher, order, { paidBy: 'sender', method: 'free', amount: 20 });
  expect(await owed()).toEqual(['sender 30', 'recipient 150']);

  const pounds = await pay(driver, order, {
    amount: 25,
    currency: 'GBP',
    covers: 150,
    confirmed: true,
  });
  expect(await owed()).toEqual(['sender 30']);
  const reversal = await reverse(dispatcher, pounds);
  expect(reversal).toMatchObject({ amount: -25, cod: -25, driverId: driver.user.id });
  expect(await reverse(dispatcher, pounds, reversal.id)).toEqual(reversal);
  await refusal(reverse(dispatcher, pounds), 'ALREADY_REVERSED');
  await refusal(reverse(dispatcher, reversal), 'ALREADY_REVERSED');

  server.clock.advance(10 * 24 * 60);
  expect(await debts({ age: 'month' })).toMatchObject({
    counts: { week: 0, month: 1, older: 0 },
    totals: [{ currency: 'RON', amount: 180 }],
  });
  expect((await debts({ age: 'week' })).items).toEqual([]);
  expect((await debts({ currency: 'RON' })).items).toHaveLength(1);
  expect((await debts({ currency: 'GBP' })).items).toEqual([]);
  server.clock.set(Date.now());
});

test('the expenses behind a total are listed newest first, without those struck out', async () => {
  const { dispatcher, driver, route } = await orderOnRoute(await signUpCompany(server));
  const amounts = async (query) =>
    (await dispatcher.call(ledgerApi.expenses, { query })).items.map(({ amount }) => amount);
  await spend(driver, route, { amount: 10, at: '2026-03-01T10:00:00Z' });
  await spend(driver, route, { amount: 20, at: '2026-03-02T10:00:00Z', currency: 'GBP' });
  const newest = await spend(driver, route, { amount: 30, at: '2026-03-03T10:00:00Z' });
  await driver.call(expensesApi.remove, { params: await spend(driver, route) });

  expect(await amounts({ driverId: driver.user.id })).toEqual([30, 20, 10]);
  expect(await amounts({ cursor: newest.id })).toEqual([20, 10]);
  expect(await amounts({ currency: 'RON', to: '2026-03-02' })).toEqual([10]);
  expect(await amounts({ driverId: 'office' })).toEqual([]);
});

test('a transfer is ticked off at the bank, and its cash on delivery paid over to the sender', async () => {
  const { dispatcher, order } = await orderOnRoute(await signUpCompany(server));
  const payouts = async () => (await dispatcher.call(ledgerApi.payouts)).items;
  const awaiting = async () =>
    (await dispatcher.call(ledgerApi.payments, { query: { only: 'awaiting_bank' } })).items;

  await reverse(dispatcher, await pay(dispatcher, order, { method: 'transfer' }));
  expect([await payouts(), await awaiting()]).toEqual([[], []]);

  const transfer = await pay(dispatcher, order, { method: 'transfer' });
  expect(await awaiting()).toMatchObject([{ id: transfer.id, driverId: null, awb: order.awb }]);
  const [payout] = await payouts();
  expect(payout).toMatchObject({ amount: 150, sender: { name: 'Maria Pop' }, awaitingBank: true });
  expect(
    await dispatcher.call(ledgerApi.payments, { query: { only: 'awaiting_payout' } }),
  ).toMatchObject({ items: [{ id: transfer.id }] });

  await dispatcher.call(paymentsApi.clear, { params: transfer, body: { cleared: true } });
  await dispatcher.call(paymentsApi.payOver, { body: { ...payout, paidOver: true } });
  expect([await payouts(), await awaiting()]).toEqual([[], []]);

  await reverse(dispatcher, transfer);
  expect(await payouts()).toMatchObject([{ amount: -150 }]);
});

test('closing a route counts each currency, and what syncs later stays with the driver', async () => {
  const { dispatcher, driver, order, route, params } = await orderOnRoute(
    await signUpCompany(server),
    { codAmount: 500 },
  );
  const close = (counted) => dispatcher.call(routesApi.close, { params, body: { counted } });
  await completeStops(driver, route.stops);
  await pay(driver, order);
  await pay(driver, order, { method: 'transfer' });
  await pay(dispatcher, order, { amount: 7 });
  const fuel = await spend(driver, route);
  await spend(driver, route, { kind: 'ferry', amount: 90, currency: 'GBP' });
  await driver.call(expensesApi.remove, { params: await spend(driver, route, { amount: 999 }) });

  await refusal(close([{ currency: 'RON', amount: 100, expected: 100 }]), 'CASH_CHANGED');
  await close([
    { currency: 'RON', amount: 100, expected: 110 },
    { currency: 'GBP', amount: -90 },
  ]);
  await pay(driver, order, { amount: 10 });
  await pay(dispatcher, order, { amount: 5, routeId: route.id });

  expect(await dispatcher.call(cashApi.bags)).toMatchObject([
    { driverName: driver.user.name, routeClosed: true, held: [{ currency: 'RON', expected: 15 }] },
  ]);
  await refusal(driver.call(expensesApi.remove, { params: fuel }), 'EXPENSE_HANDED_OVER');

  const late = { params, body: { counted: [{ currency: 'RON', amount: 15, expected: 15 }] } };
  await dispatcher.call(cashApi.handOver, late);
  expect(await dispatcher.call(cashApi.handOver, late)).toMatchObject({
    held: [],
    handovers: [
      { currency: 'GBP', expected: -90, difference: 0 },
      { currency: 'RON', collected: 150, expenses: 40, counted: 100, difference: -10 },
      { currency: 'RON', counted: 15, difference: 0 },
    ],
  });
});

test('money taken offline is kept after the order is cancelled and the route handed on', async () => {
  const { admin, driver, order, route, params } = await orderOnRoute(await signUpCompany(server));
  const relief = await hire(admin, 'driver', 'Ilie Sava');
  await admin.call(routesApi.assign, { params, body: { driverId: relief.user.id } });
  await admin.call(ordersApi.cancel, { params: order, body: {} });

  const payment = await pay(driver, order, { stopId: stopOf(route, order, 'delivery').id });

  expect(payment).toMatchObject({ cod: 150, driverId: driver.user.id, routeId: route.id });
  expect(await driver.call(cashApi.bags)).toMatchObject([{ held: [{ expected: 150 }] }]);
  expect((await relief.call(cashApi.ofRoute, { params })).held).toEqual([]);
  await refusal(pay(relief, order, { id: payment.id }), 'NOT_FOUND');
});

test("neither another driver nor another company can reach a driver's money", async () => {
  const { admin, driver, order, route, params } = await orderOnRoute(await signUpCompany(server));
  const colleague = await hire(admin, 'driver', 'Ilie Sava');
  const rival = (await signUpCompany(server)).admin;
  const [payment, expense] = [await pay(driver, order), await spend(driver, route)];

  for (const outsider of [colleague, rival]) {
    await refusal(pay(outsider, order, { routeId: route.id }), 'NOT_FOUND');
    await refusal(spend(outsider, route), 'NOT_FOUND');
    await refusal(outsider.call(expensesApi.remove, { params: expense }), 'NOT_FOUND');
    await refusal(outsider.call(cashApi.ofRoute, { params }), 'NOT_FOUND');
    await refusal(outsider.call(statsApi.receipt, { params: payment }), 'NOT_FOUND');
    expect(await outsider.call(cashApi.bags)).toEqual([]);
    const query = { driverId: driver.user.id };
    expect((await outsider.call(ledgerApi.payments, { query })).items).toEqual([]);
  }
  await refusal(reverse(rival, payment), 'NOT_FOUND');
  const body = { paymentIds: [payment.id], paidOver: true };
  await refusal(rival.call(paymentsApi.payOver, { body }), 'NOT_FOUND');
});
