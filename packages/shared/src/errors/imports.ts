import type { Refusals } from './refusal.ts';

export const importErrors = {} satisfies Refusals;
