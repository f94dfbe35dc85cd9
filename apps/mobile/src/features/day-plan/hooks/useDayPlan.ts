import { dayPlansApi, type NewDayPlan } from '@drumbun/shared/contracts/day-plans';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRead, useSend } from '../../../store/queries';

/** The plan that the address names, from its start to its routes. */
export function useDayPlan() {
  const send = useSend();
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const plan = useRead(dayPlansApi.get, planId ? { params: { id: planId } } : null);
  const { id, status, revision } = plan.data ?? {};
  const hasRoutes = id && (status === 'ready' || status === 'assigned');
  const routes = useRead(
    dayPlansApi.routes,
    hasRoutes ? { params: { id }, query: { revision: String(revision) } } : null,
  );
  // The routes stay on screen while a later revision loads, but never pass for another plan's.
  const [loadedId, setLoadedId] = useState<string>();
  if (routes.data && loadedId !== id) setLoadedId(id);

  const open = (next: string | undefined) => router.setParams({ planId: next });

  return {
    isOpen: !!planId,
    plan: routes.error ? { ...plan, error: routes.error, refetch: routes.refetch } : plan,
    day: hasRoutes && loadedId === id ? routes.latest : undefined,
    open,
    start: async (body: NewDayPlan) => open((await send(dayPlansApi.start, { body })).id),
    async discard() {
      if (id) await send(dayPlansApi.discard, { params: { id } });
      open(undefined);
    },
  };
}
