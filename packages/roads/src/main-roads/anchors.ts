import { memoize } from 'es-toolkit';
import Flatbush from 'flatbush';
import whichPolygon from 'which-polygon';
import { readAreas, type Area } from '../areas.ts';
import { LAND_FILE } from '../bundled-files.ts';
import { boxOf, closestOn, pointAlong, ringAround } from '../geometry.ts';
import type { Point } from '../types.ts';
import type { Road } from './graph.ts';
import { estimateOver, type Effort } from './pace.ts';

/** A way from a point onto a road, and along it to one of its junctions. */
export interface Ramp extends Effort {
  junction: number;
  road: Road;
  /** Where it meets the road: as a position on the line, and as a share of its length. */
  at: number;
  share: number;
  approach: Effort;
}

/** A point, tied to the network. */
export interface Anchor {
  point: Point;
  /** One country's part of a mainland or an island. Null just off the drawn coast. */
  land: Area | null;
  /** To the nearest road; Infinity when there is none in reach. */
  offRoadKm: number;
  /** Its land has no main road, so it is tied to a neighbour's. */
  adrift: boolean;
  ramps: Ramp[];
}

const SEARCH_DEGREES = 1.5;
const BORDER_SLACK_KM = 5;
const ROADS_TRIED = 10;
const ROADS_KEPT = 3;
const REACH_KM = { overLand: 80, overWater: 45 };

export class Anchors {
  private readonly roads: Road[];
  private readonly index: Flatbush;
  private readonly lands = whichPolygon(readAreas(LAND_FILE));

  constructor(roads: Road[]) {
    this.roads = roads.filter(({ joinable }) => joinable);
    this.index = new Flatbush(this.roads.length);
    for (const { line } of this.roads) this.index.add(...boxOf(line));
    this.index.finish();
  }

  of(point: Point): Anchor {
    const land = this.landAt(point);
    const anchor = this.tieTo(land, point);
    if (!land || land.open) return anchor;

    // Borders are drawn loosely, and put some of Romania's villages in Ukraine or Serbia.
    const neighbour = ringAround(point, BORDER_SLACK_KM)
      .map((each) => this.landAt(each))
      .find((each) => each?.open);
    if (!neighbour) return anchor;
    const across = this.tieTo(neighbour, point);
    return { ...across, ramps: [...across.ramps, ...anchor.ramps] };
  }

  landAt({ lon, lat }: Point) {
    return this.lands([lon, lat]);
  }

  /** Several roads are kept, since the nearest may lead the wrong way. */
  private tieTo(land: Area | null, point: Point): Anchor {
    const overLand = land
      ? this.roadsNear(point, REACH_KM.overLand, (road) =>
          this.landsOf(road).includes(land),
        ).filter(({ road, at }) => (this.landAt(pointAlong(road.line, at)) ?? land) === land)
      : [];
    const usable =
      overLand.length > 0 ? overLand : this.roadsNear(point, REACH_KM.overWater, () => true);
    const offRoadKm = usable[0]?.km ?? Infinity;
    const ramps = usable
      .filter(({ km }) => km < offRoadKm * 1.5 + 2)
      .slice(0, ROADS_KEPT)
      .flatMap(({ road, at, km }) => rampsOnto(road, at, estimateOver(km)));
    return { point, land, offRoadKm, adrift: !!land && overLand.length === 0, ramps };
  }

  private roadsNear(point: Point, reachKm: number, isWanted: (road: Road) => boolean) {
    return this.index
      .neighbors(point.lon, point.lat, ROADS_TRIED, SEARCH_DEGREES, (index) =>
        isWanted(this.roads[index]!),
      )
      .map((index) => ({ road: this.roads[index]!, ...closestOn(this.roads[index]!.line, point) }))
      .filter(({ km }) => km < reachKm)
      .sort((a, b) => a.km - b.km);
  }

  private readonly landsOf = memoize(({ line }: Road) =>
    [line[0]!, line.at(-1)!].map((end) => this.landAt(end)),
  );
}

function rampsOnto(road: Road, at: number, approach: Effort): Ramp[] {
  const [before, after] = [road.reach[Math.floor(at)]!, road.reach[Math.ceil(at)]!];
  const share = (before + (after - before) * (at % 1)) / road.reach.at(-1)! || 0;
  const towards = (junction: number, part: number): Ramp => {
    const { km, minutes, cost } = plus(approach, road, part);
    return { km, minutes, cost, junction, road, at, share, approach };
  };
  return [towards(road.from, share), towards(road.to, 1 - share)];
}

/** One effort and a part of another. */
export const plus = (first: Effort, second: Effort, part = 1): Effort => ({
  km: first.km + second.km * part,
  minutes: first.minutes + second.minutes * part,
  cost: first.cost + second.cost * part,
});
