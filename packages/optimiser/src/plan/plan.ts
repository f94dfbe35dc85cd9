import type { Model } from '../model/model.ts';
import { Route } from './route.ts';

/** Each van's stops. */
export type Snapshot = ArrayLike<number>[];

/** All routes. A move edits drafts of a few, and is then committed or rolled back. */
export class Plan {
  readonly routes: Route[];
  /** Where each stop was at the last commit. */
  readonly vanOf: Int32Array;
  readonly positionOf: Int32Array;
  /** A second route for each van; while the van has a draft, this is the committed one. */
  private readonly spares: Route[];
  readonly drafted: number[] = [];

  constructor(model: Model) {
    this.routes = model.vans.map((_, van) => new Route(model, van));
    this.spares = model.vans.map((_, van) => new Route(model, van));
    this.vanOf = new Int32Array(model.stopCount).fill(model.largestVansFirst[0]!);
    this.positionOf = new Int32Array(model.stopCount);
  }

  get price(): number {
    let total = 0;
    for (const route of this.routes) total += route.price;
    return total;
  }

  get penalty(): number {
    let total = 0;
    for (const route of this.routes) total += route.penalty;
    return total;
  }

  /** The mean cost of the legs that go anywhere. */
  get meanLeg(): number {
    const legs = this.routes
      .flatMap(({ legs, size }) => [...legs.subarray(0, size - 1)])
      .filter((leg) => leg > 0);
    return legs.reduce((sum, leg) => sum + leg, 0) / legs.length || 1;
  }

  hasDraft(van: number): boolean {
    return this.drafted.includes(van);
  }

  /** A copy of the van's nodes to change. Nothing else of it holds until it is measured. */
  draft(van: number): Route {
    if (this.hasDraft(van)) return this.routes[van]!;
    const { nodes, size } = this.routes[van]!;
    this.drafted.push(van);
    const draft = this.swapWithSpare(van);
    draft.nodes.set(nodes);
    draft.size = size;
    return draft;
  }

  commit(): void {
    while (this.drafted.length > 0) {
      const { nodes, size, van } = this.routes[this.drafted.pop()!]!;
      for (let at = 1; at < size - 1; at++) {
        this.vanOf[nodes[at]!] = van;
        this.positionOf[nodes[at]!] = at;
      }
    }
  }

  rollBack(): void {
    while (this.drafted.length > 0) this.swapWithSpare(this.drafted.pop()!);
  }

  /** Asked between moves: whether the stop is on a route at all. */
  serves(stop: number): boolean {
    const { nodes, size } = this.routes[this.vanOf[stop]!]!;
    const at = this.positionOf[stop]!;
    return at < size && nodes[at] === stop;
  }

  snapshot(): Snapshot {
    return this.routes.map((route) => route.stops);
  }

  restore(snapshot: Snapshot): void {
    snapshot.forEach((stops, van) => this.draft(van).setStops(stops));
    this.commit();
  }

  private swapWithSpare(van: number): Route {
    const spare = this.spares[van]!;
    this.spares[van] = this.routes[van]!;
    return (this.routes[van] = spare);
  }
}
