import type { Topic } from '@drumbun/shared/contracts/endpoint';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/Services';
import { queries } from './queries';

/** A topic's first change shows at once; those that follow it closely are refreshed together. */
const quietMs = (topic: Topic) => (topic === 'positions' ? 3000 : 250);

export function useLiveUpdates(enabled: boolean) {
  const { api } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!enabled) return;
    const resting = new Map<Topic, ReturnType<typeof setTimeout>>();
    const missed = new Set<Topic>();

    function refresh(topic: Topic) {
      if (resting.has(topic)) return void missed.add(topic);
      dispatch(queries.util.invalidateTags([topic]));
      const wake = () => {
        resting.delete(topic);
        if (missed.delete(topic)) refresh(topic);
      };
      resting.set(topic, setTimeout(wake, quietMs(topic)));
    }

    const stop = api.watchChanges((topics) => topics.forEach(refresh));
    return () => {
      stop();
      resting.forEach((timer) => clearTimeout(timer));
    };
  }, [api, dispatch, enabled]);
}
