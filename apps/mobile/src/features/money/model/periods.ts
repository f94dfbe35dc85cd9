import type { Period } from '@drumbun/shared/contracts/period';
import { plusDays } from '@drumbun/shared/rules/calendar';

const monthUpTo = (to: string) => ({ from: `${to.slice(0, 7)}-01`, to });

export const PRESETS = {
  today: (today) => ({ from: today, to: today }),
  week: (today) => ({ from: plusDays(today, -6), to: today }),
  month: monthUpTo,
  lastMonth: (today) => monthUpTo(plusDays(monthUpTo(today).from, -1)),
  year: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
} satisfies Record<string, (today: string) => Period>;

export type Preset = keyof typeof PRESETS;

/** Moving one end past the other takes that one along. */
export const withEnd = ({ from, to }: Period, end: keyof Period, day: string): Period =>
  end === 'from'
    ? { from: day, to: day > to ? day : to }
    : { from: day < from ? day : from, to: day };
