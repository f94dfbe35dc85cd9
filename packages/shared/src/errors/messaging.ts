import type { Refusals } from './refusal.ts';

export const messagingErrors = {} satisfies Refusals;
