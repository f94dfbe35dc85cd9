import type { ReadParty } from '@drumbun/shared/contracts/order-entry';
import { readPoint } from '@drumbun/shared/rules/geo';
import { fold } from '@drumbun/shared/rules/text';
import { intersection, uniq } from 'es-toolkit';
import { nameKey } from '../places/names.ts';
import type { Mention } from './mention.ts';

const TEXT_FIELDS = [
  'name',
  'phone',
  'email',
  'address',
  'locality',
  'county',
  'postcode',
] as const;
/** What says best which country a party is in, best first. */
const COUNTRY_EVIDENCE = ['country', 'postcode', 'county', 'locality', 'address'] as const;

/** One party from all that was said of it, with the fields that are in doubt. */
export function partyFrom(mentions: Mention[]): { party: ReadParty; unsure: string[] } {
  const all = (kind: Mention['kind']) => mentions.filter((mention) => mention.kind === kind);
  const party: ReadParty = { ...readPoint(all('pin')[0]?.value ?? '') };
  const unsure: string[] = [];

  for (const field of TEXT_FIELDS) {
    const best = bestOf(all(field));
    if (!best) continue;
    party[field] = best.value;
    if (best.unsure || all(field).some(({ value }) => !fold(best.value).includes(fold(value))))
      unsure.push(field);
  }

  const countries = COUNTRY_EVIDENCE.map((kind) => bestOf(all(kind))?.countries ?? []).reduce(
    narrow,
  );
  party.country = countries[0];
  if (countries.length > 1) unsure.push('country');

  const namesakes = (bestOf(all('locality'))?.namesakes ?? []).filter(
    ({ country }) => country === party.country,
  );
  const spelledAlike = namesakes.find(({ keys }) => keys[0] === nameKey(party.locality ?? ''));
  party.locality = spelledAlike?.name ?? party.locality;
  if (party.country === 'RO' && !party.county) {
    const counties = uniq(namesakes.map(({ county }) => county));
    if (counties.length > 1) unsure.push('locality');
    else party.county = counties[0] ?? undefined;
  }
  return { party, unsure };
}

/** The first that is certain; but a village named before its commune counts even if unknown. */
const bestOf = (mentions: Mention[]) =>
  mentions.find(({ unsure, countries }) => !unsure || countries) ?? mentions[0];

function narrow(trusted: string[], further: string[]) {
  if (trusted.length === 0) return further;
  const common = intersection(trusted, further);
  return common.length > 0 ? common : trusted;
}
