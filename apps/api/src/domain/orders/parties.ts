import type { Point } from '@drumbun/shared/contracts/common';
import type { Party, PartyFields } from '@drumbun/shared/contracts/order';
import type { Place } from '@drumbun/shared/contracts/places';
import { pointOf } from '@drumbun/shared/rules/geo';

const ADDRESS_FIELDS = ['address', 'locality', 'county', 'postcode', 'country'] as const;

/** What was typed, untouched, beside the place that it was found to be. */
export const partyAt = (typed: PartyFields, place: Place | null): Party => ({
  name: typed.name,
  phone: typed.phone,
  email: typed.email,
  address: typed.address,
  locality: typed.locality,
  county: typed.county,
  postcode: typed.postcode,
  country: typed.country,
  lat: place?.lat ?? null,
  lon: place?.lon ?? null,
  precision: place?.precision ?? null,
  town: place?.town ?? null,
  timeZone: place?.timeZone ?? null,
});

/** A party after an edit, and what is to become of its place. */
export function editParty(
  stored: Party,
  changes: Partial<PartyFields>,
): { party: Party; place: Point | 'keep' | 'look up' | 'unpin' } {
  const { lat, lon, language, whatsappUpdates, ...typed } = changes;
  // The old postcode must not outlive a whole new address, which it would drag to the old place.
  const cleared =
    typed.address && typed.country ? { locality: null, county: null, postcode: null } : {};
  const party = { ...stored, ...cleared, ...typed };

  const pin = pointOf(changes);
  const wasPinned = stored.precision === 'pin';
  // Coordinates that we gave out and got back are no new pin.
  if (pin && (pin.lat !== stored.lat || pin.lon !== stored.lon)) return { party, place: pin };
  if (pin && wasPinned) return { party, place: 'keep' };

  const moved = ADDRESS_FIELDS.some((field) => party[field] !== stored[field]);
  if (moved || !stored.precision) return { party, place: 'look up' };
  return { party, place: wasPinned && lat === null ? 'unpin' : 'keep' };
}
