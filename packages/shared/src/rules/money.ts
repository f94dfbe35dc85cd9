import type { Payment } from '../contracts/payments.ts';

/** Bani, pence or cents: all three currencies have two decimals. */
export const toMinor = (amount: number) => Math.round(amount * 100);
export const fromMinor = (minor: number) => minor / 100;

/** A transfer that a customer says was made, and that nobody has yet seen arrive. */
export const awaitsBank = ({ method, clearedAt, reversed, reversesId }: Payment): boolean =>
  method === 'transfer' && !clearedAt && !reversed && !reversesId;
