import type { Refusals } from './refusal.ts';

export const commonErrors = {
  INVALID: { status: 400, en: 'Some details are not valid.', ro: 'Unele date nu sunt valide.' },
  UNAUTHENTICATED: { status: 401, en: 'Please sign in again.', ro: 'Autentifică-te din nou.' },
  FORBIDDEN: {
    status: 403,
    en: 'Your role does not allow this.',
    ro: 'Rolul tău nu permite această acțiune.',
  },
  NOT_FOUND: { status: 404, en: 'Not found.', ro: 'Nu am găsit ce cauți.' },
  TOO_LARGE: { status: 413, en: 'This is too large to send.', ro: 'Conținutul este prea mare.' },
  NOT_JSON: {
    status: 415,
    en: 'Send the body as JSON, with Content-Type: application/json.',
    ro: 'Trimite conținutul ca JSON, cu Content-Type: application/json.',
  },
  THROTTLED: {
    status: 429,
    en: 'Too many attempts. Wait a minute and try again.',
    ro: 'Prea multe încercări. Așteaptă un minut și încearcă din nou.',
  },
  INTERNAL: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    ro: 'Ceva nu a mers la noi. Încearcă din nou.',
  },
  BUSY: {
    status: 503,
    en: 'The server is very busy. Try again in a moment.',
    ro: 'Serverul este foarte ocupat. Încearcă din nou în câteva clipe.',
  },
  UNREACHABLE: {
    status: 503,
    en: 'The server cannot be reached. Check your connection.',
    ro: 'Serverul nu răspunde. Verifică conexiunea.',
  },

  REQUIRED: { status: 400, en: 'Required', ro: 'Obligatoriu' },
  TOO_SHORT: {
    status: 400,
    en: 'Too short: at least {min} characters',
    ro: 'Prea scurt: minimum {min} caractere',
  },
  TOO_LONG: {
    status: 400,
    en: 'Too long: at most {max} characters',
    ro: 'Prea multe caractere: maximum {max}',
  },
  TOO_SMALL: { status: 400, en: 'At least {min}', ro: 'Minimum {min}' },
  TOO_BIG: { status: 400, en: 'At most {max}', ro: 'Maximum {max}' },
  TOO_MANY: { status: 400, en: 'Too many: at most {max}', ro: 'Prea multe: maximum {max}' },
  BAD_VALUE: { status: 400, en: 'This value is not valid', ro: 'Valoarea nu este validă' },
  BAD_NUMBER: { status: 400, en: 'Enter a valid number', ro: 'Introdu un număr valid' },
  BAD_AMOUNT: {
    status: 400,
    en: 'Use at most two decimals',
    ro: 'Folosește cel mult două zecimale',
  },
  BAD_DATE: { status: 400, en: 'This date is not valid', ro: 'Data nu este validă' },
  BAD_TEXT: {
    status: 400,
    en: 'The text holds a character that cannot be saved',
    ro: 'Textul conține un caracter care nu poate fi salvat',
  },
  BAD_EMAIL: {
    status: 400,
    en: 'This email address is not valid',
    ro: 'Adresa de email nu este validă',
  },
  BAD_PHONE: {
    status: 400,
    en: 'Not a valid number. Outside Romania and the UK, start with +',
    ro: 'Număr invalid. În afara României și a Regatului Unit, începe cu +',
  },
  BAD_COUNTRY: {
    status: 400,
    en: 'Use a two-letter country code',
    ro: 'Folosește codul țării din două litere',
  },
} satisfies Refusals;
