import type { Period } from '@drumbun/shared/contracts/period';
import type { Stats } from '@drumbun/shared/contracts/stats';
import { View } from 'react-native';
import { Card } from '../../../../components/ui/Card';
import { Row } from '../../../../components/ui/Layout';
import { Text } from '../../../../components/ui/Text';
import { colors } from '../../../../theme/theme';
import { useWorkColumns } from '../../hooks/useColumns';
import { figureOf } from '../../model/sums';
import { useMoneyText } from '../../text/overview';
import { Hero } from '../figures/Hero';
import { CollectionsCard } from './CollectionsCard';
import { CurrencyTable } from './CurrencyTable';

export function Overview({ stats, period }: { stats: Stats; period: Period }) {
  const t = useMoneyText();
  const work = useWorkColumns();
  return (
    <>
      <Hero label={t('collected')} sums={figureOf(stats.totals, 'collected')} filter={period}>
        <Row wrap gap="xl">
          {work.map(({ header, cell }) => (
            <View key={header}>
              <Text variant="caption" color={colors.onDark}>
                {header}
              </Text>
              <Text variant="strong" color={colors.onDark}>
                {cell(stats.work)}
              </Text>
            </View>
          ))}
        </Row>
      </Hero>
      {stats.totals.length > 0 && (
        <Card title={t('summary')} gap="sm">
          <CurrencyTable
            money={stats.totals}
            period={period}
            figures={['carriage', 'cod', 'commission', 'expenses']}
          />
        </Card>
      )}
      <CollectionsCard stats={stats} />
    </>
  );
}
