import { pushesApi, type Push } from '@drumbun/shared/contracts/pushes';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useServices } from '../../../services/Services';
import { queries, useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { screenFor } from '../model/pushTargets';

/** Receives pushes, and reports each one whose news is not already in front of the user. */
export function useIncomingPushes(onNews: (push: Push) => void) {
  const { push: gateway } = useServices();
  const { role } = useUser();
  const dispatch = useDispatch();
  const pathname = usePathname();
  const isForeground = useIsForeground();

  const receive = useEffectEvent((push: Push) => {
    // Drivers have no event stream, so a push is how their screens learn of a change.
    if (role === 'driver')
      dispatch(queries.util.invalidateTags([push.kind === 'message' ? 'messages' : 'routes']));
    const showsItself = push.kind === 'message' || push.kind === 'assigned';
    const isInView = showsItself && isForeground && pathname === screenFor(push, role);
    if (!isInView) onNews(push);
    // A new route still rings, since a phone in its cradle is not being watched.
    return { onScreen: isInView && push.kind === 'message' };
  });

  useEffect(() => {
    void gateway.register();
    return gateway.onReceive((push) => receive(push));
  }, [gateway]);

  // The office's event stream refreshes this read, which spares the wait for the next poll.
  const { data: waiting } = useRead(pushesApi.poll, role === 'driver' ? null : {});
  useEffect(() => {
    if (waiting?.length) gateway.check();
  }, [gateway, waiting]);

  useEffect(() => {
    if (isForeground) gateway.check();
  }, [gateway, isForeground]);
}
