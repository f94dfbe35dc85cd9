import { router } from 'expo-router';
import { useAddressState } from '../../../navigation/useAddressState';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useOrderList } from '../hooks/useOrderList';
import { OrdersView } from './OrdersView';

export function OrdersScreen() {
  const isDesk = useIsDesk();
  const list = useOrderList();
  const [{ open = null }, setAddress] = useAddressState<'open'>();

  return (
    <OrdersView
      list={list}
      openId={isDesk ? open : null}
      onOpen={(id) => (isDesk ? setAddress({ open: id }) : router.push(`/orders/${id}`))}
      onClose={() => setAddress({ open: undefined })}
      onImport={() => router.push('/orders/import')}
      onAdd={() => router.push('/orders/new')}
    />
  );
}
