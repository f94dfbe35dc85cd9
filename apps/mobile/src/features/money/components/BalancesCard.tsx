import { cashApi } from '@drumbun/shared/contracts/cash';
import { ledgerApi } from '@drumbun/shared/contracts/ledger';
import type { Sum } from '@drumbun/shared/contracts/stats';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { heldIn } from '../model/sums';
import { useBalancesText } from '../text/balances';
import { useMoneyText } from '../text/overview';

/** What is outstanding now, whatever the period on show. */
export function BalancesCard() {
  const t = useBalancesText();
  const money = useMoneyText();
  const format = useFormat();
  const bags = useRead(cashApi.bags, {}).data;
  const debts = useRead(ledgerApi.debts, { query: {} }).data;
  const payouts = useRead(ledgerApi.payouts, { query: {} }).data;
  const transfers = useRead(ledgerApi.payments, { query: { only: 'awaiting_bank' } }).data;

  const listed = (sums?: Sum[]) =>
    sums &&
    (sums.map(({ amount, currency }) => format.money(amount, currency)).join(' · ') ||
      t('nothing'));
  const counted = (count: number, more: boolean) => {
    if (more) return t('manyTransfers', { number: count });
    return count === 0 ? t('nothing') : money('payments', { count });
  };

  const rows = [
    ['cash', Wallet, listed(bags && heldIn(bags))],
    ['unpaid', Hourglass, listed(debts?.totals)],
    ['payouts', HandCoins, listed(payouts?.totals)],
    ['transfers', Landmark, transfers && counted(transfers.items.length, !!transfers.nextCursor)],
  ] as const;

  return (
    <Card title={t('title')} gap="xs">
      <List>
        {rows.map(([name, icon, subtitle]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(name)}
            subtitle={subtitle}
            onPress={() => router.push(`/money/${name}`)}
          />
        ))}
      </List>
    </Card>
  );
}
