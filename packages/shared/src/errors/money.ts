import type { Refusals } from './refusal.ts';

export const moneyErrors = {
  PAYMENT_NEEDS_CONFIRMATION: {
    status: 409,
    en: 'This is more than is owed, or in another currency. Confirm it to record it.',
    ro: 'Suma depășește restul de plată sau este în altă monedă. Confirm-o ca să fie înregistrată.',
  },
  ALREADY_REVERSED: {
    status: 409,
    en: 'This payment has already been reversed.',
    ro: 'Plata a fost deja stornată.',
  },
  NOT_A_TRANSFER: {
    status: 409,
    en: 'Only a transfer can be ticked off at the bank.',
    ro: 'Doar un transfer poate fi confirmat la bancă.',
  },
  EXPENSE_HANDED_OVER: {
    status: 409,
    en: 'This expense was counted at a handover and can no longer be removed.',
    ro: 'Cheltuiala a intrat deja într-o predare de bani și nu mai poate fi ștearsă.',
  },
  EXPENSE_NEEDS_DRIVER: {
    status: 409,
    en: 'Give the route to a driver before logging its expenses.',
    ro: 'Alocă ruta unui șofer înainte să îi treci cheltuielile.',
  },
  CASH_CHANGED: {
    status: 409,
    en: 'The expected cash changed while you were counting. Check the new figures.',
    ro: 'Suma de predat s-a schimbat cât ai numărat. Verifică noile cifre.',
  },
  TARIFF_EXISTS: {
    status: 409,
    en: 'There is already a tariff for these countries in this currency.',
    ro: 'Există deja un tarif pentru aceste țări în această monedă.',
  },
  BAD_PERIOD: {
    status: 400,
    en: 'The period ends before it starts',
    ro: 'Perioada se termină înainte să înceapă',
  },
  EXPORT_TOO_LARGE: {
    status: 413,
    en: 'This period has more rows than a worksheet holds. Export a shorter one.',
    ro: 'Perioada are mai multe rânduri decât încap într-o foaie de calcul. Alege una mai scurtă.',
  },
} satisfies Refusals;
