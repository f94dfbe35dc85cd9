import type { Task } from '../model/tasks.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';

/** Where only cost counts, one pass finds a pair's place: it remembers the best pickup so far. */
export function offerFreePair({ model, offer, effort }: Search, route: Route, task: Task): void {
  const { cost, costInto, size: stride } = model.travel;
  const { nodes, legs } = route;
  const pickupRow = task.first * stride;
  const deliveryRow = task.second * stride;
  const direct = cost[pickupRow + task.second]!;
  const from = offer.firstOpenGap(route);
  const to = offer.lastOpenGap(route);

  let least = offer.price;
  let firstGap = 0;
  let secondGap = 0;
  let pickupDetour = least;
  let pickupGap = -1;
  let after = nodes[from]!;
  for (let gap = from; gap <= to; gap++) {
    const before = after;
    const leg = legs[gap]!;
    after = nodes[gap + 1]!;
    if (pickupGap >= 0) {
      const apart =
        pickupDetour + costInto[deliveryRow + before]! + cost[deliveryRow + after]! - leg;
      if (apart < least) {
        least = apart;
        firstGap = pickupGap;
        secondGap = gap;
      }
    }

    const turnOff = costInto[pickupRow + before]! - leg;
    const detour = turnOff + cost[pickupRow + after]!;
    if (detour >= least) continue;
    const together = turnOff + direct + cost[deliveryRow + after]!;
    if (together < least) {
      least = together;
      firstGap = secondGap = gap;
    }
    if (detour < pickupDetour) {
      pickupDetour = detour;
      pickupGap = gap;
    }
  }
  if (least < offer.price) offer.lower(least, route.van, firstGap, secondGap);
  effort.spend(to - from);
}
