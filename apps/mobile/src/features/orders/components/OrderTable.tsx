import type { Order } from '@drumbun/shared/contracts/order';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderStatusPill } from '../../../components/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { Cell, TableHead, TableRow } from '../../../components/ui/Table';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space } from '../../../theme/theme';
import { townOf } from '../model/places';
import { useOrdersText } from '../text';
import { OrderOutlook } from './OrderOutlook';

const WIDTHS = [3.6, 4, 4, 4.2, 2.4, 2.4, 2.8];
/** Those that still fit beside an open order. */
const MAIN_COLUMNS = 4;

export function OrderTable({ narrow, children }: { narrow: boolean; children: ReactNode }) {
  const t = useOrdersText();
  const common = useCommonText();
  const titles = [
    t('waybill'),
    common('side.sender'),
    common('side.recipient'),
    t('status'),
    t('parcels'),
    t('price'),
    t('cod'),
  ];
  return (
    <Card grow gap="none" style={styles.table}>
      <View style={styles.inset}>
        <TableHead widths={WIDTHS} titles={narrow ? titles.slice(0, MAIN_COLUMNS) : titles} />
      </View>
      {children}
    </Card>
  );
}

interface RowProps {
  order: Order;
  openId: string | null;
  onPress(): void;
}

export function OrderRow({ order, openId, onPress }: RowProps) {
  const common = useCommonText();
  const format = useFormat();
  const { sender, recipient, parcels } = order;
  const money = (amount: number) => (amount > 0 ? format.money(amount, order.currency) : null);
  const figures = [
    <Cell
      key="parcels"
      text={common('pieces', { count: piecesOf(parcels) })}
      detail={format.kg(weightOf(parcels))}
    />,
    <Cell key="price" text={money(order.price)} />,
    <Cell key="cod" text={money(order.codAmount)} />,
  ];

  return (
    <View style={[styles.inset, order.id === openId && styles.open]}>
      <TableRow widths={WIDTHS} onPress={onPress}>
        <Cell text={order.awb} detail={format.date(order.createdAt)} />
        <Cell text={sender.name} detail={townOf(sender)} />
        <Cell text={recipient.name} detail={townOf(recipient)} />
        <Column gap="none" align="flex-start">
          <OrderStatusPill status={order.status} />
          <OrderOutlook order={order} />
        </Column>
        {openId ? [] : figures}
      </TableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { overflow: 'hidden', marginBottom: space.lg, paddingHorizontal: 0, paddingBottom: 0 },
  inset: { paddingHorizontal: space.lg },
  open: { backgroundColor: colors.pageTop },
});
