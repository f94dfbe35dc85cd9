import { CLOSE } from '../model/neighbourhood.ts';
import type { Search } from '../search/search.ts';
import { mayOvertake, overtake, type Stretches } from './stretches.ts';

/**
 * Or-3opt: cuts three legs and swaps the two stretches between them. Neither changes direction,
 * which suits one-way streets, and they can be far longer than a ruin.
 */
export function swapStretches(search: Search, stop: number, limit: number): boolean {
  const stretches = findCheapestSwap(search, stop, limit - search.plan.price);
  if (stretches) overtake(search, stretches);
  return stretches !== undefined;
}

/** Gives the stop a close successor, then does the same for the stop that this leaves without. */
export function findCheapestSwap(
  search: Search,
  stop: number,
  allowance: number,
): Stretches | undefined {
  const { model, plan, effort } = search;
  const { nearest, landmarks } = model.neighbourhood;
  const { cost, size: stride } = model.travel;
  const { vanOf, positionOf } = plan;
  const { nodes, legs, van } = plan.routes[vanOf[stop]!]!;
  const breadth = Math.min(CLOSE, landmarks.length - 1);
  const cutA = positionOf[stop]!;

  let least = allowance;
  let cheapest: Stretches | undefined;
  for (let i = 0; i < breadth; i++) {
    const afterB = nearest[stop]![i]!;
    const first = cost[stop * stride + afterB]! - legs[cutA]!;
    if (first >= allowance) break;
    const cutB = positionOf[afterB]! - 1;
    if (vanOf[afterB] !== van || cutB === cutA || cutB === 0) continue;

    const beforeB = nodes[cutB]!;
    for (let j = 0; j < breadth; j++) {
      effort.spend(2);
      const afterC = nearest[beforeB]![j]!;
      const second = first + cost[beforeB * stride + afterC]! - legs[cutB]!;
      if (second >= allowance) break;
      const cutC = positionOf[afterC]! - 1;
      const staysOneRoute = cutA < cutB ? cutC > cutB || cutC < cutA : cutC > cutB && cutC < cutA;
      if (vanOf[afterC] !== van || !staysOneRoute) continue;

      const change = second + cost[nodes[cutC]! * stride + nodes[cutA + 1]!]! - legs[cutC]!;
      if (change >= least) continue;
      const low = Math.min(cutA, cutB, cutC);
      const high = Math.max(cutA, cutB, cutC);
      const stretches = {
        van,
        from: low + 1,
        split: cutA + cutB + cutC - low - high + 1,
        to: high + 1,
      };
      if (!mayOvertake(search, stretches)) continue;
      least = change;
      cheapest = stretches;
    }
  }
  return cheapest;
}
