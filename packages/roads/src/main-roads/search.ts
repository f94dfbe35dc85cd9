import FlatQueue from 'flatqueue';
import type { Anchor, Ramp } from './anchors.ts';
import type { Graph, Road } from './graph.ts';
import type { Effort } from './pace.ts';

/** Dijkstra's search from one anchor, which spreads only as far as it is asked about. */
export class Search {
  private readonly queue = new FlatQueue<number>();
  private readonly cost: Float64Array;
  private readonly km: Float64Array;
  private readonly minutes: Float64Array;
  /** The arc that reached each junction or, as its complement, the index of the ramp. */
  private readonly via: Int32Array;
  private ramps: Ramp[] = [];

  constructor(private readonly graph: Graph) {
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
    for (const ramp of ramps) {
      this.settle(ramp.junction);
      const total = this.cost[ramp.junction]! + ramp.cost;
      if (total < cost) {
        cost = total;
        exit = ramp;
      }
    }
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

  private settle(target: number) {
    const { queue, cost, km, minutes } = this;
    const { firstArc, arcHead, arcCost, arcRoad } = this.graph;
    while (queue.length > 0 && queue.peekValue()! < cost[target]!) {
      const soFar = queue.peekValue()!;
      const junction = queue.pop()!;
      if (soFar > cost[junction]!) continue;
      for (let arc = firstArc[junction]!; arc < firstArc[junction + 1]!; arc++) {
        const total = soFar + arcCost[arc]!;
        if (total >= cost[arcHead[arc]!]!) continue;
        const road = arcRoad[arc]!;
        this.reach(
          arcHead[arc]!,
          total,
          km[junction]! + road.km,
          minutes[junction]! + road.minutes,
          arc,
        );
      }
    }
  }

  private reach(junction: number, cost: number, km: number, minutes: number, via: number) {
    this.cost[junction] = cost;
    this.km[junction] = km;
    this.minutes[junction] = minutes;
    this.via[junction] = via;
    this.queue.push(junction, cost);
  }
}
