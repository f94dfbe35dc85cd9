import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { ro } from 'date-fns/locale/ro';
import type { Currency, Language } from '../contracts/common.ts';

const numbersIn = (tag: string) => ({
  cents: new Intl.NumberFormat(tag, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  exact: new Intl.NumberFormat(tag),
  plain: new Intl.NumberFormat(tag, { maximumFractionDigits: 1 }),
});
const CONVENTIONS = {
  en: { locale: enGB, ...numbersIn('en-GB') },
  ro: { locale: ro, ...numbersIn('ro-RO') },
};

/** How figures and times read on screens, pages, reports and messages. */
export function formatsFor(language: Language, timeZone: string) {
  const { locale, cents, exact, plain } = CONVENTIONS[language];
  const pattern =
    (shape: string) =>
    (moment: Date | string, zone = timeZone) =>
      format(moment, shape, { locale, in: tz(zone) });
  const date = pattern('d MMM yyyy');

  return {
    timeZone,
    number: (value: number) => plain.format(value),
    money: (amount: number, currency: Currency) =>
      `${(Number.isInteger(amount) ? plain : cents).format(amount)}\u00a0${currency}`,
    /** For a column of figures, whose heading names the currency. */
    amount: (amount: number) => cents.format(amount),
    percent: (share: number) => `${Math.round(share * 100)}%`,
    /** An agreed percentage, from 0 to 100, which is never rounded. */
    rate: (pct: number) => `${exact.format(pct)}%`,
    km: (km: number) => `${plain.format(km >= 100 ? Math.round(km) : km)}\u00a0km`,
    kg: (kg: number) => `${plain.format(kg)}\u00a0kg`,
    duration,
    time: pattern('HH:mm'),
    date,
    weekday: pattern('EEE d MMM'),
    dateTime: pattern('EEE d MMM, HH:mm'),
    fullDateTime: pattern('d MMM yyyy, HH:mm'),
    /** A YYYY-MM-DD day, which belongs to no zone. */
    day: (day: string) => date(`${day}T00:00:00Z`, 'UTC'),
    ago: (moment: Date | string, now: Date | number) =>
      formatDistanceStrict(moment, now, { locale, addSuffix: true }),
  };
}
export type Formats = ReturnType<typeof formatsFor>;

function duration(minutes: number) {
  const whole = Math.round(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  if (hours === 0) return `${rest}\u00a0min`;
  return rest === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h ${rest}\u00a0min`;
}
