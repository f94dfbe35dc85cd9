import type { Job, Problem, Stop as ProblemStop } from '@drumbun/optimiser/problem';
import type { RoadMatrix } from '@drumbun/roads/types';
import type { Point } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { compact, memoize, sum, uniqBy } from 'es-toolkit';
import { doorDay, hoursAt, type Door } from './door-hours.policy.ts';
import { afterDriving, RESTED } from './duty.calculator.ts';
import {
  cargoOf,
  crossesBorder,
  pointOf,
  stopsAhead,
  vanPoint,
  type RouteState,
  type RouteStop,
} from './route-state.ts';
import { minutesBetween } from './time.ts';
import { pointKey } from './travel.ts';

/** The distinct points that planning needs the roads between; the van is at the first. */
export const placesOf = (route: RouteState): Point[] =>
  uniqBy(
    compact([vanPoint(route), route.end, ...stopsAhead(route)]).flatMap(
      (place) => pointOf(place) ?? [],
    ),
    pointKey,
  );

/** The open stops as the optimiser takes them, given the matrix of `placesOf(route)`. */
export function problemOf(route: RouteState, matrix: RoadMatrix, now: string) {
  const { placeOf, km, minutes } = reachablePart(placesOf(route), matrix);
  const startAt = route.status === 'active' ? now : route.startAt;
  const calls = callsOf(route, placeOf);
  const stops = calls.map(({ stop }) => stop);
  const toPlace = new Set(route.toPlace);
  const carriedThrough = cargoOf(route);
  for (const { orderId } of stops) carriedThrough.delete(orderId);

  const problem: Problem = {
    costs: km,
    durations: crossesBorder(route) ? withPauses(minutes, route.crew) : minutes,
    stops: calls.map(({ stop, place }) => ({ place, ...timesAt(stop, route, startAt) })),
    jobs: jobsOf(stops),
    vans: [
      {
        start: 0,
        end: placeOf(route.end),
        capacity: route.capacityKg ?? undefined,
        load: sum([...carriedThrough.values()]),
        keep: stops.flatMap(({ id }, index) => (toPlace.has(id) ? [] : index)),
      },
    ],
  };
  return { problem, stops };
}

/** An unload waits for its pickup's place, or the optimiser would put it before the whole round. */
function callsOf(route: RouteState, placeOf: (point: Point | null) => number | undefined) {
  const unplaced = new Set<string>();
  return route.stops.filter(isOpen).flatMap((stop) => {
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
  const part = (cells: Float64Array) =>
    kept.length === size
      ? cells
      : Float64Array.from(
          kept.flatMap(([from]) => kept.map(([to]) => cells[from * size + to] ?? 0)),
        );
  return {
    placeOf: (point: Point | null) => (point ? rows.get(pointKey(point)) : undefined),
    km: part(km),
    minutes: part(minutes),
  };
}

/** The optimiser knows no driving-time rules, so each leg brings the pauses of a rested crew. */
function withPauses(minutes: Float64Array, crew: RouteState['crew']) {
  const pausesIn = memoize((driving: number) => {
    const { breakMin, restMin } = afterDriving(RESTED, driving, crew);
    return breakMin + restMin;
  });
  return minutes.map((driving) => driving + pausesIn(Math.round(driving)));
}

function timesAt(
  door: Door,
  { serviceMinutes, doorHours }: Pick<Company, 'serviceMinutes' | 'doorHours'>,
  startAt: string,
): Omit<ProblemStop, 'place'> {
  const { from, to } = door.requested ?? {};
  const hours = hoursAt(door, doorHours);
  return {
    service: serviceMinutes,
    earliest: from ? minutesBetween(startAt, from) : undefined,
    latest: to ? minutesBetween(startAt, to) : undefined,
    hours: hours ? doorDay(hours, door.timeZone, startAt) : undefined,
  };
}

function jobsOf(stops: Pick<RouteStop, 'orderId' | 'kind' | 'weightKg'>[]): Job[] {
  const jobs = new Map<string, Job>();
  stops.forEach((stop, index) => {
    const end = isCollection(stop) ? 'pickup' : 'delivery';
    jobs.set(stop.orderId, { ...jobs.get(stop.orderId), load: stop.weightKg, [end]: index });
  });
  return [...jobs.values()];
}
