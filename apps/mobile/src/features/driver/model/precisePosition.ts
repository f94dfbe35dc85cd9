import { AppError } from '@drumbun/shared/errors/app-error';
import type { Locator } from '../../../services/device';

/** Any vaguer, and a pin could be on a neighbour's door. */
const PIN_ACCURACY_METRES = 50;

export async function precisePosition(locator: Locator, options: { ask: boolean }) {
  const here = await locator
    .isAllowed(options)
    .then((allowed) => (allowed ? locator.here() : null))
    .catch(() => null);
  if (!here) throw new AppError('LOCATION_UNAVAILABLE');
  if (here.accuracyMetres > PIN_ACCURACY_METRES)
    throw new AppError('LOCATION_IMPRECISE', { metres: Math.round(here.accuracyMetres) });
  return { lat: here.lat, lon: here.lon };
}
