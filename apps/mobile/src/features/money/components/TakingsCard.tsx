import { paymentMethod, type PaymentMethod } from '@drumbun/shared/contracts/common';
import type { Period } from '@drumbun/shared/contracts/period';
import type { Takings } from '@drumbun/shared/contracts/stats';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { colors } from '../../../theme/theme';
import { useMoneyText } from '../text/overview';
import { FigureTable } from './figures/FigureTable';
import { Total } from './figures/Total';
import { OpensLedger } from './ledger/OpensLedger';

type Collector = Takings['collectors'][number];

export function TakingsCard({ collectors, period }: { collectors: Collector[]; period: Period }) {
  const t = useMoneyText();
  const common = useCommonText();
  const nameOf = ({ driverName }: Collector) => driverName ?? t('office');

  function cell(collector: Collector, method: PaymentMethod) {
    const sums = collector.methods.filter((total) => total.method === method);
    const ledger = {
      title: `${nameOf(collector)} · ${common(`method.${method}`)}`,
      filter: { ...period, method, driverId: collector.driverId ?? 'office' },
    };
    if (method !== 'free' || sums.length === 0) return <Total sums={sums} {...ledger} />;
    return (
      <OpensLedger compact {...ledger}>
        <Text variant="label" color={colors.primaryDark}>
          {t('payments', { count: sums.reduce((all, { count }) => all + count, 0) })}
        </Text>
      </OpensLedger>
    );
  }

  return (
    <Card title={t('byDriver')} gap="sm">
      <FigureTable
        items={collectors}
        keyOf={({ driverId }) => driverId}
        subject={{ header: t('driver'), cell: nameOf }}
        columns={paymentMethod.options.map((method) => ({
          header: common(`method.${method}`),
          cell: (collector: Collector) => cell(collector, method),
        }))}
      />
    </Card>
  );
}
