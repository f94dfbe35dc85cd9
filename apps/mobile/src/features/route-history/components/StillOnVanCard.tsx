import { depotsApi } from '@drumbun/shared/contracts/fleet';
import type { Route } from '@drumbun/shared/contracts/route';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { isOpen } from '@drumbun/shared/rules/stops';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { ActionRow } from '../../../components/ui/ActionRow';
import { Card } from '../../../components/ui/Card';
import { List } from '../../../components/ui/List';
import { SelectField } from '../../../components/ui/SelectField';
import { useCommonText } from '../../../i18n/common';
import { newId } from '../../../services/newId';
import { useRead, useSend } from '../../../store/queries';
import { useHistoryText } from '../text';

/** Parcels that failed or were cancelled after their pickup, until they are unloaded. */
export function StillOnVanCard({ route }: { route: Route }) {
  const t = useHistoryText();
  const common = useCommonText();
  const send = useSend();
  const depots = useRead(depotsApi.list, {}).data ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const depotId = chosenId ?? route.end?.id ?? route.depot.id ?? depots[0]?.id;

  const stranded = route.orders.flatMap((order) => {
    if (order.holder.id !== route.id) return [];
    const stops = route.stops.filter(({ orderId }) => orderId === order.id);
    return stops[0] && !stops.some(isOpen) ? { order, stopId: stops[0].id } : [];
  });
  const unload = (stopId: string) =>
    send(stopsApi.act, {
      params: { id: stopId },
      body: { id: newId(), action: 'depot', at: new Date().toISOString(), depotId },
    });

  if (stranded.length === 0) return null;
  return (
    <Card title={t('onVan')} gap="xs">
      {depots.length > 1 && (
        <SelectField
          label={t('whichDepot')}
          options={depots.map(({ id, name }) => ({ value: id, label: name }))}
          value={depotId}
          onChange={setChosenId}
        />
      )}
      <List>
        {stranded.map(({ order, stopId }) => (
          <ActionRow
            key={order.id}
            icon={Package}
            tone="warning"
            title={order.awb}
            subtitle={`${order.recipient.name} · ${common(`order.${order.status}`)}`}
            onPress={() => router.push(`/orders/${order.id}`)}
            action={{ label: t('unload'), onPress: () => unload(stopId) }}
          />
        ))}
      </List>
    </Card>
  );
}
