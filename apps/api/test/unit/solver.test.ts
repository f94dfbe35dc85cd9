import { SolverService } from '../../src/modules/solver/services/solver.service.ts';

const costs = Float64Array.of(0, 9, 1, 1, 0, 9, 9, 1, 0);
const route = {
  costs,
  durations: costs,
  stops: [{ place: 1 }, { place: 2 }],
  jobs: [],
  vans: [{ start: 0 }],
};
const fleet = { ...route, vans: [{ start: 0 }, { start: 0 }] };

const solver = new SolverService();
afterAll(() => solver.onApplicationShutdown());

test('a route is solved while endless fleet plans run or wait, and those can be cancelled', async () => {
  const cancel = new AbortController();
  const plans = Promise.allSettled(
    Array.from({ length: 5 }, () =>
      solver.solve({ ...fleet, budgetMs: 3_600_000 }, { signal: cancel.signal }),
    ),
  );

  expect(await solver.solve(route)).toEqual({ routes: [[1, 0]], cost: 2, unmet: [] });

  cancel.abort();
  expect((await plans).map((plan) => plan.reason?.name)).toEqual(Array(5).fill('AbortError'));
});

test('a fleet plan reports its progress', async () => {
  const shares = [];
  const { cost } = await solver.solve(
    { ...fleet, budgetMs: 500 },
    { onProgress: (share) => shares.push(share) },
  );

  expect(cost).toBe(2);
  expect(shares[0]).toBeGreaterThan(0);
  expect(shares).toEqual(shares.toSorted());
});
