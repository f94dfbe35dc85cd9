import type { LiveVan } from '@drumbun/shared/contracts/live';
import type { Route } from '@drumbun/shared/contracts/route';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo } from 'react';
import { panelStyles } from '../../../components/map/MapScreen';
import { Button } from '../../../components/ui/Button';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { useServices } from '../../../services/Services';
import { VisitRow } from '../../routes/components/VisitRow';
import { visitsOf } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { useLiveText } from '../text';
import { VanSummary } from './VanSummary';

/** One van, with the ETA of each stop that it has left. */
export function FollowedVan({ van, route, now }: { van: LiveVan; route: Route; now: number }) {
  const t = useLiveText();
  const routes = useRoutesText();
  const { openLink } = useServices();
  const ahead = useMemo(
    () => visitsOf(route).filter(({ stop }) => isOpen(stop) && isByVan(stop)),
    [route],
  );

  const header = (
    <Column gap="sm">
      <VanSummary van={van} now={now} />
      <Row>
        <Button grow label={t('openRoute')} onPress={() => router.push(`/routes/${route.id}`)} />
        <Button
          iconOnly
          icon={MessageCircle}
          label={routes('messages')}
          onPress={() => router.push(`/messages/${route.id}`)}
        />
        {!!van.driverPhone && (
          <Button
            iconOnly
            icon={Phone}
            label={t('call')}
            onPress={() => openLink(`tel:${van.driverPhone}`)}
          />
        )}
      </Row>
      <Divider />
    </Column>
  );

  return (
    <FlashList
      data={ahead}
      keyExtractor={(visit) => visit.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={panelStyles.content}
      ListHeaderComponent={header}
      renderItem={({ item: visit }) => (
        <VisitRow
          visit={visit}
          last={visit === ahead.at(-1)}
          onPress={() => router.push(`/routes/${route.id}?stopId=${visit.id}`)}
        />
      )}
    />
  );
}
