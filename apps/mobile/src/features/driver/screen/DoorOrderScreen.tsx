import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Banner } from '../../../components/ui/Banner';
import { Checkbox } from '../../../components/ui/Checkbox';
import { OrderFormView } from '../../order-form/screen/OrderFormView';
import { useDoorOrder } from '../hooks/useDoorOrder';
import { useWorkedRoutes } from '../hooks/useWorkedRoutes';
import type { WorkedRoute } from '../model/workedRoute';
import { useRouteText } from '../text/route';
import { NoRouteScreen } from './NoRouteScreen';

export function DoorOrderScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const current = useWorkedRoutes()?.find(({ id }) => id === routeId);
  // Kept, so that dispatch taking the route away does not throw out what is being typed.
  const [route, setRoute] = useState(current);
  if (current && current !== route) setRoute(current);
  return route ? <DoorOrder route={route} /> : <NoRouteScreen back="/my-route" />;
}

function DoorOrder({ route }: { route: WorkedRoute }) {
  const t = useRouteText();
  const { form, saved, atSender } = useDoorOrder(route);
  useEffect(() => {
    if (saved) router.dismissTo('/my-route');
  }, [saved]);

  const top = (
    <>
      <Banner tone="calm" text={t('newParcelHint')} />
      {atSender && <Checkbox {...atSender} label={t('atSender')} />}
    </>
  );
  return (
    <OrderFormView
      {...{ form, saved, top }}
      back="/my-route"
      title={t('newParcel')}
      notice={null}
    />
  );
}
