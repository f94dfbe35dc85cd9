import { day as calendarDay } from '@drumbun/shared/contracts/common';
import { AppError } from '@drumbun/shared/errors/app-error';
import { plusDays } from '@drumbun/shared/rules/calendar';
import { fold } from '@drumbun/shared/rules/text';

export interface TypedDate {
  day: string;
  time?: string;
}

const MONTHS = [
  'ian|jan',
  'feb',
  'mar',
  'apr',
  'mai|may',
  'iun|jun',
  'iul|jul',
  'aug',
  'sep',
  'oct',
  'noi|nov',
  'dec',
].map((starts) => new RegExp(`(?<![a-z])(?!marti\\b)(${starts})`));
const TIME = /[ t,]+(\d{1,2}):(\d\d)(?::[\d.]+)? ?(am|pm)?$/;
const EXCEL_EPOCH = '1899-12-30';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Such as 1/25/2027, which casts doubt on 1/2/2027 in the same column. */
export const putsMonthFirst = (text: string) =>
  /^(0?[1-9]|1[0-2])[./-](1[3-9]|2\d|3[01])[./-]/.test(text);

export function dateIn(text: string, inDoubt = false): TypedDate {
  const [clock = '', hours, minutes, half] = TIME.exec(fold(text)) ?? [];
  const day = dayIn(fold(text).replace(clock, ''), inDoubt);
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  if (!calendarDay.safeParse(day).success || hour > 23 || Number(minutes) > 59)
    throw new AppError('BAD_DATE');

  const time = clock && `${twoDigits(hour)}:${minutes}`;
  return time && time !== '00:00' ? { day, time } : { day };
}

function dayIn(text: string, inDoubt: boolean): string {
  if (/^\d{5}$/.test(text)) return plusDays(EXCEL_EPOCH, Number(text));

  const numbers = (text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3').match(/\d+/g) ?? []).map(
    Number,
  );
  const yearFirst = /^\d{4}/.test(text);
  const namedMonth = MONTHS.findIndex((name) => name.test(text)) + 1;
  if (namedMonth) numbers.splice(1, 0, namedMonth);
  else if (inDoubt && !yearFirst) throw new AppError('DATE_MONTH_FIRST');

  const [year = 0, month = 0, day = 0] = yearFirst ? numbers : numbers.reverse();
  return numbers.length === 3
    ? `${year < 100 ? 2000 + year : year}-${twoDigits(month)}-${twoDigits(day)}`
    : '';
}
