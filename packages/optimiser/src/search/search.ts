import { Offer } from '../insertion/offer.ts';
import type { Model } from '../model/model.ts';
import { Plan } from '../plan/plan.ts';
import type { Random } from '../random.ts';
import type { Effort } from './effort.ts';

/** What every move works with. */
export class Search {
  readonly plan: Plan;
  readonly offer: Offer;
  /** A van with this many stops is offered no more. */
  readonly stopLimit: Int32Array;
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
    this.stopLimit = new Int32Array(model.vans.length).fill(model.stopCount);
    this.leaving = new Uint8Array(model.travel.size);
    this.leastDetourFrom = new Float64Array(model.travel.size);
  }
}
