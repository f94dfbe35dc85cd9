import { ExpoRoot } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ServicesContext, type Services } from './services/Services';
import { createStore } from './store/store';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

const appRoutes: Routes = require.context('../app');

interface Props {
  services: Services;
  /** Pages that only this entry point has. */
  extraRoutes?: Routes;
}

export function Root({ services, extraRoutes }: Props) {
  const [store] = useState(() => createStore(services));
  const [routes] = useState(() => (extraRoutes ? joined(appRoutes, extraRoutes) : appRoutes));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ExpoRoot context={routes} />
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function joined(base: Routes, extra: Routes): Routes {
  const load = (file: string) => (extra.keys().includes(file) ? extra : base)(file);
  return Object.assign(load, {
    id: 'routes',
    resolve: String,
    keys: () => [...base.keys(), ...extra.keys()],
  });
}
