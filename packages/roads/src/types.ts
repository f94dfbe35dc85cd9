export interface Point {
  lat: number;
  lon: number;
}

/** The quickest way between every two points, at `from * size + to`. Infinity where there is none. */
export interface RoadMatrix {
  size: number;
  km: Float64Array;
  minutes: Float64Array;
}

/** A ferry's minutes include boarding. */
export interface Segment {
  kind: 'drive' | 'ferry';
  km: number;
  minutes: number;
}

export type Shape = [lat: number, lon: number][];

export interface RoadLeg {
  km: number;
  minutes: number;
  /** In the order they are travelled; they add up to `km` and `minutes`. */
  segments: Segment[];
  /** The road data does not describe this leg, so it is worked out from the distance. */
  estimated: boolean;
  /** No road or ferry joins its ends. It then has no segments, and 0 km and minutes. */
  unreachable: boolean;
  /** Starts and ends at the leg's own points. */
  shape: Shape;
}
