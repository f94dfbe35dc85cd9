import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isOpen } from '@drumbun/shared/rules/stops';
import { useMemo } from 'react';
import { depotPin, routeColor, type Pin } from '../../../components/map/pins';
import type { MapLine } from '../../../services/map';
import { useRead } from '../../../store/queries';
import { colors } from '../../../theme/theme';
import { lookOf } from '../model/stopLook';
import { singleVisitsOf } from '../model/visits';
import { useRoutesText } from '../text';
import { useVisitWords } from './useVisitWords';

/** A route's pins, which have their stops' ids, and its line along the roads. */
export function useRouteDrawing(route: Route | undefined, color = routeColor(0)) {
  const t = useRoutesText();
  const words = useVisitWords();
  const { data, latest } = useRead(
    routesApi.line,
    route ? { params: { id: route.id }, query: { key: route.lineKey } } : null,
  );
  // The same route's earlier line stays until the new one comes.
  const legs =
    data ?? (route?.stops.some(({ id }) => id === latest?.[0]?.stopId) ? latest : undefined);

  const pins = useMemo((): Pin[] => {
    if (!route) return [];
    const { depot, end } = route;
    const stops = singleVisitsOf(route).flatMap((visit) => {
      const { id, stop } = visit;
      const point = pointOf(stop);
      const title = words.title(visit);
      return point ? { id, ...point, ...lookOf(stop, color), number: stop.seq, title } : [];
    });
    return [
      depotPin('start', depot, depot.name ?? t('start')),
      ...(end ? [depotPin('end', end, end.name ?? t('end'))] : []),
      ...stops,
    ];
  }, [route, color, words, t]);

  const lines = useMemo((): MapLine[] => {
    if (!route || !legs) return [];
    const driven = new Set(route.stops.filter((stop) => !isOpen(stop)).map((stop) => stop.id));
    return legs.map(({ stopId, points, estimated }) => ({
      id: stopId ?? route.id,
      points,
      color: stopId && driven.has(stopId) ? colors.textMuted : color,
      dashed: estimated,
    }));
  }, [route, legs, color]);

  return { pins, lines };
}
