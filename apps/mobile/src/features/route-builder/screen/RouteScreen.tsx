import type { Point } from '@drumbun/shared/contracts/common';
import type { Route } from '@drumbun/shared/contracts/route';
import { isOpen } from '@drumbun/shared/rules/stops';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StopSheet } from '../../route-stop/components/StopSheet';
import { VisitChooser } from '../../route-stop/components/VisitChooser';
import { PinSheet } from '../../route-stop/components/PinSheet';
import { WithRoute } from '../../routes/components/WithRoute';
import { useRouteDrawing } from '../../routes/hooks/useRouteDrawing';
import { visitsOf, type Visit } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { useStopOrder } from '../hooks/useStopOrder';
import { RouteView } from './RouteView';

export const RouteScreen = () => (
  <WithRoute>{(route, notice) => <Builder route={route} notice={notice} />}</WithRoute>
);

function Builder({ route, notice }: { route: Route; notice: ReactNode }) {
  const t = useRoutesText();
  const { stopId } = useLocalSearchParams<{ stopId?: string }>();
  const order = useStopOrder(route);
  const { pins, lines } = useRouteDrawing(route);
  const [openIds, setOpenIds] = useState(stopId ? [stopId] : []);
  const [dropped, setDropped] = useState<{ visit: Visit; at: Point }>();

  const visits = visitsOf(route);
  const opened = visits.filter(({ stops }) => stops.some(({ id }) => openIds.includes(id)));
  const doors = new Map(
    visits.filter(({ stop, party }) => party && isOpen(stop)).map((visit) => [visit.id, visit]),
  );
  const movablePins = pins.map((pin) => {
    const visit = doors.get(pin.id);
    return visit ? { ...pin, onMove: (at: Point) => setDropped({ visit, at }) } : pin;
  });
  const open = (visit: Visit) => setOpenIds([visit.id]);
  const close = () => setOpenIds([]);

  return (
    <>
      <RouteView
        route={route}
        notice={notice}
        order={order}
        map={{ pins: movablePins, lines, focus: { key: route.id }, onPinPress: setOpenIds }}
        onOpenStop={(id) => setOpenIds([id])}
      />
      {opened.length > 1 && (
        <VisitChooser title={t('samePlace')} visits={opened} onChoose={open} onClose={close} />
      )}
      {opened.length === 1 && opened[0] && (
        <StopSheet
          route={route}
          visit={opened[0]}
          vanVisits={order.visits}
          onMove={order.move}
          onClose={close}
        />
      )}
      {dropped?.visit.stop.side && (
        <PinSheet
          orderId={dropped.visit.stop.orderId}
          side={dropped.visit.stop.side}
          droppedAt={dropped.at}
          onClose={() => setDropped(undefined)}
        />
      )}
    </>
  );
}
