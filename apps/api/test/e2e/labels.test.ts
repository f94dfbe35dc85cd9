import { randomUUID } from 'node:crypto';
import { labelsApi } from '@drumbun/shared/contracts/labels';
import { liveApi } from '@drumbun/shared/contracts/live';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { pieceChecksApi } from '@drumbun/shared/contracts/piece-checks';
import { signUpCompany } from '../../../../test/support/company.ts';
import { createOrder, createOrders, orderBody } from '../../../../test/support/orders.ts';
import {
  act,
  assignedRoute,
  completeStop,
  draftRoute,
  stopOf,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { sheetsOf } from '../../../../test/support/workbooks.ts';

const server = serverForFile();
let company;
let office;
beforeAll(async () => {
  company = await signUpCompany(server);
  office = company.dispatcher;
});

const pageOf = async (contract, { id }, query) =>
  (await office.send(contract, { params: { id }, query })).text();
async function workbookOf(contract, { id }) {
  const response = await office.send(contract, { params: { id }, query: { format: 'xlsx' } });
  return sheetsOf(Buffer.from(await response.arrayBuffer()));
}

test('each piece has a label whose code finds the order, and typed text stays text', async () => {
  const order = await createOrder(office, {
    recipient: { name: '<img src=x> & Co' },
    parcels: [
      { count: 2, weightKg: 20 },
      { count: 1, weightKg: 5.5 },
    ],
  });

  const roll = await pageOf(labelsApi.ofOrder, order, { paper: '100x150' });
  const usedSheet = await pageOf(labelsApi.ofOrder, order, { paper: 'a4', used: 2 });

  expect(roll.match(/\d of \d/g)).toEqual(['1 of 3', '2 of 3', '3 of 3']);
  expect(roll).toContain('&lt;img src=x&gt; &amp; Co');
  expect(roll).not.toContain('<img');
  expect([roll, usedSheet].map((page) => page.match(/<section>/g).length)).toEqual([3, 2]);
  const { items } = await office.call(ordersApi.list, { query: { q: `${order.awb}-3` } });
  expect(items).toMatchObject([{ id: order.id }]);
});

test('a return is labelled to its sender, with nothing to collect', async () => {
  const order = await createOrder(office);
  await completeStop(
    company.driver,
    stopOf(await assignedRoute(company, [order]), order, 'pickup'),
  );
  expect(await pageOf(labelsApi.ofOrder, order)).toContain('Cash on delivery');

  await office.call(ordersApi.return, { params: order, body: {} });

  const page = await pageOf(labelsApi.ofOrder, order);
  expect(page).toMatch(/Return to<\/small>\s*<b[^>]*>Maria Pop/);
  expect(page).not.toContain('Cash on delivery');
});

test('a route with more labels than the limit is refused', async () => {
  const parcels = Array(30).fill({ count: 99, weightKg: 1 });
  const route = await draftRoute(office, await createOrders(office, 2, { parcels }));

  await expect(office.call(labelsApi.ofRoute, { params: route })).rejects.toMatchObject({
    code: 'TOO_MANY_LABELS',
    details: { count: 5940 },
  });
});

test('the loading list runs from the last delivery to the first', async () => {
  const route = await draftRoute(office, await createOrders(office, 5));
  const delivered = route.stops
    .filter(({ kind }) => kind === 'delivery')
    .map(({ orderId }) => route.orders.find(({ id }) => id === orderId).awb);

  const { 'Loading list': rows } = await workbookOf(labelsApi.loadingList, route);
  const page = await pageOf(labelsApi.loadingList, route, { format: 'pdf' });

  expect(rows.map((row) => row.Waybill)).toEqual(delivered.toReversed());
  expect(page.match(/BUC\d+/g)).toEqual(delivered.toReversed());
  expect(page).toMatch(/Orders: 5 · Pieces: 10 · Weight: 150\skg/);
});

test('the manifest lists what really crosses, each direction and each currency apart', async () => {
  const { sender: inRomania, recipient: inEngland } = orderBody();
  const jam = { count: 2, weightKg: 12.5, description: '=Jam', value: 40.1, hsCode: '020079' };
  const wool = { count: 1, weightKg: 3, description: 'Wool', value: 0.2 };
  const out = await createOrder(office, { parcels: [jam, wool], currency: 'GBP' });
  const inLei = await createOrder(office, { parcels: [{ ...wool, value: 90 }] }, 1);
  const home = await createOrder(office, {
    sender: inEngland,
    recipient: { ...inRomania, postcode: '' },
  });
  const local = await createOrder(office, { recipient: { ...inRomania, postcode: '' } }, 2);
  const notReady = await createOrder(office, {}, 3);
  const route = await assignedRoute(company, [out, inLei, home, local, notReady]);
  await act(company.driver, stopOf(route, notReady, 'pickup'), 'failed');

  const sheets = await workbookOf(labelsApi.manifest, route);
  const page = await pageOf(labelsApi.manifest, route, { format: 'pdf' });

  expect(Object.keys(sheets)).toEqual(['RO → GB', 'GB → RO', 'Trip']);
  expect(sheets['RO → GB']).toMatchObject([
    {
      ...{ Waybill: out.awb, Sender: 'Maria Pop', Recipient: 'Ion Pop', Description: '=Jam' },
      ...{ 'HS code': '020079', Pieces: 2, 'Weight (kg)': 12.5, Value: 40.1, Currency: 'GBP' },
      'Recipient: address': '14 Oak Road, Luton, LU1 2BQ, GB',
    },
    { Waybill: out.awb, Description: 'Wool', 'HS code': null },
    { Waybill: inLei.awb, Currency: 'RON' },
  ]);
  expect(sheets.Trip).toMatchObject([{ Driver: 'Vasile Țurcanu' }]);
  expect(page).toMatch(/Pieces: 4 · Weight: 18.5\skg · Value: 90\sRON · Value: 40.30\sGBP/);
  expect(page).toContain(`a value is missing for: ${home.awb}.`);
  expect(page).toContain(`within one country: ${local.awb}.`);
  expect(page).not.toContain(notReady.awb);
});

test('a check is stored once, even if its order left the route while the phone was offline', async () => {
  const [short, whole] = await createOrders(office, 2);
  const route = await assignedRoute(company, [short, whole]);
  const orders = [
    { id: randomUUID(), orderId: short.id, missing: [2] },
    { id: randomUUID(), orderId: whole.id, missing: [] },
  ];
  const body = { at: server.clock.nowIso(), checkpoint: 'load', orders };
  await office.call(ordersApi.cancel, { params: short, body: {} });

  await company.driver.call(pieceChecksApi.record, { params: route, body });
  await company.driver.call(pieceChecksApi.record, { params: route, body });

  const checksOf = async (params) =>
    (await office.call(ordersApi.get, { params })).events.filter(({ data }) => data.checkpoint);
  expect(await checksOf(short)).toMatchObject([
    { type: 'pieces_missing', userName: 'Vasile Țurcanu', data: { pieces: [2] } },
  ]);
  expect(await checksOf(whole)).toMatchObject([{ type: 'pieces_checked' }]);
});

test('missing pieces need attention until a failed parcel is unloaded whole', async () => {
  const order = await createOrder(office);
  const route = await assignedRoute(company, [order]);
  const delivery = stopOf(route, order, 'delivery');
  const check = (missing) => ({
    at: new Date().toISOString(),
    orders: [{ id: randomUUID(), orderId: order.id, missing }],
  });
  const concerns = async () =>
    (await office.call(liveApi.attention)).filter(({ orderId }) => orderId === order.id);
  await completeStop(company.driver, stopOf(route, order, 'pickup'));
  await office.call(pieceChecksApi.record, {
    params: route,
    body: { ...check([1, 2]), checkpoint: 'load' },
  });
  expect(await concerns()).toMatchObject([{ kind: 'missing_pieces', count: 2 }]);
  await act(company.driver, delivery, 'failed');

  await office.call(pieceChecksApi.unload, {
    params: route,
    body: { ...check([]), stopIds: [delivery.id] },
  });

  expect(await concerns()).toEqual([]);
  expect(await office.call(ordersApi.get, { params: order })).toMatchObject({ status: 'at_depot' });
});
