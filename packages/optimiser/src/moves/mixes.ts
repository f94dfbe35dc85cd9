import type { Search } from '../search/search.ts';
import { kick } from './kick.ts';
import { recreate } from './recreate.ts';
import { reverseStretch } from './reverse-stretch.ts';
import { ruin } from './ruin.ts';
import { swapStretches } from './swap-stretches.ts';
import { swapTails } from './swap-tails.ts';

/** Changes the plan around a stop. False means that it gave up on a price below `limit`. */
export type Move = (search: Search, stop: number, limit: number) => boolean;

const rebuild: Move = (search, stop, limit) => recreate(search, ruin(search, stop), limit);

/** A bag to draw moves from. Cheap moves are in it more often. */
const mix = (...parts: [count: number, move: Move][]) =>
  parts.flatMap(([count, move]) => Array<Move>(count).fill(move));

export const PAIR_MOVES = mix([2, rebuild], [1, swapStretches], [1, reverseStretch]);
export const TOUR_MOVES = mix([1, rebuild], [12, swapStretches], [5, reverseStretch]);
export const TOUR_FINISHING_MOVES = mix([1, rebuild], [8, kick], [3, reverseStretch]);
export const FLEET_MOVES = mix(
  [7, rebuild],
  [11, swapTails],
  [1, swapStretches],
  [1, reverseStretch],
);
