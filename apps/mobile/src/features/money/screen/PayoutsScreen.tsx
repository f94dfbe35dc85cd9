import { ledgerApi } from '@drumbun/shared/contracts/ledger';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useReadPages } from '../../../store/queries';
import { Hero } from '../components/figures/Hero';
import { ShowMore } from '../components/figures/ShowMore';
import { SenderPayoutCard } from '../components/SenderPayoutCard';
import { useBalancesText } from '../text/balances';

export function PayoutsScreen() {
  const t = useBalancesText();
  const payouts = useReadPages(ledgerApi.payouts, { query: {} });
  const senders = new Map(payouts.data?.items.map(({ sender }) => [sender.phone, sender]));

  return (
    <Screen title={t('payouts')} back="/money">
      <Loaded query={payouts}>
        {({ items, totals }) =>
          items.length === 0 ? (
            <EmptyState drawing="done" title={t('payoutsEmpty')} />
          ) : (
            <>
              <Hero label={t('toPayOver')} sums={totals} filter={{ only: 'awaiting_payout' }} />
              {[...senders].map(([phone, sender]) => (
                <SenderPayoutCard
                  key={phone}
                  sender={sender}
                  payouts={items.filter((payout) => payout.sender.phone === phone)}
                />
              ))}
              <ShowMore {...payouts} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
