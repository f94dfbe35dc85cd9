import type { Problem, Unmet } from '../../src/problem.ts';

/** Drives routes the slow and obvious way, sharing nothing with the solver. */
export function judge(problem: Problem, routes: number[][]) {
  const { costs, durations, stops, jobs, vans } = problem;
  const size = Math.sqrt(costs.length);
  const unmet: Unmet[] = [];
  const spans = vans.map(() => 0);
  let cost = 0;

  routes.forEach((route, van) => {
    if (route.length === 0) return;
    const { start, end, capacity = Infinity, startAt = 0, finishBy = Infinity } = vans[van];
    let [here, time, load] = [start, startAt, vans[van].load ?? 0];
    const note = (kind, by, stop?) => by > 0 && unmet.push({ kind, van, stop, by });
    const driveTo = (place) => {
      cost += costs[here * size + place];
      time += durations[here * size + place];
      here = place;
    };

    for (const job of jobs) {
      if (job.pickup === undefined && route.includes(job.delivery)) load += job.load ?? 0;
    }
    note('overloaded', load - capacity);
    for (const stop of route) {
      const { place, service = 0, earliest = -Infinity, latest = Infinity, hours } = stops[stop];
      driveTo(place);
      time = whenOpen(Math.max(time, earliest), hours);
      note('late', time - latest, stop);
      time += service;
      const collected = jobs.find((job) => job.pickup === stop)?.load ?? 0;
      load += collected - (jobs.find((job) => job.delivery === stop)?.load ?? 0);
      if (collected > 0) note('overloaded', load - capacity, stop);
    }
    if (end !== undefined) driveTo(end);
    note('late', time - finishBy);
    spans[van] = time - startAt;
  });
  return { cost, unmet, spans };
}

function whenOpen(time, hours) {
  if (!hours) return time;
  let day = -2 * 1440;
  while (day + hours.closes < time) day += 1440;
  return Math.max(time, day + hours.opens);
}

/** Every stop once, pairs in order on one van, kept stops as they were, and no van with too many. */
export function obeysRules({ stops, jobs, vans }: Problem, routes: number[][]) {
  return (
    routes.length === vans.length &&
    vans.every(({ maxStops = Infinity }, van) => routes[van].length <= maxStops) &&
    String(routes.flat().sort((a, b) => a - b)) === String([...stops.keys()]) &&
    jobs.every(
      ({ pickup, delivery }) =>
        pickup === undefined ||
        delivery === undefined ||
        routes.some(
          (route) => route.includes(pickup) && route.includes(delivery, route.indexOf(pickup)),
        ),
    ) &&
    vans.every(
      ({ keep = [] }, van) =>
        String(routes[van].filter((stop) => keep.includes(stop))) === String(keep),
    )
  );
}

/** Every way to lay the stops out on the vans within the rules. */
export function allPlans(problem: Problem) {
  let plans = [problem.vans.map(() => [])];
  for (const stop of problem.stops.keys()) {
    plans = plans.flatMap((routes) =>
      routes.flatMap((route, van) =>
        [...route, stop].map((_, at) => routes.with(van, route.toSpliced(at, 0, stop))),
      ),
    );
  }
  return plans.filter((routes) => obeysRules(problem, routes));
}
