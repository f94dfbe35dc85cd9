import type { Order } from '@drumbun/shared/contracts/order';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { StyleSheet } from 'react-native';
import { OrderStatusPill } from '../../../components/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space } from '../../../theme/theme';
import { townOf } from '../model/places';
import { useOrdersText } from '../text';
import { OrderOutlook } from './OrderOutlook';

export function OrderCard({ order, onPress }: { order: Order; onPress(): void }) {
  const t = useOrdersText();
  const common = useCommonText();
  const format = useFormat();
  const { sender, recipient, parcels, codAmount } = order;
  const facts = [
    common('pieces', { count: piecesOf(parcels) }),
    format.kg(weightOf(parcels)),
    codAmount > 0 && `${t('cod')} ${format.money(codAmount, order.currency)}`,
  ];

  return (
    <Touchable onPress={onPress}>
      <Card gap="xs" style={styles.card}>
        <Row>
          <Text variant="label" muted grow>
            {order.awb}
          </Text>
          <OrderStatusPill status={order.status} />
        </Row>
        <Text variant="strong" numberOfLines={2}>
          {townOf(sender)} → {townOf(recipient)}
        </Text>
        {/* Each name is cut by itself, so that a long one does not hide the other. */}
        <Row wrap gap="xs">
          <Text variant="small" numberOfLines={1}>
            {sender.name}
          </Text>
          <Text variant="small" numberOfLines={1}>
            → {recipient.name}
          </Text>
        </Row>
        <Text variant="small" muted>
          {dotted(facts)}
        </Text>
        <OrderOutlook order={order} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: space.sm,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: 'none',
  },
});
