import type { Order, Party } from '@drumbun/shared/contracts/order';
import { readPieceCode } from '@drumbun/shared/rules/piece-code';
import { uniq } from 'es-toolkit';
import { wordsOf } from '../words.ts';

type Person = Pick<Party, 'name' | 'phone'>;

/** An order matches if, for every word, one of its terms starts with one of the word's spellings. */
export type Search = string[][];

const HOME_CALLING_CODES = ['+40', '+44'];
const MAX_WORDS = 5;

const digitsOf = (text: string) => text.replace(/\D/g, '');
/** Turns "ends with" into "starts with", which an index can answer. */
const backwards = (digits: string) => `<${[...digits].reverse().join('')}`;

const termsOfPerson = ({ name, phone }: Person) => [
  ...wordsOf(name),
  phone,
  backwards(digitsOf(phone)),
];

export const termsOf = (order: Pick<Order, 'awb'> & Record<'sender' | 'recipient', Person>) =>
  uniq([
    wordsOf(order.awb).join(''),
    backwards(digitsOf(order.awb)),
    ...termsOfPerson(order.sender),
    ...termsOfPerson(order.recipient),
  ]);

export function searchFor(typed: string): Search {
  // With spaces it could as well be a name and a phone number.
  const scanned = typed.includes(' ') ? null : readPieceCode(typed);
  const words = wordsOf(scanned?.awb ?? typed);
  const joined = words.join('');
  if (/^\d+$/.test(joined)) return [spellingsOfNumber(typed)];
  // Digits beside letters: a spaced-out waybill, or a name with a part of its phone number.
  const waybill = /\d$/.test(joined) ? [joined] : [];
  return words
    .slice(0, MAX_WORDS)
    .map((word) =>
      uniq([word, ...(/^\d+$/.test(word) ? spellingsOfNumber(word) : []), ...waybill]),
    );
}

function spellingsOfNumber(typed: string): string[] {
  const digits = digitsOf(typed);
  const significant = digits.replace(/^0{1,2}/, '');
  const international = `+${significant.replace(/^(4[04])0/, '$1')}`;
  if (typed.includes('+')) return [international];
  const national = HOME_CALLING_CODES.map((code) => code + significant);
  if (digits.startsWith('00')) return [backwards(digits), international];
  if (!digits.startsWith('0')) return [backwards(digits), international, ...national];
  // A whole national number of any country ends like its international form, less the 0.
  return [backwards(digits.length > 9 ? significant : digits), ...national];
}

export function matchesPerson(search: Search, person: Person): boolean {
  const terms = termsOfPerson(person);
  return search.every((spellings) =>
    spellings.some((start) => terms.some((term) => term.startsWith(start))),
  );
}
