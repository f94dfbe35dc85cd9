import type { Task } from '../model/tasks.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';

/** Where only cost counts, one pass finds a pair's place: it remembers the best pickup so far. */
export function offerFreePair({ model, offer, effort }: Search, route: Route, task: Task): void {
  const { cost, costInto, size: stride } = model.travel;
  const { nodes, legs, size, van } = route;
  const pickupRow = task.first * stride;
  const deliveryRow = task.second * stride;
  const direct = cost[pickupRow + task.second]!;

  let pickupDetour = Infinity;
  let pickupGap = 0;
  let before = nodes[0]!;
  for (let gap = 0; gap < size - 1; gap++) {
    const after = nodes[gap + 1]!;
    const leg = legs[gap]!;
    const toPickup = costInto[pickupRow + before]!;
    const rejoin = cost[deliveryRow + after]! - leg;

    const apart = pickupDetour + costInto[deliveryRow + before]! + rejoin;
    if (apart < offer.price) offer.lower(apart, van, pickupGap, gap);
    const together = toPickup + direct + rejoin;
    if (together < offer.price) offer.lower(together, van, gap, gap);

    const detour = toPickup + cost[pickupRow + after]! - leg;
    if (detour < pickupDetour) {
      pickupDetour = detour;
      pickupGap = gap;
    }
    before = after;
  }
  effort.spend(size);
}
