import { vansApi } from '@drumbun/shared/contracts/fleet';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useState } from 'react';
import { useRead } from '../../../store/queries';
import { useOrderChoice } from '../../route-builder/hooks/useOrderChoice';
import { useTrip } from '../../route-builder/hooks/useTrip';
import { usualCrews, type Fleet } from '../model/fleet';
import { useDrivers } from './useDrivers';

/** What is to be planned. Until the dispatcher says otherwise, every van goes with its usual driver. */
export function usePlanSetup() {
  const choice = useOrderChoice();
  const { trip, changeTrip } = useTrip(choice);
  const vans = useRead(vansApi.list, {}).data ?? [];
  const newestRoutes = useRead(routesApi.list, { query: {} }).data?.items ?? [];
  const drivers = useDrivers();
  const [fleetChanges, setFleetChanges] = useState<Partial<Fleet>>({});
  const [toDepotId, setToDepotId] = useState<string | null>(null);

  const fleet: Fleet = {
    vans: usualCrews(vans, drivers, newestRoutes),
    goal: 'share-work',
    ...fleetChanges,
  };

  return {
    choice,
    trip,
    changeTrip,
    fleet,
    changeFleet: (more: Partial<Fleet>) => setFleetChanges({ ...fleetChanges, ...more }),
    toDepotId,
    setToDepotId,
  };
}

export type PlanSetup = ReturnType<typeof usePlanSetup>;
