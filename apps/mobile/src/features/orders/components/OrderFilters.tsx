import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/ui/Chips';
import { Column } from '../../../components/ui/Layout';
import { SearchField } from '../../../components/ui/SearchField';
import { useIsDesk } from '../../../theme/useIsDesk';
import type { OrderListState } from '../hooks/useOrderList';
import { useOrdersText } from '../text';

const TABS = ['pickup', 'in_transit', 'delivery', 'return', 'financial', 'cancelled'] as const;

export function OrderFilters({ orders, tab, openTab, search, setSearch }: OrderListState) {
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

  return (
    <Column style={isDesk && styles.inOneLine}>
      <View style={isDesk && styles.search}>
        <SearchField label={t('search')} maxLength={100} value={search} onChange={setSearch} />
      </View>
      <View style={styles.tabs}>
        <Chips tabs label={t('title')} options={options} value={tab} onChange={openTab} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  inOneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 280 },
  tabs: { maxWidth: '100%' },
});
