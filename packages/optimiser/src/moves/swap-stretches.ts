import { NONE } from '../model/cargo.ts';
import type { Search } from '../search/search.ts';
import { P } from '../tune.ts';

/**
 * Or-3opt: cuts three legs and swaps the two stretches between them. Neither changes direction,
 * which suits one-way streets, and they can be far longer than a ruin.
 */
export function swapStretches(search: Search, stop: number, limit: number): boolean {
  const { model, plan, effort } = search;
  const { nearest } = model.neighbourhood;
  const { cost, size: stride } = model.travel;
  const { vanOf, positionOf } = plan;
  const { nodes, legs, van } = plan.routes[vanOf[stop]!]!;
  const allowance = limit - plan.price;
  const cutA = positionOf[stop]!;

  let steps = 10;
  let least = allowance;
  let cuts: number[] | undefined;
  for (let i = 0; i < P.near && i < nearest[stop]!.length; i++) {
    const afterB = nearest[stop]![i]!;
    const first = cost[stop * stride + afterB]! - legs[cutA]!;
    if (first >= allowance) break;
    const cutB = positionOf[afterB]! - 1;
    if (vanOf[afterB] !== van || cutB === cutA || cutB === 0) continue;

    const beforeB = nodes[cutB]!;
    for (let j = 0; j < P.near && j < nearest[beforeB]!.length; j++) {
      steps += 2;
      const afterC = nearest[beforeB]![j]!;
      const second = first + cost[beforeB * stride + afterC]! - legs[cutB]!;
      if (second >= allowance) break;
      const cutC = positionOf[afterC]! - 1;
      const inTurn = cutA < cutB ? cutC > cutB || cutC < cutA : cutC > cutB && cutC < cutA;
      if (vanOf[afterC] !== van || !inTurn) continue;

      const change = second + cost[nodes[cutC]! * stride + nodes[cutA + 1]!]! - legs[cutC]!;
      if (change >= least) continue;
      const low = Math.min(cutA, cutB, cutC);
      const high = Math.max(cutA, cutB, cutC);
      const middle = cutA + cutB + cutC - low - high;
      if (!mayOvertake(search, nodes, low, middle, high)) continue;
      least = change;
      cuts = [low + 1, middle + 1, high + 1];
    }
  }
  effort.spend(steps);
  if (!cuts) return false;

  const [from, split, to] = cuts as [number, number, number];
  const draft = plan.draft(van);
  draft.nodes.copyWithin(from, split, to);
  for (let at = from; at < split; at++) draft.nodes[at + to - split] = nodes[at]!;
  draft.measure();
  effort.spend(model.constrained ? 5 * draft.size : draft.size);
  return true;
}

function mayOvertake(
  { model, plan }: Search,
  nodes: Int32Array,
  low: number,
  middle: number,
  high: number,
) {
  for (let at = middle + 1; at <= high; at++) {
    const pickup = model.cargo.pickupOf[nodes[at]!]!;
    if (!model.taskOf[nodes[at]!]) return false;
    if (pickup !== NONE && plan.positionOf[pickup]! > low && plan.positionOf[pickup]! <= middle)
      return false;
  }
  return true;
}
