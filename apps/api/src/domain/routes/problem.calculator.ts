import type { Problem } from '@drumbun/optimiser/problem';
import { isOpen } from '@drumbun/shared/rules/stops';
import { sum } from 'es-toolkit';
import type { Errands, Work } from './errands.calculator.ts';
import { cargoOf, regulatedCrew, vanPoint, type RouteState } from './route-state.ts';

export const errandsOf = (route: RouteState, now: string): Errands => ({
  ...route,
  from: vanPoint(route),
  startAt: route.status === 'active' ? now : route.startAt,
  crew: regulatedCrew(route),
  stops: route.stops.filter(isOpen),
});

/** One route's work for its own van, which keeps the stops that are already placed in order. */
export function problemOf(route: RouteState, { problem, van, stops }: Work): Problem {
  const toPlace = new Set(route.toPlace);
  const carriedThrough = cargoOf(route);
  for (const { orderId } of stops) carriedThrough.delete(orderId);

  return {
    ...problem,
    vans: [
      {
        ...van,
        capacity: route.capacityKg ?? undefined,
        load: sum([...carriedThrough.values()]),
        keep: stops.flatMap(({ id }, index) => (toPlace.has(id) ? [] : index)),
      },
    ],
  };
}
