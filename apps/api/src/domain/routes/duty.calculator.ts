import type { Fix } from '@drumbun/shared/contracts/fixes';
import type { Route } from '@drumbun/shared/contracts/route';
import { isSamePlace } from './presence.calculator.ts';
import { byTime, MINUTE_MS } from './time.ts';
import { guessTravel, minutesBy } from './travel.ts';

/** How much of its legal day a crew has used, in minutes. */
export interface Duty {
  /** Driving since the last break. */
  stint: number;
  /** Driving since the last daily rest. */
  driven: number;
  /** All time since the last daily rest. */
  spread: number;
  /** The standstill in progress, which counts towards the next break or rest. */
  stood: number;
}

// Regulation 561/2006. A crew of two takes its breaks in the moving van.
const LIMITS = {
  1: { stint: 4.5 * 60, driven: 9 * 60, spread: 13 * 60, rest: 11 * 60 },
  2: { stint: Infinity, driven: 18 * 60, spread: 21 * 60, rest: 9 * 60 },
};
const BREAK_MIN = 45;
const REDUCED_REST_MIN = 9 * 60;
const CONTINUOUS_TRACE_MIN = 15;

export const RESTED: Duty = { stint: 0, driven: 0, spread: 0, stood: 0 };

/** The part of a break that this much driving earns. */
export const breakEarnedBy = (minutes: number, crew: Route['crew']) =>
  (BREAK_MIN * minutes) / LIMITS[crew].stint;

export function afterStanding(duty: Duty, minutes: number): Duty {
  const stood = duty.stood + minutes;
  if (stood >= REDUCED_REST_MIN || duty.spread === 0) return RESTED;
  const stint = stood >= BREAK_MIN ? 0 : duty.stint;
  return { ...duty, stint, spread: duty.spread + minutes, stood };
}

/** A crew that would only drive on to wait sleeps longer instead, so the wait spends none of its day. */
export const afterLieIn = (duty: Duty, waitMin: number): Duty =>
  afterStanding(duty, waitMin >= REDUCED_REST_MIN ? waitMin : Math.min(waitMin, BREAK_MIN));

export const afterWorking = (duty: Duty, minutes: number): Duty => ({
  ...duty,
  spread: duty.spread + minutes,
  stood: 0,
});

/** Drives on, stopping for each break and rest as it falls due. */
export function afterDriving(from: Duty, minutes: number, crew: Route['crew']) {
  const limits = LIMITS[crew];
  let duty = from;
  let breakMin = 0;
  let restMin = 0;

  for (let left = minutes; left > 0;) {
    const leftToday = Math.min(limits.driven - duty.driven, limits.spread - duty.spread);
    const step = Math.min(left, leftToday, limits.stint - duty.stint);
    if (step > 0) {
      const { stint, driven, spread } = duty;
      duty = { stint: stint + step, driven: driven + step, spread: spread + step, stood: 0 };
      left -= step;
    } else if (leftToday > 0) {
      breakMin += BREAK_MIN - duty.stood;
      duty = afterStanding(duty, BREAK_MIN - duty.stood);
    } else {
      restMin += limits.rest - duty.stood;
      duty = RESTED;
    }
  }
  return { duty, breakMin, restMin };
}

/**
 * The duty at the end of a trace of fixes and taps. Across a gap in the trace, the crew is taken
 * to have driven the distance lawfully and stood for the time left over.
 */
export function dutyAfter(trace: (Fix & { isTap?: boolean })[], crew: Route['crew']): Duty {
  const minuteOf = ({ at }: Fix) => Math.floor(Date.parse(at) / MINUTE_MS);
  return trace.toSorted(byTime).reduce((before, to, index, points) => {
    const from = points[index - 1] ?? to;
    const gap = minuteOf(to) - minuteOf(from);
    const needed = gap <= CONTINUOUS_TRACE_MIN ? gap : minutesBy('drive', guessTravel(from, to));
    const driving = isSamePlace(from, to) ? 0 : Math.min(gap, needed);
    const { duty, breakMin, restMin } = afterDriving(before, driving, crew);
    const stood = afterStanding(duty, Math.max(0, gap - driving - breakMin - restMin));
    return to.isTap ? afterWorking(stood, 0) : stood;
  }, RESTED);
}
