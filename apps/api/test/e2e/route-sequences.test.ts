import { randomUUID } from 'node:crypto';
import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { partnersApi } from '@drumbun/shared/contracts/partners';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { intersection } from 'es-toolkit';
import fc from 'fast-check';
import {
  act,
  assignedRoute,
  completeStop,
  getRoute,
  SUCEAVA,
} from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { crewForFile } from '../support/crew-for-file.ts';
import {
  addDepot,
  expectSound,
  ids,
  isPending,
  localOrder,
  on,
  TOWNS,
} from '../support/route-checks.ts';

const server = serverForFile();
const { company, office, driver } = crewForFile(server);
let depot, partner;

beforeAll(async () => {
  depot = await addDepot(office, 'Suceava', SUCEAVA);
  const body = { name: 'Moldova Curier', contactPhone: '0740 000 900' };
  partner = await company.admin.call(partnersApi.create, { body });
});

const nth = (items, n) => items[n % items.length];
const town = (n) => nth(Object.values(TOWNS), n);
const now = () => ({ at: server.clock.nowIso() });
const correct = (stop, action) =>
  office.call(
    stopsApi.correct,
    on(stop, { id: randomUUID(), action, reason: 'other', note: 'Wrong tap' }),
  );

// `stop` is one that is open; `anyStop` may be settled, or gone since the driver last synced.
const MOVES = {
  next: ({ open }) => open[0] && completeStop(open[0].partnerId ? office : driver, open[0], now()),
  outOfTurn: ({ stop }) => completeStop(driver, stop, now()),
  late: ({ anyStop }) => completeStop(driver, anyStop, now()),
  fail: ({ anyStop }) => act(driver, anyStop, 'failed', now()),
  unload: ({ anyStop }) => act(driver, anyStop, 'depot', now()),
  reopen: ({ anyStop }) => correct(anyStop, 'reopen'),
  correct: ({ anyStop, n }) =>
    correct(anyStop, nth(['picked_up', 'delivered', 'failed', 'depot'], n)),
  fix: ({ route, n }) =>
    driver.call(fixesApi.record, {
      body: { routeId: route.id, fixes: [{ ...town(n), ...now() }] },
    }),
  add: ({ route, order }) => office.call(routesApi.addOrders, on(route, { orderIds: [order.id] })),
  addToDepot: ({ route, order }) =>
    office.call(routesApi.addOrders, on(route, { orderIds: [order.id], toDepotId: depot.id })),
  remove: ({ route, stop }) =>
    office.call(routesApi.removeOrders, on(route, { orderIds: [stop.orderId] })),
  move: ({ route, other, stop }) =>
    office.call(routesApi.moveOrders, on(route, { orderIds: [stop.orderId], toRouteId: other.id })),
  drag: ({ route, open, stop }) =>
    office.call(routesApi.reorder, on(route, { stopIds: ids([stop, ...open]) })),
  partner: ({ route, stop }) =>
    office.call(
      routesApi.setPartner,
      on(route, { stopIds: [stop.id], partnerId: stop.partnerId ? null : partner.id }),
    ),
  edit: ({ order, n }) => office.call(ordersApi.edit, on(order, { recipient: town(n) })),
  finish: ({ route, n }) => n % 4 === 0 && driver.call(routesApi.finish, on(route)),
  cancel: ({ order }) => office.call(ordersApi.cancel, on(order)),
  return: ({ order }) => office.call(ordersApi.return, on(order)),
};

const move = fc.record({
  name: fc.constantFrom('next', 'next', ...Object.keys(MOVES)),
  which: fc.nat(1),
  n: fc.nat(999),
});
/** Moves in one step race each other. */
const steps = fc.array(fc.array(move, { minLength: 1, maxLength: 3 }), {
  minLength: 14,
  maxLength: 14,
});

const settledIds = ({ stops }) => ids(stops.filter((stop) => !isPending(stop)));
const claimedBy = ({ stops }) => stops.filter(isPending).map(({ orderId }) => orderId);

async function play(script) {
  const orders = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((n) => localOrder(office, town(n), town(n + 2))),
  );
  let routes = await Promise.all(
    [orders.slice(0, 3), orders.slice(3, 5)].map((own) => assignedRoute(company, own, { depot })),
  );
  const seen = new Map();

  for (const step of script) {
    for (const stop of routes.flatMap(({ stops }) => stops)) seen.set(stop.id, stop);
    const answers = await Promise.allSettled(
      step.map(({ name, which, n }) => {
        const [route, other] = [routes[which], routes[1 - which]];
        const open = route.stops.filter(isPending);
        const anyStop = nth([...seen.values()], n);
        const stop = nth(open, n) ?? anyStop;
        return MOVES[name]({ route, other, open, stop, anyStop, order: nth(orders, n), n });
      }),
    );
    for (const { reason } of answers.filter(({ reason }) => reason))
      expect([404, 409, 422]).toContain(reason.status);

    const before = routes;
    routes = await Promise.all(routes.map((route) => getRoute(office, route)));
    expect(intersection(...routes.map(claimedBy))).toEqual([]);
    routes.forEach((route, index) => {
      expectSound(route);
      expectOrdersInStep(route);
      const finished = settledIds(before[index]);
      if (!step.some(({ name }) => name === 'reopen'))
        expect(settledIds(route).slice(0, finished.length)).toEqual(finished);
    });
  }
}

function expectOrdersInStep({ stops, orders }) {
  for (const { id, eta, status } of orders) {
    const door = stops.find((stop) => stop.orderId === id && isPending(stop) && stop.side);
    if (!door) continue;
    expect(eta).toBe(door.eta);
    expect(
      door.kind === 'pickup'
        ? ['assigned', 'failed']
        : ['picked_up', 'in_transit', 'at_depot', 'failed'],
    ).toContain(status);
  }
}

test('no sequence of edits and actions, even at once, corrupts a route', () =>
  fc.assert(fc.asyncProperty(steps, play), {
    seed: 4,
    numRuns: 6,
    endOnFailure: true,
    unbiased: true,
  }));
