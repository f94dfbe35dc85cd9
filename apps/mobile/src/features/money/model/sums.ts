import type { CashBag } from '@drumbun/shared/contracts/cash';
import type { MoneyTotal, Sum } from '@drumbun/shared/contracts/stats';
import { addUp } from '@drumbun/shared/rules/ledger';

export type Figure = Exclude<keyof MoneyTotal, 'currency' | 'commissionBase'>;

export const heldIn = (bags: CashBag[]): Sum[] =>
  addUp(
    bags.flatMap(({ held }) =>
      held.map(({ currency, expected }) => ({ currency, amount: expected })),
    ),
  );

export const figureOf = (money: MoneyTotal[], figure: Figure): Sum[] =>
  money
    .map((total) => ({ currency: total.currency, amount: total[figure] }))
    .filter(({ amount }) => amount !== 0);
