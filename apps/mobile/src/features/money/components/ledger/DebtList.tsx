import { ledgerApi, type DebtFilter } from '@drumbun/shared/contracts/ledger';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { router } from 'expo-router';
import { Column } from '../../../../components/ui/Layout';
import { List, ListRow } from '../../../../components/ui/List';
import { Loaded } from '../../../../components/ui/Loaded';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { useReadPages } from '../../../../store/queries';
import { useBalancesText } from '../../text/balances';
import { ShowMore } from '../figures/ShowMore';

export function DebtList({ filter, onLeave }: { filter: DebtFilter; onLeave?(): void }) {
  const t = useBalancesText();
  const format = useFormat();
  const debts = useReadPages(ledgerApi.debts, { query: filter });

  function openOrder(orderId: string) {
    onLeave?.();
    router.push(`/orders/${orderId}`);
  }

  return (
    <>
      <Loaded query={debts}>
        {({ items }) => (
          <List>
            {items.flatMap(({ orderId, awb, days, currency, debtors }) =>
              debtors.map(({ side, name, phone, amount }) => (
                <ListRow
                  key={orderId + side}
                  title={name}
                  subtitle={`${awb} · ${formatPhone(phone).replaceAll(' ', '\u00a0')}`}
                  onPress={() => openOrder(orderId)}
                  trailing={
                    <Column gap="none" align="flex-end">
                      <Text variant="strong">{format.money(amount, currency)}</Text>
                      <Text variant="small" muted>
                        {days > 0 ? t('days', { count: days }) : t('today')}
                      </Text>
                    </Column>
                  }
                />
              )),
            )}
          </List>
        )}
      </Loaded>
      <ShowMore {...debts} />
    </>
  );
}
