import { router } from 'expo-router';
import { useState } from 'react';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useOrderList } from '../hooks/useOrderList';
import { OrdersView } from './OrdersView';

export function OrdersScreen() {
  const isDesk = useIsDesk();
  const list = useOrderList();
  const [openId, setOpenId] = useState<string | null>(null);

  return (
    <OrdersView
      list={list}
      openId={isDesk ? openId : null}
      onOpen={isDesk ? setOpenId : (id) => router.push(`/orders/${id}`)}
      onClose={() => setOpenId(null)}
      onImport={() => router.push('/orders/import')}
      onAdd={() => router.push('/orders/new')}
    />
  );
}
