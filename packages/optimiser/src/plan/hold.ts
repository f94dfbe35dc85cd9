import type { Model } from '../model/model.ts';
import { TOLERANCE } from '../model/prices.ts';
import type { Van } from '../problem.ts';

/** The load along one route, by position. */
export class Hold {
  readonly capacity: number;
  /** On board when leaving each position. */
  readonly load: Float64Array;
  private readonly standingLoad: number;
  private overloaded = false;

  constructor(
    private readonly model: Model,
    van: Van,
  ) {
    this.capacity = van.capacity ?? Infinity;
    this.standingLoad = van.load ?? 0;
    this.load = new Float64Array(model.stopCount + 2);
  }

  /**
   * Weighs the van along these nodes, and gives the price of what is loaded beyond capacity.
   * How far that is carried does not count, or routes would zigzag to shed it.
   */
  update(nodes: Int32Array, size: number): number {
    const { capacity, load } = this;
    const { change, preloaded } = this.model.cargo;

    let onBoard = this.standingLoad;
    for (let at = 1; at < size; at++) onBoard += preloaded[nodes[at]!]!;
    let excess = onBoard > capacity ? onBoard - capacity : 0;
    for (let at = 0; at < size; at++) {
      const gained = change[nodes[at]!]!;
      load[at] = onBoard += gained;
      if (onBoard > capacity && gained > 0) excess += Math.min(gained, onBoard - capacity);
    }

    const { overloadedVan, excessLoad } = this.model.prices;
    this.overloaded = size > 2 && excess > TOLERANCE;
    return this.overloaded ? overloadedVan + excess * excessLoad : 0;
  }

  /** About what carrying `goods` over a stretch whose load peaks at `peak` would add. */
  priceOfCarrying(goods: number, peak: number): number {
    const excess = peak + goods - this.capacity;
    if (excess <= TOLERANCE) return 0;
    const { overloadedVan, excessLoad } = this.model.prices;
    return (this.overloaded ? 0 : overloadedVan) + Math.min(goods, excess) * excessLoad;
  }
}
