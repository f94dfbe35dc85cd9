import { ledgerApi, type LedgerEntry } from '@drumbun/shared/contracts/ledger';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Column, Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useReadPages, useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { ShowMore } from '../components/figures/ShowMore';
import { useBalancesText } from '../text/balances';

export function TransfersScreen() {
  const t = useBalancesText();
  const transfers = useReadPages(ledgerApi.payments, { query: { only: 'awaiting_bank' } });
  return (
    <Screen title={t('transfers')} subtitle={t('transfersHint')} back="/money">
      <Loaded query={transfers}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState drawing="done" title={t('transfersEmpty')} />
          ) : (
            <Card>
              <List>
                {items.map((transfer) => (
                  <TransferRow key={transfer.id} transfer={transfer} />
                ))}
              </List>
              <ShowMore {...transfers} />
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

function TransferRow({ transfer }: { transfer: LedgerEntry }) {
  const format = useFormat();
  const send = useSend();
  const toast = useToast();
  const { id, awb } = transfer;
  const label = useBalancesText()('tickOff', { awb });

  async function tickOff() {
    await send(paymentsApi.clear, { params: { id }, body: { cleared: true } });
    toast(label);
  }

  return (
    <Row gap="md">
      <Column grow>
        <ListRow
          title={transfer.payerName}
          subtitle={`${awb}\n${format.dateTime(transfer.recordedAt)}`}
          trailing={
            <Text variant="strong">{format.money(transfer.amount, transfer.currency)}</Text>
          }
          onPress={() => router.push(`/orders/${transfer.orderId}`)}
        />
      </Column>
      <Button iconOnly icon={Check} label={label} onPress={tickOff} />
    </Row>
  );
}
