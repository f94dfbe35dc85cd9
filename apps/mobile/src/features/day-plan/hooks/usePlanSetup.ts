import { depotsApi, vansApi } from '@drumbun/shared/contracts/fleet';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useState } from 'react';
import { routeColor } from '../../../components/map/pins';
import { useRead } from '../../../store/queries';
import { useOrderChoice } from '../../route-builder/hooks/useOrderChoice';
import { useTrip } from '../../route-builder/hooks/useTrip';
import { doorPinsOf } from '../../route-builder/model/orderPins';
import { usualCrews, usualGoal, type Fleet } from '../model/fleet';
import { useDrivers } from './useDrivers';

/** What is to be planned. Until the dispatcher says otherwise, every van goes with its usual driver. */
export function usePlanSetup() {
  const choice = useOrderChoice();
  const { trip, toDepotId, changeTrip, setToDepotId } = useTrip(choice);
  const depots = useRead(depotsApi.list, {}).data ?? [];
  const vans = useRead(vansApi.list, {}).data ?? [];
  const newestRoutes = useRead(routesApi.list, { query: {} }).data?.items ?? [];
  const drivers = useDrivers();
  const [fleetChanges, setFleetChanges] = useState<Partial<Fleet>>({});

  const doors = doorPinsOf(choice.chosen, toDepotId, routeColor(0));
  const fleet: Fleet = {
    vans: usualCrews(vans, drivers, newestRoutes),
    goal: usualGoal(trip?.depot, [...doors, ...depots.filter(({ id }) => id === toDepotId)]),
    ...fleetChanges,
  };

  return {
    choice,
    doors,
    trip,
    changeTrip,
    fleet,
    changeFleet: (more: Partial<Fleet>) => setFleetChanges({ ...fleetChanges, ...more }),
    toDepotId,
    setToDepotId,
  };
}

export type PlanSetup = ReturnType<typeof usePlanSetup>;
