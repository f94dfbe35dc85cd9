import { NONE } from '../model/cargo.ts';
import type { Search } from '../search/search.ts';

/** Two stretches in a row on one van: positions `from` up to `split`, and `split` up to `to`. */
export interface Stretches {
  van: number;
  from: number;
  split: number;
  to: number;
}

/** The second stretch may go first if it holds no kept stop and no delivery of the first. */
export function mayOvertake({ model, plan }: Search, { van, from, split, to }: Stretches): boolean {
  const { nodes } = plan.routes[van]!;
  for (let at = split; at < to; at++) {
    if (!model.taskOf[nodes[at]!]) return false;
    const pickup = model.cargo.pickupOf[nodes[at]!]!;
    if (pickup === NONE) continue;
    if (plan.positionOf[pickup]! >= from && plan.positionOf[pickup]! < split) return false;
  }
  return true;
}

export function overtake(search: Search, { van, from, split, to }: Stretches): void {
  const { nodes } = search.plan.routes[van]!;
  const draft = search.plan.draft(van);
  draft.nodes.copyWithin(from, split, to);
  for (let at = from; at < split; at++) draft.nodes[at + to - split] = nodes[at]!;
  draft.measure();
  search.spendOn(draft);
}
