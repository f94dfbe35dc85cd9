import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { usersApi } from '@drumbun/shared/contracts/users';
import { drives } from '@drumbun/shared/rules/people';
import { isByVan } from '@drumbun/shared/rules/stops';
import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { List, ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useRead, useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { colors } from '../../../theme/theme';
import { useOpenRoutes } from '../../routes/hooks/useOpenRoutes';
import { useBuilderText } from '../text';

export function AssignButton({ route }: { route: Route }) {
  const t = useBuilderText();
  const [open, setOpen] = useState(false);
  const isDraft = route.status === 'draft';
  return (
    <>
      <Button
        grow
        main={isDraft}
        label={t(isDraft ? 'assign' : 'handOver')}
        onPress={() => setOpen(true)}
      />
      {open && <DriverSheet route={route} onClose={() => setOpen(false)} />}
    </>
  );
}

function DriverSheet({ route, onClose }: { route: Route; onClose(): void }) {
  const t = useBuilderText();
  const send = useSend();
  const toast = useToast();
  const people = useRead(usersApi.list, {});
  const openRoutes = useOpenRoutes().data;
  const drivers = people.data?.filter(drives) ?? [];

  function workloadOf(driverId: string) {
    if (!openRoutes) return undefined;
    const numbers = openRoutes
      .filter((other) => other.driverId === driverId)
      .map((other) => other.number)
      .join(', ');
    return numbers ? t('busy', { numbers }) : t('free');
  }

  async function assign(driverId: string | null, name: string) {
    await send(routesApi.assign, { params: { id: route.id }, body: { driverId } });
    toast(t('assigned', { name }));
    onClose();
  }

  return (
    <Sheet title={t('assignTitle')} onClose={onClose}>
      <Loaded query={people}>
        {() => (
          <List>
            {!route.stops.some(isByVan) && (
              <ListRow
                icon={Handshake}
                title={t('partnersOnly')}
                onPress={() => assign(null, t('partnersOnly'))}
              />
            )}
            {drivers.length === 0 && <Text muted>{t('noDrivers')}</Text>}
            {drivers.map(({ id, name }) => (
              <ListRow
                key={id}
                icon={UserRound}
                title={name}
                subtitle={workloadOf(id)}
                trailing={
                  id === route.driverId ? <Check size={20} color={colors.primaryDark} /> : undefined
                }
                onPress={() => assign(id, name)}
              />
            ))}
          </List>
        )}
      </Loaded>
    </Sheet>
  );
}
