import { useEffect, useEffectEvent } from 'react';
import { useAction } from '../../../components/ui/useAction';
import { useUser } from '../../../store/session';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { useTracking } from '../hooks/useTracking';

/** What goes on whichever screen is open. Everyone has a queue; only drivers are followed. */
export function DriverBackground() {
  const isDriver = useUser().role === 'driver';
  useSyncTriggers(isDriver);
  return isDriver ? <OnTheRoad /> : null;
}

function OnTheRoad() {
  useTracking();
  const recoverPhoto = useEffectEvent(useAction(usePhotoCapture().recover).run);
  useEffect(() => recoverPhoto(), []);
  return null;
}
