import { randomUUID } from 'node:crypto';
import { Database } from '@drumbun/api/common/database/database';
import { OrdersService } from '@drumbun/api/modules/orders/services/orders.service';
import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { range, uniq } from 'es-toolkit';
import { signUpCompany } from '../../../../test/support/company.ts';
import { pay } from '../../../../test/support/money.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import { assignedRoute, completeStop, stopOf } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const TARIFF = { fromCountry: 'RO', toCountry: 'GB', currency: 'RON', perKg: 8, minimum: 50 };

const list = (office, query = {}) => office.call(ordersApi.list, { query });
const search = async (office, q) => (await list(office, { q })).items.map(({ awb }) => awb);
const on = (person, contract, { id }, body?) => person.call(contract, { params: { id }, body });

describe('entering', () => {
  test('concurrent saves get different waybills, and one id is stored once', async () => {
    const { dispatcher } = await signUpCompany(server);
    const ids = range(6).map(() => randomUUID());

    const saved = await Promise.all([...ids, ...ids].map((id) => createOrder(dispatcher, { id })));

    expect(saved.slice(6)).toEqual(saved.slice(0, 6));
    expect(uniq(saved.map(({ awb }) => awb))).toHaveLength(6);
    expect(saved[0].trackingToken).toHaveLength(32);
    expect((await list(dispatcher)).counts.pickup).toBe(6);
    expect((await on(dispatcher, ordersApi.get, saved[0])).events).toMatchObject([
      { type: 'created', userName: 'Dana Ilieș' },
    ]);
  });

  test('an order that is sent again uses up no waybill number', async () => {
    const { dispatcher } = await signUpCompany(server);
    const first = await createOrder(dispatcher);

    expect(await createOrder(dispatcher, { id: first.id })).toEqual(first);

    const serialOf = ({ awb }) => Number(awb.replace(/\D/g, ''));
    expect(serialOf(await createOrder(dispatcher))).toBe(serialOf(first) + 1);
  });

  test('an address is kept as typed: pinned, looked up, or flagged', async () => {
    const { dispatcher } = await signUpCompany(server);
    const order = await createOrder(dispatcher, {
      sender: { locality: 'Nicăieri' },
      recipient: { lat: 51.88, lon: -0.42 },
    });
    expect(order.sender).toMatchObject({ locality: 'Nicăieri', lat: null, precision: null });
    expect(order.recipient).toMatchObject({
      lat: 51.88,
      precision: 'pin',
      timeZone: 'Europe/London',
    });

    const fixed = await on(dispatcher, ordersApi.edit, order, {
      sender: { locality: 'radauti' },
      recipient: { lat: null, lon: null },
    });
    expect(fixed.sender).toMatchObject({ name: 'Maria Pop', locality: 'radauti', town: 'Rădăuți' });
    expect(fixed.recipient.precision).toBe('district');

    const moved = await on(dispatcher, ordersApi.edit, order, {
      sender: { address: 'Str. Lungă 1, Brașov', country: 'RO' },
      recipient: { ...fixed.recipient, locality: 'Leeds', postcode: 'LS1 4DY' },
    });
    expect([moved.sender.town, moved.recipient.town]).toEqual(['Brașov', 'Leeds']);
    await expect(
      on(dispatcher, ordersApi.edit, order, { recipient: { postcode: '123' } }),
    ).rejects.toMatchObject({ code: 'BAD_POSTCODE' });
  });

  test('a repeat customer is offered with their counterpart, and stays opted out', async () => {
    const { dispatcher } = await signUpCompany(server);
    const first = await createOrder(dispatcher, {
      sender: { whatsappUpdates: false, language: 'ro' },
    });
    const second = await createOrder(dispatcher);
    await on(dispatcher, ordersApi.cancel, first);

    expect(await dispatcher.call(orderEntryApi.customers, { query: { q: 'mar' } })).toMatchObject([
      {
        party: { name: 'Maria Pop', whatsappUpdates: false, language: 'ro' },
        counterpart: { name: 'Ion Pop', whatsappUpdates: true, language: 'en' },
      },
    ]);
    const between = (sender, recipient) =>
      dispatcher.call(orderEntryApi.duplicates, { query: { sender, recipient } });
    expect(await between('0740000101', '07400123401')).toEqual([second]);
    expect(await between('07400123401', '0740000101')).toEqual([]);
  });
});

describe('finding', () => {
  test('acceptance 12: another company’s waybill is not found', async () => {
    const [ours, theirs] = await Promise.all([signUpCompany(server), signUpCompany(server)]);
    const order = await createOrder(theirs.dispatcher);

    expect(await on(theirs.admin, ordersApi.get, { id: order.awb.toLowerCase() })).toMatchObject(
      order,
    );
    for (const id of [order.awb, order.id])
      await expect(on(ours.admin, ordersApi.get, { id })).rejects.toMatchObject({ status: 404 });
    expect(await search(ours.admin, order.awb)).toEqual([]);
  });

  test('search takes a waybill, phone or name in any spelling, and follows edits', async () => {
    const { dispatcher } = await signUpCompany(server);
    await createOrder(dispatcher);
    const order = await createOrder(
      dispatcher,
      { sender: { phone: '0751 987 654' }, recipient: { phone: '+49 151 23456789' } },
      1,
    );
    const { awb } = order;

    const spellings = [
      ...[awb, awb.slice(-4), awb.toLowerCase().replace('buc', 'buc ')],
      ...[
        '0751',
        '751 98',
        '+40 751',
        '0040751987654',
        '0751.987.654',
        '+40 (0)751',
        '87654',
        '0151 23456789',
      ],
      ...['stefan', 'ŞTEF', 'rusu andreea', 'rusu 87654'],
    ];
    for (const q of spellings) expect([q, ...(await search(dispatcher, q))]).toEqual([q, awb]);
    for (const q of ['stefan pop', '%', "'"]) expect(await search(dispatcher, q)).toEqual([]);

    await on(dispatcher, ordersApi.edit, order, { sender: { name: 'Toader Țîrlea' } });
    expect([await search(dispatcher, 'stefan'), await search(dispatcher, 'tirlea')]).toEqual([
      [],
      [awb],
    ]);
  });

  test('pages of a tab or a search run newest first, across search blocks', async () => {
    const { id: companyId, dispatcher } = await signUpCompany(server);
    await server.sql(`insert into counters (company_id, name, value) values ($1, 'orders', 4060)`, [
      companyId,
    ]);
    const created = await createOrders(dispatcher, 110);

    for (const query of [{ tab: 'pickup' }, { q: '0740' }]) {
      const pages = [await list(dispatcher, query)];
      while (pages.at(-1).nextCursor)
        pages.push(await list(dispatcher, { ...query, cursor: pages.at(-1).nextCursor }));
      expect(pages.flatMap(({ items }) => items)).toEqual(created.toReversed());
    }
  });

  test('counts follow the orders, and a change never waits for another', async () => {
    const { id: companyId, dispatcher } = await signUpCompany(server);
    const [slow, quick, paid] = await createOrders(dispatcher, 3);
    await pay(dispatcher, paid, { amount: 10, recordedAt: server.clock.nowIso(), confirmed: true });
    await pay(dispatcher, paid, {
      amount: 10,
      recordedAt: '2026-01-01T10:00:00Z',
      confirmed: true,
    });

    await server.app.get(Database).transactionFor(companyId, async () => {
      await server.app.get(OrdersService).record([{ orderId: slow.id, type: 'cancelled' }]);
      await on(dispatcher, ordersApi.cancel, quick);
    });

    expect(await list(dispatcher, { tab: 'financial' })).toMatchObject({
      items: [{ id: paid.id }],
      counts: { pickup: 1, in_transit: 0, delivery: 0, return: 0, cancelled: 2, financial: 1 },
    });
  });
});

describe('changing', () => {
  test('an edit changes only what it names, and a stale one is told what it missed', async () => {
    const { admin, dispatcher } = await signUpCompany(server);
    const order = await createOrder(dispatcher, {
      payer: 'recipient',
      notes: 'Blue gate',
      price: 70,
    });

    const edited = await on(admin, ordersApi.edit, order, { codAmount: 99.5, version: 1 });
    expect(edited).toMatchObject({
      ...order,
      codAmount: 99.5,
      version: 2,
      updatedAt: edited.updatedAt,
    });
    expect((await on(admin, ordersApi.edit, order, edited)).version).toBe(2);

    await expect(
      on(dispatcher, ordersApi.edit, order, { notes: '', version: 1 }),
    ).rejects.toMatchObject({
      status: 409,
      details: {
        changed: ['codAmount'],
        changedBy: ['Ana Munteanu'],
        current: { notes: 'Blue gate' },
      },
    });
  });

  test('a price follows the rate that the order was entered at, unless typed', async () => {
    const { admin } = await signUpCompany(server);
    const tariff = await admin.call(tariffsApi.create, { body: TARIFF });
    const order = await createOrder(admin);
    await on(admin, tariffsApi.update, tariff, { ...TARIFF, perKg: 10 });
    const priceAfter = async (changes) => (await on(admin, ordersApi.edit, order, changes)).price;

    expect(order.price).toBe(240);
    expect(await priceAfter({ parcels: [{ count: 1, weightKg: 10 }] })).toBe(80);
    expect(await priceAfter({ price: 0 })).toBe(0);
    expect(await priceAfter({ parcels: [{ count: 1, weightKg: 20 }] })).toBe(0);
    expect(await priceAfter({ price: null })).toBe(200);
  });

  test('a driver sees and weighs only the orders on their own routes', async () => {
    const company = await signUpCompany(server);
    const { admin, driver } = company;
    await admin.call(tariffsApi.create, { body: TARIFF });
    const [own, other] = await createOrders(admin, 2);
    await assignedRoute(company, [own]);
    const weighing = {
      id: randomUUID(),
      at: server.clock.nowIso(),
      parcels: [{ id: own.parcels[0].id, weightKg: 35 }],
    };

    expect(await on(driver, ordersApi.reweigh, own, weighing)).toMatchObject({
      price: 280,
      version: 2,
    });
    expect(await on(driver, ordersApi.reweigh, own, weighing)).toMatchObject({ version: 2 });
    expect((await on(driver, ordersApi.get, own)).routes).toMatchObject([
      { driverName: 'Vasile Țurcanu', pending: true },
    ]);
    await expect(on(driver, ordersApi.get, other)).rejects.toMatchObject({ status: 404 });
    await expect(
      on(driver, ordersApi.movePin, other, { side: 'sender', lat: 47, lon: 26 }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('only a collected order can be returned, even if the phone’s clock ran ahead', async () => {
    const company = await signUpCompany(server);
    const { dispatcher, driver } = company;
    const order = await createOrder(dispatcher);
    const route = await assignedRoute(company, [order]);
    await expect(on(dispatcher, ordersApi.return, order)).rejects.toMatchObject({
      code: 'NOTHING_TO_RETURN',
    });

    await completeStop(driver, stopOf(route, order, 'pickup'));
    await completeStop(driver, stopOf(route, order, 'delivery'), {
      at: new Date(Date.now() + 60_000).toISOString(),
    });

    await expect(on(dispatcher, ordersApi.cancel, order)).rejects.toMatchObject({
      code: 'ORDER_COMPLETED',
    });
    expect(await on(dispatcher, ordersApi.return, order)).toMatchObject({ tab: 'return' });
    expect((await list(dispatcher)).counts).toMatchObject({ pickup: 0, delivery: 0, return: 1 });
  });
});
