import { Offer } from '../insertion/offer.ts';
import type { Model } from '../model/model.ts';
import { Plan } from '../plan/plan.ts';
import type { Route } from '../plan/route.ts';
import type { Random } from '../random.ts';
import type { Effort } from './effort.ts';
import { Quota } from './quota.ts';

/** What every move works with. */
export class Search {
  readonly plan: Plan;
  readonly offer: Offer;
  readonly quota: Quota;
  /** By a task's first stop: how often it has lately found no place cheap enough. */
  readonly failureRate: Float64Array;
  /** Working space, allocated once: the stops being taken out, and bounds on an insertion. */
  readonly leaving: Uint8Array;
  readonly leastDetourFrom: Float64Array;

  constructor(
    readonly model: Model,
    readonly random: Random,
    readonly effort: Effort,
  ) {
    this.plan = new Plan(model);
    this.offer = new Offer(random);
    this.quota = new Quota(model);
    this.failureRate = new Float64Array(model.stopCount);
    this.leaving = new Uint8Array(model.travel.size);
    this.leastDetourFrom = new Float64Array(model.travel.size);
  }

  /** Counts the work of changing a route. */
  spendOn({ size }: Route): void {
    this.effort.spend(10 + (this.model.constrained ? 3 * size : size >> 1));
  }
}
