/** A square matrix of finite, non-negative numbers, row by row: `matrix[from * size + to]`. */
export type Matrix = Float64Array;

/** All times are minutes on one clock, whose zero the caller chooses. */
export interface Problem {
  /** What is minimised between two places, such as kilometres. */
  costs: Matrix;
  durations: Matrix;
  stops: Stop[];
  /** A stop belongs to at most one job. One that belongs to none is a plain visit. */
  jobs: Job[];
  vans: Van[];
  /** Matters only with several vans. The default is `fewest-vans`. */
  goal?: Goal;
  /** The cost of each minute that a van is out, waiting included. Without it, waiting is free. */
  minuteCost?: number;
  seed?: number;
  /** Search for this long, in place of an effort set by size. The result may then vary. */
  budgetMs?: number;
}

/** Use as few vans as can do the work, or spread it so that all are done early. */
export type Goal = 'fewest-vans' | 'share-work';

export interface Stop {
  /** A row of the matrices. Any number of stops may share one. */
  place: number;
  service?: number;
  /** Service starts between these two; a van that comes early waits. */
  earliest?: number;
  latest?: number;
  /** The door's hours on any one day, repeating every 1,440 minutes before and after it. */
  hours?: { opens: number; closes: number };
}

/**
 * Goods and the indices of their stops, both on one van and the pickup first. Without a pickup
 * they are on board from the start; without a delivery they stay on board to the end.
 */
export interface Job {
  pickup?: number;
  delivery?: number;
  load?: number;
}

export interface Van {
  start: number;
  /** Without one, the route ends at its last stop. */
  end?: number;
  capacity?: number;
  /** On board all the way, apart from the jobs' goods. */
  load?: number;
  startAt?: number;
  finishBy?: number;
  /** Never exceeded: a problem whose stops do not fit the vans is refused. */
  maxStops?: number;
  /** Stops that stay on this van, in this order. Others may be put between them. */
  keep?: number[];
}

export interface Solution {
  /** For each van, the indices of its stops in order. Every stop is there exactly once. */
  routes: number[][];
  cost: number;
  unmet: Unmet[];
}

export interface Unmet {
  kind: 'late' | 'overloaded';
  van: number;
  /** Absent when the van sets off overloaded, or finishes after `finishBy`. */
  stop?: number;
  /** Minutes late, or load above capacity. */
  by: number;
}
