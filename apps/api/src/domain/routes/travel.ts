import type { Point } from '@drumbun/shared/contracts/common';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { round, sumBy } from 'es-toolkit';

/** The road between two points, in whole minutes, before any waiting or resting is laid over it. */
export interface Travel {
  /** Names its two ends; null for a guess, which is never reused. */
  key: string | null;
  km: number;
  segments: { kind: 'drive' | 'ferry'; minutes: number }[];
  estimated: boolean;
  unreachable: boolean;
}

const DETOUR = 1.25;
const LONG_HAUL_KM = 100;
const KM_PER_HOUR = { local: 50, longHaul: 90 };

export const NO_TRAVEL: Travel = {
  key: null,
  km: 0,
  segments: [],
  estimated: false,
  unreachable: false,
};

export const pointKey = ({ lat, lon }: Point) => `${lat},${lon}`;
export const travelKey = (from: Point, to: Point) => `${pointKey(from)}>${pointKey(to)}`;

export const minutesBy = (kind: 'drive' | 'ferry', { segments }: Travel) =>
  sumBy(segments, (segment) => (segment.kind === kind ? segment.minutes : 0));

/** From the distance alone, for when the roads have not been asked or cannot answer. */
export function guessTravel(from: Point, to: Point): Travel {
  const km = round(distanceKm(from, to) * DETOUR, 1);
  const speed = km > LONG_HAUL_KM ? KM_PER_HOUR.longHaul : KM_PER_HOUR.local;
  const minutes = Math.round((km / speed) * 60);
  return { ...NO_TRAVEL, km, segments: [{ kind: 'drive', minutes }], estimated: true };
}
