import { randomUUID } from 'node:crypto';
import { withQueue } from '@drumbun/mobile/src/features/driver/model/workedRoute';
import { cashApi } from '@drumbun/shared/contracts/cash';
import { isOpen } from '@drumbun/shared/rules/stops';
import fc from 'fast-check';
import * as items from '../../apps/mobile/src/features/driver/model/items.ts';
import { cashInBag, owedAt } from '../../apps/mobile/src/features/driver/model/money.ts';
import { visitsOf } from '../../apps/mobile/src/features/driver/model/visits.ts';
import { HttpApiClient } from '../../apps/mobile/src/services/api/HttpApiClient.ts';
import { OfflineWork } from '../../apps/mobile/src/services/offline/OfflineWork.ts';
import { memoryStorage } from '../../apps/mobile/test/support/memoryStorage.ts';
import { signUpCompany } from '../support/company.ts';
import { createOrders } from '../support/orders.ts';
import { parcelPicture } from '../support/photos.ts';
import { assignedRoute, getRoute } from '../support/routes.ts';
import { serverForFile } from '../support/serve-file.ts';
import { badNetwork, FAULT_NAMES } from './bad-network.ts';

jest.mock('react-native-sse', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const server = serverForFile();

/** The app without its screens. Only its disk and its keychain outlive a restart. */
function phoneOf({ user, accessToken, refreshToken }, network) {
  const storage = memoryStorage();
  let session = { user, accessToken, refreshToken };
  const keychain = { load: async () => session, save: async (next) => void (session = next) };
  let work;

  return {
    queue: () => work.queue,
    copy: () => work.keeper.state.copy,
    stop: () => work?.stop(),
    async restart() {
      work?.stop();
      const api = new HttpApiClient(network.connect(), keychain);
      const listener = { onChange() {}, onSent: () => work.keeper.refresh() };
      work = new OfflineWork({ ...storage, api }, user.id, listener);
      await work.keeper.loaded;
    },
    async catchUp() {
      const unanswered = () => work.queue.state.items.some(({ state }) => state !== 'rejected');
      for (let tries = 0; tries < 100 && (!work.keeper.state.copy || unanswered()); tries++) {
        await work.queue.flush();
        await work.keeper.refresh();
      }
    },
  };
}

async function tapFor(job, fails) {
  if (fails) return [items.actionItem(job, { action: 'failed', reason: 'nobody_home' })];
  return [
    items.photoItem(items.targetOf(job), 'parcel', await parcelPicture()),
    items.paymentItem(job, { amount: owedAt(job), currency: 'RON', method: 'cash' }),
    items.actionItem(job, { action: job.stop.kind === 'pickup' ? 'picked_up' : 'delivered' }),
  ];
}

const turn = fc.record({
  choice: fc.nat(),
  fails: fc.constantFrom(false, false, false, true),
  wrongTapFirst: fc.boolean(),
  then: fc.array(fc.constantFrom('restart', 'tokenExpires', 'retry'), { maxLength: 3 }),
});

async function driveThrough(turns, faults) {
  const company = await signUpCompany(server);
  const route = await assignedRoute(company, await createOrders(company.admin, 3, { price: 40 }));
  const network = await badNetwork(server.url);
  const phone = phoneOf(company.driver, network);
  const onScreen = () => withQueue(phone.copy().routes[0], phone.queue().state.items);
  const tapped = [];
  const bodiesOf = (wanted) =>
    tapped.filter(({ kind }) => kind === wanted).map(({ request }) => request.body);
  const collected = () => bodiesOf('payment').reduce((sum, { amount }) => sum + amount, 0);
  const happenings = {
    restart: () => phone.restart(),
    tokenExpires: () => server.clock.advance(60),
    retry: () => phone.queue().wake(),
  };

  try {
    await phone.restart();
    await phone.catchUp();
    network.suffer(faults);
    for (const { choice, fails, wrongTapFirst, then } of turns) {
      const ready = visitsOf(onScreen()).filter((each) => isOpen(each.stop) && !each.awaitsPickup);
      if (ready.length === 0) break;
      const [job] = ready[choice % ready.length].jobs;
      if (wrongTapFirst) {
        await phone.queue().add(randomUUID(), await tapFor(job, !fails), 'Wrong');
        await phone.queue().undo();
      }
      const tap = await tapFor(job, fails);
      await phone.queue().add(randomUUID(), tap);
      tapped.push(...tap);
      for (const happening of then) await happenings[happening]();

      const { routes, cash } = phone.copy();
      const [bag] = cashInBag(routes[0], cash[route.id], phone.queue().state.items);
      expect(bag?.amount ?? 0).toBe(collected());
      const settled = onScreen().stops.filter((stop) => !isOpen(stop));
      expect(settled).toHaveLength(bodiesOf('action').length);
    }

    const statuses = ({ orders }) => new Map(orders.map(({ id, status }) => [id, status]));
    const foreseen = statuses(onScreen());
    await phone.catchUp();
    expect(phone.queue().state.items).toEqual([]);
    expect(statuses(await getRoute(company.admin, route))).toEqual(foreseen);
  } finally {
    phone.stop();
    network.close();
  }

  const stored = (query) => server.sql(query, [company.id]);
  expect(
    await stored(`select id, at from order_events where company_id = $1
      and type in ('picked_up', 'delivered', 'pickup_failed', 'delivery_failed') order by arrival`),
  ).toEqual(bodiesOf('action').map(({ id, at }) => ({ id, at: new Date(at) })));
  expect(
    await stored(
      'select id, recorded_at as at from payments where company_id = $1 order by xmin::text::bigint',
    ),
  ).toEqual(bodiesOf('payment').map(({ id, recordedAt }) => ({ id, at: new Date(recordedAt) })));
  expect(await stored('select id from photos where company_id = $1')).toHaveLength(
    bodiesOf('photo').length,
  );
  const { held } = await company.admin.call(cashApi.ofRoute, { params: route });
  expect(held[0]?.expected ?? 0).toBe(collected());
}

test('on any network, each action and payment is stored once, in order, with the time of its tap', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(turn, { minLength: 6, maxLength: 6 }),
      fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...FAULT_NAMES)), {
        minLength: 60,
        maxLength: 90,
      }),
      driveThrough,
    ),
    { seed: 2027, numRuns: 5, endOnFailure: true },
  ));
