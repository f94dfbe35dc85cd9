import type { Order } from '@drumbun/shared/contracts/order';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useCallback, useMemo, useState } from 'react';
import { useRead } from '../../../store/queries';

/** The orders waiting for a route, and those ticked. One that a colleague routes drops out. */
export function useOrderChoice(initialIds: string[] = []) {
  const waiting = useRead(routesApi.unrouted, {});
  const [ids, setIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const chosen = useMemo(
    () => waiting.data?.filter((order) => ids.has(order.id)) ?? [],
    [waiting.data, ids],
  );

  const tick = useCallback((orders: readonly Order[], ticked: boolean) => {
    setIds((before) => {
      const next = new Set(before);
      for (const { id } of orders) next[ticked ? 'add' : 'delete'](id);
      return next;
    });
  }, []);

  const tooMany = chosen.length > MAX_ROUTE_STOPS;
  return { waiting, ids, chosen, tick, tooMany, ready: chosen.length > 0 && !tooMany };
}

export type OrderChoice = ReturnType<typeof useOrderChoice>;
