import { StyleSheet } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { DateField } from '../../../components/ui/DateField';
import { Row } from '../../../components/ui/Layout';
import type { usePeriod } from '../hooks/usePeriod';
import { withEnd } from '../model/periods';
import { useMoneyText } from '../text/overview';

const CHOICES = ['today', 'week', 'month', 'lastMonth', 'year', 'custom'] as const;

export function PeriodPicker({ preset, period, choose }: ReturnType<typeof usePeriod>) {
  const t = useMoneyText();
  return (
    <>
      <Chips
        tabs
        label={t('period')}
        options={CHOICES.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={preset}
        onChange={(next) => choose(next === 'custom' ? period : next)}
      />
      {preset === 'custom' && (
        <Row style={styles.dates}>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              grow
              mode="date"
              label={t(end)}
              value={period[end]}
              onChange={(day) => day && choose(withEnd(period, end, day))}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { maxWidth: 420 } });
