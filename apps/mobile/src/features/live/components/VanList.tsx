import type { LiveVan } from '@drumbun/shared/contracts/live';
import { FlashList } from '@shopify/flash-list';
import { panelStyles } from '../../../components/map/MapScreen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Divider } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { useLiveText } from '../text';
import { VanSummary } from './VanSummary';

interface Props {
  vans: LiveVan[];
  now: number;
  onFollow(routeId: string): void;
}

export function VanList({ vans, now, onFollow }: Props) {
  const t = useLiveText();
  return (
    <FlashList
      data={vans}
      keyExtractor={(van) => van.routeId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={panelStyles.content}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<EmptyState drawing="van" title={t('noVans')} body={t('noVansBody')} />}
      renderItem={({ item: van }) => (
        <Touchable onPress={() => onFollow(van.routeId)}>
          <VanSummary van={van} now={now} />
        </Touchable>
      )}
    />
  );
}
