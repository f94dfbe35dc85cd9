import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { CountTabs } from '../../../components/ui/CountTabs';
import { Column, Row } from '../../../components/ui/Layout';
import { SearchField } from '../../../components/ui/SearchField';
import { useIsDesk } from '../../../theme/useIsDesk';
import { FindOrderButton } from '../../scanning/components/FindOrderButton';
import type { OrderListState } from '../hooks/useOrderList';
import { useOrdersText } from '../text';

const TABS = ['pickup', 'in_transit', 'delivery', 'return', 'financial', 'cancelled'] as const;

interface Props extends OrderListState {
  onOpen(id: string): void;
}

export function OrderFilters({ orders, tab, openTab, search, setSearch, onOpen }: Props) {
  const t = useOrdersText();
  const isDesk = useIsDesk();
  const counts = orders.latest?.counts;
  const options = TABS.filter(
    (value) => value !== 'cancelled' || counts?.cancelled || tab === value,
  ).map((value) => ({
    value,
    label: t(`tab.${value}`),
    detail: counts?.[value],
  }));
  const choice = { label: t('title'), options, value: tab, onChange: openTab };

  return (
    <Column style={isDesk && styles.inOneLine}>
      <Row style={isDesk && styles.search}>
        <Column grow>
          <SearchField label={t('search')} maxLength={100} value={search} onChange={setSearch} />
        </Column>
        <FindOrderButton onOpen={onOpen} />
      </Row>
      <View style={styles.tabs}>
        {isDesk ? <Chips tabs {...choice} /> : <CountTabs {...choice} />}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  inOneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 280 },
  tabs: { maxWidth: '100%' },
});
