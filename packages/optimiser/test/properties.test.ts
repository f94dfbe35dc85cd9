import fc from 'fast-check';
import { solve } from '../src/solve.ts';
import { allPlans, judge, obeysRules } from './support/judge.ts';
import { problems, withKeptStops } from './support/problems.ts';

const forAll = (arbitrary, numRuns, check) =>
  fc.assert(
    fc.property(arbitrary, (problem) => void check(problem)),
    { seed: 7, numRuns },
  );

function matchesBruteForce(problem) {
  const rank = (routes) => {
    const { cost, unmet, spans } = judge(problem, routes);
    const vans = routes.filter((route) => route.length > 0).length;
    const minutes = spans.reduce((sum, span) => sum + span);
    return unmet.length > 0 ? Infinity : vans * 1e6 + cost + minutes * (problem.minuteCost ?? 0);
  };
  const best = Math.min(...allPlans(problem).map(rank));
  fc.pre(best < Infinity);
  expect(rank(solve(problem).routes)).toBe(best);
}

describe('against brute force', () => {
  test('one van without limits, on any matrix', () => {
    forAll(problems({ maxStops: 6, limits: false, roads: false }), 50, matchesBruteForce);
  });

  test('one van with windows, door hours and capacity', () => {
    forAll(problems({ maxStops: 6 }), 50, matchesBruteForce);
  });

  test('one van whose time has a cost', () => {
    const timed = problems({ maxStops: 5 }).map((problem) => ({ ...problem, minuteCost: 0.5 }));
    forAll(timed, 50, matchesBruteForce);
  });

  test('one van with a kept order', () => {
    forAll(problems({ maxStops: 6 }).chain(withKeptStops), 50, matchesBruteForce);
  });

  test('two unlike vans', () => {
    forAll(problems({ maxStops: 5, maxVans: 2 }), 50, matchesBruteForce);
  });
});

test('any problem gets every stop planned, its true cost, and all that is unmet named', () => {
  const anything = fc
    .tuple(
      problems({ maxStops: 12, maxVans: 3, roads: false }).chain((problem) =>
        fc.oneof(fc.constant(problem), withKeptStops(problem)),
      ),
      fc.constantFrom('fewest-vans', 'share-work'),
    )
    .map(([problem, goal]) => ({ ...problem, goal }));

  forAll(anything, 100, (problem) => {
    const { routes, cost, unmet } = solve(problem);
    expect(obeysRules(problem, routes)).toBe(true);
    expect(judge(problem, routes)).toEqual({ cost, unmet, spans: expect.anything() });
  });
});

test("keeps to the vans' most stops, and refuses only what cannot fit them", () => {
  const capped = fc
    .tuple(
      problems({ maxStops: 5, maxVans: 3 }).chain(withKeptStops),
      fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 3, maxLength: 3 }),
      fc.constantFrom('fewest-vans', 'share-work'),
    )
    .map(([problem, caps, goal]) => ({
      ...problem,
      goal,
      vans: problem.vans.map((van, at) => ({ ...van, maxStops: caps[at] })),
    }));

  forAll(capped, 60, (problem) => {
    if (allPlans(problem).length === 0) expect(() => solve(problem)).toThrow('more stops');
    else expect(obeysRules(problem, solve(problem).routes)).toBe(true);
  });
});
