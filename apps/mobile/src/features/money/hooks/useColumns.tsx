import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import type { MoneyTotal, Work } from '@drumbun/shared/contracts/stats';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import type { FigureColumn } from '../components/figures/FigureTable';
import { Total } from '../components/figures/Total';
import { ExpenseList } from '../components/ledger/ExpenseList';
import { figureOf, type Figure } from '../model/sums';
import { useMoneyText } from '../text/overview';

const ENTRIES_BEHIND: Record<Figure, LedgerFilter> = {
  collected: {},
  cash: { method: 'cash' },
  transfer: { method: 'transfer' },
  carriage: { only: 'carriage' },
  cod: { only: 'cod' },
  commission: { only: 'commission' },
  expenses: {},
};

const listExpenses = (filter: LedgerFilter, close: () => void) => (
  <ExpenseList filter={filter} onLeave={close} />
);

export function useMoneyColumns<Item>(
  figures: Figure[],
  describe: (item: Item) => { name: string; money: MoneyTotal[]; filter: LedgerFilter },
): FigureColumn<Item>[] {
  const t = useMoneyText();
  const common = useCommonText();
  return figures.map((figure) => {
    const header =
      figure === 'cash' || figure === 'transfer' ? common(`method.${figure}`) : t(figure);
    return {
      header,
      cell(item) {
        const { name, money, filter } = describe(item);
        const sums = figureOf(money, figure);
        return (
          <Total
            sums={sums}
            title={`${name} · ${header}`}
            filter={{ ...filter, ...ENTRIES_BEHIND[figure] }}
            list={figure === 'expenses' ? listExpenses : undefined}
          />
        );
      },
    };
  });
}

export function useWorkColumns() {
  const t = useMoneyText();
  const format = useFormat();
  const rate = (share: number | null) => (share === null ? '–' : format.percent(share));
  return [
    { header: t('stops'), cell: (work: Work) => format.number(work.stops) },
    { header: t('distance'), cell: (work: Work) => format.km(work.km) },
    { header: t('success'), cell: (work: Work) => rate(work.successRate) },
    { header: t('onTime'), cell: (work: Work) => rate(work.onTimeRate) },
  ].map((column) => ({ ...column, narrow: true }));
}
