import type { Stop } from '@drumbun/optimiser/problem';
import type { Work } from '../routes/errands.calculator.ts';

const LONGEST_RELOAD_MIN = 24 * 60;

/**
 * A van may come back from a local round for a second load, but not from England, which would
 * spare a van only on paper. So a far-bound parcel is due on board before any van could be back.
 */
export function stopsForOneTrip({ problem, van, roads }: Work): Stop[] {
  const stops = problem.stops.map((stop) => ({ ...stop }));
  const minutes = (from: number, to: number) => problem.durations[from * roads.size + to] ?? 0;

  for (const { pickup = -1, delivery = -1 } of problem.jobs) {
    const [collection, drop] = [stops[pickup], stops[delivery]];
    if (!collection || !drop) continue;
    const thereAndBack = minutes(van.start, drop.place) + minutes(drop.place, collection.place);
    if (thereAndBack - minutes(van.start, collection.place) > LONGEST_RELOAD_MIN)
      collection.latest ??= Math.max(0, collection.earliest ?? 0) + thereAndBack;
  }
  return stops;
}
