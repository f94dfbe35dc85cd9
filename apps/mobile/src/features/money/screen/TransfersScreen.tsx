import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { Ledger } from '../components/ledger/Ledger';
import { useBalancesText } from '../text/balances';

export function TransfersScreen() {
  const t = useBalancesText();
  return (
    <Screen title={t('transfers')} subtitle={t('transfersHint')} back="/money">
      <Card>
        <Ledger
          filter={{ only: 'awaiting_bank' }}
          empty={<EmptyState drawing="done" title={t('transfersEmpty')} />}
        />
      </Card>
    </Screen>
  );
}
