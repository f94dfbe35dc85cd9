import type { OrderTab } from '@drumbun/shared/contracts/order';
import type { OrderPage } from '@drumbun/shared/contracts/orders';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { layout, space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import type { OrderListState } from '../hooks/useOrderList';
import { useOrdersText } from '../text';
import { OrderCard } from './OrderCard';
import { OrderRow, OrderTable } from './OrderTable';

interface Props {
  orders: OrderListState['orders'];
  tab: OrderTab | null;
  openId: string | null;
  onOpen(id: string): void;
}

export function OrderResults({ orders, tab, openId, onOpen }: Props) {
  const isDesk = useIsDesk();
  // The last matches stay while the next are sought, so that the list does not blink.
  const data = tab || orders.error ? orders.data : orders.latest;

  return (
    <Loaded query={{ ...orders, data }}>
      {({ items, counts }) => {
        if (items.length === 0)
          return (
            <View style={[styles.fill, !isDesk && styles.clearOfButton]}>
              <NoOrders tab={tab} counts={counts} />
            </View>
          );
        const rows = (
          <FlashList
            key={tab}
            data={items}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={isDesk ? undefined : styles.clearOfButton}
            onEndReached={orders.loadMore}
            renderItem={({ item }) =>
              isDesk ? (
                <OrderRow order={item} openId={openId} onPress={() => onOpen(item.id)} />
              ) : (
                <OrderCard order={item} onPress={() => onOpen(item.id)} />
              )
            }
          />
        );
        return isDesk ? <OrderTable narrow={!!openId}>{rows}</OrderTable> : rows;
      }}
    </Loaded>
  );
}

function NoOrders({ tab, counts }: Pick<Props, 'tab'> & Pick<OrderPage, 'counts'>) {
  const t = useOrdersText();
  if (!Object.values(counts).some(Boolean))
    return <EmptyState drawing="parcel" title={t('noOrders')} body={t('noOrdersBody')} />;
  if (!tab) return <EmptyState drawing="parcel" title={t('noMatch')} body={t('noMatchBody')} />;
  return <EmptyState drawing="done" title={t(`empty.${tab}`)} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clearOfButton: { paddingBottom: layout.mainAction + space.xxl },
});
