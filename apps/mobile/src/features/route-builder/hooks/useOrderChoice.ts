import type { Order } from '@drumbun/shared/contracts/order';
import { MAX_UNROUTED, routesApi, USUAL_UNROUTED } from '@drumbun/shared/contracts/routes';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useRead } from '../../../store/queries';

/** The orders waiting for a route, and those ticked. One that a colleague routes drops out. */
export function useOrderChoice() {
  // Hundreds of ids come in the fragment, since a server refuses so long a query.
  const params = useLocalSearchParams<{ orderIds?: string; '#'?: string }>();
  const orderIds = params.orderIds ?? params['#'];
  const [limit, setLimit] = useState(USUAL_UNROUTED);
  const unrouted = useRead(routesApi.unrouted, { query: { limit } });
  const [givenIds] = useState(() => new Set(orderIds?.split(',')));
  // Those that come ticked stand first, where they are seen.
  const data = useMemo(
    () => unrouted.latest?.slice().sort((a, b) => +givenIds.has(b.id) - +givenIds.has(a.id)),
    [unrouted.latest, givenIds],
  );
  const waiting = { ...unrouted, data };
  const [ids, setIds] = useState<ReadonlySet<string>>(givenIds);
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

  return {
    waiting,
    ids,
    chosen,
    tick,
    /** The limit that the list has reached, beyond which older orders may be waiting. */
    cutAt: unrouted.data?.length === limit ? limit : undefined,
    showOlder: limit < MAX_UNROUTED ? () => setLimit(MAX_UNROUTED) : undefined,
  };
}

export type OrderChoice = ReturnType<typeof useOrderChoice>;
