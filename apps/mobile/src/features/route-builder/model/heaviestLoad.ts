import type { Route } from '@drumbun/shared/contracts/route';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { kilogramsOf } from '../../routes/model/cargo';
import { singleVisitsOf } from '../../routes/model/visits';

/** The most kilograms left to collect on one side of the trip: out and back are separate loads. */
export function heaviestLoad(route: Route) {
  const byZone = new Map<string, number>();
  for (const { stop, orders } of singleVisitsOf(route)) {
    if (isOpen(stop) && isByVan(stop) && isCollection(stop))
      byZone.set(stop.timeZone, (byZone.get(stop.timeZone) ?? 0) + kilogramsOf(orders));
  }
  return Math.max(0, ...byZone.values());
}
