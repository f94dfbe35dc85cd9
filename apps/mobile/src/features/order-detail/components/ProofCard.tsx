import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { PhotoThumb } from '../../../components/PhotoThumb';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { deliveryOf } from '../model/history';
import { useOrderText } from '../text/order';

export function ProofCard({ order }: { order: OrderDetail }) {
  const t = useOrderText();
  const format = useFormat();
  const name = deliveryOf(order)?.data.receiverName;
  const deleteAfter = order.photos[0]?.deleteAfter;
  if (!name && order.photos.length === 0) return null;

  return (
    <Card gap="sm" title={t('proof')}>
      {!!name && <Text>{t('receivedBy', { name })}</Text>}
      <Row wrap>
        {order.photos.map((photo) => (
          <PhotoThumb key={photo.id} photo={photo} />
        ))}
      </Row>
      {deleteAfter && (
        <Text variant="small" muted>
          {t('photosUntil', { time: format.dateTime(deleteAfter) })}
        </Text>
      )}
    </Card>
  );
}
