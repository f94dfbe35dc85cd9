import { statsApi } from '@drumbun/shared/contracts/stats';
import { Card } from '../../../components/ui/Card';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { usePeriod } from '../hooks/usePeriod';
import { useCashText } from '../text/cash';
import { NoPayments } from './NoPayments';
import { PeriodPicker } from './PeriodPicker';
import { CurrencyTable } from './stats/CurrencyTable';

export function MyEarnings() {
  const t = useCashText();
  const format = useFormat();
  const choice = usePeriod('month');
  const earnings = useRead(statsApi.mine, { query: choice.period });
  return (
    <Card title={t('myEarnings')}>
      <PeriodPicker {...choice} />
      <Loaded query={earnings}>
        {({ money, commissionPct }) => (
          <>
            {money.length === 0 ? (
              <NoPayments />
            ) : (
              <CurrencyTable
                money={money}
                period={choice.period}
                figures={['cash', 'transfer', 'commission']}
              />
            )}
            {commissionPct > 0 && (
              <Text variant="small" muted>
                {t('myRate', { rate: format.rate(commissionPct) })}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
