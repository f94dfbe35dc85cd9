import type { Mention } from './mention.ts';
import type { Message } from './message.ts';
import { RELATIVES } from './vocabulary.ts';
import type { Word } from './words.ts';

/** A word and what stands around it. */
export interface Spot {
  message: Message;
  word: Word;
  before: string;
  /** What was read just before the word, and just after a position, on the same line. */
  previous: Mention | undefined;
  following(end: number): Mention | undefined;
}

// What may stand just before a word.
export const PLACE_LABEL =
  /\b(?:sat|satul|com|comuna|loc|localitatea?|oras|orasul|mun|municipiul|town|city|village(?: of)?)[.:]? ?$/;
export const PLACE_PREPOSITION = /\b(?:din|in|spre|langa|near|at|adresa|address):? $/;
export const PREPOSITION = new RegExp(
  `(?:\\b(?:la|pt|ptr|pentru|catre|from|to|for|sunt|primeste|trimite|${[...RELATIVES].join('|')})(?: me[au])?|>)[\\s.:,]*$`,
);
