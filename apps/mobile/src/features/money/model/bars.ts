import type { Period } from '@drumbun/shared/contracts/period';
import type { Stats } from '@drumbun/shared/contracts/stats';
import { daysBetween, plusDays } from '@drumbun/shared/rules/calendar';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';

export interface Bar extends Period {
  amount: number;
  label: string;
}

/** `prefix` is how much of YYYY-MM-DD the days of one bar share. */
const BY_DAY = {
  title: 'byDay',
  prefix: 10,
  label: (day: string) => `${day.slice(8)}.${day.slice(5, 7)}`,
} as const;
const BY_MONTH = {
  title: 'byMonth',
  prefix: 7,
  label: (day: string) => `${day.slice(5, 7)}/${day.slice(2, 4)}`,
} as const;
const BY_YEAR = { title: 'byYear', prefix: 4, label: (day: string) => day.slice(0, 4) } as const;

/** One currency's days as bars, empty ones included, grouped so that they stay few enough to read. */
export function barsOf({ from, to }: Period, days: Stats['days']) {
  const length = daysBetween(from, to) + 1;
  const { title, prefix, label } = length <= 62 ? BY_DAY : length <= 1100 ? BY_MONTH : BY_YEAR;
  const amounts = new Map(days.map(({ day, amount }) => [day, amount]));
  const bars = new Map<string, Bar>();

  for (let day = from; day <= to; day = plusDays(day, 1)) {
    const key = day.slice(0, prefix);
    const bar = bars.get(key) ?? { from: day, amount: 0, label: label(day) };
    const amount = fromMinor(toMinor(bar.amount) + toMinor(amounts.get(day) ?? 0));
    bars.set(key, { ...bar, to: day, amount });
  }
  return { title, bars: [...bars.values()] };
}

/** Round figures for the grid lines, from the lowest value or zero to past the highest. */
export function scaleFor(values: number[]) {
  const [low, high] = [Math.min(0, ...values), Math.max(4, ...values)];
  const rough = (high - low) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const [first, last] = [Math.floor(low / step), Math.ceil(high / step)];
  return {
    min: first * step,
    max: last * step,
    ticks: Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step),
  };
}
