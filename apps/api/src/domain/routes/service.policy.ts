import type { Stop } from '@drumbun/shared/contracts/stops';

type Call = Pick<Stop, 'side' | 'lat' | 'lon'>;

/** Loads and unloads that follow each other at one depot share one service time. */
export const isSameDepotVisit = (stop: Call, next: Call | undefined) =>
  stop.side === null && next?.side === null && stop.lat === next.lat && stop.lon === next.lon;
