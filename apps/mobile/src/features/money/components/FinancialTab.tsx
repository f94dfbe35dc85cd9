import { statsApi } from '@drumbun/shared/contracts/stats';
import { ScrollView, StyleSheet } from 'react-native';
import { Loaded } from '../../../components/ui/Loaded';
import { useRead } from '../../../store/queries';
import { layout, space } from '../../../theme/theme';
import { usePeriod } from '../hooks/usePeriod';
import { useMoneyText } from '../text/overview';
import { BalancesCard } from './BalancesCard';
import { Hero } from './figures/Hero';
import { MainAndSide } from './MainAndSide';
import { NoPayments } from './NoPayments';
import { PeriodPicker } from './PeriodPicker';
import { TakingsCard } from './TakingsCard';

export function FinancialTab() {
  const t = useMoneyText();
  const choice = usePeriod('today');
  const { period } = choice;
  const takings = useRead(statsApi.takings, { query: period });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PeriodPicker {...choice} />
      <MainAndSide side={<BalancesCard />}>
        <Loaded query={takings}>
          {({ totals, collectors }) =>
            collectors.length === 0 ? (
              <NoPayments />
            ) : (
              <>
                <Hero label={t('collected')} sums={totals} filter={period} />
                <TakingsCard collectors={collectors} period={period} />
              </>
            )
          }
        </Loaded>
      </MainAndSide>
    </ScrollView>
  );
}

// The last row scrolls clear of the floating Add button.
const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: layout.mainAction + space.xxxl },
});
