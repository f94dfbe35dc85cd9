import type { Order } from '@drumbun/shared/contracts/order';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { OrderLabelsButton } from '../../labels/components/OrderLabelsButton';
import { useOrderText } from '../text/order';

export function ContentsCard({ order }: { order: Order }) {
  const t = useOrderText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Card gap="xs" title={t('parcels')} action={<OrderLabelsButton order={order} />}>
      <List>
        {order.parcels.map(({ id, count, weightKg, description, value, hsCode }) => (
          <ListRow
            key={id}
            title={`${common('pieces', { count })} · ${format.kg(weightKg)}`}
            subtitle={dotted([
              description,
              value && format.money(value, order.currency),
              hsCode && `HS ${hsCode}`,
            ])}
          />
        ))}
      </List>
      {!!order.notes && <Banner tone="quiet" text={order.notes} />}
    </Card>
  );
}
