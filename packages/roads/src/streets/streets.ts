import { distanceKm } from '@drumbun/shared/rules/geo';
import { chunk } from 'es-toolkit';
import { legOf } from '../leg.ts';
import type { Point, RoadLeg, RoadMatrix } from '../types.ts';
import { neighbourhoodsOf } from './neighbourhoods.ts';
import { StreetStore } from './street-store.ts';
import { MAX_STREET_LEG_KM } from './valhalla-config.ts';
import { Valhalla } from './valhalla.ts';

/** Long questions go in parts, so that other companies' short ones get a turn between them. */
const POINTS_A_CALL = 60;

/** The imported streets, which improve on the main roads wherever they cover both ends of a leg. */
export class Streets {
  private readonly store: StreetStore;
  private valhalla?: Valhalla;

  constructor(dataDir: string) {
    this.store = new StreetStore(dataDir);
  }

  /** On the latest import, if there is one. */
  async engine(): Promise<Valhalla | undefined> {
    const inUse = await this.store.inUse();
    if (!inUse) return undefined;
    const folder = this.store.folderOf(inUse);
    if (this.valhalla?.folder !== folder) this.valhalla = new Valhalla(folder);
    return this.valhalla;
  }

  /** The points must be distinct. */
  async refineMatrix(points: Point[], matrix: RoadMatrix): Promise<RoadMatrix> {
    const engine = await this.engine();
    if (!engine) return matrix;
    const covered = await coverageOf(points, engine);
    const onStreets = points
      .map((point, index) => ({ ...point, index }))
      .filter(({ index }) => covered[index]);

    for (const { stops, algorithm } of neighbourhoodsOf(onStreets)) {
      for (const sources of chunk(stops, POINTS_A_CALL)) {
        const table = await engine.table(sources, stops, algorithm);
        table?.distances.forEach((row, from) =>
          row.forEach((km, to) => {
            if (km === null || sources[from] === stops[to]) return;
            const cell = sources[from]!.index * matrix.size + stops[to]!.index;
            matrix.km[cell] = km;
            matrix.minutes[cell] = table.durations[from]![to]! / 60;
          }),
        );
      }
    }
    return matrix;
  }

  async refineLegs(points: Point[], legs: RoadLeg[]): Promise<RoadLeg[]> {
    const engine = await this.engine();
    if (!engine) return legs;
    const covered = await coverageOf(points, engine);

    const refined: RoadLeg[] = [];
    for (const [index, leg] of legs.entries()) {
      const [from, to] = [points[index]!, points[index + 1]!];
      const crowKm = distanceKm(from, to);
      const isOnStreets =
        covered[index] && covered[index + 1] && crowKm > 0 && crowKm < MAX_STREET_LEG_KM;
      const route = isOnStreets && (await engine.route(from, to));
      refined.push(route ? legOf(route.pieces, [from, ...route.line, to], false) : leg);
    }
    return refined;
  }
}

async function coverageOf(points: Point[], engine: Valhalla) {
  const covered: boolean[] = [];
  for (const some of chunk(points, POINTS_A_CALL)) covered.push(...(await engine.covers(some)));
  return covered;
}
