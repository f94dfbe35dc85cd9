import type { Refusals } from './refusal.ts';

export const orderErrors = {
  BAD_POSTCODE: {
    status: 400,
    en: 'Not a UK postcode, such as SW1A 1AA',
    ro: 'Nu este un cod poștal britanic, ca SW1A 1AA',
  },
  BAD_WINDOW: {
    status: 400,
    en: 'The end must come after the start',
    ro: 'Sfârșitul trebuie să fie după început',
  },
  STALE_ORDER: {
    status: 409,
    en: 'Someone changed this order while you were editing it.',
    ro: 'Altcineva a modificat comanda în timp ce o editai.',
  },
  ORDER_COMPLETED: {
    status: 409,
    en: 'This order has already been delivered or returned.',
    ro: 'Comanda a fost deja livrată sau returnată.',
  },
  NOTHING_TO_RETURN: {
    status: 409,
    en: 'The sender still has this parcel. Cancel the order instead.',
    ro: 'Coletul este încă la expeditor. Anulează comanda.',
  },
} satisfies Refusals;
