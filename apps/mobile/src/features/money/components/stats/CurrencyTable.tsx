import type { Period } from '@drumbun/shared/contracts/period';
import type { MoneyTotal } from '@drumbun/shared/contracts/stats';
import { useCommonText } from '../../../../i18n/common';
import { useMoneyColumns } from '../../hooks/useColumns';
import type { Figure } from '../../model/sums';
import { FigureTable } from '../figures/FigureTable';

interface Props {
  money: MoneyTotal[];
  period: Period;
  figures: Figure[];
}

export function CurrencyTable({ money, period, figures }: Props) {
  const common = useCommonText();
  const columns = useMoneyColumns(figures, (total: MoneyTotal) => ({
    name: total.currency,
    money: [total],
    filter: { ...period, currency: total.currency },
  }));
  return (
    <FigureTable
      items={money}
      keyOf={({ currency }) => currency}
      subject={{ header: common('currency'), cell: ({ currency }) => currency, narrow: true }}
      columns={columns}
    />
  );
}
