import type { Address } from '@drumbun/shared/contracts/places';
import { nameKey, nameWordsIn } from './names.ts';

/** Words that may name a place. `numbered` ones stand by a house number, so may be a street. */
export interface Phrase {
  role: 'village' | 'town' | 'commune' | 'county' | 'plain' | 'numbered';
  words: string[];
}

export interface ReadAddress {
  country: string | null;
  /** As `postcodeKey` gives it. */
  postcode: string | null;
  /** The locality field as one name, and then in phrases. */
  localityKey: string;
  locality: Phrase[];
  /** From the address line and the county field. */
  others: Phrase[];
}

const setOf = (words: string) => new Set(words.split(' '));
const marking = <Role>(role: Role, words: string) =>
  words.split(' ').map((word) => [word, role] as const);

/** Words that say what the words after them are. */
const MARKERS = new Map<string, Phrase['role'] | 'street'>([
  ...marking('village' as const, 'sat satul'),
  ...marking('town' as const, 'oras orasul ors mun municipiul loc localitatea'),
  ...marking('commune' as const, 'com comuna'),
  ...marking('county' as const, 'jud judet judetul raion raionul county'),
  ...marking(
    'street' as const,
    'str strada stradela calea bd bdul dul blvd bulevardul sos soseaua aleea piata splaiul intrarea ' +
      'drumul ulita prelungirea fundatura cartier cartierul via viale corso piazza rue calle avenida',
  ),
]);
const BEFORE_NUMBER = setOf('nr no numar numarul');
const MONTHS = setOf(
  'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
);
const BEFORE_LABEL = setOf('parter interfon bl bloc sc scara et etaj ap apt apartament flat unit');
const AFTER_STREET = setOf(
  'road rd street st lane ln avenue ave close drive way court crescent place square terrace grove ' +
    'gardens strasse straat weg platz',
);

const UK_POSTCODE = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[ABD-HJLNP-UW-Z]{2}\b/i;
const UK_DISTRICT_AT_END = /(?<!\b(?:flat|unit|apt|room|block) )\b[A-Z]{1,2}\d[A-Z\d]?$/i;
// Four digits could be a house number, unless they follow one or a comma and lead a town's name.
const NUMERIC_POSTCODE = /\b\d{5,6}\b|(?<=[,\d] )\d{4}(?: ?[A-Z]{2})?(?= \p{L})/u;

export const isFullUkPostcode = (key: string) => UK_POSTCODE.test(key);

/** Without spaces, a country prefix (MD-2000) or the letters of a Dutch code. */
export const postcodeKey = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/^[A-Z]{1,2}-(?=\d{4})|[^A-Z\d]/g, '')
    .replace(/^(\d{4})[A-Z]{2}$/, '$1');

/** The wider area of a British or Irish postcode: LU1 for LU1 2BQ. Other codes are their own. */
export function districtOf(country: string, key: string) {
  if (country === 'IE') return key.slice(0, 3);
  return isFullUkPostcode(key) ? key.slice(0, -3) : key;
}

/** Picks the postcode and the possible place names out of an address, leaving its street behind. */
export function readAddress(typed: Address): ReadAddress {
  const texts = [typed.locality ?? '', typed.address ?? ''];
  const written = postcodeIn(texts, typed.country);
  const postcode = postcodeKey(typed.postcode || written || '') || null;
  const [locality = [], line = []] = texts.map((text) =>
    phrasesOf(written ? text.replace(written, ',') : text),
  );
  const county = nameWordsIn(typed.county ?? '').filter((word) => !MARKERS.has(word));
  return {
    country: typed.country ?? countryOfPostcode(postcode ?? ''),
    postcode,
    localityKey: nameKey(typed.locality ?? ''),
    locality,
    others: county.length > 0 ? [{ role: 'county', words: county }, ...line] : line,
  };
}

function postcodeIn(texts: string[], country?: string | null) {
  const forms = country === 'GB' ? [UK_POSTCODE, UK_DISTRICT_AT_END] : [NUMERIC_POSTCODE];
  return (country ? forms : [UK_POSTCODE, ...forms])
    .flatMap((form) => texts.map((text) => form.exec(text)?.[0]))
    .find(Boolean);
}

function countryOfPostcode(key: string) {
  if (isFullUkPostcode(key)) return 'GB';
  return /^\d{6}$/.test(key) ? 'RO' : null;
}

const phrasesOf = (text: string) =>
  text
    .replace(/\bsect(?:or|orul|\.)? ?[1-6]\b/i, ',București,')
    .split(/[,;()\n]| - /)
    .flatMap((part) => phrasesOfPart(nameWordsIn(part)));

function phrasesOfPart(words: string[]): Phrase[] {
  const runs: { role: Phrase['role'] | 'street'; words: string[] }[] = [];
  const begin = (role: Phrase['role'] | 'street') => {
    const next = { role, words: [] as string[] };
    runs.push(next);
    return next;
  };
  let run = begin('plain');
  for (const [index, word] of words.entries()) {
    const marked = MARKERS.get(word);
    const isLabel = BEFORE_LABEL.has(word) || BEFORE_LABEL.has(words[index - 1] ?? '');
    // At the very end, a marker belongs to the name: Abrud-Sat.
    if (marked && index < words.length - 1) run = begin(marked);
    // Streets are named after dates: Str. 1 Mai.
    else if (run.role === 'street' && MONTHS.has(words[index + 1] ?? '')) run.words.push(word);
    else if (isLabel) run = begin('plain');
    else if (/\d/.test(word) || BEFORE_NUMBER.has(word)) {
      if (run.role === 'plain') run.role = 'numbered';
      run = begin(runs.every((earlier) => earlier.words.length === 0) ? 'numbered' : 'plain');
    } else run.words.push(word);
  }
  return runs.filter((each): each is Phrase => each.role !== 'street' && each.words.length > 0);
}

/** What follows a street that ends in its kind: "luton" in "oak rd luton". Null if there is none. */
export function afterStreet(words: string[]): string[] | null {
  const end = words.findIndex((word, index) => index > 0 && AFTER_STREET.has(word));
  return end < 0 ? null : words.slice(end + 1);
}
