import type { Problem } from '@drumbun/optimiser/problem';
import { MAX_VAN_ORDERS, type DayPlan } from '@drumbun/shared/contracts/day-plans';
import type { Van } from '@drumbun/shared/contracts/fleet';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { isCollection } from '@drumbun/shared/rules/stops';
import { sortBy, sumBy } from 'es-toolkit';
import type { Work } from '../routes/errands.calculator.ts';
import { roomForOneTrip, stopsForOneTrip } from '../routes/one-trip.policy.ts';
import { orderIdsOf, type RouteStop } from '../routes/route-state.ts';

/** One van's part of the day. `visits` lacks the stops that the optimiser could not place. */
export interface Share {
  van: Van;
  orderIds: string[];
  visits: RouteStop[];
}

export function fleetProblemOf(
  work: Work,
  vans: Van[],
  { goal, maxHours }: DayPlan['request'],
): Problem {
  const capacities = vans.map(({ capacityKg }) => capacityKg);
  const stretched = roomForOneTrip(work, capacities);
  return {
    ...work.problem,
    stops: stopsForOneTrip(work),
    // No van stays at home while another is overloaded.
    goal: stretched ? 'share-work' : goal,
    vans: (stretched ?? capacities).map((capacity) => ({
      ...work.van,
      capacity,
      maxStops: MAX_ROUTE_STOPS,
      finishBy: maxHours ? maxHours * 60 : undefined,
    })),
  };
}

/** Every order gets a van: one with no place on the map joins the working van with most room. */
export function sharesOf(stops: RouteStop[], solved: Omit<Share, 'orderIds'>[]): Share[] {
  const kgOf = new Map(stops.filter(isCollection).map((stop) => [stop.orderId, stop.weightKg]));
  const shares = solved.map((share) => ({
    ...share,
    orderIds: orderIdsOf(share.visits).slice(0, MAX_VAN_ORDERS),
  }));
  const placed = new Set(shares.flatMap(({ orderIds }) => orderIds));

  for (const orderId of orderIdsOf(stops).filter((id) => !placed.has(id))) {
    const [roomiest] = sortBy(shares, [
      ({ orderIds }) => orderIds.length === MAX_VAN_ORDERS,
      ({ orderIds }) => orderIds.length === 0,
      ({ orderIds, van }) => sumBy(orderIds, (id) => kgOf.get(id) ?? 0) - van.capacityKg,
    ]);
    roomiest?.orderIds.push(orderId);
  }
  return shares.filter(({ orderIds }) => orderIds.length > 0);
}
