import { readPoint } from '@drumbun/shared/rules/geo';
import { toE164 } from '@drumbun/shared/rules/phone';
import type { Mention } from './mention.ts';
import { pattern, type Message, type Span } from './message.ts';

const EMAIL = /\b[\w.+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+/g;
const LINK_OR_COORDINATES = /https?:\/\/\S+|\b\d{2}\.\d{4,}, ?-?\d{1,2}\.\d{4,}/g;
const OTHER_NUMBERS = pattern`
  \b[a-z]{2}\d{2}\s?[a-z]{4}(?:\s?(?=[a-z]{0,3}\d|ronc)[a-z\d]{4}){3,5}(?:\s?\d{2})?\b
  | (?<!\d[./-]?)\d{1,2}[./-]\d{1,2}[./-](?:20)?\d{2}(?![./-]?\d)
  | \b\d{1,2}:\d{2}\b | \b\d{1,2}(?:am|\s?pm)\b | \bora\s\d{1,2}\b
  | \b\d{2,3}\s?x\s?\d{2,3}\s?x\s?\d{2,3}(?:\s?cm)?
  | \b(?:awb|cnp|ref|cont|account)\W{1,3}[a-z]*\d+`;
const RUN_OF_DIGITS = /\(?\+? ?\d(?:[ .()/-]{0,3}\d){8,}/g;
const PHONE_START = /^(?:\+|0|4[04]|7)/;
/** Far more than one order has. Checking a number is the reader's slowest step. */
const PHONES_TRIED = 100;
const UNIT = /^ ?(?:de )?(?:k[gi]|colet|pachet|cuti|box|parcel|bag|lei|ron\b|lir|eur|€|x)/;

export function takeLinksAndEmails(message: Message): Mention[] {
  const pins = message
    .take(LINK_OR_COORDINATES)
    .map((span): Mention => ({ ...span, kind: 'pin', value: message.typed(span) }))
    .filter(({ value }) => readPoint(value));
  const emails = message
    .take(EMAIL)
    .map((span): Mention => ({ ...span, kind: 'email', value: message.typed(span).toLowerCase() }));
  return [...pins, ...emails];
}

export function takePhones(message: Message): Mention[] {
  // Dates, times and account numbers go first, since their digits can add up to a phone number.
  message.take(OTHER_NUMBERS);
  const startsLikePhone = (start: number) => PHONE_START.test(message.rest.slice(start, start + 2));
  const candidates = message
    .find(RUN_OF_DIGITS)
    .flatMap((run) => stretchesIn(message, run))
    .filter(({ start }) => startsLikePhone(start))
    .slice(0, PHONES_TRIED);

  return candidates.flatMap(({ start, ends }) => {
    // The number before may have taken these digits.
    if (!startsLikePhone(start)) return [];
    const readings = ends.flatMap((end): Mention[] => {
      const typed = message.typed({ start, end });
      const value = /^(?:\D*\d){9,15}$/.test(typed) && toE164(typed);
      return value ? [{ start, end, kind: 'phone', value }] : [];
    });
    // Romanian and British numbers have one length; German or Italian ones have several.
    const best = /^\+4[04]/.test(readings[0]?.value ?? '')
      ? readings.find(({ value }) => /^\+(?:40\d{9}|44\d{10})$/.test(value))
      : (readings.findLast(({ end }) => !UNIT.test(message.plain.slice(end))) ?? readings[0]);
    return best ? message.claim(best) : [];
  });
}

/** A run of digits may hold two numbers, or run on into a house number or a weight. */
function stretchesIn(message: Message, run: Span) {
  const groups = [...message.typed(run).matchAll(/(?:\+ ?)?\d+/g)];
  const ends = groups.map(({ index, 0: digits }) => run.start + index + digits.length);
  return groups.map(({ index }, first) => ({
    start: run.start + index,
    ends: ends.slice(first, first + 7),
  }));
}
