import type { Fix } from '@drumbun/shared/contracts/fixes';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { round, sum, sumBy } from 'es-toolkit';
import { dutyAfter, RESTED } from './duty.calculator.ts';
import { withSpent } from './legs.calculator.ts';
import {
  cargoOf,
  lastDeparture,
  regulatedCrew,
  stopsAhead,
  stopsBehind,
  withStops,
  type RouteState,
  type RouteStop,
} from './route-state.ts';
import { bareLeg, minutesOf, scheduleOf, type Visit } from './schedule.calculator.ts';
import { isSameDepotVisit } from './service.policy.ts';
import { minutesBetween, plusMinutes } from './time.ts';
import { NO_TRAVEL, type Travel } from './travel.ts';

/** What the fixes say of an active route. */
export interface Progress {
  /** The road from the latest fix to the next stop. */
  remaining: { at: string; travel: Travel } | null;
  trace: Fix[];
}

const NO_CALL = { side: null, requested: null, loadsKg: 0, serviceMin: 0 };

/** The open stops that the van can drive to, and so the ones that get a time. */
export const timedStops = (route: RouteState) =>
  stopsAhead(route).filter(
    (stop): stop is RouteStop & { travel: Travel } => !!stop.travel && !stop.travel.unreachable,
  );

/** Lays the schedule over the open stops. Settled ones keep the times they had. */
export function withTimes(route: RouteState, now: string, progress: Progress): RouteState {
  const ahead = timedStops(route);
  const visits: Visit[] = ahead.map((stop, index) => ({
    serviceMin: isSameDepotVisit(stop, ahead[index + 1]) ? 0 : route.serviceMinutes,
    loadsKg: isCollection(stop) ? stop.weightKg : -stop.weightKg,
    ...stop,
  }));
  if (route.end && route.endTravel && !route.endTravel.unreachable)
    visits.push({ ...route.end, ...NO_CALL, travel: route.endTravel });

  const legs = legsOf(route, visits, now, progress);
  const legByStop = new Map(ahead.map((stop, index) => [stop.id, legs[index]]));
  const { stops } = withStops(route, (stop) =>
    isOpen(stop) ? (legByStop.get(stop.id) ?? untimed(stop)) : { problems: [] },
  );
  const last = legs[ahead.length];
  const endLeg = last && { legKm: last.legKm, legMin: last.legMin, leg: last.leg, eta: last.eta };
  const driven = endLeg ? [...stops, endLeg] : stops;

  return {
    ...route,
    stops,
    endLeg: endLeg ?? null,
    totalKm: round(
      sumBy(driven, ({ legKm }) => legKm),
      1,
    ),
    totalMin: sumBy(driven, ({ legMin }) => legMin),
  };
}

/** The leg under way is timed from the latest fix, and keeps the minutes already spent on it. */
function legsOf(route: RouteState, visits: Visit[], now: string, { remaining, trace }: Progress) {
  const leftAt = lastDeparture(route);
  const spentMin = remaining ? Math.max(0, Math.round(minutesBetween(leftAt, remaining.at))) : 0;
  const crew = regulatedCrew(route);
  const timings = scheduleOf(
    {
      ...route,
      at: plusMinutes(leftAt, spentMin),
      notBefore: route.status === 'active' ? now : null,
      crew,
      duty: crew ? dutyAfter([...tapsOf(route), ...trace], crew) : RESTED,
      loadKg: sum([...cargoOf(route).values()]),
    },
    visits.map((visit, index) =>
      index === 0 && remaining ? { ...visit, travel: remaining.travel } : visit,
    ),
  );

  return timings.map((timing, index) => {
    const whole = visits[index]?.travel ?? NO_TRAVEL;
    const leg = index === 0 && remaining ? withSpent(timing.leg, whole, spentMin) : timing.leg;
    return { legKm: whole.km, legMin: minutesOf(leg), ...timing, leg };
  });
}

function tapsOf(route: RouteState) {
  const taps = [{ ...route.depot, actedAt: route.startedAt }, ...stopsBehind(route)];
  return taps.flatMap((tap) => {
    const point = pointOf(tap);
    return point && tap.actedAt ? { ...point, at: tap.actedAt, isTap: true } : [];
  });
}

function untimed(stop: RouteStop) {
  const problem = pointOf(stop) ? 'unreachable' : 'unlocated';
  const problems: Stop['problems'] = isByVan(stop) ? [problem] : [];
  return { leg: bareLeg(NO_TRAVEL), legKm: 0, legMin: 0, eta: null, problems };
}
