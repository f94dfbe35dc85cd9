import type { Model } from '../model/model.ts';
import { Hold } from './hold.ts';
import { Schedule } from './schedule.ts';

/** One van's nodes from its start to its end. Gap `g` lies between positions `g` and `g + 1`. */
export class Route {
  readonly nodes: Int32Array;
  /** The cost across each gap. */
  readonly legs: Float64Array;
  readonly schedule: Schedule;
  readonly hold: Hold;
  readonly endNode: number;
  size = 2;
  cost = 0;
  /** The price of its time, lateness and overload. */
  penalty = 0;

  constructor(
    private readonly model: Model,
    readonly van: number,
  ) {
    this.nodes = new Int32Array(model.stopCount + 2);
    this.legs = new Float64Array(model.stopCount + 2);
    this.schedule = new Schedule(model);
    this.hold = new Hold(model, model.vans[van]!);
    this.nodes[0] = model.stopCount + 2 * van;
    this.endNode = this.nodes[0] + 1;
  }

  get isUsed(): boolean {
    return this.size > 2;
  }

  get price(): number {
    return this.model.prices.van + this.cost + this.penalty;
  }

  /** Minutes from start to finish; known only in a constrained model. */
  get span(): number {
    return this.schedule.departure[this.size - 1]! - this.schedule.departure[0]!;
  }

  get stops(): Int32Array {
    return this.nodes.slice(1, this.size - 1);
  }

  /** Whether the gap is deep among stops at one place, where the outer gaps stand for it. */
  isInsideCrowd(gap: number): boolean {
    const { legs } = this;
    return (
      legs[gap] === 0 && gap > 0 && gap < this.size - 2 && legs[gap - 1]! + legs[gap + 1]! === 0
    );
  }

  setStops(stops: ArrayLike<number>): void {
    this.nodes.set(stops, 1);
    this.size = stops.length + 2;
    this.nodes[this.size - 1] = this.endNode;
    this.measure();
  }

  /** Call `review` after the last of a task's stops is in. */
  insert(stop: number, gap: number): void {
    const { nodes, legs } = this;
    const { cost, costInto, size: stride } = this.model.travel;
    // At these lengths a loop is quicker than `copyWithin`.
    for (let at = this.size++; at > gap + 1; at--) {
      nodes[at] = nodes[at - 1]!;
      legs[at] = legs[at - 1]!;
    }
    this.cost -= legs[gap]!;
    nodes[gap + 1] = stop;
    legs[gap] = costInto[stop * stride + nodes[gap]!]!;
    legs[gap + 1] = cost[stop * stride + nodes[gap + 2]!]!;
    this.cost += legs[gap] + legs[gap + 1]!;
  }

  /** Works everything out afresh from `nodes`. */
  measure(): void {
    const { nodes, legs, size } = this;
    const { cost, size: stride } = this.model.travel;
    let total = 0;
    for (let gap = 0; gap < size - 1; gap++) {
      total += legs[gap] = cost[nodes[gap]! * stride + nodes[gap + 1]!]!;
    }
    // An idle van's one leg refunds the van, so any insertion into it pays for the van unasked.
    this.cost = this.isUsed ? total : (legs[0] = -this.model.prices.van);
    this.review();
  }

  review(): void {
    if (!this.model.constrained) return;
    const { nodes, size } = this;
    this.penalty = this.schedule.update(nodes, size) + this.hold.update(nodes, size);
  }
}
