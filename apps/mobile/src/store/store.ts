import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { OfflineWork } from '../services/offline/OfflineWork';
import type { Services } from '../services/Services';
import { offlineSlice, type HoldsWork } from './offline';
import { queries } from './queries';
import { sessionSlice } from './session';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const extra: Services & HoldsWork = { ...services };
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: combineSlices(queries, offlineSlice, sessionSlice, toastSlice),
    // Both checks walk the whole state on each action, which a long route makes slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(queries.middleware),
  });
  const { dispatch, getState } = store;

  // The saved copy goes stale as its reads do, and has to take in what was sent.
  listeners.startListening({
    actionCreator: queries.util.invalidateTags,
    effect({ payload: topics }) {
      const isStale =
        getState().session.user?.role === 'driver' &&
        (topics.includes('routes') || topics.includes('messages'));
      const hasSent = extra.work?.queue.state.items.some(({ state }) => state === 'sent');
      if (isStale || hasSent) void extra.work?.keeper.refresh();
    },
  });

  function switchTo(userId: string | undefined) {
    if (extra.work) {
      extra.work.stop();
      void extra.work.keeper.erase();
      dispatch(offlineSlice.actions.cleared());
    }
    extra.work = userId
      ? new OfflineWork(services, userId, {
          onChange: (change) => dispatch(offlineSlice.actions.changed(change)),
          onSent: (topics) => dispatch(queries.util.invalidateTags(topics)),
        })
      : undefined;
  }

  services.api.watchUser((user) => {
    const previous = getState().session.user;
    if (previous?.id !== user?.id) switchTo(user?.id);
    dispatch(sessionSlice.actions.userChanged(user));
    if (previous && previous.id !== user?.id) dispatch(queries.util.resetApiState());
  });
  return store;
}
