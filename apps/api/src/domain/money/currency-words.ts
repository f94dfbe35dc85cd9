import { currency, type Currency } from '@drumbun/shared/contracts/common';
import { fold } from '@drumbun/shared/rules/text';

/** How people write each currency, once folded. */
export const CURRENCY_WORDS: Record<Currency, RegExp> = {
  RON: /(?<![a-z])(?:ron|le[iu])(?![a-z])/,
  GBP: /£|(?<![a-z])(?:gbp|lir[ea](?:\ssterline)?|pounds?|quid)(?![a-z])/,
  EUR: /€|(?<![a-z])eur(?:o[is]?)?(?![a-z])/,
};

export const currencyIn = (text: string) =>
  currency.options.find((code) => CURRENCY_WORDS[code].test(fold(text)));
