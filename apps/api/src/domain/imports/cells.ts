import { paymentMethod, type PaymentMethod } from '@drumbun/shared/contracts/common';
import { AppError } from '@drumbun/shared/errors/app-error';
import { toE164 } from '@drumbun/shared/rules/phone';
import { fold } from '@drumbun/shared/rules/text';
import { CURRENCY_WORDS, currencyIn } from '../money/currency-words.ts';
import { countryNamed } from '../places/countries.ts';
import { readingsOf } from '../typed/numbers.ts';

export type Cell = string | number | boolean | null | undefined;

/** Without the marks that make a spreadsheet keep a number as text: '0740 and ="0740". */
export function textOf(cell: Cell): string {
  return String(cell ?? '')
    .replace(/[\0\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^'(?=[\d+=@-])|^="(.*)"$/, '$1')
    .normalize();
}

const METHODS: Record<PaymentMethod, RegExp> = {
  cash: /^(cash|numerar|ramburs)$/,
  transfer: /\b(transfer|virament|banca|bank|op|ordin de plata|cont|iban|revolut)\b/,
  free: /^(free|gratuit|gratis)$/,
};
const UNITS = /(?<![a-z])(kgs?|buc(ati)?|colete?|pcs|pieces?)\.?$/;

export const methodIn = (text: string) =>
  paymentMethod.options.find((method) => METHODS[method].test(fold(text)));

/** `largest` settles "12.500" where twelve thousand is out of the question. */
export function numberIn(text: string, largest = Infinity): number {
  const unit = currencyIn(text);
  const digits = fold(text).replace(unit ? CURRENCY_WORDS[unit] : UNITS, '');
  const [reading, larger] = readingsOf(digits.trim());
  if (reading === undefined) throw new AppError('BAD_NUMBER');
  if (larger !== undefined && larger <= largest) throw new AppError('NUMBER_AMBIGUOUS');
  return reading;
}

/** Excel drops a leading 0 or +, and shows a long number rounded. */
export function phoneIn(text: string): string {
  if (/\de\+?\d+$/i.test(text)) throw new AppError('PHONE_ROUNDED');
  const typed = text.replace(/(?<=^\d{9,})[.,]00?$/, '');
  return /^[1-9]\d{10,}$/.test(typed) && !toE164(typed) ? `+${typed}` : typed;
}

export const countryIn = (text: string) =>
  countryNamed(fold(text).replaceAll('.', '')) ?? text.toUpperCase();
