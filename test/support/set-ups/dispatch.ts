import { randomInt, randomUUID } from 'node:crypto';
import { cashApi } from '@drumbun/shared/contracts/cash';
import { dayPlansApi } from '@drumbun/shared/contracts/day-plans';
import { doorOrdersApi } from '@drumbun/shared/contracts/door-orders';
import { importsApi } from '@drumbun/shared/contracts/imports';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { trackingApi } from '@drumbun/shared/contracts/tracking';
import type { BusyCompany } from '../busy-company.ts';
import { pay } from '../money.ts';
import { csvOf, HEADERS, orderRow } from '../order-files.ts';
import { orderOnRoute } from '../order-on-route.ts';
import { createOrder, orderBody } from '../orders.ts';
import { draftRoute, SUCEAVA } from '../routes.ts';
import { setUp } from './set-up.ts';

const anyCustomer = () => randomInt(1000, 90_000);

const fileOfOneOrder = () => ({
  request: { body: {}, file: csvOf([HEADERS, orderRow(anyCustomer())]) },
});

const dayOfOneOrder = async ({ admin, driver, ids }: BusyCompany) => ({
  body: {
    orderIds: [(await createOrder(admin)).id],
    depot: SUCEAVA,
    vans: [{ vanId: String(ids.van), driverId: driver.user.id }],
  },
});

async function routeWithCash(company: BusyCompany) {
  const { driver, order, route, params } = await orderOnRoute(company);
  await driver.call(routesApi.start, { params, body: {} });
  await pay(driver, order, { stopId: route.stops[0]?.id, confirmed: true });
  return { request: { params, body: { counted: [{ currency: 'RON' as const, amount: 150 }] } } };
}

async function formerCustomer({ admin }: BusyCompany) {
  const order = await createOrder(admin, {}, anyCustomer());
  await admin.call(ordersApi.cancel, { params: order });
  return { request: { body: { phone: order.sender.phone } } };
}

export const DISPATCH_SET_UPS = [
  setUp(ordersApi.reweigh, async ({ admin }, { clock }) => {
    const order = await createOrder(admin);
    const parcels = order.parcels.map(({ id }) => ({ id, weightKg: 35 }));
    const body = { id: randomUUID(), at: clock.nowIso(), parcels };
    return { request: { params: { id: order.id }, body } };
  }),
  setUp(trackingApi.page, async ({ admin }) => {
    const { trackingToken } = await createOrder(admin);
    return { request: { params: { trackingToken }, query: {} } };
  }),
  setUp(importsApi.preview, fileOfOneOrder),
  setUp(importsApi.run, fileOfOneOrder),
  setUp(routesApi.discard, async ({ admin }) => {
    const { id } = await draftRoute(admin, [await createOrder(admin)]);
    return { request: { params: { id } } };
  }),
  setUp(doorOrdersApi.take, async (company, { clock }) => {
    const { driver, params } = await orderOnRoute(company);
    const order = { ...orderBody(), id: randomUUID() };
    const stops = { pickup: { id: randomUUID() }, drop: { id: randomUUID() } };
    return { by: driver, request: { params, body: { order, at: clock.nowIso(), ...stops } } };
  }),
  setUp(cashApi.handOver, routeWithCash),
  setUp(routesApi.close, routeWithCash),
  setUp(dayPlansApi.start, async (company) => ({ request: await dayOfOneOrder(company) })),
  setUp(dayPlansApi.assign, async (company, server) => {
    const { id } = await company.admin.call(dayPlansApi.start, await dayOfOneOrder(company));
    await server.runJobs();
    return { request: { params: { id }, body: {} } };
  }),
  setUp(privacyApi.exportCustomer, formerCustomer),
  setUp(privacyApi.eraseCustomer, formerCustomer),
];
