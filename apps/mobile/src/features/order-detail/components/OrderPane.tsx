import { ordersApi } from '@drumbun/shared/contracts/orders';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useRead } from '../../../store/queries';
import { space } from '../../../theme/theme';
import { OrderDetailView } from '../screen/OrderDetailView';
import { useOrderText } from '../text/order';
import { EditOrderButton } from './EditOrderButton';

/** An order beside the list, on a desk. */
export function OrderPane({ id, onClose }: { id: string; onClose(): void }) {
  const t = useOrderText();
  const common = useCommonText();
  const query = useRead(ordersApi.get, { params: { id } });

  return (
    <Column role="region" aria-label={t('title')} gap="sm" style={styles.pane}>
      <Row style={styles.inset}>
        <Text role="heading" aria-level={2} variant="heading" grow>
          {query.data?.awb ?? t('title')}
        </Text>
        <EditOrderButton id={id} />
        <Button iconOnly tone="quiet" icon={X} label={common('close')} onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={[styles.inset, styles.content]}>
        <Loaded query={query}>{(order) => <OrderDetailView order={order} />}</Loaded>
      </ScrollView>
    </Column>
  );
}

// The inset leaves room for the cards' shadows inside the scrolling area.
const styles = StyleSheet.create({
  pane: { width: '42%', maxWidth: 560, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  content: { gap: space.md, paddingBottom: space.xxl },
});
