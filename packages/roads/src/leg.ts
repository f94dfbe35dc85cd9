import { round, sumBy } from 'es-toolkit';
import type { Point, RoadLeg, Segment, Shape } from './types.ts';

const SHAPE_DECIMALS = 5;

/** The leg made of these pieces, with neighbours of one kind joined. */
export function legOf(pieces: Segment[], line: Point[], estimated: boolean): RoadLeg {
  const segments: Segment[] = [];
  for (const { kind, km, minutes } of pieces) {
    const last = segments.at(-1);
    if (last?.kind === kind)
      Object.assign(last, { km: last.km + km, minutes: last.minutes + minutes });
    else segments.push({ kind, km, minutes });
  }
  const shape: Shape = line.map(({ lat, lon }) => [
    round(lat, SHAPE_DECIMALS),
    round(lon, SHAPE_DECIMALS),
  ]);
  return {
    km: sumBy(segments, ({ km }) => km),
    minutes: sumBy(segments, ({ minutes }) => minutes),
    segments,
    estimated,
    unreachable: segments.length === 0,
    shape,
  };
}
