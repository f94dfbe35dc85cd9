import { MAX_ROUTE_STOPS, type Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useState } from 'react';
import { MapScreen } from '../../../components/map/MapScreen';
import { routeColor } from '../../../components/map/pins';
import { Button } from '../../../components/ui/Button';
import { useCommonText } from '../../../i18n/common';
import { goBack } from '../../../navigation/goBack';
import { useSend } from '../../../store/queries';
import { WithRoute } from '../../routes/components/WithRoute';
import { useRouteDrawing } from '../../routes/hooks/useRouteDrawing';
import { DestinationChips } from '../components/picker/DestinationChips';
import { OrderPicker } from '../components/picker/OrderPicker';
import { TooManyStops } from '../components/picker/TooManyStops';
import { useOrderChoice } from '../hooks/useOrderChoice';
import { doorPinsOf } from '../model/orderPins';
import { stopsNeededBy } from '../model/stopCount';
import { useBuilderText } from '../text';

const NEWCOMER_COLOR = routeColor(2);

export const AddOrdersScreen = () => (
  <WithRoute>{(route) => <AddOrders route={route} />}</WithRoute>
);

function AddOrders({ route }: { route: Route }) {
  const t = useBuilderText();
  const common = useCommonText();
  const send = useSend();
  const choice = useOrderChoice();
  const { pins, lines } = useRouteDrawing(route);
  // A collection round goes on collecting to its depot.
  const [toDepotId, setToDepotId] = useState(() => {
    const last = route.stops.at(-1);
    return last?.kind === 'unload' ? last.depotId : null;
  });
  const newcomers = doorPinsOf(choice.chosen, toDepotId, NEWCOMER_COLOR);
  const stopCount = route.stops.length + stopsNeededBy(choice.chosen, route.id);
  const tooMany = stopCount > MAX_ROUTE_STOPS;
  const ready = choice.chosen.length > 0 && !tooMany;
  const back = `/routes/${route.id}`;

  async function add() {
    const orderIds = choice.chosen.map(({ id }) => id);
    await send(routesApi.addOrders, { params: { id: route.id }, body: { orderIds, toDepotId } });
    goBack(back);
  }

  return (
    <MapScreen
      opensTall
      title={t('addOrders')}
      subtitle={`${common('routeNumber', { number: route.number })} · ${route.name}`}
      back={back}
      map={{ pins: [...pins, ...newcomers], lines, focus: { key: String(newcomers.length) } }}
      footer={<Button main grow label={t('addToRoute')} disabled={!ready} onPress={add} />}
    >
      {tooMany && <TooManyStops count={stopCount} />}
      <OrderPicker choice={choice}>
        <DestinationChips value={toDepotId} onChange={setToDepotId} />
      </OrderPicker>
    </MapScreen>
  );
}
