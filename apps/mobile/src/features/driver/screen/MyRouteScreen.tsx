import { Chips } from '../../../components/ui/Chips';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useChosenRoute } from '../hooks/useChosenRoute';
import { useWorkedRoutes } from '../hooks/useWorkedRoutes';
import { useRouteText } from '../text/route';
import { NoRouteScreen } from './NoRouteScreen';
import { RouteScreen } from './RouteScreen';

export function MyRouteScreen() {
  const t = useRouteText();
  const common = useCommonText();
  const format = useFormat();
  const isDesk = useIsDesk();
  const routes = useWorkedRoutes() ?? [];
  const { route, choose } = useChosenRoute(routes);
  if (!route) return <NoRouteScreen />;

  // A phone's row of chips starts from its left edge again with each route.
  const listed = isDesk ? routes : [route, ...routes.filter((other) => other !== route)];
  const options = listed.map(({ id, number, status, startAt }) => ({
    value: id,
    label: common('routeNumber', { number }),
    detail: status === 'assigned' ? format.weekday(startAt) : common(`route.${status}`),
  }));
  const switcher = routes.length > 1 && (
    <Chips tabs label={t('routes')} options={options} value={route.id} onChange={choose} />
  );
  return <RouteScreen key={route.id} route={route} switcher={switcher} />;
}
