import { routeSummary, type RouteSummary, type Terminus } from '@drumbun/shared/contracts/route';
import { stop, type Stop } from '@drumbun/shared/contracts/stops';
import { pick } from 'es-toolkit';

const STOP_FIELDS = stop.keyof().options;
const SUMMARY_FIELDS = routeSummary.keyof().options;

const toTerminus = (place: Terminus) => pick(place, ['id', 'name', 'lat', 'lon']);

export const toStop = (stored: Stop): Stop => pick(stored, STOP_FIELDS);

export const toSummary = (stored: RouteSummary): RouteSummary => ({
  ...pick(stored, SUMMARY_FIELDS),
  depot: toTerminus(stored.depot),
  end: stored.end && toTerminus(stored.end),
});
