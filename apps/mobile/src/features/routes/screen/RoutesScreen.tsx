import { routeStatus, type RouteSummary } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { router } from 'expo-router';
import { useAddressState } from '../../../navigation/useAddressState';
import { useReadPages } from '../../../store/queries';
import { RoutesView } from './RoutesView';

const open = (route: RouteSummary) =>
  router.push(hasEnded(route) ? `/routes/${route.id}/history` : `/routes/${route.id}`);

export function RoutesScreen() {
  const [address, setAddress] = useAddressState<'status'>();
  const status = routeStatus.safeParse(address.status).data;
  const routes = useReadPages(routesApi.list, { query: { status } });
  return (
    <RoutesView
      routes={routes}
      counts={routes.latest?.counts}
      status={status}
      onStatus={(next) => setAddress({ status: next })}
      onEndReached={routes.loadMore}
      onOpen={open}
      onPlanDay={() => router.push('/routes/plan')}
      onNew={() => router.push('/routes/new')}
    />
  );
}
