import { isHomeCountry } from '@drumbun/shared/rules/countries';
import type { Town } from '../places/town.ts';
import type { LocalitiesNamed } from './mention.ts';
import type { Message, Span } from './message.ts';
import { COMMON_WORDS, GIVEN_NAMES } from './vocabulary.ts';

const LONGEST_LOCALITY = 4;

export interface Word extends Span {
  plain: string;
  isCommon: boolean;
  isCapitalised: boolean;
  isGivenName: boolean;
  /** The word that follows after one space. */
  next?: Word;
  /** The longest known locality whose name starts with this word. */
  locality?: { end: number; namesakes: Town[] };
}

/** The words that no reader has taken, with what is known of each. */
export function wordsLeftIn(message: Message, localitiesNamed: LocalitiesNamed): Word[] {
  const words = message
    .find(/(?<![\p{L}\d])\p{L}+(?:['-]\p{L}+)*(?![\p{L}\d])/gu)
    .map(({ start, end }): Word => {
      const plain = message.plain.slice(start, end);
      return {
        start,
        end,
        plain,
        isCommon: COMMON_WORDS.has(plain) || /^.(?:-|$)|-.$/.test(plain),
        isCapitalised: /^\p{Lu}/u.test(message.typed({ start, end })),
        isGivenName: plain.split('-').every((part) => GIVEN_NAMES.has(part)),
      };
    });
  words.forEach((word, index) => {
    const next = words[index + 1];
    const gap = message.rest.slice(word.end, next?.start);
    // "Tg. Mureș" is one name.
    if (gap === ' ' || (/^\. ?$/.test(gap) && /^(?:tg|rm|sf|st)$/.test(word.plain)))
      word.next = next;
  });
  for (const word of words) {
    word.locality = phraseFrom(word, LONGEST_LOCALITY)
      .filter((last) => !word.isCommon || (last !== word && word.isCapitalised))
      .map(({ end }) => ({
        end,
        namesakes: localitiesNamed(message.plain.slice(word.start, end)).toSorted(
          (a, b) => b.population - a.population,
        ),
      }))
      .findLast(({ namesakes }) => namesakes.length > 0);
  }
  return words;
}

/** The words that run on from one, for as long as they qualify. */
export function phraseFrom(
  word: Word | undefined,
  most: number,
  qualifies: (word: Word) => boolean = () => true,
): Word[] {
  if (!word || most === 0 || !qualifies(word)) return [];
  return [word, ...phraseFrom(word.next, most - 1, qualifies)];
}

/** A locality that is hardly a surname: it has several words, or is a city. */
export const startsTown = ({ locality, end, plain }: Word) =>
  !!locality &&
  (locality.end > end || locality.namesakes.some((town) => isCityCalled(town, plain)));

const isCityCalled = ({ country, population, keys }: Town, plain: string) =>
  isHomeCountry(country) &&
  population > (keys[0] === plain || country === 'RO' ? 75_000 : 1_000_000);
