import { isHomeCountry } from '@drumbun/shared/rules/countries';
import { uniq } from 'es-toolkit';
import { romanianCounty } from '../places/counties.ts';
import { nameKey } from '../places/names.ts';
import type { Mention } from './mention.ts';
import { PLACE_LABEL, PLACE_PREPOSITION, PREPOSITION, type Spot } from './spot.ts';
import { phraseFrom, startsTown, type Word } from './words.ts';

const COUNTY_LABEL = /\b(?:jud|judet|judetul|county)[.:]? ?$/;
const ADDRESS_PARTS: (Mention['kind'] | undefined)[] = ['address', 'postcode', 'county', 'country'];

/** "jud. Suceava", "Marginea, Suceava" or "Marginea SV". */
export function countyAt({ message, word, before, previous }: Spot): Mention | undefined {
  const afterVillage =
    previous?.kind === 'locality' && previous.countries?.includes('RO') !== false;
  const isWord = word.plain.length === 1 || (word.isCommon && !word.isCapitalised);
  if (!COUNTY_LABEL.test(before) && (!afterVillage || isWord)) return;
  for (const { end } of phraseFrom(word, 2).reverse()) {
    const value = romanianCounty(nameKey(message.plain.slice(word.start, end)));
    if (value) return { start: word.start, end, kind: 'county', value, countries: ['RO'] };
  }
}

export function knownLocalityAt({
  message,
  word,
  before,
  previous,
  following,
}: Spot): Mention | undefined {
  if (!word.locality) return;
  const { end, namesakes } = word.locality;
  // "Poiana Micului" is not Poiana.
  const { next } = word;
  const runsOn =
    next && next.end > end && next.isCapitalised && !next.next && next.plain.length > 3;
  if (
    runsOn &&
    !next.isCommon &&
    !next.isGivenName &&
    !next.locality &&
    !romanianCounty(next.plain) &&
    !next.plain.endsWith('shire') &&
    namesakes.some((town) => town.country === 'RO')
  )
    return;

  const countries = uniq(namesakes.map(({ country }) => country));
  const expected =
    PLACE_LABEL.test(before) ||
    ADDRESS_PARTS.includes(previous?.kind) ||
    ADDRESS_PARTS.includes(following(end)?.kind);
  const signs = [
    word.isCapitalised,
    countries.some(isHomeCountry),
    PLACE_PREPOSITION.test(before) || PREPOSITION.test(before),
    !!previous || !!following(end) || (/(?:^|[\n,:] ?)$/.test(before) && !word.next),
  ];
  // Nearly any short word is a village somewhere in Europe.
  if (!expected && signs.filter(Boolean).length < 2) return;
  const span = { start: word.start, end };
  return { ...span, kind: 'locality', value: message.typed(span), namesakes, countries };
}

/** A street without "Str.", known by the house number after it. */
export function bareStreetAt({
  message,
  word,
  before,
  previous,
  following,
}: Spot): Mention | undefined {
  const end = placeWordsEnd(word);
  // Streets and villages share their heroes' names.
  if (!end || (word.locality && !(word.isGivenName && previous?.kind === 'locality'))) return;
  if (
    !(previous && previous.kind !== 'phone' && previous.kind !== 'postcode') &&
    !/adresa:? $/.test(before)
  )
    return;

  const next = following(end);
  const numbered = next?.kind === 'address' && /^n/i.test(next.value) && previous?.kind !== 'name';
  const bareNumber = /^ \d{1,3}[a-z]?\b/.exec(message.rest.slice(end))?.[0] ?? '';
  if (!numbered && !bareNumber) return;
  const span = { start: word.start, end: numbered ? next.end : end + bareNumber.length };
  return { ...span, kind: 'address', value: message.typed(span), unsure: !numbered };
}

/** A village that is not on our map, known only by where it stands. */
export function unknownLocalityAt({
  message,
  word,
  before,
  previous,
  following,
}: Spot): Mention | undefined {
  const end = placeWordsEnd(word);
  if (!end) return;
  const inRomania =
    /\b(?:sat|com)\w*\W*$/.test(before) || /^[ ,(]*jud/.test(message.rest.slice(end));
  const placed =
    inRomania ||
    PLACE_LABEL.test(before) ||
    (word.isCapitalised && PLACE_PREPOSITION.test(before)) ||
    (previous && previous.kind !== 'phone' && (following(end) || word.isCapitalised));
  if (!placed) return;
  const span = { start: word.start, end };
  return {
    ...span,
    kind: 'locality',
    value: message.typed(span),
    countries: inRomania ? ['RO', 'MD'] : undefined,
    unsure: true,
  };
}

/** Where a name such as "Ștefan cel Mare" or "Poiana Micului" ends. */
function placeWordsEnd(word: Word) {
  const belongs = (each: Word) =>
    each === word
      ? !each.isCommon
      : !startsTown(each) &&
        (!each.isCommon || /^(?:de|cel|lui|mare|mica?|noua?)$/.test(each.plain));
  return phraseFrom(word, 3, belongs).findLast(({ plain }) => !/^(?:de|cel|lui)$/.test(plain))?.end;
}
