import type { Side } from '@drumbun/shared/contracts/common';
import type { NewPayment } from '@drumbun/shared/contracts/payments';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';

interface Circumstances extends Pick<NewPayment, 'stopId' | 'paidBy'> {
  collectorId: string;
  /** False for the office, which can take money away from any route. */
  mustDrive: boolean;
  /** The order's stops, newest route first; `driven` by the collector. */
  stops: (Pick<Stop, 'id' | 'routeId' | 'side'> & { driven: boolean })[];
  /** Who pays when neither the payment nor its stop says. */
  likelyPayer: Side;
}

/** Whose cash bag a payment goes into, at which stop, and who paid it. */
export function placeOfPayment({ collectorId, mustDrive, stops, ...said }: Circumstances) {
  const open = stops.filter((stop) => stop.driven || !mustDrive);
  const named = open.find((stop) => stop.id === said.stopId);
  const paidBy = said.paidBy ?? named?.side ?? said.likelyPayer;
  if (!said.stopId && !mustDrive) return { paidBy, driverId: null, routeId: null, stopId: null };

  const latest = open.filter((stop) => stop.routeId === open[0]?.routeId);
  const stop = said.stopId ? named : (latest.find(({ side }) => side === paidBy) ?? latest[0]);
  if (!stop) throw new AppError('NOT_FOUND');
  return {
    paidBy,
    driverId: stop.driven ? collectorId : null,
    routeId: stop.routeId,
    stopId: stop.id,
  };
}
