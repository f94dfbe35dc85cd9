import type { Order } from '@drumbun/shared/contracts/order';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import type { ReactNode } from 'react';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useRead } from '../../../store/queries';

interface Props {
  id: string;
  title: string;
  children(order: Order): ReactNode;
}

/** A screen that needs an order before it can draw itself. */
export function WithOrder({ id, title, children }: Props) {
  const query = useRead(ordersApi.get, { params: { id } });
  if (query.data) return children(query.data);
  return (
    <Screen title={title} back="/orders">
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
