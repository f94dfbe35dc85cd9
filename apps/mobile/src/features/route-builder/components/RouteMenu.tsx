import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { router, type Href } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Confirm } from '../../../components/ui/Confirm';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useCommonText } from '../../../i18n/common';
import { useSend } from '../../../store/queries';
import { RoutePapers } from '../../labels/components/RoutePapers';
import { useRoutesText } from '../../routes/text';
import { DepotChecks } from '../../scanning/components/DepotChecks';
import { useBuilderText } from '../text';

export function RouteMenu({ route }: { route: Route }) {
  const t = useBuilderText();
  const routes = useRoutesText();
  const common = useCommonText();
  const send = useSend();
  const [open, setOpen] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { id, number } = route;

  function go(href: Href) {
    setOpen(false);
    router.push(href);
  }

  async function discard() {
    await send(routesApi.discard, { params: { id } });
    router.dismissTo('/routes');
  }

  return (
    <>
      <Button iconOnly icon={Ellipsis} label={t('more')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={common('routeNumber', { number })} onClose={() => setOpen(false)}>
          <List>
            {route.status !== 'draft' && (
              <ListRow
                icon={ListChecks}
                title={t('history')}
                onPress={() => go(`/routes/${id}/history`)}
              />
            )}
            {route.driverId !== null && (
              <ListRow
                icon={MessageCircle}
                title={routes('messages')}
                onPress={() => go(`/messages/${id}`)}
              />
            )}
            <DepotChecks route={route} onDone={() => setOpen(false)} />
            <RoutePapers route={route} />
            {(route.status === 'draft' || route.status === 'assigned') && (
              <ListRow
                icon={Trash}
                tone="urgent"
                title={t('discard')}
                onPress={() => setDiscarding(true)}
              />
            )}
          </List>
          {discarding && (
            <Confirm
              title={t('discardTitle', { number })}
              body={t('discardBody')}
              confirmLabel={t('discard')}
              onConfirm={discard}
              onClose={() => setDiscarding(false)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
