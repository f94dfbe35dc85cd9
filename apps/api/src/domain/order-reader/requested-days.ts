import type { Side } from '@drumbun/shared/contracts/common';
import type { RequestedWindow } from '@drumbun/shared/contracts/order';
import { momentAt, plusDays } from '@drumbun/shared/rules/calendar';
import { isEqual } from 'es-toolkit';
import { daysIn } from './days.ts';
import { pattern, type Message } from './message.ts';

export interface RequestedDay {
  day: string;
  /** Any earlier day will do too. */
  isDeadline: boolean;
}

const CALL = pattern`\b(?:(?<sender>ridic\w+ | prelua\w+ | lua(?:t|ti)? | veni(?:ti)? | collect\w* | pick(?:ed)?(?:\s\w+)?[\s-]?up | take)
  | (?<recipient>livr\w+ | ajung\w+ | primeasca | deliver\w* | arriv\w+ | (?:be|get)\sthere | drop(?:[\s-]?off)?))\b`;
const BY = /\b(?:pana|by|(?:cel|mai) tarziu|no later than)(?: (?:la|in|pe|the|data de))* $/;
const BEFORE = /\b(?:before|inainte de)(?: (?:the|data de))? $/;
/** The day is ruled out, gone by, one of several, in another week, or when something else happens. */
const HEDGED = pattern`\b(?:nu | not | \w+n'?t | cannot | fara | except\w* | plecat\w* | concediu | away | holiday | sau | or | intre | between
  | dupa(?![\s-](?:amiaza|masa)) | after | incepand | viitoare | cealalta | saptamana | next | week | trecuta | last | platesc | platit | pay | paid)\b`;

/** The day asked for at each door. Where two different days are asked for, neither is read. */
export function takeRequestedDays(message: Message, today: string) {
  const requests = daysIn(message, today).flatMap(({ day, ...span }) => {
    const { before, after } = message.around(span);
    if (`${before} ${after}`.search(HEDGED) >= 0) return [];
    const lastDay = BEFORE.test(before) ? plusDays(day, -1) : day;
    const isDeadline = lastDay !== day || BY.test(before);
    const side = callsIn(before).at(-1) ?? callsIn(after)[0] ?? (isDeadline && 'recipient');
    if (!side || lastDay < today) return [];
    message.claim(span);
    return { side, asked: { day: lastDay, isDeadline } };
  });

  const at = (door: Side): RequestedDay | undefined => {
    const [first, ...others] = requests.filter(({ side }) => side === door);
    return others.every((other) => isEqual(other, first)) ? first?.asked : undefined;
  };
  return { sender: at('sender'), recipient: at('recipient') };
}

const callsIn = (words: string) =>
  [...words.matchAll(CALL)].map(({ groups }): Side => (groups?.sender ? 'sender' : 'recipient'));

export const windowOf = ({ day, isDeadline }: RequestedDay, zone: string): RequestedWindow => ({
  from: isDeadline ? null : momentAt(zone, day),
  to: momentAt(zone, day, '23:59'),
});
