import type { Rate, Tariff } from '../contracts/tariffs.ts';
import { fromMinor, toMinor } from './money.ts';

/** The carriage for a weight. Whole grams keep 0.1 + 0.2 kg from tipping a rounding. */
export function priceFor({ perKg, minimum }: Rate, kg: number): number {
  const byWeight = Math.round((toMinor(perKg) * Math.round(kg * 1000)) / 1000);
  return fromMinor(Math.max(byWeight, toMinor(minimum)));
}

/** A tariff works one way: the journey back needs its own. */
export function rateFor(
  tariffs: readonly Tariff[],
  lane: Pick<Tariff, 'fromCountry' | 'toCountry' | 'currency'>,
): Rate | null {
  const match = tariffs.find(
    ({ fromCountry, toCountry, currency }) =>
      fromCountry === lane.fromCountry &&
      toCountry === lane.toCountry &&
      currency === lane.currency,
  );
  return match ? { perKg: match.perKg, minimum: match.minimum } : null;
}
