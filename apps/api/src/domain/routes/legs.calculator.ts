import type { Point } from '@drumbun/shared/contracts/common';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { isEqual } from 'es-toolkit';
import { pointOf, type RouteState } from './route-state.ts';
import { bareLeg, minutesOf } from './schedule.calculator.ts';
import { NO_TRAVEL, pointKey, type Travel } from './travel.ts';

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

  const stops = route.stops.map((stop) => {
    const travel = travelTo(isByVan(stop) ? pointOf(stop) : null);
    if (isOpen(stop) || isEqual(travel, stop.travel)) return { ...stop, travel };
    // It was done out of turn, so the leg that was planned for it is not the one that was driven.
    const leg = bareLeg(travel ?? NO_TRAVEL);
    return { ...stop, travel, leg, legKm: travel?.km ?? 0, legMin: minutesOf(leg) };
  });
  return { ...route, stops, endTravel: travelTo(route.end) };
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
