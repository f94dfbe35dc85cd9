import type { Fix } from '@drumbun/shared/contracts/fixes';
import { distanceKm, pointOf } from '@drumbun/shared/rules/geo';
import { isEqual, pick } from 'es-toolkit';
import { awaitsDeparture, isSamePlace } from './presence.calculator.ts';
import type { RouteState, RouteStop } from './route-state.ts';
import { isBefore, minutesBetween } from './time.ts';

interface Watch {
  position: (Fix & { checkedAt: string | null }) | null;
  last: Pick<RouteStop, 'actedAt' | 'seenLeaving'> | null;
  next: Pick<RouteStop, 'state' | 'lat' | 'lon'> | null;
}

const CHECK_EVERY_MIN = 3;
const LEAP_KM = 5;
const JITTER_KM = 0.05;
const NOTICEABLE_SHIFT_MIN = 3;

/** Most batches show a van on its way or parked, and are stored without loading its route. */
export function mayChangeRoute({ position, last, next }: Watch, oldest: Fix, newest: Fix) {
  if (!position?.checkedAt) return true;
  const movedKm = distanceKm(position, newest);
  const nextPoint = next && pointOf(next);
  const isBacklog = [position.at, last?.actedAt].some((at) => at && isBefore(oldest.at, at));
  const isLeaving = movedKm > JITTER_KM && !!last && awaitsDeparture(last, oldest.at);
  const arrivesOrPasses =
    !!nextPoint && isSamePlace(newest, nextPoint) !== (next.state === 'arrived');
  const isCheckDue =
    movedKm > LEAP_KM || minutesBetween(position.checkedAt, newest.at) >= CHECK_EVERY_MIN;
  return isBacklog || isLeaving || arrivesOrPasses || isCheckDue;
}

/** ETAs that drift by a minute are not worth refreshing every screen for. */
export function differsNoticeably(before: RouteState, after: RouteState): boolean {
  const seen = ({ stops }: RouteState) =>
    stops.map((stop) =>
      pick(stop, ['state', 'arrivedAt', 'departedAt', 'seenLeaving', 'problems']),
    );
  const etas = ({ stops, endLeg }: RouteState) => [...stops, endLeg].map((leg) => leg?.eta);
  const oldEtas = etas(before);
  const shifted = etas(after).some((eta, index) => {
    const old = oldEtas[index];
    return eta && old && Math.abs(minutesBetween(old, eta)) >= NOTICEABLE_SHIFT_MIN;
  });
  return shifted || !isEqual(seen(before), seen(after));
}
