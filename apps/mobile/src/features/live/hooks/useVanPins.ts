import type { LiveVan } from '@drumbun/shared/contracts/live';
import type { Pin } from '../../../components/map/pins';
import { useFormat } from '../../../i18n/useFormat';
import { useFixAge } from './useFixAge';

/** A pin, with its route's id, for each van that has reported a position. */
export function useVanPins(vans: LiveVan[], now: number): Pin[] {
  const format = useFormat();
  const ageOf = useFixAge(now);
  return vans.flatMap((van) => {
    const { fix, routeId, driverName, vanPlate } = van;
    if (!fix) return [];
    const age = ageOf(van);
    return {
      id: routeId,
      lat: fix.lat,
      lon: fix.lon,
      shape: 'van',
      color: age.color,
      label: `${driverName?.split(' ')[0]} · ${format.time(fix.at)}`,
      title: [driverName, vanPlate, age.label].filter(Boolean).join(', '),
    };
  });
}
