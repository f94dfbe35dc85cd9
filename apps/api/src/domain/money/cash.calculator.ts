import type { HeldCash } from '@drumbun/shared/contracts/cash';
import { currency as currencies, type Currency } from '@drumbun/shared/contracts/common';
import { fromMinor } from '@drumbun/shared/rules/money';
import { sumBy } from 'es-toolkit';

export interface CashMovement {
  currency: Currency;
  collectedMinor: number;
  expensesMinor: number;
}

export const sumOf = (movements: CashMovement[], currency: Currency): CashMovement => {
  const own = movements.filter((movement) => movement.currency === currency);
  return {
    currency,
    collectedMinor: sumBy(own, (movement) => movement.collectedMinor),
    expensesMinor: sumBy(own, (movement) => movement.expensesMinor),
  };
};

export const balanceOf = ({ currency, collectedMinor, expensesMinor }: CashMovement): HeldCash => ({
  currency,
  collected: fromMinor(collectedMinor),
  expenses: fromMinor(expensesMinor),
  expected: fromMinor(collectedMinor - expensesMinor),
});

/** What is in the bag, leaving out a currency whose only payments were reversed. */
export const heldCashOf = (movements: CashMovement[]): HeldCash[] =>
  currencies.options
    .map((currency) => balanceOf(sumOf(movements, currency)))
    .filter(({ collected, expenses }) => collected !== 0 || expenses !== 0);
