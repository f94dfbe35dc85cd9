import { vansApi } from '@drumbun/shared/contracts/fleet';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { MapScreen } from '../../../components/map/MapScreen';
import { depotPin, routeColor } from '../../../components/map/pins';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/List';
import { useFormat } from '../../../i18n/useFormat';
import { newId } from '../../../services/newId';
import { useRead, useSend } from '../../../store/queries';
import { DepotSheet } from '../../fleet/components/DepotSheet';
import { useRoutesText } from '../../routes/text';
import { DestinationChips } from '../components/picker/DestinationChips';
import { OrderPicker } from '../components/picker/OrderPicker';
import { TooManyStops } from '../components/picker/TooManyStops';
import { TripSheet } from '../components/TripSheet';
import { useOrderChoice } from '../hooks/useOrderChoice';
import { useTrip } from '../hooks/useTrip';
import { doorPinsOf } from '../model/orderPins';
import { stopsNeededBy } from '../model/stopCount';
import type { Trip } from '../model/trip';
import { useBuilderText } from '../text';

export function NewRouteScreen() {
  const t = useBuilderText();
  const routes = useRoutesText();
  const format = useFormat();
  const send = useSend();
  const choice = useOrderChoice();
  const { trip, toDepotId, query, awaitsDepots, changeTrip, setToDepotId } = useTrip(choice);
  const vans = useRead(vansApi.list, {}).data;
  // Fixed, so that optimising again after a lost reply plans the same draft.
  const [routeId] = useState(newId);
  const [editing, setEditing] = useState(false);

  const depot = trip?.depot;
  const stopCount = stopsNeededBy(choice.chosen);
  const tooMany = stopCount > MAX_ROUTE_STOPS;
  const orderIds = choice.chosen.map(({ id }) => id);
  const pins = doorPinsOf(choice.chosen, toDepotId, routeColor(0));
  const start = depot ? [depotPin('start', depot, depot.name ?? routes('start'))] : [];
  const summaryOf = ({ startAt, vanId, crew }: Trip) => [
    startAt ? format.dateTime(startAt) : t('now'),
    vans?.find(({ id }) => id === vanId)?.plate ?? [],
    t(`crew.${crew}`),
  ];

  const planDay = () => router.replace(`/routes/plan?${query}#${orderIds.join()}`);

  async function optimise() {
    if (!trip) return setEditing(true);
    await send(routesApi.optimise, { body: { ...trip, routeId, orderIds, toDepotId } });
    router.replace(`/routes/${routeId}`);
  }

  return (
    <>
      <MapScreen
        opensTall
        title={routes('newRoute')}
        back="/routes"
        map={{ pins: [...start, ...pins], focus: { key: `${depot?.id} ${pins.length}` } }}
        footer={
          tooMany ? (
            <Button main grow icon={Sparkles} label={routes('planDay')} onPress={planDay} />
          ) : (
            <Button
              main
              grow
              icon={Sparkles}
              label={t('optimise')}
              disabled={stopCount === 0 || awaitsDepots}
              onPress={optimise}
            />
          )
        }
      >
        {tooMany && <TooManyStops count={stopCount} />}
        <OrderPicker choice={choice}>
          <ListRow
            icon={Warehouse}
            tone={trip ? 'calm' : 'warning'}
            title={depot?.name ?? t('firstDepot')}
            subtitle={trip ? summaryOf(trip).flat().join(' · ') : t('firstDepotBody')}
            onPress={() => setEditing(true)}
          />
          <DestinationChips value={toDepotId} onChange={setToDepotId} />
        </OrderPicker>
      </MapScreen>
      {editing && !trip && <DepotSheet onClose={() => setEditing(false)} />}
      {editing && trip && (
        <TripSheet trip={trip} onSave={changeTrip} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
