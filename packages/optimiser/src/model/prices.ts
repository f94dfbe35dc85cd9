import type { Problem } from '../problem.ts';
import { DAY } from './timetable.ts';

/** Sums of decimals drift; less than this is neither late nor overloaded. */
export const TOLERANCE = 1e-6;
const STEEPENING_HOURS = 4;

/**
 * Puts all that is wrong with a plan in units of cost. From worst to least: an overloaded van,
 * a late stop, a late finish, one more van, then travel and the minutes by which stops are late.
 */
export class Prices {
  readonly van: number;
  /** The least that missing any deadline costs; a customer's costs ten times as much. */
  readonly miss: number;
  readonly minute: number;
  /** As dear as a minute of driving, so that a lost cause does not bend the whole route. */
  readonly lateMinute: number;
  readonly overloadedVan: number;
  readonly excessLoad: number;

  constructor({ costs, durations, jobs, goal, minuteCost = 0 }: Problem) {
    let [longestLeg, allCosts, allMinutes] = [1, 1, 1];
    for (let leg = 0; leg < costs.length; leg++) {
      if (costs[leg]! > longestLeg) longestLeg = costs[leg]!;
      allCosts += costs[leg]!;
      allMinutes += durations[leg]!;
    }
    const meanLoad = jobs.reduce((sum, job) => sum + (job.load ?? 0), 0) / jobs.length;
    const dearestLeg = longestLeg + minuteCost * DAY;

    this.van = goal === 'share-work' ? 0 : 10 * dearestLeg;
    this.miss = 100 * dearestLeg;
    this.minute = minuteCost;
    this.lateMinute = allCosts / allMinutes;
    this.overloadedVan = 100_000 * this.miss;
    this.excessLoad = (1000 * this.miss) / (meanLoad || 1);
  }

  /** The price of serving a stop this late. */
  lateBy(minutes: number): number {
    return minutes > TOLERANCE ? 10 * this.miss + minutes * this.lateMinute : 0;
  }

  /** The least price of passing a deadline, be it a stop's or the van's. */
  overrunBy(minutes: number): number {
    return minutes > TOLERANCE ? this.miss + minutes * this.lateMinute : 0;
  }

  /**
   * What a late finish costs on top of the overrun. It steepens over the first hours, so that
   * work which does not fit is spread, not heaped on the one van that is late anyway.
   */
  overtime(minutes: number): number {
    if (minutes <= TOLERANCE) return 0;
    const hours = minutes / 60;
    const steepening = Math.min(hours, STEEPENING_HOURS);
    return this.miss * steepening * (2 * hours - steepening);
  }
}
