import type { Side } from '@drumbun/shared/contracts/common';
import { hasValidPostcode } from '@drumbun/shared/contracts/order';
import { placesApi } from '@drumbun/shared/contracts/places';
import { useWatch } from 'react-hook-form';
import { useSettled } from '../../../hooks/useSettled';
import { useRead } from '../../../store/queries';
import type { OrderForm } from '../model/values';

/** Where the server finds a party's address, as it is typed. */
export function useLocated(form: OrderForm, side: Side) {
  const { address, locality, county, postcode, country, lat, lon } = useWatch({
    control: form.control,
    name: side,
  });
  const typed = { address, locality, county, postcode: postcode?.trim(), country };
  const body = JSON.parse(useSettled(JSON.stringify(typed))) as typeof typed;
  const worthAsking = !!(body.address || body.locality || body.postcode) && hasValidPostcode(body);
  const { latest, error } = useRead(placesApi.locate, worthAsking ? { body } : null);
  const found = worthAsking && !error ? latest : undefined;
  const isPinned = lat != null && lon != null && !Number.isNaN(lat);

  return {
    country,
    timeZone: found?.place?.timeZone,
    place: isPinned ? ({ town: null, precision: 'pin', lat, lon } as const) : found?.place,
    candidates: found?.candidates ?? [],
    notFound: found?.place === null && !!(body.locality || body.postcode),
  };
}
