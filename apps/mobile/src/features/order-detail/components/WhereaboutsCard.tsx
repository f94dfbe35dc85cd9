import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { canCancel } from '@drumbun/shared/rules/order-state';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { OrderStatusPill } from '../../../components/StatusPill';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { List, ListRow } from '../../../components/ui/List';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useDocuments } from '../../../hooks/useDocuments';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useServices } from '../../../services/Services';
import { OrderOutlook } from '../../orders/components/OrderOutlook';
import { holderNameOf } from '../model/history';
import { useOrderText } from '../text/order';
import { WhichRouteSheet } from './WhichRouteSheet';

export function WhereaboutsCard({ order }: { order: OrderDetail }) {
  const t = useOrderText();
  const common = useCommonText();
  const { openLink } = useServices();
  const { share } = useDocuments();
  const [planning, setPlanning] = useState(false);
  const unplanned = canCancel(order) && !order.routes.some(({ pending }) => pending);

  return (
    <Card gap="sm">
      <Row wrap>
        <OrderStatusPill status={order.status} />
        {order.returning && canCancel(order) && <Pill tone="warning" label={t('returning')} />}
        {order.attempts > 0 && (
          <Pill tone="quiet" label={t('attempts', { count: order.attempts })} />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="heading">
          {dotted([t(`holder.${order.holder.kind}`), holderNameOf(order)])}
        </Text>
        <OrderOutlook order={order} />
      </Column>
      <List>
        {order.routes.map(({ id, number, name, driverName }) => (
          <ListRow
            key={id}
            icon={Truck}
            title={common('routeNumber', { number })}
            subtitle={dotted([name, driverName])}
            onPress={() => router.push(`/routes/${id}`)}
          />
        ))}
        {unplanned && <ListRow icon={Plus} title={t('plan')} onPress={() => setPlanning(true)} />}
      </List>
      <Row>
        <Button grow icon={Share2} label={t('share')} onPress={() => share(order.trackingUrl)} />
        <Button
          iconOnly
          icon={ExternalLink}
          label={t('openTracking')}
          onPress={() => openLink(order.trackingUrl)}
        />
      </Row>
      <Text variant="caption" muted selectable numberOfLines={1}>
        {order.trackingUrl}
      </Text>
      {planning && <WhichRouteSheet orderId={order.id} onClose={() => setPlanning(false)} />}
    </Card>
  );
}
