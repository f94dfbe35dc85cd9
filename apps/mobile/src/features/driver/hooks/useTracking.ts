import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppState } from '../../../hooks/useAppState';
import { useServices } from '../../../services/Services';
import { offlineSlice, useOfflineWork } from '../../../store/offline';
import { useRouteText } from '../text/route';
import { useWorkedRoutes } from './useWorkedRoutes';

export function useLocationAccess() {
  const { locator } = useServices();
  const dispatch = useDispatch();
  const allowed = useSelector(offlineSlice.selectors.locationAllowed);

  const setAllowed = useCallback(
    (locationAllowed: boolean) => {
      dispatch(offlineSlice.actions.changed({ locationAllowed }));
      return locationAllowed;
    },
    [dispatch],
  );
  const check = useCallback(
    (options: { ask: boolean }) =>
      locator.isAllowed(options).then(setAllowed, () => setAllowed(false)),
    [locator, setAllowed],
  );
  return { allowed, setAllowed, check };
}

/** Follows the van while a route is active, and at no other time. */
export function useTracking() {
  const { locator } = useServices();
  const { fixes } = useOfflineWork();
  const { allowed, setAllowed, check } = useLocationAccess();
  const notice = useRouteText()('trackingNotice');
  const routeId = useWorkedRoutes()?.find(({ status }) => status === 'active')?.id;

  useEffect(() => void (routeId && check({ ask: true })), [routeId, check]);
  // The driver may be back from the system's settings.
  useAppState((state) => routeId && state === 'active' && check({ ask: false }));

  useEffect(() => {
    if (!routeId || !allowed) return void locator.stop();
    locator.start((taken) => fixes.add(routeId, taken), notice).catch(() => setAllowed(false));
  }, [routeId, allowed, notice, locator, fixes, setAllowed]);
  useEffect(() => () => void locator.stop(), [locator]);
}
