import FlatQueue from 'flatqueue';
import type { Anchor, Ramp } from './anchors.ts';
import type { Graph, Road } from './graph.ts';
import type { Effort } from './pace.ts';

const STRIDE_MINUTES = 20;

/** Dijkstra's search from one anchor, which spreads only as far as it is asked about. */
export class Search {
  private readonly queue: FlatQueue;
  private readonly cost: Float64Array;
  private readonly km: Float64Array;
  private readonly minutes: Float64Array;
  /** The arc that reached each junction or, as its complement, the index of the ramp. */
  private readonly via: Int32Array;
  private ramps: Ramp[] = [];

  constructor(private readonly graph: Graph) {
    this.queue = new FlatQueue(graph.arcHead.length, Float64Array, Int32Array);
    this.cost = new Float64Array(graph.junctionCount);
    this.km = new Float64Array(graph.junctionCount);
    this.minutes = new Float64Array(graph.junctionCount);
    this.via = new Int32Array(graph.junctionCount);
  }

  startFrom({ ramps }: Anchor) {
    this.ramps = ramps;
    this.cost.fill(Infinity);
    this.queue.clear();
    ramps.forEach(({ junction, cost, km, minutes }, index) => {
      if (cost < this.cost[junction]!) this.reach(junction, cost, km, minutes, ~index);
    });
  }

  /** The best way to an anchor through a junction, and the ramp that it ends on. */
  arriveAt({ ramps }: Anchor): (Effort & { exit: Ramp }) | undefined {
    let exit: Ramp | undefined;
    let cost = Infinity;
    do {
      for (const ramp of ramps) {
        const total = this.cost[ramp.junction]! + ramp.cost;
        if (total < cost) {
          cost = total;
          exit = ramp;
        }
      }
    } while (this.spreadBelow(cost));
    if (!exit) return undefined;
    const { junction, km, minutes } = exit;
    return { km: this.km[junction]! + km, minutes: this.minutes[junction]! + minutes, cost, exit };
  }

  /** The ramp and the roads that led to a settled junction. */
  wayTo(junction: number) {
    const steps: { road: Road; forwards: boolean }[] = [];
    while (this.via[junction]! >= 0) {
      const road = this.graph.arcRoad[this.via[junction]!]!;
      const forwards = road.to === junction;
      steps.push({ road, forwards });
      junction = forwards ? road.from : road.to;
    }
    return { entry: this.ramps[~this.via[junction]!]!, steps: steps.reverse() };
  }

  /** Takes the search one stride further, unless nothing cheaper than `limit` is left. */
  private spreadBelow(limit: number): boolean {
    const { queue, cost, km, minutes } = this;
    if (queue.length === 0 || queue.peekValue()! >= limit) return false;
    const { firstArc, arcHead, arcCost, arcKm, arcMinutes } = this.graph;
    const horizon = queue.peekValue()! + STRIDE_MINUTES;
    while (queue.length > 0 && queue.peekValue()! < horizon) {
      const soFar = queue.peekValue()!;
      const junction = queue.pop()!;
      if (soFar > cost[junction]!) continue;
      for (let arc = firstArc[junction]!; arc < firstArc[junction + 1]!; arc++) {
        const head = arcHead[arc]!;
        const total = soFar + arcCost[arc]!;
        if (total >= cost[head]!) continue;
        this.reach(
          head,
          total,
          km[junction]! + arcKm[arc]!,
          minutes[junction]! + arcMinutes[arc]!,
          arc,
        );
      }
    }
    return true;
  }

  private reach(junction: number, cost: number, km: number, minutes: number, via: number) {
    this.cost[junction] = cost;
    this.km[junction] = km;
    this.minutes[junction] = minutes;
    this.via[junction] = via;
    this.queue.push(junction, cost);
  }
}
