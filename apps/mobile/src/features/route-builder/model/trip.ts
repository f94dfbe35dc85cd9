import type { Route } from '@drumbun/shared/contracts/route';

/** All of a route but its orders. Without `startAt` it leaves now. */
export interface Trip extends Pick<Route, 'depot' | 'end' | 'vanId' | 'crew'> {
  startAt?: string;
}
