import type { Href } from 'expo-router';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { offlineSlice, useOfflineWork, useSavedRoutes } from '../../../store/offline';
import { PendingBadge, RejectedNotice } from '../components/Notices';
import { useRouteText } from '../text/route';

export function NoRouteScreen({ back }: { back?: Href }) {
  const t = useRouteText();
  const { keeper } = useOfflineWork();
  const routes = {
    data: useSavedRoutes(),
    error: useSelector(offlineSlice.selectors.failure) ?? undefined,
    refetch: () => keeper.refresh(),
  };
  return (
    <Screen back={back} title={t('title')} actions={<PendingBadge />}>
      <RejectedNotice />
      <Loaded query={routes}>
        {() => (
          <EmptyState drawing="van" title={t('emptyTitle')} body={t('emptyBody')}>
            <Button label={t('checkAgain')} onPress={routes.refetch} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
