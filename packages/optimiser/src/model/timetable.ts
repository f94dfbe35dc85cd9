import type { Problem, Stop } from '../problem.ts';

export const DAY = 1440;

/** When each node may be served. A van's start and end carry its working span. */
export class Timetable {
  readonly service: Float64Array;
  readonly earliest: Float64Array;
  readonly latest: Float64Array;
  private readonly opens: Float64Array;
  private readonly openFor: Float64Array;
  private readonly hasDoorHours: boolean;

  constructor({ stops, vans }: Problem) {
    const nodes: Partial<Stop>[] = [
      ...stops,
      ...vans.flatMap((van) => [{ earliest: van.startAt ?? 0 }, { latest: van.finishBy }]),
    ];
    const column = (read: (node: Partial<Stop>) => number) => new Float64Array(nodes.map(read));
    this.service = column((node) => node.service ?? 0);
    this.earliest = column((node) => node.earliest ?? -Infinity);
    this.latest = column((node) => node.latest ?? Infinity);
    this.opens = column(({ hours }) => hours?.opens ?? 0);
    this.openFor = column(({ hours }) => (hours ? hours.closes - hours.opens : DAY));
    this.hasDoorHours = stops.some((stop) => stop.hours);
  }

  /** When service starts for a van that arrives at this time. */
  startAfter(node: number, arrival: number): number {
    const earliest = this.earliest[node]!;
    const time = arrival > earliest ? arrival : earliest;
    if (!this.hasDoorHours) return time;
    const opened = this.lastOpening(node, time);
    return time > opened + this.openFor[node]! ? opened + DAY : time;
  }

  /** The last moment up to `deadline` at which the door is open. */
  startBefore(node: number, deadline: number): number {
    if (!this.hasDoorHours) return deadline;
    const closes = this.lastOpening(node, deadline) + this.openFor[node]!;
    return deadline < closes ? deadline : closes;
  }

  /** For how much longer a door that is open at this time stays so. */
  staysOpenFor(node: number, time: number): number {
    const openFor = this.openFor[node]!;
    return openFor >= DAY ? Infinity : Math.max(0, this.lastOpening(node, time) + openFor - time);
  }

  haveSameWindow(node: number, other: number): boolean {
    return this.earliest[node] === this.earliest[other] && this.latest[node] === this.latest[other];
  }

  private lastOpening(node: number, time: number): number {
    const opens = this.opens[node]!;
    return opens + Math.floor((time - opens) / DAY) * DAY;
  }
}
