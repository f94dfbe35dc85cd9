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
} satisfies Refusals;
