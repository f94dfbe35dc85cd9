import { randomUUID } from 'node:crypto';
import { commissionApi } from '@drumbun/shared/contracts/commission';
import { dayPlansApi } from '@drumbun/shared/contracts/day-plans';
import { depotsApi, vansApi } from '@drumbun/shared/contracts/fleet';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { partnersApi } from '@drumbun/shared/contracts/partners';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { signUpCompany, type TestCompany } from './company.ts';
import { uniquePlate } from './day-plans.ts';
import { pay, spend } from './money.ts';
import { createOrders } from './orders.ts';
import { uploadPhoto } from './photos.ts';
import { act, assignedRoute, completeStop, draftRoute, stopOf, SUCEAVA } from './routes.ts';
import type { TestServer } from './server.ts';

/** A company with one of everything. `ids` names each by the word that paths and fields use. */
export async function busyCompany(server: TestServer, existing?: TestCompany) {
  const company = existing ?? (await signUpCompany(server));
  const { admin, driver } = company;
  const at = server.clock.nowIso();
  const [order, cancelled, drafted] = await createOrders(admin, 3);
  if (!order || !cancelled || !drafted) throw new Error('Three orders were asked for');

  const route = await assignedRoute(company, [order, cancelled]);
  const photo = await uploadPhoto(driver, stopOf(route, order, 'pickup').id);
  await act(driver, stopOf(route, order, 'pickup'), 'picked_up');
  await admin.call(ordersApi.cancel, { params: cancelled });
  await completeStop(driver, stopOf(route, cancelled, 'pickup'));

  const van = await admin.call(vansApi.create, {
    body: { plate: uniquePlate(), capacityKg: 1200 },
  });

  const records = {
    order,
    route,
    photo,
    van,
    dayPlan: await admin.call(dayPlansApi.start, {
      body: { orderIds: [drafted.id], depot: SUCEAVA, vans: [{ vanId: van.id }] },
    }),
    toRoute: await draftRoute(admin, [drafted]),
    stop: stopOf(route, order, 'delivery'),
    user: driver.user,
    driver: driver.user,
    conflict: (await admin.call(routesApi.get, { params: route })).conflicts[0],
    notification: (await admin.call(ordersApi.get, { params: order })).notifications[0],
    depot: await admin.call(depotsApi.create, { body: { name: 'Burdujeni', ...SUCEAVA } }),
    partner: await admin.call(partnersApi.create, {
      body: { name: 'Highland', contactPhone: '07400 123456' },
    }),
    tariff: await admin.call(tariffsApi.create, {
      body: { fromCountry: 'RO', toCountry: 'GB', currency: 'GBP', perKg: 2, minimum: 20 },
    }),
    commissionRate: await admin.call(commissionApi.set, { body: { pct: 10 } }),
    message: await driver.call(messagesApi.send, {
      params: route,
      body: { text: 'At the border' },
    }),
    payment: await pay(driver, order, { amount: 50, method: 'transfer', recordedAt: at }),
    expense: await spend(driver, route, { amount: 20, at }),
  };
  const ids: Record<string, string | undefined> = Object.fromEntries(
    Object.entries(records).map(([word, record]) => [word, record?.id]),
  );
  return { ...company, ids: { ...ids, toDepot: ids.depot, request: randomUUID() } as typeof ids };
}

export type BusyCompany = Awaited<ReturnType<typeof busyCompany>>;
