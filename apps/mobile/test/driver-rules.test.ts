import { init } from '@sentry/react-native';
import fc from 'fast-check';
import { asSeen, changesSince } from '../src/features/driver/model/routeChanges';
import { matches, visitsOf } from '../src/features/driver/model/visits';
import { withQueue } from '../src/features/driver/model/workedRoute';
import { reportCrashes } from '../src/services/phone/crashReports';
import { FixQueue } from '../src/services/queue/FixQueue';
import { MemoryApi } from './support/MemoryApi';
import { memoryStorage } from './support/memoryStorage';
import { anOrder, aRoute, party } from './support/routes';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.useFakeTimers();

const deliveryTo = (name, address) => [
  'delivery',
  anOrder('B1', { recipient: party(name, address) }),
];
const jobsOf = (route) => visitsOf(route).flatMap(({ jobs }) => jobs);

test("a village's stops make one visit a house, in any order and spelling", () => {
  const street = fc.constantFrom('Str. Școlii', 'str Scolii,', 'STR. ŞCOLII ');
  const door = fc.tuple(street, fc.integer({ min: 1, max: 12 }));
  const property = fc.property(fc.array(door, { maxLength: 20 }), (doors) => {
    const visits = visitsOf(aRoute(doors.map((each) => deliveryTo('Ion', each.join(' ')))));
    const houses = doors.map(([, house]) => house);

    expect(visits.map(({ jobs }) => jobs.length)).toEqual(
      [...new Set(houses)].map((house) => houses.filter((each) => each === house).length),
    );
  });
  fc.assert(property, { seed: 3 });
});

test('a stop is found by its phone number in any spelling', () => {
  const [visit] = visitsOf(aRoute([deliveryTo('Ion', 'Oak Road')]));
  const searches = ['0740 000 101', '+40 740-000', '0040740', '101', '0741'];

  expect(searches.filter((search) => !matches(visit, search))).toEqual(['0741']);
});

test("dispatch's changes are named, and the driver's own are not", () => {
  const order = anOrder('B9');
  const names = ['Ana', 'Bob', 'Cora', 'Dan'];
  const full = aRoute([
    ['pickup', order],
    ['delivery', order],
    ...names.map((name) => deliveryTo(name, `${name} Road`)),
  ]);
  const [pickup, delivery, ana, bob, cora, dan] = full.stops;
  const through = (...stops) => ({ ...full, stops: stops.map((stop, seq) => ({ ...stop, seq })) });
  const before = through(ana, pickup, delivery, bob, cora);
  const seen = asSeen(jobsOf(before));

  const body = { id: 'tap', action: 'failed', reason: 'refused', at: full.startAt };
  const failed = withQueue(before, [{ kind: 'action', request: { params: pickup, body } }]);
  const nothing = { added: [], removed: [], edited: [], reordered: false };
  expect(changesSince(seen, jobsOf(failed))).toEqual(nothing);

  full.orders.find(({ id }) => id === ana.orderId).codAmount = 20;
  expect(changesSince(seen, jobsOf(through(pickup, delivery, cora, dan, ana)))).toEqual({
    added: ['Dan'],
    removed: ['Bob'],
    edited: ['Ana'],
    reordered: true,
  });
});

test('fixes kept offline outlive a restart and go in batches, the newest first', async () => {
  const ports = { ...memoryStorage(), api: new MemoryApi() };
  const atSecond = (second) => new Date(Date.UTC(2027, 0, 5, 0, 0, second)).toISOString();
  const fixes = Array.from({ length: 1400 }, (_, n) => ({ lat: 47, lon: 26, at: atSecond(n * 5) }));
  ports.api.isOnline = false;
  await new FixQueue(ports, 'vasile').add(aRoute([]).id, fixes);

  ports.api.isOnline = true;
  await new FixQueue(ports, 'vasile').wake();

  const thinned = fixes.filter((_, n) => n % 2 === 0);
  const batches = ports.api.bodiesOf('fixes').map((body) => body.fixes);
  expect(batches).toEqual([thinned.slice(200), thinned.slice(0, 200)]);
  expect(ports.disk.records.size).toBe(0);
});

test('crash reports are off without a DSN, and name nobody', () => {
  reportCrashes(undefined);
  expect(init).not.toHaveBeenCalled();

  reportCrashes('https://key@sentry.test/1');
  const value = 'No app for https://wa.me/40740000101, "Ion Pop", ion@example.com or 0740 000 101';
  const event = { user: { id: 'vasile' }, exception: { values: [{ value }] } };

  expect(init.mock.lastCall[0].beforeSend(event)).toEqual({
    exception: { values: [{ value: 'No app for [removed] [removed], [removed] or [removed]' }] },
  });
});
