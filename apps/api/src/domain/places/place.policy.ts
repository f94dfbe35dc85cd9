import type { Point, Precision } from '@drumbun/shared/contracts/common';
import type { Locality, Located, Place } from '@drumbun/shared/contracts/places';
import { minBy, uniq } from 'es-toolkit';
import type { TownMatch } from './locality.policy.ts';
import { kmOutside, toLocality, type Town } from './town.ts';

/** Where a postcode lies: a full British one marks a few doors, any other a district. */
export interface PostalPoint extends Point {
  precision: 'postcode' | 'district';
  nearest: Town;
}

const SAME_AREA_KM = 25;
/** A place smaller than this is a better mark than the middle of its postal district. */
const VILLAGE_POPULATION = 15_000;
const MAX_CANDIDATES = 30;

export const placeIn = (town: Locality, { lat, lon }: Point, precision: Precision): Place => ({
  lat,
  lon,
  precision,
  town: town.name,
  county: town.county,
  country: town.country,
  timeZone: town.timeZone,
});

/** Weighs what the postcode says against what the names say. */
export function decidePlace({ town, candidates }: TownMatch, postal?: PostalPoint): Located {
  if (!postal) return town ? sure(placeIn(town, town, 'locality')) : unsure(candidates);

  const closest = minBy(candidates, (candidate) => kmOutside(candidate, postal));
  if (closest && kmOutside(closest, postal) < SAME_AREA_KM) {
    return postal.precision === 'district' && closest.population < VILLAGE_POPULATION
      ? sure(placeIn(closest, closest, 'locality'))
      : sure(placeIn(closest, postal, postal.precision));
  }
  // British post goes by the postcode alone. Elsewhere people often misremember theirs.
  if (town && postal.nearest.country !== 'GB') {
    return town.county === postal.nearest.county
      ? sure(placeIn(town, town, 'locality'))
      : unsure([town, postal.nearest]);
  }
  return sure(placeIn(postal.nearest, postal, postal.precision));
}

export const sure = (place: Place): Located => ({ place, candidates: [] });

const unsure = (towns: Town[]): Located => ({
  place: null,
  candidates: uniq(towns).slice(0, MAX_CANDIDATES).map(toLocality),
});
