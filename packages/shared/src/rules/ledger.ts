import { currency as currencies, type Currency } from '../contracts/common.ts';
import type { Payment } from '../contracts/payments.ts';
import type { Sum } from '../contracts/stats.ts';
import { fromMinor, toMinor } from './money.ts';

export interface MinorSum {
  currency: Currency;
  amountMinor: number;
}

/** One sum for each currency that occurs, always in the same order. */
export const sumsOf = (rows: MinorSum[]): Sum[] =>
  currencies.options.flatMap((currency) => {
    const own = rows.filter((row) => row.currency === currency);
    const minor = own.reduce((total, row) => total + row.amountMinor, 0);
    return own.length > 0 ? { currency, amount: fromMinor(minor) } : [];
  });

export const addUp = (amounts: Sum[]): Sum[] =>
  sumsOf(amounts.map(({ currency, amount }) => ({ currency, amountMinor: toMinor(amount) })));

/** Neither a reversal nor reversed. */
export const stands = ({ reversed, reversesId }: Payment) => !reversed && !reversesId;

/** A transfer that a customer says was made, and that nobody has yet seen arrive. */
export const awaitsBank = (payment: Payment) =>
  payment.method === 'transfer' && !payment.clearedAt && stands(payment);
