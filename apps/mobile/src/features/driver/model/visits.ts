import type { Party } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { addressOf } from '@drumbun/shared/rules/address';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { fold, matcherFor } from '@drumbun/shared/rules/text';
import type { WorkedOrder, WorkedRoute } from './workedRoute';

/** One order's part in a visit. */
export interface Job {
  stop: Stop;
  order: WorkedOrder;
}

/** The stops that a driver handles together: those of one kind, at one address or depot. */
export interface Visit {
  /** From 1. */
  number: number;
  /** The first, which carries the leg and the time. */
  stop: Stop;
  /** Null at a depot. */
  party: Party | null;
  jobs: Job[];
  /** Its parcels are still to be picked up. */
  awaitsPickup: boolean;
}

export const partyOf = ({ stop, order }: Job) => stop.side && order[stop.side];

/** A person, or at a depot the one whose name is on the parcel. */
export const nameOf = (job: Job) => (partyOf(job) ?? job.order.recipient).name;

export const labelOf = (job: Job) => `${job.order.awb} · ${nameOf(job)}`;

/** Tells a visit's orders apart: by their customers or, if they share one, by where each goes. */
export function labelAmong(jobs: Job[], job: Job) {
  const { awb, recipient } = job.order;
  if (!job.stop.side || jobs.some((each) => nameOf(each) !== nameOf(job))) return labelOf(job);
  return job.stop.kind === 'pickup' ? `${awb} → ${recipient.name}` : awb;
}

export const namesOf = (jobs: Job[]) => [...new Set(jobs.map(nameOf))].join(', ');

const placeKeys = new WeakMap<Party, string>();

/** Blind to case, diacritics and punctuation. Remembered, as each tap regroups every stop. */
function placeKeyOf(party: Party) {
  const key = placeKeys.get(party) ?? fold(addressOf(party)).replace(/[\s.,]+/g, ' ');
  placeKeys.set(party, key);
  return key;
}

export function visitsOf(route: WorkedRoute): Visit[] {
  const jobs = jobsOf(route);
  const uncollected = new Set(
    jobs.filter(({ stop }) => stop.kind === 'pickup' && isOpen(stop)).map(({ order }) => order),
  );
  const visits: Visit[] = [];
  // A village's houses may all share its coordinates, and then come in any order.
  const atThisSpot = new Map<string, Visit>();

  for (const job of jobs) {
    const { stop, order } = job;
    const party = partyOf(job);
    const awaitsPickup = !isCollection(stop) && uncollected.has(order);
    const place = party ? placeKeyOf(party) : stop.depotId;
    const key = [place, stop.kind, isOpen(stop) || stop.state, awaitsPickup].join();

    const same = atThisSpot.get(key);
    if (same) {
      same.jobs.push(job);
      continue;
    }
    const previous = visits.at(-1)?.stop;
    if (previous?.lat !== stop.lat || previous.lon !== stop.lon) atThisSpot.clear();
    const visit = { number: visits.length + 1, stop, party, jobs: [job], awaitsPickup };
    visits.push(visit);
    atThisSpot.set(key, visit);
  }
  return visits;
}

/** Parcels that failed or were cancelled on the way, each with the last stop it had. */
export function leftOnVan(route: WorkedRoute): Job[] {
  const lastJobs = new Map(jobsOf(route).map((job) => [job.order.id, job]));
  const expected = new Set(route.stops.filter(isOpen).map(({ orderId }) => orderId));
  return [...lastJobs.values()].filter(
    ({ order }) => order.holder.id === route.id && !expected.has(order.id),
  );
}

/** A failed stop can succeed after all, for as long as its parcel has not moved on. */
export const canBeDone = ({ stop, order }: Job) =>
  isOpen(stop) || (stop.state === 'failed' && order.status === 'failed');

export const hasPhoto = ({ stop, order }: Job) =>
  order.photos.some(({ stopId, kind }) => stopId === stop.id && kind === 'parcel');

/** The typed address finds a house better than the centre of its village or district. */
export const directionsTo = ({ stop, party }: Visit) =>
  party && party.precision !== 'pin' && party.precision !== 'postcode'
    ? addressOf(party)
    : `${(party ?? stop).lat},${(party ?? stop).lon}`;

/** From the country that the van is in to the other end of its trade: the likely way of a new parcel. */
export function laneFrom(route: WorkedRoute) {
  const doors = jobsOf(route).filter(({ stop }) => stop.side);
  const nearest = doors.filter(({ stop }) => !isOpen(stop)).pop() ?? doors[0];
  if (!nearest) return undefined;
  const { sender, recipient } = nearest.order;
  return nearest.stop.side === 'sender'
    ? { from: sender.country, to: recipient.country }
    : { from: recipient.country, to: sender.country };
}

export function matches({ jobs }: Visit, search: string) {
  const isMatch = matcherFor(search);
  return jobs.some((job) => {
    const party = partyOf(job);
    const text = fold(
      `${labelOf(job)} ${party ? addressOf(party) + party.phone : job.stop.depotName}`,
    );
    return isMatch(text);
  });
}

function jobsOf({ stops, orders }: WorkedRoute): Job[] {
  const byId = new Map(orders.map((order) => [order.id, order]));
  return stops.filter(isByVan).flatMap((stop) => {
    const order = byId.get(stop.orderId);
    return order ? { stop, order } : [];
  });
}
