import type { Problem } from '../problem.ts';
import { DAY } from './timetable.ts';

/** Sums of decimals drift; less than this is neither late nor overloaded. */
export const TOLERANCE = 1e-6;

/**
 * Puts all that is wrong with a plan in units of cost. From worst to least: an overloaded van,
 * a missed deadline, one more van, then travel and the minutes by which deadlines are missed.
 */
export class Prices {
  readonly van: number;
  readonly miss: number;
  readonly minute: number;
  /** As dear as a minute of driving, so that a lost cause does not bend the whole route. */
  readonly lateMinute: number;
  readonly overloadedVan: number;
  readonly excessLoad: number;

  constructor({ costs, durations, stops, jobs, goal, minuteCost = 0 }: Problem) {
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
    this.overloadedVan = this.miss * (stops.length + 2);
    this.excessLoad = this.miss / (meanLoad || 1);
  }

  lateBy(minutes: number): number {
    return minutes > TOLERANCE ? this.miss + minutes * this.lateMinute : 0;
  }
}
