import {
  currency as currencies,
  paymentMethod,
  type Currency,
  type PaymentMethod,
} from '@drumbun/shared/contracts/common';
import type { MethodTotal, MoneyTotal } from '@drumbun/shared/contracts/stats';
import { sumsOf, type MinorSum } from '@drumbun/shared/rules/ledger';
import { fromMinor } from '@drumbun/shared/rules/money';
import { groupBy, sumBy } from 'es-toolkit';
import { commissionOf } from './commission.calculator.ts';

export interface Taking extends MinorSum {
  driverId: string | null;
  method: PaymentMethod;
  codMinor: number;
  count: number;
}

/** A period's money, summed as far as the database can take it. */
export interface Books {
  takings: Taking[];
  earnings: { driverId: string | null; currency: Currency; baseMinor: number; pct: number }[];
  expenses: (MinorSum & { driverId: string })[];
}

const total = (rows: MinorSum[]) => fromMinor(sumBy(rows, (row) => row.amountMinor));

export function partOf(
  { takings, earnings, expenses }: Books,
  matches: (row: { driverId: string | null; currency: Currency }) => boolean,
): Books {
  return {
    takings: takings.filter(matches),
    earnings: earnings.filter(matches),
    expenses: expenses.filter(matches),
  };
}

export const methodTotalsOf = (takings: Taking[]): MethodTotal[] =>
  paymentMethod.options.flatMap((method) => {
    const own = takings.filter((row) => row.method === method);
    return sumsOf(own).map((sum) => ({
      ...sum,
      method,
      count: sumBy(own, (row) => (row.currency === sum.currency ? row.count : 0)),
    }));
  });

export const moneyTotalsOf = (books: Books): MoneyTotal[] =>
  currencies.options.flatMap((currency) => {
    const { takings, earnings, expenses } = partOf(books, (row) => row.currency === currency);
    if (takings.length + earnings.length + expenses.length === 0) return [];
    // The company's commission is what it pays out, so each driver's is rounded first.
    const perDriver = Object.values(groupBy(earnings, (row) => String(row.driverId)));
    return {
      currency,
      collected: total(takings),
      cash: total(takings.filter((row) => row.method === 'cash')),
      transfer: total(takings.filter((row) => row.method === 'transfer')),
      carriage: fromMinor(sumBy(takings, (row) => row.amountMinor - row.codMinor)),
      cod: fromMinor(sumBy(takings, (row) => row.codMinor)),
      commissionBase: fromMinor(sumBy(earnings, (row) => row.baseMinor)),
      commission: fromMinor(sumBy(perDriver, commissionOf)),
      expenses: total(expenses),
    };
  });
