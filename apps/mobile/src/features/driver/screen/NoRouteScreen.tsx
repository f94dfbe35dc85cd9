import type { Href } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useSavedPart } from '../../../store/offline';
import { ConnectionNotice, PendingBadge, RejectedNotice } from '../components/Notices';
import { useRouteText } from '../text/route';

export function NoRouteScreen({ back }: { back?: Href }) {
  const t = useRouteText();
  const routes = useSavedPart('routes');
  return (
    <Screen back={back} title={t('title')} actions={<PendingBadge />}>
      <RejectedNotice />
      {routes.data && <ConnectionNotice />}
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
