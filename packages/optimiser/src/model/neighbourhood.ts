import type { Random } from '../random.ts';
import { NONE } from './cargo.ts';
import type { Task } from './tasks.ts';
import type { Travel } from './travel.ts';

/** How many neighbours a new leg may lead to when stretches are rearranged. */
export const CLOSE = 10;
const CROWD = 8;
const NEIGHBOURS = 100;

/** Which stops lie near which, so that a move can work on one part of the map. */
export class Neighbourhood {
  /** The stops that say where their task is. One of a hundred loads at the depot does not. */
  readonly landmarks: number[];
  /** For each stop, the closest landmarks, nearest first. */
  readonly nearest: number[][];

  constructor(stopCount: number, tasks: Task[], { place, cost, size }: Travel) {
    const stopsAt = new Map<number, number>();
    const crowdAt = (stop: number) => stopsAt.get(place[stop]!) ?? 0;
    for (let stop = 0; stop < stopCount; stop++) stopsAt.set(place[stop]!, crowdAt(stop) + 1);

    this.landmarks = tasks.flatMap(({ first, second }) => {
      if (second === NONE) return [first];
      const limit = Math.max(CROWD, Math.min(crowdAt(first), crowdAt(second)));
      return [first, second].filter((stop) => crowdAt(stop) <= limit);
    });
    this.nearest = Array.from({ length: stopCount }, (_, stop) =>
      this.landmarks
        .filter((other) => other !== stop)
        .sort((one, other) => Math.sign(cost[stop * size + one]! - cost[stop * size + other]!))
        .slice(0, NEIGHBOURS),
    );
  }

  /** One of the few closest landmarks, or the stop itself if there is none. */
  pickClose(stop: number, random: Random, reach = CLOSE): number {
    const nearest = this.nearest[stop]!;
    return nearest[random.below(Math.min(reach, nearest.length))] ?? stop;
  }
}
