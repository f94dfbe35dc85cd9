import { chunk, round, sumBy, windowed } from 'es-toolkit';
import type { Work } from '../routes/errands.calculator.ts';

/**
 * The day as planned by hand: the list of orders is cut into equal runs, and each van collects
 * its run and then drops it, both in the order of the list. Minutes are those on the move.
 */
export function inEntryOrder({ problem, van, roads }: Work, vanCount: number) {
  const { jobs, stops } = problem;
  const placeOf = (stop?: number) => (stop === undefined ? [] : (stops[stop]?.place ?? []));

  const legs = chunk(jobs, Math.ceil(jobs.length / vanCount) || 1).flatMap((run) => {
    const collections = run.flatMap(({ pickup }) => placeOf(pickup));
    const drops = run.flatMap(({ delivery }) => placeOf(delivery));
    return windowed([van.start, collections, drops, van.end ?? []].flat(), 2);
  });
  const totalOf = (cells: Float64Array) =>
    sumBy(legs, ([from = 0, to = 0]) => cells[from * roads.size + to] ?? 0);

  return { km: round(totalOf(roads.km), 1), minutes: Math.round(totalOf(roads.minutes)) };
}
