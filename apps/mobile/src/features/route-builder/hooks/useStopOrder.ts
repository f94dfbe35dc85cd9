import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { dropsBeforeCollecting, isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { useMemo, useRef, useState } from 'react';
import { errorText } from '../../../i18n/errors';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { stopIdsOf, visitsOf, type Visit } from '../../routes/model/visits';

/** The van's open visits. A new order shows at once, and goes back if the server refuses it. */
export function useStopOrder(route: Route) {
  const send = useSend();
  const toast = useToast();
  const [wanted, setWanted] = useState<{ stopIds: string[]; untilVersion: number }>();
  const latest = useRef<string[]>(null);
  const saving = useRef(Promise.resolve());

  const visits = useMemo(() => {
    const stops = route.stops.filter((stop) => isOpen(stop) && isByVan(stop));
    if (wanted && route.version < wanted.untilVersion)
      stops.sort((a, b) => wanted.stopIds.indexOf(a.id) - wanted.stopIds.indexOf(b.id));
    return visitsOf({ stops, orders: route.orders });
  }, [route, wanted]);

  async function save(stopIds: string[]) {
    if (latest.current !== stopIds) return;
    try {
      const saved = await send(routesApi.reorder, { params: { id: route.id }, body: { stopIds } });
      if (latest.current === stopIds) setWanted({ stopIds, untilVersion: saved.version });
    } catch (error) {
      if (latest.current === stopIds) setWanted(undefined);
      toast(errorText(error), 'urgent');
    }
  }

  function arrange(next: Visit[]) {
    const stopIds = (latest.current = stopIdsOf(next));
    setWanted({ stopIds, untilVersion: Infinity });
    // One save at a time, so that quick moves cannot overtake each other.
    saving.current = saving.current.then(() => save(stopIds));
  }

  function move(visitId: string, toIndex: number) {
    if (toIndex < 0 || toIndex >= visits.length) return;
    const next = visits.filter(({ id }) => id !== visitId);
    next.splice(toIndex, 0, ...visits.filter(({ id }) => id === visitId));
    if (dropsBeforeCollecting(next.flatMap((visit) => visit.stops)))
      toast(errorText({ code: 'DELIVERY_BEFORE_PICKUP' }), 'urgent');
    else arrange(next);
  }

  return { visits, arrange, move };
}

export type StopOrder = ReturnType<typeof useStopOrder>;
