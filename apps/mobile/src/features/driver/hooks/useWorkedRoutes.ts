import { useMemo } from 'react';
import { useSavedRoutes } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { withQueue, type WorkedRoute } from '../model/workedRoute';

const urgency = ({ status }: WorkedRoute) => ['active', 'assigned', 'finished'].indexOf(status);

/** The driver's routes with their unsent work applied, the one to drive first. */
export function useWorkedRoutes() {
  const saved = useSavedRoutes();
  const queue = useQueue();
  return useMemo(
    () =>
      saved
        ?.map((route) => withQueue(route, queue))
        .sort((a, b) => urgency(a) - urgency(b) || Date.parse(a.startAt) - Date.parse(b.startAt)),
    [saved, queue],
  );
}
