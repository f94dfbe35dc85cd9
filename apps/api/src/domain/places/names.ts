import { deburr, uniq } from 'es-toolkit';
import { wordsOf } from '../words.ts';

const SPELLED_OUT = new Map([
  ['tg', 'targu'],
  ['rm', 'ramnicu'],
  ['sf', 'sfantu'],
  ['saint', 'st'],
]);

export const nameWordsIn = (text: string) =>
  wordsOf(deburr(text).replace(/['’]/g, '')).map((word) => SPELLED_OUT.get(word) ?? word);

/** What the spellings of a name have in common: "Tg. Mureș" and "targu-mures" give one key. */
export const nameKey = (name: string) => nameWordsIn(name).join(' ');

/** GeoNames mixes cedillas with commas below, and the î of before 1993 with today's â. */
const inTodaysRomanian = (name: string) =>
  name
    .normalize('NFD')
    .replaceAll('\u0327', '\u0326')
    .normalize()
    .replace(/(?<=\p{L})î(?=\p{L})/gu, 'â');

const LATIN_NAME = /^\p{Lu}(?=.*\p{Ll})[\p{Script=Latin} '’.-]{2,}$/u;
/** Smaller places' other names are mostly historical, and clash with real villages. */
const KNOWN_ABROAD_FROM = 20_000;

interface Named {
  name: string;
  country: string;
  population: number;
}

/** A GeoNames place's name as we show it, and the keys that find it. */
export function spellingsOf({ name, country, population }: Named, otherNames: string[] = []) {
  const shown = country === 'RO' || country === 'MD' ? inTodaysRomanian(name) : name;
  const own = shown === 'Bucharest' ? 'București' : shown;
  const others = otherNames.filter(
    (other) => population >= KNOWN_ABROAD_FROM && LATIN_NAME.test(other),
  );
  return { name: own, keys: uniq([own, own.replaceAll('â', 'î'), ...others].map(nameKey)) };
}
