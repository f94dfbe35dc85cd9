import type { Problem } from '@drumbun/optimiser/problem';
import { isOpen } from '@drumbun/shared/rules/stops';
import { compact, sum } from 'es-toolkit';
import type { Errands, Work } from './errands.calculator.ts';
import { roomForOneTrip } from './one-trip.policy.ts';
import { cargoOf, regulatedCrew, vanPoint, type RouteState } from './route-state.ts';

export const errandsOf = (route: RouteState, now: string): Errands => ({
  ...route,
  from: vanPoint(route),
  startAt: route.status === 'active' ? now : route.startAt,
  crew: regulatedCrew(route),
  stops: route.stops.filter(isOpen),
});

/** One route's work for its own van, which keeps the stops that are already placed in order. */
export function problemOf(route: RouteState, work: Work): Problem {
  const { problem, van, stops } = work;
  const toPlace = new Set(route.toPlace);
  const carriedThrough = cargoOf(route);
  for (const { orderId } of stops) carriedThrough.delete(orderId);
  const load = sum([...carriedThrough.values()]);
  const capacities = compact([route.capacityKg]);
  const [capacity] = roomForOneTrip(work, capacities, load) ?? capacities;

  return {
    ...problem,
    vans: [
      {
        ...van,
        capacity,
        load,
        keep: stops.flatMap(({ id }, index) => (toPlace.has(id) ? [] : index)),
      },
    ],
  };
}
