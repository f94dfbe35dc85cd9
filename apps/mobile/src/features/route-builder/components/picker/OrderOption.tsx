import type { Order, Party } from '@drumbun/shared/contracts/order';
import { endsOf } from '@drumbun/shared/rules/address';
import { isWithCustomer } from '@drumbun/shared/rules/order-state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderStatusPill } from '../../../../components/StatusPill';
import { Checkbox } from '../../../../components/ui/Checkbox';
import { Column, Row } from '../../../../components/ui/Layout';
import { Pill } from '../../../../components/ui/Pill';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { colors, space } from '../../../../theme/theme';
import { kilogramsOf } from '../../../routes/model/cargo';
import { useRoutesText } from '../../../routes/text';

interface Props {
  order: Order;
  holderName: string;
  ticked: boolean;
  onTick(orders: Order[], ticked: boolean): void;
}

const townOf = (party: Party) => party.town ?? party.locality ?? party.address;

export const OrderOption = memo(function OrderOption({ order, holderName, ticked, onTick }: Props) {
  const t = useRoutesText();
  const format = useFormat();
  const { from, to } = endsOf(order);
  const journey = `${townOf(from)} → ${townOf(to)}`;
  const uncollected = isWithCustomer(order.holder);
  const unlocated = to.lat === null || (uncollected && from.lat === null);

  return (
    <View style={styles.option}>
      <Checkbox
        label={`${order.awb}, ${journey}`}
        value={ticked}
        onChange={(next) => onTick([order], next)}
      >
        <Column grow gap="none">
          <Row>
            <Text variant="strong" numberOfLines={1} grow>
              {journey}
            </Text>
            <Text variant="label">{format.kg(kilogramsOf([order]))}</Text>
          </Row>
          <Row>
            <Text variant="small" muted numberOfLines={1} grow>
              {from.name} → {to.name}
            </Text>
            <Text variant="caption" color={colors.textMuted}>
              {order.awb}
            </Text>
          </Row>
          <Row wrap gap="xs">
            {!uncollected && <Pill tone="calm" label={holderName} />}
            {order.status === 'failed' && <OrderStatusPill status="failed" />}
            {order.returning && <Pill tone="warning" label={t('return')} />}
            {unlocated && <Pill tone="urgent" label={t('problem.unlocated')} />}
          </Row>
        </Column>
      </Checkbox>
    </View>
  );
});

const styles = StyleSheet.create({
  option: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
});
