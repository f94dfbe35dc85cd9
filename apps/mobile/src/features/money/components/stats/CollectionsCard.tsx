import type { Currency } from '@drumbun/shared/contracts/common';
import type { Stats } from '@drumbun/shared/contracts/stats';
import { useMemo, useState } from 'react';
import { Card } from '../../../../components/ui/Card';
import { Chips } from '../../../../components/ui/Chips';
import { Row } from '../../../../components/ui/Layout';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { useFormat } from '../../../../i18n/useFormat';
import { colors } from '../../../../theme/theme';
import { usePeriodLabel } from '../../hooks/usePeriod';
import { barsOf } from '../../model/bars';
import { useMoneyText } from '../../text/overview';
import { OpensLedger } from '../ledger/OpensLedger';
import { BarChart } from './BarChart';

/** One currency at a time, since they share no scale. */
export function CollectionsCard({ stats }: { stats: Stats }) {
  const t = useMoneyText();
  const common = useCommonText();
  const format = useFormat();
  const periodLabel = usePeriodLabel();
  const [wanted, setWanted] = useState<Currency>();
  const [tappedDay, setTappedDay] = useState<string>();

  const currencies = stats.totals.map((total) => total.currency);
  const currency = currencies.find((option) => option === wanted) ?? currencies[0];
  const { title, bars } = useMemo(
    () =>
      barsOf(
        stats,
        stats.days.filter((day) => day.currency === currency),
      ),
    [stats, currency],
  );
  if (!currency || bars.length < 2) return null;

  const chosen =
    bars.find((bar) => bar.from === tappedDay) ??
    bars.reduce((tallest, bar) => (bar.amount > tallest.amount ? bar : tallest));
  const { from, to } = chosen;

  return (
    <Card title={t(title)}>
      <Row wrap justify="space-between">
        <OpensLedger title={periodLabel(chosen)} filter={{ from, to, currency }}>
          <Text variant="small" muted>
            {periodLabel(chosen)}
          </Text>
          <Text variant="heading" color={colors.primaryDark}>
            {format.money(chosen.amount, currency)}
          </Text>
        </OpensLedger>
        {currencies.length > 1 && (
          <Chips
            label={common('currency')}
            options={currencies.map((value) => ({ value, label: value }))}
            value={currency}
            onChange={setWanted}
          />
        )}
      </Row>
      <BarChart
        bars={bars}
        chosen={chosen}
        describe={(bar) => `${periodLabel(bar)}: ${format.money(bar.amount, currency)}`}
        onChoose={(bar) => setTappedDay(bar.from)}
      />
    </Card>
  );
}
