import fc from 'fast-check';
import type { Problem } from '../../src/problem.ts';

const PLACES = 7;
const upTo = (max) => fc.noBias(fc.nat(max));
const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const place = upTo(PLACES - 1);

/** Asymmetric, and free to break the triangle inequality. */
const anyMatrix = fc
  .array(upTo(200), { minLength: PLACES ** 2, maxLength: PLACES ** 2 })
  .map((legs) => Float64Array.from(legs, (leg, at) => (at % (PLACES + 1) === 0 ? 0 : leg + 1)));

/** Shortest ways only, as a road network gives them. */
const roadMatrix = anyMatrix.map((legs) => {
  for (let via = 0; via < PLACES; via++) {
    legs.forEach((leg, at) => {
      const to = at % PLACES;
      legs[at] = Math.min(leg, legs[at - to + via] + legs[via * PLACES + to]);
    });
  }
  return legs;
});

const limitedStop = fc.record({
  place,
  service: upTo(20),
  earliest: sometimes(upTo(300)),
  latest: sometimes(upTo(2000)),
  hours: sometimes(upTo(900).map((shift) => ({ opens: shift - 600, closes: shift + 100 }))),
});

const limitedVan = fc.record({
  start: place,
  end: sometimes(place),
  capacity: sometimes(upTo(30).map((kg) => kg + 10)),
  load: upTo(3),
  startAt: upTo(60),
  finishBy: sometimes(upTo(4000)),
});

export function problems({
  maxStops,
  maxVans = 1,
  limits = true,
  roads = true,
}): fc.Arbitrary<Problem> {
  const van = limits ? limitedVan : fc.record({ start: place, end: sometimes(place) });
  const visit = fc.record({
    stop: limits ? limitedStop : fc.record({ place }),
    role: fc.constantFrom('pair', 'pair', 'pair', 'pickup', 'delivery', 'visit'),
    load: upTo(15),
  });
  return fc
    .record({
      costs: roads ? roadMatrix : anyMatrix,
      durations: roads ? roadMatrix : anyMatrix,
      visits: fc.array(visit, { maxLength: maxStops, size: 'max' }),
      vans: fc.array(van, { minLength: 1, maxLength: maxVans }),
    })
    .map(({ visits, ...rest }) => ({
      ...rest,
      stops: visits.map(({ stop }) => stop),
      jobs: jobsOf(visits),
    }));
}

function jobsOf(visits) {
  const jobs = [];
  for (let stop = 0; stop < visits.length; stop++) {
    const { role, load } = visits[stop];
    if (role === 'pair' && stop + 1 < visits.length)
      jobs.push({ pickup: stop, delivery: ++stop, load });
    if (role === 'pickup' || role === 'delivery') jobs.push({ [role]: stop, load });
  }
  return jobs;
}

/** Pins some stops to the first van. In index order, a pickup comes before its delivery. */
export const withKeptStops = (problem: Problem) =>
  fc
    .subarray([...problem.stops.keys()])
    .map((keep) => ({ ...problem, vans: problem.vans.with(0, { ...problem.vans[0], keep }) }));

/** Places along one straight road, at a kilometre a minute. */
export function alongRoad(kilometres: number[]) {
  const costs = new Float64Array(
    kilometres.flatMap((from) => kilometres.map((to) => Math.abs(to - from))),
  );
  return { costs, durations: costs, jobs: [], vans: [{ start: 0 }] };
}
