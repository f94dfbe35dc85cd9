import { isOpen } from '@drumbun/shared/rules/stops';
import { useCallback, useMemo, useState } from 'react';
import { visitsOf, type Visit } from '../model/visits';
import type { WorkedRoute } from '../model/workedRoute';

/** A route's visits, and the one on show: the next, unless the driver has picked another. */
export function useVisits(route: WorkedRoute) {
  const all = useMemo(() => visitsOf(route), [route]);
  const [pick, setPick] = useState<Visit['stop']>();

  const next = all.find(({ stop }) => isOpen(stop));
  // A pick lapses once its stop is dealt with, and holds again if that is undone.
  const isPicked = ({ stop }: Pick<Visit, 'stop'>) =>
    stop.id === pick?.id && (isOpen(pick) ? isOpen(stop) : stop.state === pick.state);
  const shown = (pick && all.find(({ jobs }) => jobs.some(isPicked))) ?? next;

  const show = useCallback((visit?: Visit) => setPick(visit?.stop), []);
  return { all, shown, show };
}

export type Visits = ReturnType<typeof useVisits>;
