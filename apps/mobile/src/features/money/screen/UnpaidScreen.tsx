import { debtAge, ledgerApi, type DebtAge } from '@drumbun/shared/contracts/ledger';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Column } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useReadPages } from '../../../store/queries';
import { Hero } from '../components/figures/Hero';
import { ShowMore } from '../components/figures/ShowMore';
import { useBalancesText } from '../text/balances';

export function UnpaidScreen() {
  const t = useBalancesText();
  const format = useFormat();
  const [age, setAge] = useState<DebtAge>();
  const debts = useReadPages(ledgerApi.debts, { query: { age } });
  const ages = [undefined, ...debtAge.options].map((value) => ({
    value,
    label: t(`age.${value ?? 'all'}`),
    detail: value && debts.latest?.counts[value],
  }));

  return (
    <Screen title={t('unpaid')} back="/money">
      <Chips tabs label={t('age')} options={ages} value={age} onChange={setAge} />
      <Loaded query={debts}>
        {({ items, totals }) =>
          items.length === 0 ? (
            <EmptyState drawing="done" title={t('unpaidEmpty')} />
          ) : (
            <>
              <Hero label={t('toCollect')} sums={totals} />
              <Card>
                <List>
                  {items.flatMap(({ orderId, awb, days, currency, debtors }) =>
                    debtors.map(({ side, name, phone, amount }) => (
                      <ListRow
                        key={orderId + side}
                        title={name}
                        subtitle={`${awb} · ${formatPhone(phone).replaceAll(' ', '\u00a0')}`}
                        onPress={() => router.push(`/orders/${orderId}`)}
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
              </Card>
              <ShowMore {...debts} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
