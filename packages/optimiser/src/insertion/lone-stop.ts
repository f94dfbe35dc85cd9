import { NONE } from '../model/cargo.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';

/** Tries each gap for a stop that has no partner, or whose partner is kept where it is. */
export function offerLoneStop({ model, offer, effort }: Search, route: Route, stop: number): void {
  const { timetable, prices, cargo, constrained } = model;
  const { cost, costInto, duration, size: stride } = model.travel;
  const { nodes, legs, size, schedule, hold, van } = route;
  const row = stop * stride;
  const unloads = cargo.change[stop]! < 0 || cargo.pickupOf[stop] !== NONE;

  let firstGap = offer.firstOpenGap(route);
  let lastGap = offer.lastOpenGap(route);
  let goods = Math.abs(cargo.change[stop]!);
  const partner = cargo.partnerOf(stop);
  if (partner !== NONE) {
    const partnerAt = nodes.lastIndexOf(partner, size - 1);
    if (partnerAt < 0) return;
    // A kept pickup has put the goods on board already.
    if (unloads) [firstGap, goods] = [Math.max(firstGap, partnerAt), 0];
    else lastGap = Math.min(lastGap, partnerAt - 1);
  }

  // Walk away from the end of the route that the goods ride to or from, so their stretch grows.
  const direction = unloads ? 1 : -1;
  let peak = partner === NONE ? hold.load[unloads ? 0 : size - 1]! : -Infinity;
  for (
    let gap = unloads ? firstGap : lastGap;
    gap >= firstGap && gap <= lastGap;
    gap += direction
  ) {
    const before = nodes[gap]!;
    const after = nodes[gap + 1]!;
    let price = costInto[row + before]! + cost[row + after]! - legs[gap]!;
    if (constrained) {
      if (hold.load[gap]! > peak) peak = hold.load[gap]!;
      if (price >= offer.price) continue;
      const arrival = schedule.departure[gap]! + duration[before * stride + stop]!;
      const start = timetable.startAfter(stop, arrival);
      price +=
        hold.priceOfCarrying(goods, peak) +
        prices.lateBy(start - timetable.latest[stop]!) +
        schedule.priceOfArrival(gap + 1, start + timetable.service[stop]! + duration[row + after]!);
    }
    if (price < offer.price) offer.lower(price, van, gap, gap);
  }
  effort.spend(size);
}
