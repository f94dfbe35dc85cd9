import { addressOf } from '@drumbun/shared/rules/address';
import { isOpen } from '@drumbun/shared/rules/stops';
import type { SeenStop } from '../../../services/offline/copy';
import { nameOf, partyOf, type Job } from './visits';

export const asSeen = (jobs: Job[]) =>
  [...jobs].sort((a, b) => a.stop.seq - b.stop.seq).map(seenStopOf);

function seenStopOf(job: Job): SeenStop {
  const { stop, order } = job;
  const party = partyOf(job);
  const details = [
    party && [party.name, party.phone, addressOf(party)],
    [order.notes, order.requestedPickup, order.requestedDelivery],
    // A price from a tariff also moves with the driver's own weighing.
    [order.codAmount, order.currency, order.payer, order.tariff ?? order.price],
  ];
  return { id: stop.id, orderId: order.id, name: nameOf(job), details: JSON.stringify(details) };
}

/** What happened to a route, other than by the driver's own hand, since they last looked. */
export function changesSince(seen: SeenStop[], jobs: Job[], driverId: string) {
  const before = new Map(seen.map((stop, place) => [stop.id, { ...stop, place }]));
  const present = new Set(jobs.map(({ stop }) => stop.id));
  const open = asSeen(jobs.filter(({ stop }) => isOpen(stop)));
  const givenUp = new Set(
    jobs
      .filter(({ stop, order }) => stop.state === 'failed' || order.status === 'at_depot')
      .map(({ order }) => order.id),
  );
  const takenAtDoor = new Set(
    jobs
      .filter(({ order }) =>
        order.events.some((each) => each.type === 'created' && each.userId === driverId),
      )
      .map(({ order }) => order.id),
  );
  const places = open.flatMap(({ id }) => before.get(id)?.place ?? []);
  const names = (stops: SeenStop[]) => [...new Set(stops.map(({ name }) => name))];

  return {
    added: names(open.filter(({ id, orderId }) => !before.has(id) && !takenAtDoor.has(orderId))),
    removed: names(seen.filter(({ id, orderId }) => !present.has(id) && !givenUp.has(orderId))),
    edited: names(
      open.filter(({ id, details }) => (before.get(id)?.details ?? details) !== details),
    ),
    reordered: places.some((place, index) => place < (places[index - 1] ?? 0)),
  };
}
