import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { useState } from 'react';
import { useRead } from '../../../store/queries';
import { nearestDepot } from '../model/nearestDepot';
import type { Trip } from '../model/trip';
import type { OrderChoice } from './useOrderChoice';

/** Until the dispatcher picks a depot, the trip starts from the one nearest to its parcels. */
export function useTrip({ chosen, waiting }: OrderChoice) {
  const { data: depots = [], isFetching } = useRead(depotsApi.list, {});
  const [changes, setChanges] = useState<Partial<Trip>>({});
  const parcels = chosen.length > 0 ? chosen : (waiting.data ?? []);
  const depot = changes.depot ?? nearestDepot(depots, parcels);
  const trip: Trip | undefined = depot && { end: null, vanId: null, crew: 1, ...changes, depot };
  return {
    trip,
    awaitsDepots: !trip && isFetching,
    changeTrip: (more: Partial<Trip>) => setChanges({ ...changes, ...more }),
  };
}
