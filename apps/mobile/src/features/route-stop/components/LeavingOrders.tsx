import type { Order } from '@drumbun/shared/contracts/order';
import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { List } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { OpenRouteRow } from '../../routes/components/OpenRouteRow';
import { useOpenRoutes } from '../../routes/hooks/useOpenRoutes';
import { useStopText } from '../text';

interface Props {
  routeId: string;
  orders: Order[];
  onDone(): void;
  onClose(): void;
}

/** At a depot several orders share one row, so the office says which of them it means. */
function useWhichOrders(orders: Order[]) {
  const [orderIds, setOrderIds] = useState(orders.length > 1 ? [] : orders.map(({ id }) => id));
  const question = orders.length > 1 && (
    <List>
      {orders.map(({ id, awb, recipient }) => (
        <Checkbox
          key={id}
          label={`${awb} · ${recipient.name}`}
          value={orderIds.includes(id)}
          onChange={(ticked) =>
            setOrderIds(ticked ? [...orderIds, id] : orderIds.filter((other) => other !== id))
          }
        />
      ))}
    </List>
  );
  return { orderIds, question };
}

export function RemoveOrdersSheet({ routeId, orders, onDone, onClose }: Props) {
  const t = useStopText();
  const send = useSend();
  const { orderIds, question } = useWhichOrders(orders);
  const remove = () =>
    send(routesApi.removeOrders, { params: { id: routeId }, body: { orderIds } }).then(onDone);
  return (
    <Sheet
      title={t('removeTitle')}
      onClose={onClose}
      footer={
        <Button tone="urgent" label={t('remove')} disabled={!orderIds.length} onPress={remove} />
      }
    >
      <Text muted>{t('removeBody')}</Text>
      {question}
    </Sheet>
  );
}

export function MoveOrdersSheet({ routeId, orders, onDone, onClose }: Props) {
  const t = useStopText();
  const send = useSend();
  const toast = useToast();
  const routes = useOpenRoutes();
  const { orderIds, question } = useWhichOrders(orders);
  const others = routes.data?.filter(({ id }) => id !== routeId) ?? [];

  async function moveTo({ id: toRouteId, number }: RouteSummary) {
    await send(routesApi.moveOrders, { params: { id: routeId }, body: { orderIds, toRouteId } });
    toast(t('moved', { number }));
    onDone();
  }

  return (
    <Sheet title={t('moveOrder')} onClose={onClose}>
      {question}
      {orderIds.length > 0 && (
        <Loaded query={routes}>
          {() => (
            <List>
              {others.length === 0 && <Text muted>{t('noOtherRoutes')}</Text>}
              {others.map((route) => (
                <OpenRouteRow key={route.id} route={route} onPress={() => moveTo(route)} />
              ))}
            </List>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
