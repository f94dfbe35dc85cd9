import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day, as YYYY-MM-DD, that a moment falls on in a time zone. */
export const dayIn = (timeZone: string, moment: Date | string) =>
  format(moment, 'yyyy-MM-dd', { in: tz(timeZone) });

/** The ISO moment at which a zone's clocks show this day and time. */
export const momentAt = (timeZone: string, day: string, time = '00:00') =>
  new Date(+parseISO(`${day}T${time}`, { in: tz(timeZone) })).toISOString();
