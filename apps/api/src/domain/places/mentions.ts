import { afterStreet, type Phrase } from './address-reader.ts';
import { romanianCounty } from './counties.ts';
import { countryNamed } from './countries.ts';
import type { Town } from './town.ts';

/** The names of one country, or of several. */
export interface Names {
  townsNamed(key: string): Town[];
  isCounty(key: string): boolean;
}

/** One name in an address, with the towns that bear it: none if we do not know it. */
export interface Mention {
  role: Phrase['role'];
  key: string;
  towns: Town[];
}

const LONGEST_NAME_WORDS = 7;

export function mentionsIn({ role, words }: Phrase, names: Names): Mention[] {
  const whole = words.join(' ');
  if (words.length === 0) return [];
  if (role === 'county' && romanianCounty(whole)) return [{ role, key: whole, towns: [] }];

  const rest = afterStreet(words);
  const isStreet = rest && (role === 'numbered' || names.townsNamed(whole).length === 0);
  if (isStreet) return mentionsIn({ role: 'plain', words: rest }, names);

  return (splitIntoNames(words, names) ?? [whole])
    .filter((key) => !countryNamed(key))
    .map((key, index) => {
      const towns = names.townsNamed(key);
      if (towns.length === 0 && names.isCounty(key)) return { role: 'county', key, towns };
      return { role: index === 0 || role === 'numbered' ? role : 'plain', key, towns };
    });
}

/** "bosanci suceava romania" as three names. Every word must be in one, or a part would pass for the whole. */
function splitIntoNames(words: string[], names: Names): string[] | null {
  if (words.length === 0) return [];
  for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length--) {
    const key = words.slice(0, length).join(' ');
    if (names.townsNamed(key).length > 0 || names.isCounty(key) || countryNamed(key)) {
      const rest = splitIntoNames(words.slice(length), names);
      return rest && [key, ...rest];
    }
  }
  return null;
}
