import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Screen, useBottomClearance } from '../../../components/ui/Screen';
import { radius, shadows, space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { CompanyNotices } from '../../company/components/CompanyNotices';
import { FinancialTab } from '../../money/components/FinancialTab';
import { OrderPane } from '../../order-detail/components/OrderPane';
import { OrderFilters } from '../components/OrderFilters';
import { OrderResults } from '../components/OrderResults';
import type { OrderListState } from '../hooks/useOrderList';
import { useOrdersText } from '../text';

interface Props {
  list: OrderListState;
  /** The order shown beside the list. */
  openId: string | null;
  onOpen(id: string): void;
  onClose(): void;
  onImport(): void;
  onAdd(): void;
}

export function OrdersView({ list, openId, onOpen, onClose, onImport, onAdd }: Props) {
  const t = useOrdersText();
  const isDesk = useIsDesk();
  const clearance = useBottomClearance(true);
  const add = <Button main iconOnly={!isDesk} icon={Plus} label={t('add')} onPress={onAdd} />;

  return (
    <Screen
      wide
      scroll={false}
      title={t('title')}
      actions={
        <>
          <Button iconOnly={!isDesk} icon={FileUp} label={t('import')} onPress={onImport} />
          {isDesk && add}
        </>
      }
    >
      <CompanyNotices />
      <OrderFilters {...list} onOpen={onOpen} />
      {list.tab === 'financial' ? (
        <FinancialTab />
      ) : (
        <Row grow align="stretch" gap="lg">
          <Column grow>
            <OrderResults orders={list.orders} tab={list.tab} openId={openId} onOpen={onOpen} />
          </Column>
          {openId && <OrderPane key={openId} id={openId} onClose={onClose} />}
        </Row>
      )}
      {!isDesk && <View style={[styles.floating, { bottom: clearance + space.md }]}>{add}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { ...shadows.floating, position: 'absolute', right: space.lg, borderRadius: radius.lg },
});
