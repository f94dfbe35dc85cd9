import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { RouteStatusPill } from '../../../components/StatusPill';
import { ListRow } from '../../../components/ui/List';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';

/** A route on offer for an order. */
export function OpenRouteRow({ route, onPress }: { route: RouteSummary; onPress(): unknown }) {
  const common = useCommonText();
  return (
    <ListRow
      title={common('routeNumber', { number: route.number })}
      subtitle={dotted([route.name, route.driverName])}
      trailing={<RouteStatusPill status={route.status} />}
      onPress={onPress}
    />
  );
}
