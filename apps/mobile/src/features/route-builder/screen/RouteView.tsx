import type { Route } from '@drumbun/shared/contracts/route';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { isOpen } from '@drumbun/shared/rules/stops';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { MapScreen } from '../../../components/map/MapScreen';
import type { PinMapProps } from '../../../components/map/PinMap';
import { RouteStatusPill } from '../../../components/StatusPill';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { PartnerLegs } from '../../route-stop/components/PartnerLegs';
import { RouteTotals } from '../../routes/components/RouteTotals';
import { AssignButton } from '../components/AssignButton';
import { LoadNotice } from '../components/LoadNotice';
import { OrderingNotice } from '../components/OrderingNotice';
import { RouteMenu } from '../components/RouteMenu';
import { StopList } from '../components/StopList';
import type { StopOrder } from '../hooks/useStopOrder';
import { useBuilderText } from '../text';

interface Props {
  route: Route;
  notice: ReactNode;
  order: StopOrder;
  map: PinMapProps;
  onOpenStop(stopId: string): void;
}

export function RouteView({ route, notice, order, map, onOpenStop }: Props) {
  const t = useBuilderText();
  const common = useCommonText();
  const troubled = route.stops.filter((stop) => isOpen(stop) && stop.problems.length > 0);
  const [firstTroubled] = troubled;

  const footer = hasEnded(route) ? (
    <Button
      main
      grow
      label={t('history')}
      onPress={() => router.dismissTo(`/routes/${route.id}/history`)}
    />
  ) : (
    <>
      <Button
        icon={Plus}
        label={t('addOrders')}
        onPress={() => router.push(`/routes/${route.id}/add`)}
      />
      <AssignButton route={route} />
    </>
  );

  return (
    <MapScreen
      title={common('routeNumber', { number: route.number })}
      subtitle={dotted([route.driverName, route.name])}
      badge={<RouteStatusPill status={route.status} />}
      back="/routes"
      actions={<RouteMenu route={route} />}
      footer={footer}
      map={map}
    >
      <StopList
        route={route}
        order={order}
        onOpen={(visit) => onOpenStop(visit.id)}
        above={
          <>
            {notice}
            <RouteTotals route={route} />
            {order.visits.length > 1 && <OrderingNotice route={route} />}
            <LoadNotice route={route} />
            {firstTroubled && (
              <Banner
                tone="warning"
                text={t('problems', { count: troubled.length })}
                action={{ label: t('show'), onPress: () => onOpenStop(firstTroubled.id) }}
              />
            )}
            <PartnerLegs route={route} />
          </>
        }
      />
    </MapScreen>
  );
}
