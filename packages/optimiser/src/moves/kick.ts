import type { Search } from '../search/search.ts';
import { mayOvertake, overtake, type Stretches } from './stretches.ts';
import { findCheapestSwap } from './swap-stretches.ts';

const REACH = 15;

/**
 * A double bridge: puts three stretches in the opposite order, which no single swap can undo,
 * then swaps around the new legs for as long as that pays.
 */
export function kick(search: Search, stop: number, limit: number): boolean {
  const { model, plan, random } = search;
  const { van, stops } = plan.routes[plan.vanOf[stop]!]!;
  const nearby = () => model.neighbourhood.pickClose(stop, random, REACH);
  const corners = [stop, nearby(), nearby(), nearby()];
  if (corners.some((corner) => plan.vanOf[corner] !== van)) return false;
  const [a = 0, b = 0, c = 0, d = 0] = corners
    .map((corner) => plan.positionOf[corner]! + 1)
    .sort((one, other) => one - other);

  const unsettled: number[] = [];
  const bridge = [
    { van, from: b, split: c, to: d },
    { van, from: a, split: b, to: d },
  ];
  for (const half of bridge) {
    if (mayOvertake(search, half)) swapBelow(search, half, Infinity, unsettled);
  }
  while (unsettled.length > 0) {
    const stretches = findCheapestSwap(search, unsettled.pop()!, 0);
    if (stretches) swapBelow(search, stretches, plan.price, unsettled);
  }
  if (plan.price < limit) return true;

  plan.draft(van).setStops(stops);
  plan.commit();
  return false;
}

/** Keeps a swap that leaves the price below `limit`, and notes the stops around its new legs. */
function swapBelow(search: Search, stretches: Stretches, limit: number, unsettled: number[]): void {
  const { model, plan, effort } = search;
  const { van, from, split, to } = stretches;
  const { nodes, size } = plan.routes[van]!;
  overtake(search, stretches);
  if (plan.price >= limit) return plan.rollBack();

  plan.commit();
  effort.spend(size >> 1);
  for (const at of [from - 1, from, split - 1, split, to - 1, to]) {
    if (nodes[at]! < model.stopCount) unsettled.push(nodes[at]!);
  }
}
