import { TOLERANCE } from '../model/prices.ts';
import type { Task } from '../model/tasks.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';

/** Tries each gap for the pickup, and follows the van on from those that could still win. */
export function offerConstrainedPair(search: Search, route: Route, task: Task): void {
  const { model, offer, effort, leastDetourFrom } = search;
  const { timetable, prices } = model;
  const { service, latest } = timetable;
  const { cost, costInto, duration, size: stride } = model.travel;
  const { nodes, legs, schedule, hold, van } = route;
  const { first: pickup, second: delivery } = task;
  const pickupRow = pickup * stride;
  const deliveryRow = delivery * stride;
  const goods = model.cargo.change[pickup]!;
  const { arrival, departure, latestArrival } = schedule;
  const lastGap = route.size - 2;
  const lastOpenGap = offer.lastOpenGap(route);
  // Once an offer makes nobody late, gaps that plainly would are passed over unpriced.
  const grace = offer.price < prices.miss ? TOLERANCE : Infinity;
  const dwell = service[pickup]! - grace;
  const ready = timetable.earliest[pickup]! + dwell;
  const due = latest[pickup]! + grace;

  let boundsKnown = false;
  let steps = 4;
  for (let gap = offer.firstOpenGap(route); gap <= lastOpenGap; gap++, steps++) {
    const deadline = latestArrival[gap + 1]!;
    if (ready > deadline || arrival[gap + 1]! + dwell > deadline) continue;
    const leaves = departure[gap]!;
    if (leaves > due) break;

    const before = nodes[gap]!;
    const after = nodes[gap + 1]!;
    let leg = cost[pickupRow + after]!;
    let price = costInto[pickupRow + before]! + leg - legs[gap]!;
    if (price >= offer.price) continue;
    if (route.isInsideCrowd(gap) && timetable.haveSameWindow(before, after)) continue;

    steps += 2;
    let time = timetable.startAfter(pickup, leaves + duration[before * stride + pickup]!);
    price += prices.lateBy(time - latest[pickup]!);
    time += service[pickup]!;
    const delay = schedule.priceOfArrival(gap + 1, time + duration[pickupRow + after]!);
    if (price + delay >= offer.price) continue;

    if (!boundsKnown) findLeastDetours(search, route, delivery, gap + 1);
    boundsKnown = true;

    let previous = pickup;
    let peak = hold.load[gap]!;
    let overload = hold.priceOfCarrying(goods, peak);
    for (let at = gap + 1; ; at++) {
      steps += 3;
      const next = nodes[at]!;
      let total =
        price + overload + costInto[deliveryRow + previous]! + cost[deliveryRow + next]! - leg;
      if (total < offer.price) {
        const start = timetable.startAfter(
          delivery,
          time + duration[previous * stride + delivery]!,
        );
        total +=
          prices.lateBy(start - latest[delivery]!) +
          schedule.priceOfArrival(at, start + service[delivery]! + duration[deliveryRow + next]!);
        if (total < offer.price) offer.lower(total, van, gap, at - 1);
      }
      if (at > lastGap) break;

      time = timetable.startAfter(next, time + duration[previous * stride + next]!);
      if (time > latest[next]!) {
        price +=
          prices.lateBy(time - latest[next]!) - prices.lateBy(schedule.start[at]! - latest[next]!);
      }
      time += service[next]!;
      if (hold.load[at]! > peak) overload = hold.priceOfCarrying(goods, (peak = hold.load[at]!));
      const floor = leastDetourFrom[at]! + prices.lateBy(time - latest[delivery]!);
      if (price + overload + floor >= offer.price) break;
      previous = next;
      leg = legs[at]!;
    }
  }
  effort.spend(steps);
}

/** For each gap from `firstGap` on, the least that the stop would add there or later. */
function findLeastDetours(search: Search, route: Route, stop: number, firstGap: number): void {
  const { cost, costInto, size: stride } = search.model.travel;
  const { nodes, legs, size } = route;
  const row = stop * stride;
  let least = Infinity;
  for (let gap = size - 2; gap >= firstGap; gap--) {
    const detour = costInto[row + nodes[gap]!]! + cost[row + nodes[gap + 1]!]! - legs[gap]!;
    if (detour < least) least = detour;
    search.leastDetourFrom[gap] = least;
  }
  search.effort.spend(size - firstGap);
}
