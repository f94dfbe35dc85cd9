import { randomUUID } from 'node:crypto';
import { SolverService } from '@drumbun/api/modules/solver/services/solver.service';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { hire, signUpCompany } from '../../../../test/support/company.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import {
  assignedRoute,
  completeStop,
  draftRoute,
  getRoute,
  stopOf,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import { expectSound, ids, on, orderNow, unroutedIds } from '../support/route-checks.ts';

const server = serverForFile();
const { company, office, driver } = crewForFile(server);

afterEach(() => jest.restoreAllMocks());

test('a solution is thrown away if the driver acts while it is being found', async () => {
  const [first, second, extra] = await createOrders(office, 3);
  const planned = await assignedRoute(company, [first, second]);
  const solver = server.app.get(SolverService);
  const solve = solver.solve.bind(solver);
  const spy = jest.spyOn(solver, 'solve').mockImplementationOnce(async (problem) => {
    await completeStop(driver, planned.stops[1]);
    return solve(problem);
  });

  const route = await office.call(routesApi.addOrders, on(planned, { orderIds: [extra.id] }));

  expectSound(route);
  expect(spy).toHaveBeenCalledTimes(2);
  expect(route.stops[0]).toMatchObject({ id: planned.stops[1].id, state: 'done' });
  expect(stopOf(route, extra, 'pickup').seq).toBeLessThanOrEqual(3);
});

test('of several dispatchers who claim an order at once, one gets it, until they discard it', async () => {
  const order = await createOrder(office);

  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => draftRoute(office, [order])));

  const [draft] = tries.flatMap(({ value }) => value ?? []);
  const refusal = { status: 409, code: 'ORDER_CLAIMED', details: { number: draft.number } };
  expect(tries.flatMap(({ reason }) => reason ?? [])).toMatchObject([refusal, refusal, refusal]);
  expect(await unroutedIds(office)).not.toContain(order.id);

  await office.call(routesApi.discard, { params: { id: draft.id } });
  expect(await unroutedIds(office)).toContain(order.id);
  expect(ids((await office.call(routesApi.list)).items)).not.toContain(draft.id);
  await expect(getRoute(office, draft)).rejects.toMatchObject({ status: 404 });
});

test('a draft sent again is planned in place, and an order can move to another route', async () => {
  const [kept, dropped, other] = await createOrders(office, 3);
  const routeId = randomUUID();
  const first = await draftRoute(office, [kept, dropped], { routeId });
  const again = await draftRoute(office, [kept], { routeId });
  expect(ids(again.stops)).toEqual(ids(first.stops.filter(({ orderId }) => orderId === kept.id)));

  const from = await assignedRoute(company, [dropped, other]);
  const left = await office.call(
    routesApi.moveOrders,
    on(from, { orderIds: [other.id], toRouteId: routeId }),
  );

  expect(ids(left.orders)).toEqual([dropped.id]);
  expect((await getRoute(office, again)).stopCount).toBe(4);
  expect(await orderNow(office, other)).toMatchObject({ status: 'new', eta: null });
});

test('a route is not found by another company or driver, nor built from their records', async () => {
  const route = await assignedRoute(company, [await createOrder(office)]);
  const [theirs, colleague] = [
    await signUpCompany(server),
    await hire(company.admin, 'driver', 'Ilie Popa'),
  ];
  const theirOrder = await createOrder(theirs.admin);

  for (const call of [
    () => getRoute(theirs.admin, route),
    () => getRoute(colleague, route),
    () => colleague.call(routesApi.start, on(route)),
    () => completeStop(colleague, route.stops[1]),
    () => draftRoute(office, [theirOrder]),
    () => office.call(routesApi.assign, on(route, { driverId: theirs.driver.user.id })),
  ])
    await expect(call()).rejects.toMatchObject({ status: 404 });
});

test('more than 250 stops are refused before any solving, and claim nothing', async () => {
  const solve = jest.spyOn(server.app.get(SolverService), 'solve');
  const orders = await createOrders(office, 126);

  await expect(draftRoute(office, orders)).rejects.toMatchObject({ code: 'TOO_MANY_STOPS' });

  expect(solve).not.toHaveBeenCalled();
  expect(await unroutedIds(office)).toEqual(expect.arrayContaining(ids(orders)));
  expect(await office.call(routesApi.unrouted, { query: { limit: 1 } })).toHaveLength(1);
});
