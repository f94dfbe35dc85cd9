import type { Model } from '../model/model.ts';

const LEAST_STEPS = 20_000;

/** How many steps a problem is given. A core does roughly 100 million a second. */
export function stepsFor({ stopCount, taskOf, constrained, isTour, vans }: Model): number {
  const size = stopCount * taskOf.filter(Boolean).length;
  const within = (most: number, steps: number) => Math.min(most, LEAST_STEPS + steps);

  if (vans.length > 1) return within(550e6, 2300 * size);
  if (constrained) return within(100e6, 2600 * size);
  if (isTour) return within(Math.max(6e6, 200 * size), 1500 * size);
  return within(100e6, (180 + stopCount ** 2 / 32) * size);
}
