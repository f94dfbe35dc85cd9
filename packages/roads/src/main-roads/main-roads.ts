import { distanceKm } from '@drumbun/shared/rules/geo';
import { sortBy } from 'es-toolkit';
import { ROADS_FILE, type StoredRoad } from '../bundled-files.ts';
import { readDataFile } from '../data-file.ts';
import { partOf, pointAlong } from '../geometry.ts';
import { legOf } from '../leg.ts';
import { emptyMatrix } from '../matrix.ts';
import type { Point, RoadLeg, RoadMatrix, Segment } from '../types.ts';
import { Anchors, plus, type Anchor, type Ramp } from './anchors.ts';
import { buildGraph } from './graph.ts';
import { estimateOver, type Effort } from './pace.ts';
import { Search } from './search.ts';

/** An estimate has no ramps; a way that stays on one road has both. */
type Way = Effort & { entry?: Ramp; exit?: Ramp };

/** Under this, streets and lanes are quicker than any main road that we know. */
const LOCAL_KM = 10;
/** Up to this, lanes are taken where the main roads go too far round. */
const CROSS_COUNTRY_KM = 80;

const driving = ({ km, minutes }: Effort): Segment => ({ kind: 'drive', km, minutes });
const lineOf = ({ road, at, junction }: Ramp) =>
  partOf(road.line, at, junction === road.from ? 0 : road.line.length - 1);

/** Europe's main roads and ferries, as bundled. It keeps its thread busy, so run it in a worker. */
export class MainRoads {
  private readonly graph = buildGraph(readDataFile<StoredRoad[]>(ROADS_FILE));
  private readonly anchors = new Anchors(this.graph.roads);
  private readonly search = new Search(this.graph);

  matrix(points: Point[]): RoadMatrix {
    const { size, km, minutes } = emptyMatrix(points.length);
    // Roads are two-way, so each search need only reach the points to its east.
    const stops = sortBy(
      points.map((point, index) => ({ index, anchor: this.anchors.of(point) })),
      [({ anchor }) => anchor.point.lon],
    );
    stops.forEach((from, rank) => {
      this.search.startFrom(from.anchor);
      for (const to of stops.slice(rank + 1)) {
        const way = this.bestWay(from.anchor, to.anchor);
        const there = from.index * size + to.index;
        const back = to.index * size + from.index;
        km[there] = km[back] = way?.km ?? Infinity;
        minutes[there] = minutes[back] = way?.minutes ?? Infinity;
      }
    });
    return { size, km, minutes };
  }

  legs(points: Point[]): RoadLeg[] {
    const anchors = points.map((point) => this.anchors.of(point));
    return anchors.slice(1).map((to, index) => this.leg(anchors[index]!, to));
  }

  private leg(from: Anchor, to: Anchor): RoadLeg {
    this.search.startFrom(from);
    const way = this.bestWay(from, to);
    const over = (pieces: Segment[], line: Point[], estimated = from.adrift || to.adrift) =>
      legOf(pieces, [from.point, ...line, to.point], estimated);

    if (!way) return over([], [], false);
    if (!way.exit) return over([driving(way)], [], way.km > 0);
    if (way.entry)
      return over([driving(way)], partOf(way.exit.road.line, way.entry.at, way.exit.at));

    const { entry, steps } = this.search.wayTo(way.exit.junction);
    const pieces = steps.map(({ road }): Segment => ({
      ...driving(road),
      kind: road.kind === 'ferry' ? 'ferry' : 'drive',
    }));
    const line = steps.flatMap(({ road, forwards }) =>
      (forwards ? road.line : road.line.toReversed()).slice(1),
    );
    return over(
      [driving(entry), ...pieces, driving(way.exit)],
      [...lineOf(entry), ...line, ...lineOf(way.exit).reverse().slice(1)],
    );
  }

  /** The search must have been started from `from`. */
  private bestWay(from: Anchor, to: Anchor): Way | undefined {
    const crowKm = distanceKm(from.point, to.point);
    const onOneLand = !!from.land && from.land === to.land;
    // A leg that would be mostly the way to a main road and back takes lanes instead.
    const isLocal = onOneLand
      ? crowKm < Math.max(LOCAL_KM, 1.5 * (from.offRoadKm + to.offRoadKm))
      : crowKm < LOCAL_KM && (!from.land || !to.land);
    if (isLocal) return estimateOver(crowKm);

    const byRoad = this.byRoad(from, to);
    if (!onOneLand) return byRoad;
    const byLanes = estimateOver(crowKm);
    if (!byRoad) return byLanes;
    if (crowKm > CROSS_COUNTRY_KM || byRoad.cost < byLanes.cost) return byRoad;
    // A long way round may be the way round an estuary.
    const isOverWater =
      byRoad.km > 2 * crowKm &&
      this.anchors.landAt(pointAlong([from.point, to.point], 0.5)) !== from.land;
    return isOverWater ? byRoad : byLanes;
  }

  private byRoad(from: Anchor, to: Anchor): Way | undefined {
    let best: Way | undefined = this.search.arriveAt(to);
    for (const entry of from.ramps) {
      for (const exit of to.ramps) {
        if (entry.road !== exit.road) continue;
        const direct = plus(
          plus(entry.approach, exit.approach),
          exit.road,
          Math.abs(entry.share - exit.share),
        );
        if (!best || direct.cost < best.cost) best = { ...direct, entry, exit };
      }
    }
    return best;
  }
}
