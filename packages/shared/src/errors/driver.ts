import type { Refusals } from './refusal.ts';

export const driverErrors = {
  NOT_AN_IMAGE: {
    status: 400,
    en: 'This file is not a JPEG, PNG or WebP picture.',
    ro: 'Fișierul nu este o imagine JPEG, PNG sau WebP.',
  },
} satisfies Refusals;
