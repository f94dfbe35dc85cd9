import type { Matrix, Problem } from '../problem.ts';

/** An open end, which costs nothing to reach. */
const NOWHERE = -1;

/**
 * The matrices, laid out by node instead of by place. Nodes are the stops under their own
 * indices, followed by a start and an end for each van.
 */
export class Travel {
  readonly size: number;
  readonly place: Int32Array;
  readonly cost: Matrix;
  /** `cost` transposed, so that the ways into one node lie together in memory. */
  readonly costInto: Matrix;
  readonly duration: Matrix;

  constructor({ costs, durations, stops, vans }: Problem) {
    this.place = new Int32Array([
      ...stops.map((stop) => stop.place),
      ...vans.flatMap((van) => [van.start, van.end ?? NOWHERE]),
    ]);
    this.size = this.place.length;
    const places = Math.round(Math.sqrt(costs.length));
    this.cost = this.byNode(costs, places, 1);
    this.costInto = this.byNode(costs, 1, places);
    this.duration = durations === costs ? this.cost : this.byNode(durations, places, 1);
  }

  private byNode(matrix: Matrix, rowStride: number, columnStride: number): Matrix {
    const { size, place } = this;
    const result = new Float64Array(size * size);
    for (let row = 0; row < size; row++) {
      for (let column = 0; column < size; column++) {
        if (place[row] === NOWHERE || place[column] === NOWHERE) continue;
        if (place[row] === place[column]) continue;
        result[row * size + column] =
          matrix[place[row]! * rowStride + place[column]! * columnStride]!;
      }
    }
    return result;
  }
}
