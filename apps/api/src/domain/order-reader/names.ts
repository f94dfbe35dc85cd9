import type { Mention } from './mention.ts';
import { PLACE_LABEL, PLACE_PREPOSITION, PREPOSITION, type Spot } from './spot.ts';
import { phraseFrom, startsTown, type Word } from './words.ts';

const NAME_LABEL =
  /\b(?:nume(?:le)?|name(?: is)?|numesc|contact|exp(?:editor(?:ul)?)?|dest(?:inatar(?:ul)?)?|sender|recipient|receiver|lui)(?: e| este| is)?[\s.:-]+$/;
const SURNAME = /(?:escu|eanu|anu|aru|oiu|iuc|ciu)$/;
const GREETING = /\b(?:hi|hello|hey|dear|salut|buna|ziua|seara),? $/;

export function nameAt(spot: Spot): Mention | undefined {
  const { message, word, before } = spot;
  const words = firmWordsFrom(word) ?? nameWordsFrom(word);
  const end = words.at(-1)?.end;
  if (!end || PLACE_LABEL.test(before) || PLACE_PREPOSITION.test(before)) return;
  if (words.length === 1 && GREETING.test(before)) return;

  const labelled = NAME_LABEL.test(before);
  const introduced = labelled || PREPOSITION.test(before);
  const hasGivenName = words.some((each) => each.isGivenName);
  const beforePhone = spot.following(end)?.kind === 'phone';
  const inAddress = spot.previous?.kind === 'address' || spot.previous?.kind === 'name';

  if (word.locality && word.locality.end >= end) {
    // Ovidiu and Mihai Viteazu are both people and places.
    if (!word.isGivenName || word.locality.end > end || inAddress || !(introduced || beforePhone))
      return;
  } else if (!hasGivenName) {
    const looksLikeName =
      words.every((each) => each.isCapitalised) || words.some(({ plain }) => SURNAME.test(plain));
    const signs = [labelled, introduced, beforePhone, looksLikeName, words.length > 1].filter(
      Boolean,
    );
    const leadsLine = /(?:^|\n)$/.test(before) && looksLikeName && words.length > 1;
    if (inAddress || (signs.length < 3 && !labelled && !leadsLine)) return;
  }

  const value = message
    .typed({ start: word.start, end })
    .replace(/(?<=^|[ -])\p{Ll}/gu, (first) => first.toUpperCase());
  return {
    start: word.start,
    end,
    kind: 'name',
    value,
    unsure: words.length < 2 || !(hasGivenName || labelled),
  };
}

function firmWordsFrom(word: Word): Word[] | undefined {
  const words = phraseFrom(word, 5, (each) => !each.isCommon);
  const last = words.findIndex(({ plain }) => /^(?:srl|ltd|limited|gmbh|pfa)$/.test(plain));
  return last > 0 ? words.slice(0, last + 1) : undefined;
}

/** As many words as can be one person's name, stopping short of the town that follows it. */
function nameWordsFrom(word: Word): Word[] {
  const isSurname = (each: Word) =>
    each === word.next &&
    !word.locality &&
    each.isCapitalised &&
    /^(?:mare|mic|bun|day|good|price|cash|house)$/.test(each.plain);
  const [first, second, third] = phraseFrom(word, 3, (each) => !each.isCommon || isSurname(each));
  if (!first) return [];
  if (!second || startsTown(second)) return [first];
  // "Luton Ion Pop": the name starts with the next word.
  if (
    first.locality &&
    !first.isGivenName &&
    (second.isGivenName ? third && !third.locality : second.locality)
  )
    return [first];
  if (!first.isGivenName && !first.isCapitalised && second.isCapitalised) return [];
  if (!third) return [first, second];

  const twoGivenNames = first.isGivenName && second.isGivenName;
  if (third.isGivenName || (twoGivenNames && !startsTown(third))) return [first, second, third];
  if (third.locality) return [first, second];
  // An unknown word before "Ion Pop" is no part of the name.
  if (second.isGivenName && !SURNAME.test(first.plain)) return [];
  return third.isCapitalised && !first.isGivenName ? [first, second, third] : [first, second];
}
