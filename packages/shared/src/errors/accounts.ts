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
  LINK_EXPIRED: {
    status: 410,
    en: 'This link has expired or was already used. Ask for a new one.',
    ro: 'Linkul a expirat sau a fost deja folosit. Cere unul nou.',
  },
  WRONG_PASSWORD: {
    status: 403,
    en: 'That is not your password.',
    ro: 'Aceasta nu este parola ta.',
  },
  LAST_ADMIN: {
    status: 409,
    en: 'The company needs an admin. Make someone else an admin first.',
    ro: 'Firma are nevoie de un administrator. Numește mai întâi pe altcineva.',
  },
  BAD_COLOR: {
    status: 400,
    en: 'Use a colour such as #0F766E',
    ro: 'Folosește o culoare de forma #0F766E',
  },
  BAD_PREFIX: {
    status: 400,
    en: 'Use one to five letters, A to Z',
    ro: 'Folosește între una și cinci litere, de la A la Z',
  },
  EMAIL_NOT_SET_UP: {
    status: 409,
    en: 'This server cannot send email yet.',
    ro: 'Acest server nu poate trimite încă emailuri.',
  },
  SUBSCRIPTION_LAPSED: {
    status: 402,
    en: 'The subscription has lapsed, so new orders cannot be added. Everything else works.',
    ro: 'Abonamentul a expirat, așa că nu se pot adăuga comenzi noi. Restul funcționează.',
  },
  PLAN_TOO_SMALL: {
    status: 409,
    en: 'That is more active drivers than the plan allows ({max}).',
    ro: 'Sunt mai mulți șoferi activi decât permite abonamentul ({max}).',
  },
  UNKNOWN_CUSTOMER: {
    status: 404,
    en: 'No order has this phone number.',
    ro: 'Nicio comandă nu are acest număr de telefon.',
  },
  CUSTOMER_HAS_OPEN_ORDERS: {
    status: 409,
    en: 'Deliver, return or cancel this customer’s open orders first: {awbs}.',
    ro: 'Livrează, returnează sau anulează mai întâi comenzile deschise ale clientului: {awbs}.',
  },
} satisfies Refusals;
