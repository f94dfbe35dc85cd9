import {
  MAX_VAN_ORDERS,
  PLANNING_STEPS,
  type DayPlan,
  type DriverChoices,
} from '../contracts/day-plans.ts';
import type { RouteSummary } from '../contracts/route.ts';

export const isBeingPlanned = ({ status }: Pick<DayPlan, 'status'>) =>
  PLANNING_STEPS.some((step) => step === status);

export const vansNeededFor = (orderCount: number) => Math.ceil(orderCount / MAX_VAN_ORDERS);

/** Who has the route already, or was chosen for it, or was named with its van. */
export function driverIdFor(route: RouteSummary, { request }: DayPlan, choices: DriverChoices) {
  const seat =
    choices.find(({ routeId }) => routeId === route.id) ??
    request.vans.find(({ vanId }) => vanId === route.vanId);
  return route.driverId ?? seat?.driverId ?? null;
}
