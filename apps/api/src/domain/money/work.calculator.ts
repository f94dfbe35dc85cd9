import type { Work } from '@drumbun/shared/contracts/stats';
import { round, sumBy } from 'es-toolkit';

/** How long after its planned time a stop still counts as on time, if the customer named none. */
export const ON_TIME_GRACE_MINUTES = 30;

export interface WorkCounts {
  km: number;
  stops: number;
  done: number;
  failed: number;
  /** Those that had a time to keep. */
  timed: number;
  onTime: number;
}

export function workOf(routes: WorkCounts[]): Work {
  const all = (count: keyof WorkCounts) => sumBy(routes, (route) => route[count]);
  return {
    stops: all('stops'),
    km: round(all('km'), 1),
    successRate: rate(all('done'), all('done') + all('failed')),
    onTimeRate: rate(all('onTime'), all('timed')),
  };
}

const rate = (part: number, whole: number) => (whole === 0 ? null : part / whole);
