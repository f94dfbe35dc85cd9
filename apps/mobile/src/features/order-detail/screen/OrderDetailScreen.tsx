import { ordersApi } from '@drumbun/shared/contracts/orders';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useRead } from '../../../store/queries';
import { useIsDesk } from '../../../theme/useIsDesk';
import { EditOrderButton } from '../components/EditOrderButton';
import { useOrderText } from '../text/order';
import { OrderDetailView } from './OrderDetailView';

export function OrderDetailScreen() {
  const t = useOrderText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(ordersApi.get, { params: { id } });
  const isDesk = useIsDesk();

  return (
    <Screen
      wide
      back="/orders"
      title={query.data?.awb ?? t('title')}
      actions={query.data && <EditOrderButton id={query.data.id} />}
    >
      <Loaded query={query}>
        {(order) => <OrderDetailView order={order} twoColumns={isDesk} />}
      </Loaded>
    </Screen>
  );
}
