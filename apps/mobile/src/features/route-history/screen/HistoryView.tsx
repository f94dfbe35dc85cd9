import type { Route } from '@drumbun/shared/contracts/route';
import { LEFT_OPEN } from '@drumbun/shared/rules/reminder';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useIsDesk } from '../../../theme/useIsDesk';
import { RouteCashCard } from '../../money/components/RouteCashCard';
import { visitsOf, type Visit } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { ConflictsCard } from '../components/ConflictsCard';
import { StillOnVanCard } from '../components/StillOnVanCard';
import { StopRecord, StopRecordHead } from '../components/StopRecord';
import { TripCard } from '../components/TripCard';
import { useHistoryText } from '../text';

const DRAWN_FIRST = 15;

interface Props {
  route: Route;
  notice: ReactNode;
  onOpen(visit: Visit): void;
  onCloseRoute(): void;
}

export function HistoryView({ route, notice, onOpen, onCloseRoute }: Props) {
  const t = useHistoryText();
  const routes = useRoutesText();
  const isDesk = useIsDesk();
  const all = useMemo(() => visitsOf(route), [route]);
  const visits = useDeferredValue(all, all.slice(0, DRAWN_FIRST));
  const Pair = isDesk ? Row : Column;
  const close = LEFT_OPEN.includes(route.status) && (
    <Button main label={t('close')} onPress={onCloseRoute} />
  );
  const showMap = () => router.dismissTo(`/routes/${route.id}`);

  return (
    <Screen
      wide
      title={t('title', { number: route.number })}
      subtitle={[route.name, route.vanPlate].filter(Boolean).join(' · ')}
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
      <Card title={routes('stops')}>
        <Column gap="none">
          <StopRecordHead />
          {visits.map((visit) => (
            <StopRecord key={visit.id} visit={visit} onPress={onOpen} />
          ))}
        </Column>
        <Text variant="small" muted>
          {t('localTimes')}
        </Text>
      </Card>
    </Screen>
  );
}
