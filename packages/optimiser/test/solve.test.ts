import { solve } from '../src/solve.ts';
import { judge } from './support/judge.ts';
import { alongRoad } from './support/problems.ts';

const range = (length) => [...Array(length).keys()];

/** Twelve doors, six on each side of the depot. */
const round = {
  ...alongRoad([0, ...range(12).map((door) => (door % 2 ? 1 : -1) * (20 + door))]),
  stops: range(12).map((door) => ({ place: door + 1, service: 30 })),
  vans: range(4).map(() => ({ start: 0, end: 0 })),
};
const sizes = ({ routes }) => routes.map((route) => route.length).sort();

test('uses one van where one will do, or shares the work among all', () => {
  expect(sizes(solve(round))).toEqual([0, 0, 0, 12]);
  const shared = sizes(solve({ ...round, goal: 'share-work' }));
  expect(shared[0]).toBeGreaterThanOrEqual(2);
  expect(shared[3]).toBeLessThanOrEqual(4);
});

test('spreads work that cannot fit the shifts, rather than heap it on one late van', () => {
  const vans = round.vans.map((van) => ({ ...van, finishBy: 80 }));
  expect(sizes(solve({ ...round, vans }))).toEqual([3, 3, 3, 3]);
});

test('takes the one large van over two small ones', () => {
  const jobs = range(12).map((delivery) => ({ delivery, load: 100 }));
  const vans = [700, 700, 1200].map((capacity) => ({ start: 0, capacity }));
  expect(solve({ ...round, jobs, vans }).routes[2]).toHaveLength(12);
});

test('drives further to reach a door before it closes for the night', () => {
  const stops = [
    { place: 1, service: 30 },
    { place: 2, hours: { opens: -700, closes: 25 } },
  ];
  expect(solve({ ...alongRoad([0, 10, 20]), stops, minuteCost: 0.3 }).routes).toEqual([[1, 0]]);
});

test('a stop that cannot be on time is named, and makes no other late', () => {
  const stops = [
    { place: 2, latest: 15 },
    { place: 1, latest: 12, service: 5 },
  ];
  expect(solve({ ...alongRoad([0, -10, 100]), stops })).toEqual({
    routes: [[1, 0]],
    cost: 120,
    unmet: [{ kind: 'late', van: 0, stop: 0, by: 110 }],
  });
});

test('goes back to the depot for a second load rather than overload', () => {
  const { routes, cost, unmet } = solve({
    ...alongRoad([0, 10, 11]),
    stops: [0, 1, 0, 2].map((place) => ({ place })),
    jobs: [0, 2].map((pickup) => ({ pickup, delivery: pickup + 1, load: 600 })),
    vans: [{ start: 0, capacity: 1000 }],
  });
  expect({ routes, cost, unmet }).toEqual({ routes: [[0, 1, 2, 3]], cost: 31, unmet: [] });
});

test('a collection round that cannot fit keeps the short way and names where it fills up', () => {
  const { routes, unmet } = solve({
    ...alongRoad([0, 10, 20, 30]),
    stops: [1, 2, 3].map((place) => ({ place })),
    jobs: [900, 200, 50].map((load, pickup) => ({ pickup, load })),
    vans: [{ start: 0, capacity: 1000 }],
  });
  expect(routes).toEqual([[0, 1, 2]]);
  expect(unmet).toEqual([
    { kind: 'overloaded', van: 0, stop: 1, by: 100 },
    { kind: 'overloaded', van: 0, stop: 2, by: 150 },
  ]);
});

test('loads everything at the depot before it sets off', () => {
  const problem = {
    ...alongRoad(range(21)),
    stops: range(40).map((stop) => ({ place: stop < 20 ? 0 : 40 - stop, latest: 1000 })),
    jobs: range(20).map((pickup) => ({ pickup, delivery: pickup + 20 })),
  };
  const { routes } = solve(problem);
  expect(new Set(routes[0].slice(0, 20))).toEqual(new Set(range(20)));
  expect(judge(problem, routes).cost).toBe(20);
});

test('gives one answer for one seed, and reports rising progress', () => {
  const problem = { ...round, goal: 'share-work', seed: 5 };
  const shares = [];
  expect(solve(problem, (share) => shares.push(share))).toEqual(solve(problem));
  expect(shares).toEqual([...new Set(shares)].sort());
  expect(shares.at(-1)).toBeGreaterThan(0.8);
});

test('plans every stop however short the time budget', () => {
  expect(solve({ ...round, budgetMs: 0.001 }).routes.flat()).toHaveLength(12);
});

test.each([
  ['finite', { costs: round.costs.with(3, Infinity) }],
  ['square', { durations: new Float64Array(3) }],
  ['a van', { vans: [] }],
  ['in the matrices', { vans: [{ start: 13 }] }],
  ['times must be numbers', { stops: [{ place: 1, latest: NaN }] }],
  ['stops of its own', { jobs: [{ pickup: 0, delivery: 1 }, { delivery: 1 }] }],
  ['follow its pickup', { jobs: [{ pickup: 0, delivery: 1 }], vans: [{ start: 0, keep: [1, 0] }] }],
])('refuses a malformed problem: %s', (message, change) => {
  expect(() => solve({ ...round, ...change })).toThrow(message);
});
