import type { LiveVan } from '@drumbun/shared/contracts/live';
import { reminderEvening } from '@drumbun/shared/rules/reminder';
import { subMinutes } from 'date-fns/subMinutes';

export const MOST_OF_A_KIND = 100;

// Longer than the five minutes that grey a pin: a village without signal needs no phone call.
const SILENT_AFTER_MIN = 15;
const SETBACK_MATTERS_MIN = 3 * 24 * 60;

export const thresholdsAt = (now: Date, timeZone: string) => ({
  setbacksSince: subMinutes(now, SETBACK_MATTERS_MIN).toISOString(),
  lastEvening: reminderEvening(timeZone, now).at,
});

export const silentOnes = (vans: LiveVan[], now: Date) =>
  vans.flatMap((van) => {
    const { routeId, routeNumber, routeName, driverName, driverPhone } = van;
    const at = silentSince(van, now);
    return at ? { id: routeId, at, routeId, routeNumber, routeName, driverName, driverPhone } : [];
  });

/** When a van that still has stops to make was last heard from, if that is too long ago. */
function silentSince({ fix, startedAt, openStopCount }: LiveVan, now: Date) {
  const heardAt = fix?.at ?? startedAt;
  const isSilent = heardAt !== null && heardAt < subMinutes(now, SILENT_AFTER_MIN).toISOString();
  return isSilent && openStopCount > 0 ? heardAt : null;
}
