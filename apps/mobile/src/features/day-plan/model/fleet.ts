import type { Point } from '@drumbun/shared/contracts/common';
import type { DayPlan } from '@drumbun/shared/contracts/day-plans';
import type { Van } from '@drumbun/shared/contracts/fleet';
import type { RouteSummary } from '@drumbun/shared/contracts/route';
import type { User } from '@drumbun/shared/contracts/users';
import { distanceKm } from '@drumbun/shared/rules/geo';

const LONG_HAUL_KM = 600;

export type Fleet = Pick<DayPlan['request'], 'vans' | 'goal' | 'maxHours'>;

/** Every van, with whoever drove it last unless they have since driven another. */
export function usualCrews(vans: Van[], drivers: User[], newestRoutes: RouteSummary[]) {
  const driven = newestRoutes.filter(({ vanId, driverId }) => vanId && driverId);
  return vans.map(({ id: vanId }) => {
    const last = driven.find((route) => route.vanId === vanId);
    const driver = drivers.find(({ id }) => id === last?.driverId);
    const stayed = driven.find(({ driverId }) => driverId === driver?.id) === last;
    return { vanId, driverId: stayed ? driver?.id : undefined };
  });
}

/** Sharing shortens a local day; on a long haul, each further van costs a whole trip. */
export const usualGoal = (depot: Point | undefined, calls: Point[]): Fleet['goal'] =>
  depot && calls.some((call) => distanceKm(depot, call) > LONG_HAUL_KM)
    ? 'fewest-vans'
    : 'share-work';

/** Nobody drives two vans, so the one that they had gets this van's driver in exchange. */
export function withDriver<Seat extends { driverId?: string | null }>(
  seats: Seat[],
  seat: Seat,
  driverId: string,
): Seat[] {
  return seats.map((each) => {
    if (each === seat) return { ...each, driverId };
    return each.driverId === driverId ? { ...each, driverId: seat.driverId } : each;
  });
}
