import type { Company } from '@drumbun/shared/contracts/company';
import type { Route } from '@drumbun/shared/contracts/route';
import type { Leg } from '@drumbun/shared/contracts/stops';
import { hoursAt, minutesUntilOpen, type Door } from './door-hours.policy.ts';
import {
  afterDriving,
  afterLieIn,
  afterStanding,
  afterWorking,
  type Duty,
} from './duty.calculator.ts';
import { minutesBetween, plusMinutes } from './time.ts';
import { minutesBy, type Travel } from './travel.ts';

export interface Visit extends Door {
  travel: Travel;
  /** Negative when a parcel leaves the van. */
  loadsKg: number;
  serviceMin: number;
}

interface Departure extends Pick<Company, 'doorHours'> {
  at: string;
  /** No stop that is still open can be reached in the past. */
  notBefore: string | null;
  /** Null where the driving-time rules do not apply. */
  crew: Route['crew'] | null;
  duty: Duty;
  loadKg: number;
  capacityKg: number | null;
}

interface Timing {
  leg: Leg;
  eta: string;
  problems: ('late' | 'overweight')[];
}

export const bareLeg = (travel: Travel): Leg => ({
  driveMin: minutesBy('drive', travel),
  ferryMin: minutesBy('ferry', travel),
  waitMin: 0,
  breakMin: 0,
  restMin: 0,
  estimated: travel.estimated,
});

export const minutesOf = (leg: Leg) =>
  leg.driveMin + leg.ferryMin + leg.waitMin + leg.breakMin + leg.restMin;

/** Each ETA is the departure, plus the legs' minutes, plus the service time of each earlier stop. */
export function scheduleOf(departure: Departure, visits: Visit[]): Timing[] {
  const { crew, capacityKg } = departure;
  let { at, duty, loadKg } = departure;

  return visits.map((visit) => {
    const driven = drive(visit.travel, duty, crew);
    const reached = plusMinutes(at, minutesOf(driven.leg));
    const waitMin = waitAt(visit, reached, departure);
    const eta = plusMinutes(reached, waitMin);

    at = plusMinutes(eta, visit.serviceMin);
    const afterWaiting = driven.leg.restMin > 0 ? afterLieIn : afterStanding;
    duty = afterWorking(afterWaiting(driven.duty, waitMin), visit.serviceMin);
    loadKg += visit.loadsKg;

    const problems: Timing['problems'] = [];
    if (visit.requested?.to && minutesBetween(visit.requested.to, eta) >= 1) problems.push('late');
    if (capacityKg && visit.loadsKg > 0 && Math.round(loadKg * 1000) > capacityKg * 1000)
      problems.push('overweight');
    return { leg: { ...driven.leg, waitMin }, eta, problems };
  });
}

function drive(travel: Travel, from: Duty, crew: Departure['crew']) {
  const leg = bareLeg(travel);
  let duty = from;
  if (!crew) return { leg, duty };

  for (const { kind, minutes } of travel.segments) {
    if (kind === 'ferry') {
      duty = afterStanding(duty, minutes);
    } else {
      const driven = afterDriving(duty, minutes, crew);
      duty = driven.duty;
      leg.breakMin += driven.breakMin;
      leg.restMin += driven.restMin;
    }
  }
  return { leg, duty };
}

function waitAt(door: Door, reached: string, { notBefore, doorHours }: Departure): number {
  const until = (moment?: string | null) =>
    moment ? Math.ceil(minutesBetween(reached, moment)) : 0;
  // A tap takes a moment to arrive, and that moment is no wait.
  const early = Math.max(0, until(notBefore) - 1, until(door.requested?.from));
  const hours = hoursAt(door, doorHours);
  return early + (hours ? minutesUntilOpen(hours, door.timeZone, plusMinutes(reached, early)) : 0);
}
