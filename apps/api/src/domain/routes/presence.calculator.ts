import type { Point } from '@drumbun/shared/contracts/common';
import type { Fix } from '@drumbun/shared/contracts/fixes';
import { distanceKm, pointOf } from '@drumbun/shared/rules/geo';
import { compact, takeRightWhile, takeWhile } from 'es-toolkit';
import {
  currentFix,
  lastDeparture,
  stopsAhead,
  stopsBehind,
  withStops,
  type RouteState,
  type RouteStop,
} from './route-state.ts';
import { byTime, earlierOf, isBefore, laterOf, minutesBetween, plusMinutes } from './time.ts';

const SAME_PLACE_KM = 0.3;
const PARKED_FIX_MIN = 10;
const LONGEST_STAY_MIN = { beforeTap: 60, afterTap: 16 * 60 };

export const isSamePlace = (a: Point, b: Point) => distanceKm(a, b) < SAME_PLACE_KM;

export interface Period {
  from: string;
  to: string;
}

/** A settled stop's tap, and the period whose fixes can tell of the van's stay there. */
export interface Stay extends Period {
  stop: RouteStop;
  at: string;
}

export function staysOf(route: RouteState): Stay[] {
  return stopsBehind(route)
    .flatMap((stop) => (stop.actedAt ? { stop, at: stop.actedAt } : []))
    .sort(byTime)
    .map(({ stop, at }, index, taps) => {
      const from = plusMinutes(at, -LONGEST_STAY_MIN.beforeTap);
      const to = plusMinutes(at, LONGEST_STAY_MIN.afterTap);
      return {
        stop,
        at,
        from: laterOf(from, taps[index - 1]?.at ?? from),
        to: earlierOf(to, taps[index + 1]?.at ?? to),
      };
    });
}

/** Whether a fix from this time could still show the van leaving a settled stop. */
export const awaitsDeparture = (
  { actedAt, seenLeaving }: Pick<RouteStop, 'actedAt' | 'seenLeaving'>,
  at: string,
) => !seenLeaving && !!actedAt && minutesBetween(actedAt, at) <= LONGEST_STAY_MIN.afterTap;

/** Takes arrival and departure from the fixes, oldest first, that lie around each stay's tap. */
export function withStays(route: RouteState, stays: Stay[], fixes: Fix[]): RouteState {
  const timesByStop = new Map(stays.map((stay) => [stay.stop.id, timesOf(stay, fixes)]));
  return withStops(route, ({ id }) => timesByStop.get(id) ?? {});
}

function timesOf({ stop, at, from, to }: Stay, fixes: Fix[]): Partial<RouteStop> {
  const before = fixes.filter((fix) => isBefore(from, fix.at) && !isBefore(at, fix.at));
  const after = fixes.filter((fix) => isBefore(at, fix.at) && !isBefore(to, fix.at));
  const door = doorOf(pointOf(stop), at, before, after);
  if (!door) return {};

  const atDoor = (fix: Fix) => isSamePlace(fix, door);
  const stayed = takeWhile(after, atDoor);
  const seenLeaving = stayed.length < after.length;
  return {
    arrivedAt: earlierOf(stop.arrivedAt ?? at, takeRightWhile(before, atDoor)[0]?.at ?? at),
    departedAt: (seenLeaving && stayed.at(-1)?.at) || at,
    seenLeaving,
  };
}

/** A stop's point may be only its village's centre; then the door is where the van stood. */
function doorOf(point: Point | null, tappedAt: string, before: Fix[], after: Fix[]) {
  const [previous, last, next] = [before.at(-2), before.at(-1), after[0]];
  if (point && compact([last, next]).some((fix) => isSamePlace(fix, point))) return point;
  const stood =
    last &&
    minutesBetween(last.at, tappedAt) <= PARKED_FIX_MIN &&
    compact([previous, next]).some((fix) => isSamePlace(fix, last));
  return stood ? last : (point ?? next);
}

/** The next stop is `arrived` for as long as the van is at it. */
export function withArrival(route: RouteState): RouteState {
  const [next] = stopsAhead(route);
  const fix = currentFix(route);
  return withStops(route, (stop) => {
    const point = stop === next && pointOf(stop);
    if (fix && point && isSamePlace(fix, point)) {
      const arrivedAt = stop.arrivedAt ?? laterOf(fix.at, lastDeparture(route));
      return { state: 'arrived', arrivedAt };
    }
    return stop.state === 'arrived' ? { state: 'pending', arrivedAt: null } : {};
  });
}
