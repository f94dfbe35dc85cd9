import { daysBetween, plusDays } from '@drumbun/shared/rules/calendar';
import { attempt } from 'es-toolkit';
import { dateIn } from '../typed/dates.ts';
import { pattern, type Message, type Span } from './message.ts';

/** Further off, it is more likely a date gone by, or one with its month first. */
const DAYS_AHEAD = 90;

const FROM_TODAY = ['azi|astazi|today', 'maine|tomorrow', 'poimaine|day after tomorrow'];
const WEEKDAYS = [
  'duminica|sunday',
  'luni|monday',
  'marti|tuesday',
  'miercuri|wednesday',
  'joi|thursday',
  'vineri|friday',
  'sambata|saturday',
];
const anyOf = (names: string[]) => names.join('|').replaceAll(' ', '\\s');
const indexIn = (names: string[], word: string) =>
  names.findIndex((each) => each.split('|').includes(word));

const MONTH = pattern`(?:ian|febr?)(?:uarie)? | (?:jan|febr?)(?:uary)? | mar(?:tie|ch)? | apr(?:il|ilie)? | ma[iy] | iun(?:ie)? | june?
  | iul(?:ie)? | july? | aug(?:ust)? | (?:sept?|dec|nov|noi)(?:embrie|ember)? | oct(?:ombrie|ober)?`;
const ORDINAL = /\d{1,2}(?:st|nd|rd|th)?/;
// Without a year, "12/3" is as often a flat, "10.05" a time and "1 Mai" a street.
const INTRODUCED = pattern`(?<=\b(?:(?<!\bde\s)pe|on|by|before|pana(?:\sla|\sin)?|tarziu|inainte\sde|data(?:\sde)?:?
  | (?:ridicare|livrare|pick-?up|collection|delivery)(?:\sdate)?:? | ${anyOf(WEEKDAYS)},?)\s(?:the\s)?)`;
const DATE = pattern`(?<![\d./-])\d{1,2}[./-]\d{1,2}[./-](?:20)?\d\d | \b20\d\d-\d\d-\d\d
  | ${INTRODUCED}(?:\d{1,2}/\d{1,2}(?!\s[a-z]+\s(?:road|rd|street|st|walk|lane|place)\b)
    | (?<=\b(?:pe|on|de|${anyOf(WEEKDAYS)},?)\s)\d{1,2}\.\d\d
    | (?:${ORDINAL}\s(?:of\s)?${MONTH} | ${MONTH}\s${ORDINAL})(?:,?\s20\d\d|(?!,?\s(?:nr|no)\b|\s\d{1,4}(?:$|[,\n]))))`;
/** "2 luni" is two months, Sâmbăta a village and Friday a street. */
const DAY_NAME = pattern`(?<!(?:\d|\b(?:de|din|sat|satul|com|comuna|str|doua|trei|sase|cateva)\.?|(?<!pana\s)\b(?:la|in))\s)
  \b${anyOf([...FROM_TODAY, ...WEEKDAYS])}(?!\s(?:de\s(?:sus|jos)|street|st|road|rd|lane|hill|bridge)\b)`;
const DAY = pattern`(?:(?:\b${anyOf(WEEKDAYS)},?\s(?:the\s)?)?(?<date>${DATE}) | (?<name>${DAY_NAME}))
  (?![a-z\d@]|[./-]\d|\s?(?:k[gi]|lei|lir|eur|ron|[£€]))`;

/** The coming days that a message names. One that could be either of two days is left out. */
export function daysIn(message: Message, today: string): (Span & { day: string })[] {
  // "Tomorrow" in an older chat is another day, and its headers may put the month first.
  const isFromToday = message.datesWritten.every((date) => dayOfDate(date, today) === today);
  return message.find(DAY).flatMap(({ groups: { date, name = '' }, ...span }) => {
    const day = date ? dayOfDate(date, today) : isFromToday && dayOfName(name, today);
    return day ? { ...span, day } : [];
  });
}

function dayOfDate(date: string, today: string) {
  const year = Number(today.slice(0, 4));
  return [date, `${date} ${year}`, `${date} ${year + 1}`]
    .map((text) => attempt(() => dateIn(text).day)[1])
    .find((day) => day && day >= today && daysBetween(today, day) <= DAYS_AHEAD);
}

function dayOfName(name: string, today: string) {
  const fromToday = indexIn(FROM_TODAY, name);
  if (fromToday >= 0) return plusDays(today, fromToday);
  // "Friday", said on a Friday, is today or in a week.
  const ahead = (indexIn(WEEKDAYS, name) - new Date(today).getUTCDay() + 7) % 7;
  return ahead > 0 ? plusDays(today, ahead) : undefined;
}
