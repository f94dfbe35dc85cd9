import type { RoadKind } from '../bundled-files.ts';

/** `cost` is what a search keeps least: minutes, plus our reluctance to take the way. */
export interface Effort {
  km: number;
  minutes: number;
  cost: number;
}

const KM_PER_HOUR: Record<RoadKind, number> = { motorway: 105, main: 70, minor: 60, ferry: 28 };
/** The bundled lines cut corners. */
const WINDING = 1.045;
const BOARDING_MINUTES = 45;
/** Time at sea is paid for by the hour, so the short crossing wins unless a long one saves much. */
const FERRY_RELUCTANCE = 1.5;
/** More than any detour costs, so a route leaves the EU and the UK only for a stop. */
const CUSTOMS_COST = 600;

/** `ports` counts the ends at which a ferry meets a road. */
export function effortOn(kind: RoadKind, lineKm: number, ports: number, customs: boolean): Effort {
  const isFerry = kind === 'ferry';
  const km = isFerry ? lineKm : lineKm * WINDING;
  const minutes = (km / KM_PER_HOUR[kind]) * 60 + (isFerry ? (ports * BOARDING_MINUTES) / 2 : 0);
  return {
    km,
    minutes,
    cost: minutes * (isFerry ? FERRY_RELUCTANCE : 1) + (customs ? CUSTOMS_COST : 0),
  };
}

const STREETS = { crowKm: 4, detour: 1.5, kmPerHour: 32 };
const LANES = { detour: 1.25, kmPerHour: 45 };

/** Over roads that we have no map of: town streets at first, then country lanes. */
export function estimateOver(crowKm: number): Effort {
  const onStreets = Math.min(crowKm, STREETS.crowKm) * STREETS.detour;
  const onLanes = Math.max(0, crowKm - STREETS.crowKm) * LANES.detour;
  const minutes = (onStreets / STREETS.kmPerHour + onLanes / LANES.kmPerHour) * 60;
  return { km: onStreets + onLanes, minutes, cost: minutes };
}
