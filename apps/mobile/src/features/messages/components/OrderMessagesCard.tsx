import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { Card } from '../../../components/ui/Card';
import { List } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useCustomerMessagesText } from '../text/customers';
import { CustomerMessageRow } from './CustomerMessageRow';

export function OrderMessagesCard({ order }: { order: Pick<OrderDetail, 'notifications'> }) {
  const t = useCustomerMessagesText();
  return (
    <Card title={t('title')} gap="sm">
      {order.notifications.length === 0 ? (
        <Text variant="small" muted>
          {t('none')}
        </Text>
      ) : (
        <List>
          {order.notifications.map((notification) => (
            <CustomerMessageRow key={notification.id} notification={notification} />
          ))}
        </List>
      )}
    </Card>
  );
}
