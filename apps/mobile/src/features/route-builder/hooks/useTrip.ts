import { instant } from '@drumbun/shared/contracts/common';
import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRead } from '../../../store/queries';
import { nearestDepot } from '../model/nearestDepot';
import type { Trip } from '../model/trip';
import type { OrderChoice } from './useOrderChoice';

type TripParams = Partial<Record<'from' | 'end' | 'startAt' | 'crew' | 'to', string>>;

/**
 * The trip that the address gives, as the dispatcher has since changed it. Until a depot is picked,
 * it starts from the one nearest to its parcels.
 */
export function useTrip({ chosen, waiting }: OrderChoice) {
  const given = useLocalSearchParams<TripParams>();
  const { data: depots = [], isFetching } = useRead(depotsApi.list, {});
  const [changes, setChanges] = useState<Partial<Trip>>({});
  const [toDepotId, setToDepotId] = useState(given.to ?? null);
  const depotWith = (depotId?: string) => depots.find(({ id }) => id === depotId);
  const parcels = chosen.length > 0 ? chosen : (waiting.data ?? []);
  const depot = changes.depot ?? depotWith(given.from) ?? nearestDepot(depots, parcels);
  const trip: Trip | undefined = depot && {
    end: depotWith(given.end) ?? null,
    startAt: instant.safeParse(given.startAt).data,
    vanId: null,
    crew: given.crew === '2' ? 2 : 1,
    ...changes,
    depot,
  };
  const params: TripParams = {
    from: trip?.depot.id ?? undefined,
    end: trip?.end?.id ?? undefined,
    startAt: trip?.startAt,
    crew: trip && String(trip.crew),
    to: toDepotId ?? undefined,
  };

  return {
    trip,
    toDepotId,
    /** Hands this trip to another screen. */
    query: new URLSearchParams(Object.entries(params).filter(([, value]) => value)).toString(),
    awaitsDepots: !trip && isFetching,
    changeTrip: (more: Partial<Trip>) => setChanges({ ...changes, ...more }),
    setToDepotId,
  };
}
