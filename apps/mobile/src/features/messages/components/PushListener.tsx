import type { Push } from '@drumbun/shared/contracts/pushes';
import { router, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import type { PushTarget } from '../../../services/push';
import { useServices } from '../../../services/Services';
import { useUser } from '../../../store/session';
import { useIncomingPushes } from '../hooks/useIncomingPushes';
import { useLocalReminders } from '../hooks/useLocalReminders';
import { screenFor } from '../model/pushTargets';
import { PushToast } from './PushToast';

const TOAST_MS = 6000;

export function PushListener() {
  const { notifier } = useServices();
  const { role } = useUser();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const [latest, setLatest] = useState<Push>();
  useIncomingPushes(setLatest);
  useLocalReminders();

  const open = useCallback(
    (target: PushTarget) => {
      setLatest(undefined);
      router.navigate(screenFor(target, role));
    },
    [role],
  );
  useEffect(() => notifier.onTap(open), [notifier, open]);

  useEffect(() => {
    if (!latest || !isForeground) return;
    const timer = setTimeout(() => setLatest(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [latest, isForeground]);

  // Opening a thread by any other way has answered its toast too.
  if (latest?.kind === 'message' && isForeground && pathname === screenFor(latest, role))
    setLatest(undefined);

  if (!latest) return null;
  return (
    <PushToast push={latest} onOpen={() => open(latest)} onClose={() => setLatest(undefined)} />
  );
}
