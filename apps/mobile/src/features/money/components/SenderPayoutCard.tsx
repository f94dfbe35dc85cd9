import type { Payout } from '@drumbun/shared/contracts/ledger';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { addUp } from '@drumbun/shared/rules/ledger';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Confirm } from '../../../components/ui/Confirm';
import { Column } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useSend } from '../../../store/queries';
import { useBalancesText } from '../text/balances';
import { usePaymentText } from '../text/payments';
import { Fact } from './figures/Fact';

export function SenderPayoutCard({
  sender,
  payouts,
}: {
  sender: Payout['sender'];
  payouts: Payout[];
}) {
  const t = useBalancesText();
  const payment = usePaymentText();
  const format = useFormat();
  const send = useSend();
  // Held while the question is open, so that money collected meanwhile is not settled with it.
  const [settling, setSettling] = useState<Payout[]>();
  const totalOf = (some: Payout[]) =>
    addUp(some)
      .map((sum) => format.money(sum.amount, sum.currency))
      .join(' + ');

  const settle = (settled: Payout[]) =>
    send(paymentsApi.payOver, {
      body: { paymentIds: settled.flatMap((payout) => payout.paymentIds), paidOver: true },
    });

  return (
    <Card title={sender.name} gap="xs">
      <Text variant="small" muted>
        {formatPhone(sender.phone)}
      </Text>
      <List>
        {payouts.map(({ orderId, currency, ...payout }) => (
          <ListRow
            key={orderId + currency}
            title={payout.awb}
            subtitle={format.dateTime(payout.collectedAt)}
            onPress={() => router.push(`/orders/${orderId}`)}
            trailing={
              <Column gap="xs" align="flex-end">
                <Text variant="strong">{format.money(payout.amount, currency)}</Text>
                {payout.awaitingBank && <Pill tone="warning" label={payment('awaitingBank')} />}
              </Column>
            }
          />
        ))}
      </List>
      {payouts.length > 1 && <Fact label={t('total')} value={totalOf(payouts)} />}
      <Button icon={Check} label={t('settle')} onPress={() => setSettling(payouts)} />
      {settling && (
        <Confirm
          tone="calm"
          title={t('settleTitle', { amount: totalOf(settling), name: sender.name })}
          body={t('settleBody')}
          confirmLabel={t('settle')}
          onConfirm={() => settle(settling)}
          onClose={() => setSettling(undefined)}
        />
      )}
    </Card>
  );
}
