import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { queries } from './queries';
import { sessionSlice } from './session';
import { toastSlice } from './toast';

export function createStore(services: Services) {
  const store = configureStore({
    reducer: combineSlices(queries, sessionSlice, toastSlice),
    // Both checks walk the whole state on each action, which a long route makes slow.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });

  services.api.watchUser((user) => {
    const previous = store.getState().session.user;
    store.dispatch(sessionSlice.actions.userChanged(user));
    if (previous && previous.id !== user?.id) store.dispatch(queries.util.resetApiState());
  });
  return store;
}
