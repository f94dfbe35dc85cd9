import { distanceKm } from '@drumbun/shared/rules/geo';
import type { StoredRoad } from '../bundled-files.ts';
import { decodeLine } from '../geometry.ts';
import type { Point } from '../types.ts';
import { effortOn, type Effort } from './pace.ts';

export interface Road extends Omit<StoredRoad, 'line' | 'customs'>, Effort {
  line: Point[];
  /** Kilometres along the line to each of its points. */
  reach: number[];
}

/** The arcs that leave junction `j` are those from `firstArc[j]` up to `firstArc[j + 1]`. */
export interface Graph {
  roads: Road[];
  junctionCount: number;
  firstArc: Int32Array;
  arcHead: Int32Array;
  arcCost: Float64Array;
  arcKm: Float64Array;
  arcMinutes: Float64Array;
  arcRoad: Road[];
}

export function buildGraph(stored: StoredRoad[]): Graph {
  const onLand = new Set(
    stored.flatMap(({ kind, from, to }) => (kind === 'ferry' ? [] : [from, to])),
  );
  const roads = stored.map(({ kind, from, to, customs, joinable, line: encoded }): Road => {
    const line = decodeLine(encoded);
    let lineKm = 0;
    const reach = line.map(
      (point, index) => (lineKm += distanceKm(line[index - 1] ?? point, point)),
    );
    const ports = Number(onLand.has(from)) + Number(onLand.has(to));
    const { km, minutes, cost } = effortOn(kind, lineKm, ports, customs);
    return { kind, from, to, joinable, line, reach, km, minutes, cost };
  });

  const leaving: { road: Road; head: number }[][] = [];
  for (const road of roads) {
    (leaving[road.from] ??= []).push({ road, head: road.to });
    (leaving[road.to] ??= []).push({ road, head: road.from });
  }
  const firstArc = new Int32Array(leaving.length + 1);
  leaving.forEach(
    ({ length }, junction) => (firstArc[junction + 1] = firstArc[junction]! + length),
  );
  const arcs = leaving.flat();
  return {
    roads,
    junctionCount: leaving.length,
    firstArc,
    arcHead: Int32Array.from(arcs, ({ head }) => head),
    arcCost: Float64Array.from(arcs, ({ road }) => road.cost),
    arcKm: Float64Array.from(arcs, ({ road }) => road.km),
    arcMinutes: Float64Array.from(arcs, ({ road }) => road.minutes),
    arcRoad: arcs.map(({ road }) => road),
  };
}
