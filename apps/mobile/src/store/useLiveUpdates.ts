import { TOPICS } from '@drumbun/shared/contracts/endpoint';
import { paceChanges } from '@drumbun/shared/rules/change-pacing';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/Services';
import { queries } from './queries';

export function useLiveUpdates(enabled: boolean) {
  const { api, watchNetwork } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!enabled) return;
    const pace = paceChanges((topics) => dispatch(queries.util.invalidateTags(topics)));
    const stopWatching = api.watchChanges(pace.hear);
    // The stream may outlive a short gap in which reads failed.
    const stopWaiting = watchNetwork(() => pace.hear(TOPICS));
    return () => {
      stopWaiting();
      stopWatching();
      pace.stop();
    };
  }, [api, dispatch, enabled, watchNetwork]);
}
