import type { Model } from '../model/model.ts';
import { TOLERANCE, type Prices } from '../model/prices.ts';

/** The times along one route, by position. */
export class Schedule {
  readonly arrival: Float64Array;
  readonly start: Float64Array;
  readonly departure: Float64Array;
  /** Arriving after this makes a punctual stop late, here or further on. */
  readonly latestArrival: Float64Array;
  /** How many stops that are late already a delay here would reach. */
  private readonly lateAhead: Int32Array;
  private readonly waitingAhead: Float64Array;
  private readonly prices: Prices;
  private delayHasPrice = false;
  /** Minutes past the van's finishing time; negative while there is time to spare. */
  private overtime = -Infinity;

  constructor(private readonly model: Model) {
    const room = model.stopCount + 2;
    this.arrival = new Float64Array(room);
    this.start = new Float64Array(room);
    this.departure = new Float64Array(room);
    this.latestArrival = new Float64Array(room);
    this.lateAhead = new Int32Array(room);
    this.waitingAhead = new Float64Array(room);
    this.prices = model.prices;
  }

  /** Lays the times over these nodes, and gives the price of their length and lateness. */
  update(nodes: Int32Array, size: number): number {
    const { arrival, start, departure, prices } = this;
    const { timetable, travel } = this.model;
    const { service, latest } = timetable;
    const { duration, size: stride } = travel;

    let lateness = 0;
    let time = (departure[0] = timetable.earliest[nodes[0]!]!);
    for (let at = 1; at < size; at++) {
      const node = nodes[at]!;
      // A van without stops stays where it is.
      if (size > 2) time += duration[nodes[at - 1]! * stride + node]!;
      arrival[at] = time;
      start[at] = time = timetable.startAfter(node, time);
      const late = time - latest[node]!;
      if (late > 0) lateness += at < size - 1 ? prices.lateBy(late) : prices.overrunBy(late);
      departure[at] = time += service[node]!;
    }
    this.delayHasPrice = lateness > 0 || prices.minute > 0;
    this.lookAhead(nodes, size);
    this.overtime = time - latest[nodes[size - 1]!]!;
    return lateness + prices.overtime(this.overtime) + (time - departure[0]) * prices.minute;
  }

  /** About what reaching a position at this time would add to the price. */
  priceOfArrival(at: number, time: number): number {
    const newlyLate = this.prices.overrunBy(time - this.latestArrival[at]!);
    return this.delayHasPrice
      ? newlyLate + this.priceOfDelay(at, time - this.start[at]!)
      : newlyLate;
  }

  private priceOfDelay(at: number, delay: number): number {
    if (delay <= 0) return 0;
    const { prices, overtime } = this;
    const laterFinish = Math.max(0, delay - this.waitingAhead[at]!);
    return (
      delay * this.lateAhead[at]! * prices.lateMinute +
      laterFinish * prices.minute +
      prices.overtime(overtime + laterFinish) -
      prices.overtime(overtime)
    );
  }

  private lookAhead(nodes: Int32Array, size: number): void {
    const { arrival, start, departure, latestArrival, lateAhead, waitingAhead } = this;
    const { timetable } = this.model;
    const { service, latest } = timetable;

    let leaveBy = Infinity;
    let late = 0;
    let waiting = 0;
    for (let at = size - 1; at > 0; at--) {
      const node = nodes[at]!;
      let deadline = leaveBy - service[node]!;
      if (start[at]! - latest[node]! > TOLERANCE) late++;
      else if (latest[node]! < deadline) deadline = latest[node]!;
      deadline = timetable.startBefore(node, deadline);
      // Rounding can land just before opening time, and so on the evening before.
      if (deadline < start[at]!) deadline = start[at]!;
      latestArrival[at] = deadline;
      leaveBy = deadline - (arrival[at]! - departure[at - 1]!);
      if (!this.delayHasPrice) continue;

      lateAhead[at] = late;
      // A wait soaks up the delays before it, until they run into a door's closing time.
      waitingAhead[at] = waiting = Math.min(waiting, timetable.staysOpenFor(node, start[at]!));
      if (start[at]! > arrival[at]!) late = 0;
      waiting += start[at]! - arrival[at]!;
    }
  }
}
