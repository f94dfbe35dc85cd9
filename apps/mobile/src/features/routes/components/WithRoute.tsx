import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useRead } from '../../../store/queries';
import { useRoutesText } from '../text';

interface Props {
  /** `staleNotice` is drawn while the route cannot be refreshed. */
  children(route: Route, staleNotice: ReactNode): ReactNode;
}

/** Reads the route that the address names, for a screen that needs it to draw anything. */
export function WithRoute({ children }: Props) {
  const t = useRoutesText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useRead(routesApi.get, { params: { id } });
  const state = <Loaded query={route}>{() => null}</Loaded>;
  if (route.data) return children(route.data, state);
  return (
    <Screen title={t('route')} back="/routes">
      {state}
    </Screen>
  );
}
