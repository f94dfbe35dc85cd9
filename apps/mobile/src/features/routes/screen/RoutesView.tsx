import { routeStatus, type RouteStatus, type RouteSummary } from '@drumbun/shared/contracts/route';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import type { Query } from '../../../store/queries';
import { useIsDesk } from '../../../theme/useIsDesk';
import { RouteCard } from '../components/RouteCard';
import { RoutesTable } from '../components/RoutesTable';
import { useRoutesText } from '../text';

interface Props {
  routes: Query<{ items: RouteSummary[] }>;
  counts: Record<RouteStatus, number> | undefined;
  status: RouteStatus | undefined;
  onStatus(status: RouteStatus | undefined): void;
  onEndReached(): void;
  onOpen(route: RouteSummary): void;
  onNew(): void;
  onPlanDay(): void;
}

export function RoutesView({ routes, counts, status, onStatus, onNew, onPlanDay, ...list }: Props) {
  const t = useRoutesText();
  const isDesk = useIsDesk();
  const add = <Button main icon={Plus} label={t('newRoute')} onPress={onNew} />;
  const tabs = [undefined, ...routeStatus.options].map((value) => ({
    value,
    label: t(`tab.${value ?? 'all'}`),
    detail: value && counts?.[value],
  }));
  const empty = status
    ? { title: t('emptyTab') }
    : { title: t('emptyTitle'), body: t('emptyBody') };

  return (
    <Screen
      wide
      scroll={false}
      title={t('title')}
      actions={
        <>
          <Button icon={Sparkles} label={t('planDay')} onPress={onPlanDay} />
          {isDesk && add}
        </>
      }
      footer={!isDesk && add}
    >
      <Chips tabs label={t('status')} options={tabs} value={status} onChange={onStatus} />
      <Loaded query={routes}>
        {({ items }) => {
          if (items.length === 0) return <EmptyState drawing="road" {...empty} />;
          if (isDesk) return <RoutesTable routes={items} {...list} />;
          return (
            <FlashList
              data={items}
              keyExtractor={(route) => route.id}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={list.onEndReached}
              renderItem={({ item }) => (
                <RouteCard route={item} onPress={() => list.onOpen(item)} />
              )}
            />
          );
        }}
      </Loaded>
      {isDesk && <View />}
    </Screen>
  );
}
