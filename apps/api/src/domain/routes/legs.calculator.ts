import type { Point } from '@drumbun/shared/contracts/common';
import type { Leg } from '@drumbun/shared/contracts/stops';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { clamp, isEqual } from 'es-toolkit';
import type { RouteState, RouteStop } from './route-state.ts';
import { bareLeg, minutesOf } from './schedule.calculator.ts';
import { minutesBetween } from './time.ts';
import { minutesBy, NO_TRAVEL, pointKey, type Travel } from './travel.ts';

const LONGEST_WAIT_MIN = 6 * 60;

/** Gives each stop its road from the one before, passing over those that the van cannot drive to. */
export function withTravels(
  route: RouteState,
  travelBetween: (from: Point, to: Point) => Travel,
): RouteState {
  let from: Point = route.depot;
  const travelTo = (to: Point | null) => {
    if (!to) return null;
    const travel = pointKey(from) === pointKey(to) ? NO_TRAVEL : travelBetween(from, to);
    if (!travel.unreachable) from = to;
    return travel;
  };

  let leftAt = route.startedAt ?? route.startAt;
  const stops = route.stops.map((stop) => {
    const travel = travelTo(isByVan(stop) ? pointOf(stop) : null);
    if (isOpen(stop)) return { ...stop, travel };
    const leg = legDriven(stop, travel, minutesBetween(leftAt, stop.arrivedAt ?? leftAt));
    if (isByVan(stop)) leftAt = stop.departedAt ?? leftAt;
    return { ...stop, travel, leg, legKm: travel?.km ?? 0, legMin: minutesOf(leg) };
  });
  return { ...route, stops, endTravel: travelTo(route.end) };
}

/**
 * A settled stop keeps its planned leg, unless it was done out of turn, or the plan holds pauses
 * that there was no time for: a tap that syncs late looks like a long wait until it arrives.
 */
function legDriven(stop: RouteStop, travel: Travel | null, tookMin: number): Leg {
  const bare = bareLeg(travel ?? NO_TRAVEL);
  if (!travel || !isEqual(travel, stop.travel)) return bare;
  const atMostMin = Math.max(Math.round(tookMin), minutesOf(bare));
  return stop.legMin > atMostMin ? withSpent(bareLeg(NO_TRAVEL), travel, atMostMin) : stop.leg;
}

/** Adds to what is left of a leg the minutes already spent on it. */
export function withSpent(left: Leg, whole: Travel, spentMin: number): Leg {
  const sailed = clamp(minutesBy('ferry', whole) - left.ferryMin, 0, spentMin);
  const driven = clamp(minutesBy('drive', whole) - left.driveMin, 0, spentMin - sailed);
  const stood = spentMin - sailed - driven;
  const standing = stood > LONGEST_WAIT_MIN ? 'restMin' : 'waitMin';
  return {
    ...left,
    estimated: whole.estimated,
    ferryMin: left.ferryMin + sailed,
    driveMin: left.driveMin + driven,
    [standing]: left[standing] + stood,
  };
}

/** The points that the van drives to, in order; the route's end has no stop. */
export function waypointsOf({ stops, end, endTravel }: RouteState) {
  return [
    ...stops.map((stop) => ({ stopId: stop.id, point: pointOf(stop), travel: stop.travel })),
    { stopId: null, point: end, travel: endTravel },
  ].flatMap(({ stopId, point, travel }) =>
    point && travel && !travel.unreachable ? { stopId, point } : [],
  );
}
