import type { DayPlan, DriverChoices, PlannedDay } from '@drumbun/shared/contracts/day-plans';
import { driverIdFor } from '@drumbun/shared/rules/day-plan';
import { distanceKm, pointOf } from '@drumbun/shared/rules/geo';
import { isCollection } from '@drumbun/shared/rules/stops';
import { routeColor } from '../../../components/map/pins';
import { visitsOf, type Visit } from '../../routes/model/visits';
import { kilogramsOf } from '../../routes/model/cargo';

const HOUR_MS = 3_600_000;

/** One van's route, with what a dispatcher compares it to the others by. */
export interface Round {
  route: PlannedDay['routes'][number];
  /** The van's plate. */
  name: string;
  color: string;
  /** Tells apart the vans that share a colour. */
  label: string;
  driverId: string | null;
  visits: Visit[];
  /** The visits that have a problem, or fall after the longest route allowed. */
  unmet: Visit[];
  peakKg: number;
  endsAt: string | undefined;
  isOvertime(at: string | null | undefined): boolean;
}

export function roundsOf(plan: DayPlan, { routes }: PlannedDay, choices: DriverChoices): Round[] {
  const { maxHours } = plan.request;
  return routes.map((route, index) => {
    const visits = visitsOf(route);
    const isOvertime: Round['isOvertime'] = (at) =>
      !!at && !!maxHours && Date.parse(at) - Date.parse(route.startAt) > maxHours * HOUR_MS;
    return {
      route,
      name: route.vanPlate ?? route.name,
      color: routeColor(index),
      label: String(index + 1),
      driverId: driverIdFor(route, plan, choices),
      visits,
      unmet: visits.filter(({ stops }) =>
        stops.some(({ problems, eta }) => problems.length > 0 || isOvertime(eta)),
      ),
      peakKg: peakKgOf(visits),
      endsAt: [...route.stops, route.endLeg].flatMap((leg) => leg?.eta ?? []).pop(),
      isOvertime,
    };
  });
}

export function totalsOf(rounds: Round[]) {
  const totals = { km: 0, movingMin: 0, stops: 0, vans: 0 };
  for (const { route } of rounds.filter(({ visits }) => visits.length > 0)) {
    totals.km += route.totalKm;
    totals.stops += route.stopCount;
    totals.vans += 1;
    for (const { leg } of [route.stops, route.endLeg ?? []].flat())
      totals.movingMin += leg.driveMin + leg.ferryMin;
  }
  return totals;
}

/** As the crow flies, from this visit to the round's nearest door; Infinity if either has no place. */
export function gapKm({ visits }: Round, { stop }: Visit): number {
  const here = pointOf(stop);
  const doors = visits.flatMap((visit) => (visit.party && pointOf(visit.stop)) ?? []);
  return Math.min(...(here ? doors.map((door) => distanceKm(here, door)) : []));
}

function peakKgOf(visits: Visit[]) {
  let onBoard = 0;
  const afterEach = visits.map(
    ({ stop, orders }) => (onBoard += kilogramsOf(orders) * (isCollection(stop) ? 1 : -1)),
  );
  return Math.max(0, ...afterEach);
}
