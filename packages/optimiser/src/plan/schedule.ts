import type { Model } from '../model/model.ts';
import { TOLERANCE, type Prices } from '../model/prices.ts';

/** The times along one route, by position. */
export class Schedule {
  readonly start: Float64Array;
  readonly departure: Float64Array;
  /** Arriving after this makes a punctual stop late, here or further on. */
  private readonly latestArrival: Float64Array;
  /** How many stops that are late already a delay here would reach. */
  private readonly lateAhead: Int32Array;
  private readonly driveTo: Float64Array;
  private readonly prices: Prices;

  constructor(private readonly model: Model) {
    const room = model.stopCount + 2;
    this.start = new Float64Array(room);
    this.departure = new Float64Array(room);
    this.latestArrival = new Float64Array(room);
    this.lateAhead = new Int32Array(room);
    this.driveTo = new Float64Array(room);
    this.prices = model.prices;
  }

  /** Lays the times over these nodes, and gives the price of what is late. */
  update(nodes: Int32Array, size: number): number {
    const { start, departure, latestArrival, lateAhead, driveTo, prices } = this;
    const { timetable, travel } = this.model;
    const { service, latest } = timetable;
    const { duration, size: stride } = travel;

    let penalty = 0;
    departure[0] = timetable.earliest[nodes[0]!]!;
    for (let at = 1; at < size; at++) {
      const node = nodes[at]!;
      const drive = (driveTo[at] = duration[nodes[at - 1]! * stride + node]!);
      const time = (start[at] = timetable.startAfter(node, departure[at - 1]! + drive));
      departure[at] = time + service[node]!;
      penalty += prices.lateBy(time - latest[node]!);
    }

    let leaveBy = Infinity;
    let late = 0;
    for (let at = size - 1; at > 0; at--) {
      const node = nodes[at]!;
      let deadline = leaveBy - service[node]!;
      if (start[at]! - latest[node]! > TOLERANCE) late++;
      else if (latest[node]! < deadline) deadline = latest[node]!;
      deadline = timetable.startBefore(node, deadline);
      if (deadline < start[at]!) deadline = start[at]!;
      latestArrival[at] = deadline;
      lateAhead[at] = late;
      leaveBy = deadline - driveTo[at]!;
      // A wait soaks up the delays before it.
      if (late > 0 && start[at]! > departure[at - 1]! + driveTo[at]!) late = 0;
    }
    return penalty;
  }

  /** About what reaching a position at this time would add to the price of lateness. */
  priceOfArrival(at: number, arrival: number): number {
    const { prices } = this;
    const newlyLate = prices.lateBy(arrival - this.latestArrival[at]!);
    const late = this.lateAhead[at]!;
    if (late === 0 || arrival <= this.start[at]!) return newlyLate;
    return newlyLate + (arrival - this.start[at]!) * late * prices.lateMinute;
  }
}
