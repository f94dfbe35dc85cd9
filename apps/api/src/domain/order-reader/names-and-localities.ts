import { bareStreetAt, countyAt, knownLocalityAt, unknownLocalityAt } from './localities.ts';
import { MENTIONS_READ, type LocalitiesNamed, type Mention } from './mention.ts';
import type { Message } from './message.ts';
import { nameAt } from './names.ts';
import type { Spot } from './spot.ts';
import { wordsLeftIn } from './words.ts';

/** Tells people from places among the words that are left: many a surname is also a village. */
export function takeNamesAndLocalities(
  message: Message,
  known: Mention[],
  localitiesNamed: LocalitiesNamed,
): Mention[] {
  const mentions = [...known];
  const adjoins = (end: number, start: number) =>
    end <= start && start - end < 4 && /^[ ,(-]*$/.test(message.plain.slice(end, start));

  for (const word of wordsLeftIn(message, localitiesNamed)) {
    if (mentions.length - known.length === MENTIONS_READ) break;
    if (!message.rest.startsWith(word.plain, word.start)) continue;
    const spot: Spot = {
      message,
      word,
      before: message.rest.slice(Math.max(0, word.start - 30), word.start),
      previous: mentions.find(({ end }) => adjoins(end, word.start)),
      following: (end) => known.find(({ start }) => adjoins(end, start)),
    };
    const mention =
      countyAt(spot) ??
      bareStreetAt(spot) ??
      nameAt(spot) ??
      knownLocalityAt(spot) ??
      unknownLocalityAt(spot);
    if (mention) mentions.push(message.claim(mention));
  }
  return mentions.slice(known.length);
}
