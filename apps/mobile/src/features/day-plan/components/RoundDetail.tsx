import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Mark } from '../../../components/map/Mark';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import type { Visit } from '../../routes/model/visits';
import { RouteTotals } from '../../routes/components/RouteTotals';
import { Timeline } from '../../routes/components/Timeline';
import type { Round } from '../model/rounds';
import { usePlanText } from '../text';
import { RoundPills } from './RoundPills';
import { RoundVisit } from './RoundVisit';

interface Props {
  round: Round;
  /** Who drives it. */
  driver: ReactNode;
  onOpen(visit: Visit): void;
  onClose(): void;
}

export function RoundDetail({ round, driver, onOpen, onClose }: Props) {
  const t = usePlanText();
  const { route, visits, color } = round;
  return (
    <>
      <Row>
        <Button icon={ChevronLeft} label={t('allRoutes')} onPress={onClose} />
        {driver}
      </Row>
      <Row>
        <Mark shape="van" color={color} label={round.label} />
        <Column grow gap="none">
          <Text variant="subheading">{round.name}</Text>
          <Text variant="small" muted>
            {route.name}
          </Text>
        </Column>
        <Button
          plain
          iconOnly
          icon={Pencil}
          label={t('openRoute')}
          onPress={() => router.push(`/routes/${route.id}`)}
        />
      </Row>
      <RoundPills round={round} />
      <RouteTotals route={route} />
      <Timeline route={route}>
        {visits.map((visit) => (
          <RoundVisit key={visit.id} round={round} visit={visit} onPress={onOpen} />
        ))}
      </Timeline>
    </>
  );
}
