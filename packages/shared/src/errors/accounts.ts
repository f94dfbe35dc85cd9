import type { Refusals } from './refusal.ts';

export const accountErrors = {
  BAD_CREDENTIALS: {
    status: 401,
    en: 'No account has this email and password. Create your company on the web.',
    ro: 'Niciun cont nu are acest email și această parolă. Creează-ți firma pe web.',
  },
  EMAIL_TAKEN: {
    status: 409,
    en: 'This email already has an account.',
    ro: 'Acest email are deja un cont.',
  },
} satisfies Refusals;
