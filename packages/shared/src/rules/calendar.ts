import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day, as YYYY-MM-DD, that a moment falls on in a time zone. */
export function dayIn(timeZone: string, moment: Date | string) {
  const date = new Date(moment);
  return new Date(+date + tzOffset(timeZone, date) * 60_000).toISOString().slice(0, 10);
}

/** The ISO moment at which a zone's clocks show this day and time. */
export const momentAt = (timeZone: string, day: string, time = '00:00') =>
  new Date(+parseISO(`${day}T${time}`, { in: tz(timeZone) })).toISOString();

const DAY_MS = 86_400_000;

export const plusDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The moments that inclusive days cover in a zone: from `start`, up to but without `end`. */
export const spanOf = (timeZone: string, { from, to }: { from: string; to: string }) => ({
  start: momentAt(timeZone, from),
  end: momentAt(timeZone, plusDays(to, 1)),
});
export type Span = ReturnType<typeof spanOf>;
