import type { Point, RoadLeg, RoadMatrix } from '@drumbun/roads/types';

/** Distances and times by road. Neither call holds up the main thread. */
export abstract class RoadNetwork {
  abstract matrix(points: Point[]): Promise<RoadMatrix>;
  /** From each point to the next: one leg fewer than there are points. */
  abstract legs(points: Point[]): Promise<RoadLeg[]>;
}
