import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { linksApi } from '@drumbun/shared/contracts/account';
import { authApi } from '@drumbun/shared/contracts/auth';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { trackingApi } from '@drumbun/shared/contracts/tracking';
import { strFromU8, unzipSync } from 'fflate';
import { Client } from '../../../../dev/client.ts';
import { PASSWORD, signUpCompany } from '../../../../test/support/company.ts';
import { dumpOf, tablesWith } from '../../../../test/support/dump.ts';
import { tokenMailedTo } from '../../../../test/support/mailed-links.ts';
import { pay } from '../../../../test/support/money.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { assignedRoute, completeStops, SUCEAVA } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const recipient = {
  name: 'Zamfira Quill',
  phone: '+447400123999',
  email: 'quill@example.com',
  address: '9 Heron Walk',
  lat: 51.87871,
  lon: -0.42003,
};
const TRACES = /zamfira|quill|7400123999|9993210047|heron|51\.8787|0\.42003/i;

async function companyWithDelivery() {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher, { recipient, notes: 'Zamfira works nights' });
  const route = await assignedRoute(company, [order], { end: SUCEAVA });
  await completeStops(driver, route.stops, { receiverName: 'Z. Quill' });
  await pay(driver, order, { recordedAt: server.clock.nowIso() });
  await driver.call(messagesApi.send, {
    params: route,
    body: { text: 'zamfira quill says thanks' },
  });
  return { ...company, order, route };
}

const unzip = async (response) => unzipSync(new Uint8Array(await response.arrayBuffer()));

test('every company table has forced row security, but for the directory of hashes', async () => {
  const open = await server.sql(
    'select relname from pg_class where relname = any($1) and not (relrowsecurity and relforcerowsecurity)',
    [['companies', ...(await tablesWith(server, 'company_id'))]],
  );

  expect(open).toEqual([{ relname: 'directory' }]);
});

test("the export holds each of the database's company tables and the photos, and no secret", async () => {
  const [{ admin, order }, other] = [await companyWithDelivery(), await companyWithDelivery()];

  const files = await unzip(await admin.send(privacyApi.exportCompany));

  const missing = (await tablesWith(server, 'company_id')).filter(
    (table) => !files[`${table}.json`],
  );
  expect(missing.sort()).toEqual(['directory', 'order_tallies', 'order_terms', 'sessions']);
  expect(JSON.parse(strFromU8(files['orders.json']))).toMatchObject([{ awb: order.awb }]);
  const [photo] = JSON.parse(strFromU8(files['photos.json']));
  expect([...files[`photos/${photo.id}.jpg`].slice(0, 2)]).toEqual([0xff, 0xd8]);
  const text = Object.values(files)
    .map((file) => strFromU8(file, true))
    .join();
  for (const secret of ['argon2', order.trackingToken, other.id])
    expect(text).not.toContain(secret);
});

test("a customer's export holds their data and not the other party's", async () => {
  const { admin } = await companyWithDelivery();

  const files = await unzip(
    await admin.send(privacyApi.exportCustomer, { body: { phone: '07400 123999' } }),
  );

  expect(JSON.parse(strFromU8(files['orders.json']))).toMatchObject([
    { recipient, sender: { phone: '' } },
  ]);
  expect(JSON.parse(strFromU8(files['payments.json']))).toHaveLength(1);
});

test('erasing a customer leaves no trace in any table, and leaves the money', async () => {
  const company = await companyWithDelivery();
  const { admin, order, route } = company;
  const erase = () => admin.call(privacyApi.eraseCustomer, { body: recipient });
  const open = await createOrder(admin, { recipient });
  await expect(erase()).rejects.toMatchObject({
    code: 'CUSTOMER_HAS_OPEN_ORDERS',
    details: { awbs: open.awb },
  });
  await admin.call(ordersApi.cancel, { params: open });

  expect(await erase()).toEqual({ orders: 2 });

  expect(
    Object.entries(await dumpOf(server, company)).filter(([, rows]) => TRACES.test(rows)),
  ).toEqual([]);
  expect(await admin.call(ordersApi.get, { params: order })).toMatchObject({
    sender: order.sender,
    photos: [],
    payments: [{ amount: 150 }],
  });
  expect((await admin.call(routesApi.get, { params: route })).stops).toHaveLength(2);
});

test('erasing a customer spares one whose number only starts like theirs', async () => {
  const { admin } = await signUpCompany(server);
  for (const phone of ['+49 30 1234567', '+49 30 12345678'])
    await admin.call(ordersApi.cancel, {
      params: await createOrder(admin, { recipient: { phone } }),
    });

  const body = { phone: '+49 30 1234567' };
  expect(await admin.call(privacyApi.eraseCustomer, { body })).toEqual({ orders: 1 });
});

test('deletion ends access and tracking at once, and the mailed link cancels it', async () => {
  const { admin, driver, order } = await companyWithDelivery();
  const stranger = new Client(server.url);
  const login = () =>
    stranger.send(authApi.login, { body: { email: admin.user.email, password: PASSWORD } });

  await expect(
    admin.call(privacyApi.deleteCompany, { body: { password: 'a guess' } }),
  ).rejects.toMatchObject({ code: 'WRONG_PASSWORD' });
  await admin.call(privacyApi.deleteCompany, { body: { password: PASSWORD } });

  expect((await driver.send(routesApi.mine)).status).toBe(401);
  expect((await login()).status).toBe(401);
  expect((await stranger.send(trackingApi.page, { params: order })).status).toBe(404);

  const token = await tokenMailedTo(server, admin.user.email);
  await stranger.call(linksApi.cancelDeletion, { body: { token } });
  expect((await login()).status).toBe(200);
});

test('a link that was mailed late cannot restore a company that is due to be erased', async () => {
  const { admin } = await signUpCompany(server);
  await admin.call(privacyApi.deleteCompany, { body: { password: PASSWORD } });
  server.clock.advance(24 * 60);
  const token = await tokenMailedTo(server, admin.user.email);

  server.clock.advance(13.5 * 24 * 60);

  await expect(admin.call(linksApi.cancelDeletion, { body: { token } })).rejects.toMatchObject({
    code: 'LINK_EXPIRED',
  });
  server.clock.set(Date.now());
});

test("after 14 days no row, file or job of the company remains, and another's are untouched", async () => {
  const [leaving, staying] = [await companyWithDelivery(), await companyWithDelivery()];
  const remainsOf = async (company) => ({
    rows: await dumpOf(server, company),
    company: await server.sql('select id from companies where id = $1', [company.id]),
    jobs: await server.sql(
      `select id from graphile_worker._private_jobs where payload->>'companyId' = $1 order by 1`,
      [company.id],
    ),
    files: existsSync(join(server.config.env.DATA_DIR, 'companies', company.id)),
  });
  await leaving.admin.call(privacyApi.deleteCompany, { body: { password: PASSWORD } });
  const before = await remainsOf(staying);

  server.clock.advance(13 * 24 * 60);
  await server.runSweep('erase-deleted-companies');
  expect(await remainsOf(leaving)).toMatchObject({
    files: true,
    jobs: expect.arrayContaining([expect.anything()]),
  });

  server.clock.advance(25 * 60);
  await server.runSweep('erase-deleted-companies');
  expect(await remainsOf(leaving)).toEqual({ rows: {}, company: [], jobs: [], files: false });
  expect(await remainsOf(staying)).toEqual(before);
});
