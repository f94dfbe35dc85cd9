import type { Order } from '@drumbun/shared/contracts/order';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { panelStyles } from '../../../../components/map/MapScreen';
import { Button } from '../../../../components/ui/Button';
import { Checkbox } from '../../../../components/ui/Checkbox';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Column, Row } from '../../../../components/ui/Layout';
import { Loaded } from '../../../../components/ui/Loaded';
import { SearchField } from '../../../../components/ui/SearchField';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { useFormat } from '../../../../i18n/useFormat';
import { colors } from '../../../../theme/theme';
import { kilogramsOf } from '../../../routes/model/cargo';
import { useRoutesText } from '../../../routes/text';
import { useHolderName } from '../../hooks/useHolderName';
import type { OrderChoice } from '../../hooks/useOrderChoice';
import { finderFor, type OrderFilter } from '../../model/orderFilter';
import { useBuilderText } from '../../text';
import { FilterButton } from './FilterButton';
import { OlderOrders } from './OlderOrders';
import { OrderOption } from './OrderOption';

interface Props {
  choice: OrderChoice;
  /** Scrolls away above the search. */
  children?: ReactNode;
}

export function OrderPicker(props: Props) {
  const t = useBuilderText();
  return (
    <Loaded inset query={props.choice.waiting}>
      {(orders) =>
        orders.length > 0 ? (
          <Options orders={orders} {...props} />
        ) : (
          <EmptyState drawing="parcel" title={t('noOrders')}>
            <Button label={t('newOrder')} onPress={() => router.push('/orders/new')} />
          </EmptyState>
        )
      }
    </Loaded>
  );
}

function Options({ orders, choice, children }: Props & { orders: Order[] }) {
  const t = useBuilderText();
  const routes = useRoutesText();
  const common = useCommonText();
  const format = useFormat();
  const holderName = useHolderName();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<OrderFilter>({});
  const find = useMemo(() => finderFor(orders), [orders]);
  const shown = useMemo(() => find(search, filter), [find, search, filter]);
  const { ids, chosen, tick } = choice;

  const header = (
    <Column gap="sm">
      {children}
      <OlderOrders choice={choice} />
      <Row>
        <Column grow>
          <SearchField label={t('search')} value={search} onChange={setSearch} />
        </Column>
        <FilterButton orders={orders} filter={filter} onChange={setFilter} />
      </Row>
      <Checkbox
        label={t('selectAll')}
        value={shown.length > 0 && shown.every(({ id }) => ids.has(id))}
        onChange={(ticked) => tick(shown, ticked)}
      >
        <Text variant="label" grow>
          {t('selectAll')}
        </Text>
        <Text variant="label" color={colors.primaryDark}>
          {routes('progress', { done: chosen.length, total: orders.length })} ·{' '}
          {format.kg(kilogramsOf(chosen))}
        </Text>
      </Checkbox>
    </Column>
  );

  return (
    <FlashList
      data={shown}
      keyExtractor={(order) => order.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={panelStyles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<Text muted>{common('noMatches')}</Text>}
      renderItem={({ item }) => (
        <OrderOption
          order={item}
          holderName={holderName(item)}
          ticked={ids.has(item.id)}
          onTick={tick}
        />
      )}
    />
  );
}
