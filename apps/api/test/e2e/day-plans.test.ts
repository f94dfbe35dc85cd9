import { randomUUID } from 'node:crypto';
import { SolverService } from '@drumbun/api/modules/solver/services/solver.service';
import { dayPlansApi } from '@drumbun/shared/contracts/day-plans';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { delay, range, sumBy } from 'es-toolkit';
import { addVans } from '../../../../test/support/day-plans.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import { draftRoute, SUCEAVA } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import { addDepot, expectSound, ids, later, on, unroutedIds } from '../support/route-checks.ts';

const MORNING = '2031-03-04T07:00:00.000Z';

const server = serverForFile();
const { company, office, relief } = crewForFile(server);
let depot, vans;

beforeAll(async () => {
  depot = await addDepot(office, 'Burdujeni', SUCEAVA);
  vans = await addVans(office, 3, 200);
  vans[0].driverId = company.driver.user.id;
});
afterEach(() => jest.restoreAllMocks());

/** A collection round, unless the options say otherwise. */
const start = (orders, options) =>
  office.call(dayPlansApi.start, {
    body: { orderIds: ids(orders), depot, toDepotId: depot.id, vans, startAt: MORNING, ...options },
  });
const planNow = ({ id }) => office.call(dayPlansApi.get, { params: { id } });
const dayOf = ({ id }) => office.call(dayPlansApi.routes, { params: { id }, query: {} });
const discard = ({ id }) => office.call(dayPlansApi.discard, { params: { id } });
const solveWith = (solve) =>
  jest.spyOn(server.app.get(SolverService), 'solve').mockImplementation(solve);

async function finish(plan) {
  await server.runJobs();
  return { ...(await planNow(plan)), ...(await dayOf(plan)) };
}

test('work is shared among all vans, an order is moved, and all are assigned or none', async () => {
  const orders = await createOrders(office, 12);
  const started = await start(orders);
  const plan = await finish(started);
  const [first, second, third] = plan.routes;

  expect(await start(orders, { id: plan.id })).toMatchObject({ id: plan.id, status: 'ready' });
  expect(plan.routes.map(({ vanId }) => vanId)).toEqual(vans.map(({ vanId }) => vanId));
  expect(plan.routes.flatMap((route) => ids(route.orders)).sort()).toEqual(ids(orders).sort());
  plan.routes.forEach(expectSound);
  expect(first.stops.at(-1).eta).toBe(first.stops.at(-2).eta);
  expect(sumBy(plan.routes, ({ totalKm }) => totalKm)).toBeLessThan(0.7 * plan.entryOrder.km);
  expect(ids(await office.call(dayPlansApi.listOpen))).toEqual([plan.id]);

  const move = { orderIds: ids(third.orders), toRouteId: second.id };
  await office.call(routesApi.moveOrders, on(third, move));
  expect((await planNow(plan)).revision).toBeGreaterThan(plan.revision);

  await expect(office.call(dayPlansApi.assign, on(plan))).rejects.toMatchObject({
    code: 'ROUTE_NEEDS_DRIVER',
  });
  expect(await company.driver.call(routesApi.mine)).toEqual([]);

  const drivers = [{ routeId: second.id, driverId: relief.user.id }];
  await office.call(dayPlansApi.assign, on(plan, { drivers }));
  expect((await dayOf(plan)).routes).toMatchObject([
    { id: first.id, status: 'assigned', driverName: 'Vasile Țurcanu' },
    { id: second.id, status: 'assigned', driverName: 'Ilie Popa' },
  ]);
  expect(await office.call(dayPlansApi.listOpen)).toEqual([]);
});

test.each([
  ['one does it all', 6, {}, 1],
  ['none comes back from England to reload', 8, { toDepotId: null }, 2],
  ['a short day takes more', 6, { maxHours: 4 }, 2],
])('fewest vans: %s, and discarding frees the orders', async (_, count, options, vanCount) => {
  const orders = await createOrders(office, count);
  const plan = await finish(await start(orders, { goal: 'fewest-vans', ...options }));

  expect(plan.routes).toHaveLength(vanCount);
  expect(plan.routes.flatMap(({ stops }) => stops.flatMap(({ problems }) => problems))).toEqual([]);
  await discard(plan);
  expect(await unroutedIds(office)).toEqual(expect.arrayContaining(ids(orders)));
});

test('with more for England than the vans carry, every van goes, and only once', async () => {
  const orders = await createOrders(office, 8, { parcels: [{ count: 1, weightKg: 90 }] });
  const plan = await finish(await start(orders, { goal: 'fewest-vans', toDepotId: null }));

  expect(plan.routes).toHaveLength(3);
  for (const { stops } of plan.routes)
    expect(stops.map(({ kind }) => kind).join()).not.toContain('delivery,pickup');
  await discard(plan);
});

test('what cannot be met is named, and so is an order that was taken meanwhile', async () => {
  const [fine, cancelled, taken] = await createOrders(office, 3);
  const late = await createOrder(office, {
    requestedPickup: { from: null, to: later(MORNING, 5) },
  });
  const heavy = await createOrder(office, { parcels: [{ count: 1, weightKg: 500 }] });
  const lost = await createOrder(office, { sender: { locality: 'Nicăieri', county: null } });
  const started = await start([fine, cancelled, taken, late, heavy, lost]);
  await office.call(ordersApi.cancel, on(cancelled));
  await draftRoute(office, [taken]);

  const { routes, leftOut } = await finish(started);

  const problemsOf = ({ id }) =>
    routes.flatMap(({ stops }) => stops).find(({ orderId }) => orderId === id).problems;
  expect([fine, late, heavy, lost].map(problemsOf)).toEqual([
    [],
    ['late'],
    ['overweight'],
    ['unlocated'],
  ]);
  expect(ids(leftOut)).toEqual([cancelled.id, taken.id]);
});

test('progress is stored, and cancelling stops the optimiser and leaves no draft', async () => {
  solveWith((_, { signal, onProgress }) => {
    onProgress(0.4);
    return delay(60_000, { signal });
  });
  const plan = await start(await createOrders(office, 2));
  const finished = finish(plan);
  while ((await planNow(plan)).progress !== 0.4) await delay(50);

  await discard(plan);

  expect(await finished).toMatchObject({ status: 'discarded', routes: [] });
});

test("the optimiser's order of stops is stored as it is", async () => {
  const orders = await createOrders(office, 2);
  solveWith(async () => ({ routes: [[], [2, 3, 0, 1], []] }));

  const { routes } = await finish(await start(orders));

  const stops = [1, 1, 0, 0].map((index) => ({ orderId: orders[index].id }));
  expect(routes).toMatchObject([{ ...vans[1], stops }]);
});

test('a plan whose server died is taken over', async () => {
  const plan = await start(await createOrders(office, 3));
  await server.sql("update day_plans set status = 'solving' where id = $1", [plan.id]);

  expect(await finish(plan)).toMatchObject({ status: 'ready', leftOut: [] });
});

test('too few vans, or an order on another route, is refused at once', async () => {
  const many = range(400).map(() => ({ id: randomUUID() }));
  const { orders } = await draftRoute(office, [await createOrder(office)]);

  await expect(start(many)).rejects.toMatchObject({ code: 'TOO_FEW_VANS', details: { needed: 4 } });
  await expect(start(orders)).rejects.toMatchObject({ code: 'ORDER_CLAIMED' });
});
