import { boxOf, closestOn, partOf, pointAlong, STORED_DECIMALS } from '@drumbun/roads/geometry';
import type { Point } from '@drumbun/roads/types';
import { countBy, minBy, uniq, windowed } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { Line } from './natural-earth.ts';

const GAP_KM = { road: 3, port: 15, atSea: 3 };
const LINES_TRIED = 30;

export const junctionKey = ({ lat, lon }: Point) =>
  `${lat.toFixed(STORED_DECIMALS)},${lon.toFixed(STORED_DECIMALS)}`;
export const endsOf = ({ points }: Line) =>
  [pointAlong(points, 0), pointAlong(points, points.length - 1)] as const;

/** Natural Earth only draws its roads. This cuts them where they cross and closes the small gaps. */
export function joinUp(lines: Line[], isAshore: (point: Point) => boolean): Line[] {
  const cuttable = lines.map((line) => ({ ...line, cuts: [0, line.points.length - 1] }));
  const index = new Flatbush(lines.length);
  for (const { points } of lines) index.add(...boxOf(points));
  index.finish();
  const linesAt = (indices: number[]) => indices.flatMap((each) => cuttable[each] ?? []);

  cuttable.forEach((line, position) => {
    for (const other of linesAt(index.search(...boxOf(line.points), (each) => each > position))) {
      if (line.kind === 'ferry' || other.kind === 'ferry') continue;
      for (const [here, there] of crossings(line.points, other.points)) {
        line.cuts.push(here);
        other.cuts.push(there);
      }
    }
  });

  const roadEnds = countBy(
    lines.filter(({ kind }) => kind !== 'ferry').flatMap(endsOf),
    junctionKey,
  );
  const links = cuttable.flatMap((line) =>
    endsOf(line).flatMap((end): Line[] => {
      const isFerry = line.kind === 'ferry';
      if (!isFerry && roadEnds[junctionKey(end)] !== 1) return [];
      const linkTo = (ferry: boolean, gapKm: number): Line[] | undefined => {
        const options = linesAt(index.neighbors(end.lon, end.lat, LINES_TRIED))
          .filter((other) => other !== line && (other.kind === 'ferry') === ferry)
          .map((other) => ({ other, ...closestOn(other.points, end) }));
        const best = minBy(options, ({ km }) => km);
        if (!best || best.km > gapKm) return undefined;
        best.other.cuts.push(best.at);
        return [
          {
            kind: ferry ? 'ferry' : 'minor',
            points: [end, pointAlong(best.other.points, best.at)],
          },
        ];
      };
      if (!isFerry) return linkTo(false, GAP_KM.road) ?? [];
      if (!isAshore(end)) return linkTo(true, GAP_KM.atSea) ?? linkTo(false, GAP_KM.port) ?? [];
      // An island without main roads gets a quay for its addresses to be tied to.
      const quay: Line = { kind: 'minor', points: [end, { ...end, lat: end.lat + 0.001 }] };
      return linkTo(false, GAP_KM.port) ?? [quay];
    }),
  );

  const pieces = cuttable.flatMap(({ kind, points, cuts }) =>
    windowed(
      uniq(cuts).sort((a, b) => a - b),
      2,
    ).map(([from = 0, to = 0]) => ({ kind, points: partOf(points, from, to) })),
  );
  return [...pieces, ...links].filter((line) => uniq(endsOf(line).map(junctionKey)).length === 2);
}

/** The positions along both lines of each point where they cross. */
function* crossings(first: Point[], second: Point[]): Generator<[number, number]> {
  const theirs = stridesOf(second);
  for (const a of stridesOf(first)) {
    for (const b of theirs) {
      const turn = a.dx * b.dy - a.dy * b.dx;
      const alongA = ((b.x - a.x) * b.dy - (b.y - a.y) * b.dx) / turn;
      const alongB = ((b.x - a.x) * a.dy - (b.y - a.y) * a.dx) / turn;
      if (alongA >= 0 && alongA <= 1 && alongB >= 0 && alongB <= 1)
        yield [a.at + alongA, b.at + alongB];
    }
  }
}

const stridesOf = (line: Point[]) =>
  line.slice(1).map((to, at) => {
    const { lon: x, lat: y } = pointAlong(line, at);
    return { at, x, y, dx: to.lon - x, dy: to.lat - y };
  });
