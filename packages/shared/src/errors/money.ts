import type { Refusals } from './refusal.ts';

export const moneyErrors = {
  PAYMENT_NEEDS_CONFIRMATION: {
    status: 409,
    en: 'This is more than is owed, or in another currency. Confirm it to record it.',
    ro: 'Suma depășește restul de plată sau este în altă monedă. Confirm-o ca să fie înregistrată.',
  },
} satisfies Refusals;
