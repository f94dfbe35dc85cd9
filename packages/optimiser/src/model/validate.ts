import type { Problem } from '../problem.ts';

function demand(holds: boolean, rule: string): void {
  if (!holds) throw new RangeError(`Cannot optimise: ${rule}`);
}

const isAmount = (value = 0) => value >= 0 && value < Infinity;
const isIndex = (value: number, size: number) =>
  Number.isInteger(value) && value >= 0 && value < size;

/** Typed arrays forgive a bad index silently, so mistakes are caught before they get there. */
export function validate(problem: Problem): void {
  const { costs, durations, stops, jobs, vans, minuteCost, budgetMs = 1 } = problem;
  const size = Math.sqrt(costs.length);
  demand(
    Number.isInteger(size) && durations.length === costs.length,
    'the matrices must be square and of one size',
  );
  demand(
    costs.every(isAmount) && durations.every(isAmount) && isAmount(minuteCost),
    'costs and durations must be finite and not negative',
  );
  demand(budgetMs > 0 && isAmount(budgetMs), 'a time budget must be finite and above zero');
  demand(vans.length > 0, 'there must be a van');
  demand(
    stops.every(({ place }) => isIndex(place, size)) &&
      vans.every(({ start, end = start }) => isIndex(start, size) && isIndex(end, size)),
    'every place must be in the matrices',
  );
  demand(
    stops.every(({ service }) => isAmount(service)) &&
      [...jobs, ...vans].every(({ load }) => isAmount(load)),
    'service times and loads must be finite and not negative',
  );
  demand(
    stops.every(
      ({ earliest = 0, latest = 0, hours }) =>
        earliest < Infinity && latest > -Infinity && isAmount(hours && hours.closes - hours.opens),
    ) && vans.every(({ startAt = 0, finishBy = 0 }) => isFinite(startAt) && finishBy > -Infinity),
    'times must be numbers, and a door must open before it closes',
  );

  const areDistinctStops = (indices: number[]) =>
    indices.every((stop) => isIndex(stop, stops.length)) &&
    new Set(indices).size === indices.length;
  demand(
    areDistinctStops(
      jobs.flatMap((job) => [job.pickup, job.delivery]).filter((stop) => stop !== undefined),
    ) && jobs.every((job) => (job.pickup ?? job.delivery) !== undefined),
    'every job must have stops of its own',
  );
  demand(areDistinctStops(vans.flatMap((van) => van.keep ?? [])), 'a stop can be kept only once');

  const kept = new Map(
    vans.flatMap(({ keep = [] }, van) => keep.map((stop, turn) => [stop, { van, turn }])),
  );
  demand(
    jobs.every(({ pickup = -1, delivery = -1 }) => {
      const [first, second] = [kept.get(pickup), kept.get(delivery)];
      return !first || !second || (first.van === second.van && first.turn < second.turn);
    }),
    'a kept delivery must follow its pickup on the same van',
  );
  demand(stopsFit(problem), 'there are more stops than the vans may take');
}

function stopsFit({ stops, jobs, vans }: Problem): boolean {
  const pairs = jobs.filter((job) => job.pickup !== undefined && job.delivery !== undefined);
  let [stopRoom, pairRoom] = [0, 0];
  for (const { keep = [], maxStops = Infinity } of vans) {
    const own = pairs.filter((job) => keep.includes(job.pickup!) || keep.includes(job.delivery!));
    const taken = new Set([...keep, ...own.flatMap((job) => [job.pickup, job.delivery])]).size;
    if (taken > maxStops) return false;
    stopRoom += Math.floor(maxStops);
    pairRoom += own.length + Math.floor((maxStops - taken) / 2);
  }
  return stops.length <= stopRoom && pairs.length <= pairRoom;
}
