import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { OrderMessagesCard } from '../../messages/components/OrderMessagesCard';
import { OrderPaymentsCard } from '../../money/components/OrderPaymentsCard';
import { ContentsCard } from '../components/ContentsCard';
import { HistoryCard } from '../components/HistoryCard';
import { OrderActionsCard } from '../components/OrderActionsCard';
import { PartyCard } from '../components/PartyCard';
import { ProofCard } from '../components/ProofCard';
import { WhereaboutsCard } from '../components/WhereaboutsCard';

export function OrderDetailView({
  order,
  twoColumns,
}: {
  order: OrderDetail;
  twoColumns?: boolean;
}) {
  return (
    <Column style={twoColumns && styles.beside}>
      <Column grow={twoColumns}>
        <WhereaboutsCard order={order} />
        <PartyCard order={order} side="sender" />
        <PartyCard order={order} side="recipient" />
        <ContentsCard order={order} />
        <ProofCard order={order} />
      </Column>
      <Column grow={twoColumns}>
        <OrderPaymentsCard order={order} />
        <HistoryCard events={order.events} />
        <OrderMessagesCard order={order} />
        <OrderActionsCard order={order} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });
