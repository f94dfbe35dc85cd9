import type { Job, Problem, Stop as ProblemStop, Van } from '@drumbun/optimiser/problem';
import type { RoadMatrix } from '@drumbun/roads/types';
import type { Point } from '@drumbun/shared/contracts/common';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isByVan, isCollection } from '@drumbun/shared/rules/stops';
import { compact, memoize, uniq, uniqBy } from 'es-toolkit';
import { doorDay, hoursAt } from './door-hours.policy.ts';
import { afterDriving, breakEarnedBy, RESTED } from './duty.calculator.ts';
import type { RouteState, RouteStop } from './route-state.ts';
import { minutesBetween } from './time.ts';
import { pointKey } from './travel.ts';

/** Open stops to be planned, for one van or for many that set off together. */
export interface Errands extends Pick<
  RouteState,
  'stops' | 'end' | 'startAt' | 'serviceMinutes' | 'doorHours'
> {
  from: Point;
  /** Null where the driving-time rules do not apply. */
  crew: RouteState['crew'] | null;
}

/** What a minute of the crew's time is worth, so that no plan waits all night to save a mile. */
const KM_PER_MINUTE_OUT = 0.3;

type PlaceOf = (point: Point | null) => number | undefined;

/** The distinct points that planning needs the roads between; the van is at the first. */
export const placesOf = ({ from, end, stops }: Errands): Point[] =>
  uniqBy(
    compact([from, end, ...stops.filter(isByVan)]).flatMap((place) => pointOf(place) ?? []),
    pointKey,
  );

/** The errands as the optimiser takes them, given the matrix of their `placesOf`. */
export function workOf(errands: Errands, matrix: RoadMatrix) {
  const { placeOf, roads } = reachablePart(placesOf(errands), matrix);
  const calls = callsOf(errands.stops, placeOf);
  const stops = calls.map(({ stop }) => stop);
  const depots = uniq(calls.flatMap(({ stop, place }) => (stop.side ? [] : place)));
  const loadsAtStart = calls.some(({ stop, place }) => stop.kind === 'load' && place === 0);

  const problem: Omit<Problem, 'vans'> = {
    costs: roads.km,
    minuteCost: KM_PER_MINUTE_OUT,
    durations: durationsOf(roads, depots, errands),
    stops: calls.map(({ stop, place }) => ({ place, ...timesAt(stop, errands) })),
    jobs: jobsOf(stops),
  };
  const van: Van = {
    start: 0,
    end: placeOf(errands.end),
    // Setting off empty is no visit, though the leg out of the depot carries one's minutes.
    startAt: depots.includes(0) && !loadsAtStart ? -errands.serviceMinutes : 0,
  };
  return { problem, van, stops, roads };
}
export type Work = ReturnType<typeof workOf>;

/** An unload waits for its pickup's place, or the optimiser would put it before the whole round. */
function callsOf(stops: RouteStop[], placeOf: PlaceOf) {
  const unplaced = new Set<string>();
  return stops.flatMap((stop) => {
    const place = isByVan(stop) ? placeOf(pointOf(stop)) : undefined;
    if (place === undefined) unplaced.add(stop.orderId);
    const waits = stop.kind === 'unload' && unplaced.has(stop.orderId);
    return place === undefined || waits ? [] : { stop, place };
  });
}

/** Leaves out the places that cannot be driven to and from the first. */
function reachablePart(places: Point[], { size, km, minutes }: RoadMatrix) {
  const kept = [...places.entries()].filter(
    ([row]) => Number.isFinite(km[row]) && Number.isFinite(km[row * size]),
  );
  const rows = new Map(kept.map(([, point], row) => [pointKey(point), row]));
  const placeOf: PlaceOf = (point) => (point ? rows.get(pointKey(point)) : undefined);

  function partOf(cells: Float64Array) {
    if (kept.length === size) return cells;
    const part = new Float64Array(kept.length ** 2);
    for (const [row, [from]] of kept.entries())
      part.set(
        kept.map(([to]) => cells[from * size + to] ?? 0),
        row * kept.length,
      );
    return part;
  }
  return { placeOf, roads: { size: kept.length, km: partOf(km), minutes: partOf(minutes) } };
}

/**
 * The optimiser knows neither driving-time rules nor depot visits. So each leg brings the pauses
 * of a rested crew, and a leg out of a depot the one service time of the visit that it ends.
 */
function durationsOf(roads: RoadMatrix, depots: number[], errands: Errands) {
  const { size, minutes } = roads;
  const durations = errands.crew ? withPauses(roads, errands.crew) : minutes.slice();
  for (const depot of depots) {
    const legsOut = durations.subarray(depot * size, (depot + 1) * size);
    legsOut.set(legsOut.map((leg, to) => (to === depot ? leg : leg + errands.serviceMinutes)));
  }
  return durations;
}

function withPauses({ size, minutes }: RoadMatrix, crew: RouteState['crew']) {
  const pausesIn = memoize((driving: number) => {
    const { breakMin, restMin } = afterDriving(RESTED, driving, crew);
    return breakMin + restMin;
  });
  return minutes.map((driving, cell) => {
    // Short legs add up to a break too; only the first is known to find the crew fresh.
    const earned = cell < size ? 0 : breakEarnedBy(driving, crew);
    return driving + Math.max(earned, pausesIn(Math.round(driving)));
  });
}

function timesAt(
  stop: RouteStop,
  { serviceMinutes, doorHours, startAt }: Errands,
): Omit<ProblemStop, 'place'> {
  const { from, to } = stop.requested ?? {};
  const hours = hoursAt(stop, doorHours);
  return {
    service: stop.side ? serviceMinutes : 0,
    earliest: from ? minutesBetween(startAt, from) : undefined,
    latest: to ? minutesBetween(startAt, to) : undefined,
    hours: hours ? doorDay(hours, stop.timeZone, startAt) : undefined,
  };
}

function jobsOf(stops: RouteStop[]): Job[] {
  const jobs = new Map<string, Job>();
  stops.forEach((stop, index) => {
    const end = isCollection(stop) ? 'pickup' : 'delivery';
    jobs.set(stop.orderId, { ...jobs.get(stop.orderId), load: stop.weightKg, [end]: index });
  });
  return [...jobs.values()];
}
