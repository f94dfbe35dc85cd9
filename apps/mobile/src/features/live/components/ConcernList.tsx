import type { Side } from '@drumbun/shared/contracts/common';
import type { Concern } from '@drumbun/shared/contracts/live';
import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { panelStyles } from '../../../components/map/MapScreen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Divider } from '../../../components/ui/Layout';
import { useServices } from '../../../services/Services';
import { useSend } from '../../../store/queries';
import { WhichRouteSheet } from '../../order-detail/components/WhichRouteSheet';
import { PinSheet } from '../../route-stop/components/PinSheet';
import { useLiveText } from '../text';
import { ConcernRow } from './ConcernRow';

const open = (concern: Concern) =>
  router.push('orderId' in concern ? `/orders/${concern.orderId}` : `/routes/${concern.routeId}`);

export function ConcernList({ concerns }: { concerns: Concern[] }) {
  const t = useLiveText();
  const { openLink } = useServices();
  const send = useSend();
  const [placing, setPlacing] = useState<{ orderId: string; side: Side }>();
  const [planningId, setPlanningId] = useState<string>();

  function remedy(concern: Concern) {
    switch (concern.kind) {
      case 'conflict':
        return router.push(`/routes/${concern.routeId}/history`);
      case 'failure':
        return setPlanningId(concern.orderId);
      case 'missing_pieces':
        return open(concern);
      case 'late':
        return router.push(`/routes/${concern.routeId}?stopId=${concern.stopId}`);
      case 'silent_van':
        return concern.driverPhone
          ? openLink(`tel:${concern.driverPhone}`)
          : router.push(`/messages/${concern.routeId}`);
      case 'unlocated':
        return setPlacing(concern);
      case 'failed_message':
        return send(notificationsApi.resend, { params: { id: concern.id } });
      case 'open_route':
        return router.push(`/routes/${concern.routeId}/history?close=1`);
    }
  }

  return (
    <>
      <FlashList
        data={concerns}
        keyExtractor={({ kind, id }) => kind + id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={panelStyles.content}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState drawing="done" title={t('allClear')} />}
        renderItem={({ item }) => (
          <ConcernRow concern={item} onOpen={() => open(item)} onRemedy={() => remedy(item)} />
        )}
      />
      {planningId && (
        <WhichRouteSheet orderId={planningId} onClose={() => setPlanningId(undefined)} />
      )}
      {placing && (
        <PinSheet
          orderId={placing.orderId}
          side={placing.side}
          onClose={() => setPlacing(undefined)}
        />
      )}
    </>
  );
}
