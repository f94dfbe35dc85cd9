import { debtAge, ledgerApi, type DebtAge } from '@drumbun/shared/contracts/ledger';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useReadPages } from '../../../store/queries';
import { Hero } from '../components/figures/Hero';
import { DebtList } from '../components/ledger/DebtList';
import { useBalancesText } from '../text/balances';

export function UnpaidScreen() {
  const t = useBalancesText();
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
              <Hero
                label={t('toCollect')}
                sums={totals}
                filter={{}}
                list={({ currency }, close) => (
                  <DebtList filter={{ age, currency }} onLeave={close} />
                )}
              />
              <Card>
                <DebtList filter={{ age }} />
              </Card>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
