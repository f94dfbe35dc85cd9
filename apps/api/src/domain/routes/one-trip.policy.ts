import type { Stop } from '@drumbun/optimiser/problem';
import { sum, sumBy } from 'es-toolkit';
import type { Work } from './errands.calculator.ts';

// A van may come back from a local round for a second load, but not from England.
const LONGEST_RELOAD_MIN = 24 * 60;

const minutesIn =
  ({ problem, roads }: Work) =>
  (from: number, to: number) =>
    problem.durations[from * roads.size + to] ?? 0;

/** The parcels that go too far for a van to come back for more. */
function farBound(work: Work) {
  const { problem, van } = work;
  const minutes = minutesIn(work);
  return problem.jobs.flatMap(({ pickup = -1, delivery = -1, load = 0 }) => {
    const from = problem.stops[pickup]?.place ?? van.start;
    const to = problem.stops[delivery]?.place;
    const isFar = to !== undefined && minutes(from, to) + minutes(to, from) > LONGEST_RELOAD_MIN;
    return isFar ? { pickup, from, to, load } : [];
  });
}

/** A far-bound parcel is due on board before any van could be back, so a second van goes instead. */
export function stopsForOneTrip(work: Work): Stop[] {
  const stops = work.problem.stops.map((stop) => ({ ...stop }));
  const minutes = minutesIn(work);
  const { start } = work.van;

  for (const { pickup, from, to } of farBound(work)) {
    const collection = stops[pickup];
    const thereAndBack = minutes(start, to) + minutes(to, from);
    if (collection && thereAndBack - minutes(start, from) > LONGEST_RELOAD_MIN)
      collection.latest ??= Math.max(0, collection.earliest ?? 0) + thereAndBack;
  }
  return stops;
}

/**
 * The kilograms to plan these vans with, if more is to cross together than they carry. The
 * optimiser would make the crossing twice; given room, it makes it once, and the schedule names the
 * stops that overload the van.
 */
export function roomForOneTrip(work: Work, capacities: number[], keptOnBoard = 0) {
  const minutes = minutesIn(work);
  const parcels = farBound(work);
  const crossingWith = ({ from, to }: (typeof parcels)[number]) =>
    parcels.filter(
      (other) =>
        minutes(other.from, from) < minutes(other.from, to) &&
        minutes(other.to, to) < minutes(other.to, from),
    );
  const crossings = parcels.map((parcel) => sumBy(crossingWith(parcel), ({ load }) => load));
  const overload = (Math.max(...crossings) + keptOnBoard) / sum(capacities);
  if (overload <= 1) return undefined;

  // Parcels cannot be cut, so several vans need one's worth of slack.
  const slack = capacities.length > 1 ? Math.max(...parcels.map(({ load }) => load)) : 0;
  return capacities.map((capacity) => capacity * overload + slack);
}
