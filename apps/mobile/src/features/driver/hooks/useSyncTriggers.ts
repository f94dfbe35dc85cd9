import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAppState } from '../../../hooks/useAppState';
import { useServices } from '../../../services/Services';
import { useOfflineWork } from '../../../store/offline';

/** A push tells of most changes at once; this catches the rest, such as new ETAs. */
const REFRESH_MS = 60_000;

/** Sends and refreshes at the moments when a connection is likely to be back, or gone. */
export function useSyncTriggers(isDriver: boolean) {
  const { watchNetwork } = useServices();
  const { queue, fixes, keeper } = useOfflineWork();

  function catchUp() {
    void queue.wake();
    void fixes.wake();
    if (isDriver) void keeper.refresh();
  }
  const onTrigger = useEffectEvent(catchUp);

  // Timers sleep in the background, where a tap held for Undo would never leave.
  useAppState((state) =>
    state === 'active' ? catchUp() : state === 'background' && queue.flush(),
  );
  useEffect(() => watchNetwork(() => onTrigger()), [watchNetwork]);
  useEffect(() => {
    if (!isDriver) return;
    onTrigger();
    const timer = setInterval(() => AppState.currentState === 'active' && onTrigger(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [isDriver]);
}
