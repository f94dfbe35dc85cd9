import type { Point, RoadMatrix } from './types.ts';

export const emptyMatrix = (size: number): RoadMatrix => ({
  size,
  km: new Float64Array(size * size),
  minutes: new Float64Array(size * size),
});

/** Measures each position once, however many stops share it. */
export async function overDistinctPoints(
  points: Point[],
  measure: (distinct: Point[]) => Promise<RoadMatrix>,
): Promise<RoadMatrix> {
  const distinct: Point[] = [];
  const slotByPosition = new Map<string, number>();
  const slots = points.map(({ lat, lon }) => {
    const position = `${lat},${lon}`;
    if (!slotByPosition.has(position))
      slotByPosition.set(position, distinct.push({ lat, lon }) - 1);
    return slotByPosition.get(position)!;
  });

  const measured = await measure(distinct);
  if (distinct.length === points.length) return measured;
  const matrix = emptyMatrix(points.length);
  let cell = 0;
  for (const from of slots) {
    for (const to of slots) {
      matrix.km[cell] = measured.km[from * measured.size + to]!;
      matrix.minutes[cell++] = measured.minutes[from * measured.size + to]!;
    }
  }
  return matrix;
}
