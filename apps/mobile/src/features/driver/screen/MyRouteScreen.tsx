import { useState } from 'react';
import { Chips } from '../../../components/ui/Chips';
import { useCommonText } from '../../../i18n/common';
import { useWorkedRoutes } from '../hooks/useWorkedRoutes';
import { useRouteText } from '../text/route';
import { NoRouteScreen } from './NoRouteScreen';
import { RouteScreen } from './RouteScreen';

export function MyRouteScreen() {
  const t = useRouteText();
  const common = useCommonText();
  const routes = useWorkedRoutes() ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const route = routes.find(({ id }) => id === chosenId) ?? routes[0];
  if (!route) return <NoRouteScreen />;

  const options = routes.map(({ id, number, status }) => ({
    value: id,
    label: common('routeNumber', { number }),
    detail: common(`route.${status}`),
  }));
  const switcher = routes.length > 1 && (
    <Chips tabs label={t('routes')} options={options} value={route.id} onChange={setChosenId} />
  );
  return <RouteScreen key={route.id} route={route} switcher={switcher} />;
}
