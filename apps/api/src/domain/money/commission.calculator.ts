import { toMinor } from '@drumbun/shared/rules/money';

const HUNDREDTHS_OF_A_PERCENT = 10_000n;

/** Each amount at its own rate, exactly, then rounded once, half away from zero. */
export function commissionOf(earnings: { baseMinor: number; pct: number }[]): number {
  const exact = earnings.reduce(
    (total, { baseMinor, pct }) => total + BigInt(baseMinor) * BigInt(toMinor(pct)),
    0n,
  );
  const half = HUNDREDTHS_OF_A_PERCENT / 2n;
  return Number((exact + (exact < 0n ? -half : half)) / HUNDREDTHS_OF_A_PERCENT);
}
