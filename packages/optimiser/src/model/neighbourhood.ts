import { NONE, type Cargo } from './cargo.ts';
import type { Travel } from './travel.ts';

const CROWD = 8;
const NEIGHBOURS = 100;

/** Which stops lie near which, so that a move can work on one part of the map. */
export class Neighbourhood {
  /** The stops that say where their job is. One of a hundred loads at the depot does not. */
  readonly landmarks: number[];
  /** For each stop, the closest landmarks, nearest first. */
  readonly nearest: number[][];

  constructor(stopCount: number, { place, cost, size }: Travel, cargo: Cargo) {
    const stops = Array.from({ length: stopCount }, (_, stop) => stop);
    const stopsAt = new Map<number, number>();
    const crowdAt = (stop: number) => stopsAt.get(place[stop]!) ?? 0;
    for (const stop of stops) stopsAt.set(place[stop]!, crowdAt(stop) + 1);

    this.landmarks = stops.filter((stop) => {
      const partner = cargo.partnerOf(stop);
      return partner === NONE || crowdAt(stop) <= Math.max(CROWD, crowdAt(partner));
    });
    this.nearest = stops.map((stop) =>
      this.landmarks
        .filter((other) => other !== stop)
        .sort((one, other) => (cost[stop * size + one]! < cost[stop * size + other]! ? -1 : 1))
        .slice(0, NEIGHBOURS),
    );
  }
}
