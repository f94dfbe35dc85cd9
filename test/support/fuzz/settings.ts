/** `FUZZ_SEED=7 FUZZ_SCALE=50 npx jest fuzz` tries other cases, and fifty times as many. */
export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

export const runs = (count: number) => ({ seed: SEED, numRuns: count * SCALE });
