import type { Problem } from '../problem.ts';

export const NONE = -1;

/** What the jobs mean for each node. */
export class Cargo {
  /** The load gained at a node; negative at a delivery. */
  readonly change: Float64Array;
  /** The load that a van must set off with in order to serve a node. */
  readonly preloaded: Float64Array;
  readonly pickupOf: Int32Array;
  readonly deliveryOf: Int32Array;

  constructor({ jobs }: Problem, nodeCount: number) {
    this.change = new Float64Array(nodeCount);
    this.preloaded = new Float64Array(nodeCount);
    this.pickupOf = new Int32Array(nodeCount).fill(NONE);
    this.deliveryOf = new Int32Array(nodeCount).fill(NONE);

    for (const { pickup = NONE, delivery = NONE, load = 0 } of jobs) {
      if (pickup !== NONE) {
        this.change[pickup] = load;
        this.deliveryOf[pickup] = delivery;
      }
      if (delivery !== NONE) {
        this.change[delivery] = -load;
        this.pickupOf[delivery] = pickup;
        if (pickup === NONE) this.preloaded[delivery] = load;
      }
    }
  }

  partnerOf(stop: number): number {
    return Math.max(this.pickupOf[stop]!, this.deliveryOf[stop]!);
  }
}
