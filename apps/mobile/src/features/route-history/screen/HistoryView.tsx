import type { Route } from '@drumbun/shared/contracts/route';
import { LEFT_OPEN } from '@drumbun/shared/rules/reminder';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { dotted } from '../../../i18n/dotted';
import { useIsDesk } from '../../../theme/useIsDesk';
import { RouteCashCard } from '../../money/components/RouteCashCard';
import type { Visit } from '../../routes/model/visits';
import { ConflictsCard } from '../components/ConflictsCard';
import { StillOnVanCard } from '../components/StillOnVanCard';
import { StopsCard } from '../components/StopsCard';
import { TripCard } from '../components/TripCard';
import { useHistoryText } from '../text';

interface Props {
  route: Route;
  notice: ReactNode;
  onOpen(visit: Visit): void;
  onCloseRoute(): void;
}

export function HistoryView({ route, notice, onOpen, onCloseRoute }: Props) {
  const t = useHistoryText();
  const isDesk = useIsDesk();
  const Pair = isDesk ? Row : Column;
  const close = LEFT_OPEN.includes(route.status) && (
    <Button main label={t('close')} onPress={onCloseRoute} />
  );
  const showMap = () => router.dismissTo(`/routes/${route.id}`);

  return (
    <Screen
      wide
      title={t('title', { number: route.number })}
      subtitle={dotted([route.name, route.vanPlate])}
      back="/routes"
      actions={
        <>
          <Button iconOnly={!isDesk} icon={MapIcon} label={t('onMap')} onPress={showMap} />
          {isDesk && close}
        </>
      }
      footer={!isDesk && close}
    >
      {notice}
      <ConflictsCard conflicts={route.conflicts} />
      <Pair gap="md" align={isDesk ? 'flex-start' : undefined}>
        <Column grow={isDesk}>
          <TripCard route={route} />
          <StillOnVanCard route={route} />
        </Column>
        <Column grow={isDesk}>
          <RouteCashCard routeId={route.id} />
        </Column>
      </Pair>
      <StopsCard route={route} onOpen={onOpen} />
    </Screen>
  );
}
