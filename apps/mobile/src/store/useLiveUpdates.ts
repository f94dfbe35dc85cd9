import { paceChanges } from '@drumbun/shared/rules/change-pacing';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/Services';
import { queries } from './queries';

export function useLiveUpdates(enabled: boolean) {
  const { api } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!enabled) return;
    const pace = paceChanges((topics) => dispatch(queries.util.invalidateTags(topics)));
    const stopWatching = api.watchChanges(pace.hear);
    return () => {
      stopWatching();
      pace.stop();
    };
  }, [api, dispatch, enabled]);
}
