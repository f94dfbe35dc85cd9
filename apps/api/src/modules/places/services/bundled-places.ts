import { readDataFile } from '@drumbun/roads/data-file';
import type { Point } from '@drumbun/shared/contracts/common';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { clamp, memoize, once, sortBy } from 'es-toolkit';
import { Gazetteer } from '../../../domain/places/gazetteer.ts';
import type { Town } from '../../../domain/places/town.ts';

export const PLACES_FOLDER = new URL('../../../../data/places/', import.meta.url);

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface CountrySummary extends Bounds {
  country: string;
  localities: number;
  postalAreas: number;
}

export interface CountryFile {
  towns: Town[];
  postalAreas: [code: string, centre: Point][];
}

export const bundledCountries = once(() =>
  readDataFile<CountrySummary[]>(new URL('index.json.br', PLACES_FOLDER)),
);

/** Read when first asked for: most servers only ever need a few countries. */
export const bundledPlaces = memoize((country: string) => {
  const { towns, postalAreas } = bundledCountries().some((each) => each.country === country)
    ? readDataFile<CountryFile>(new URL(`${country}.json.br`, PLACES_FOLDER))
    : { towns: [], postalAreas: [] };
  return { gazetteer: new Gazetteer(country, towns), postalAreas: new Map(postalAreas) };
});

/** In `country` if we know it, or else in any. */
export function townNearest(point: Point, country = ''): Town {
  let nearest = bundledPlaces(country).gazetteer.townAt(point);
  if (nearest) return nearest;
  const countries = bundledCountries().map((each) => ({ ...each, km: kmTo(each, point) }));
  for (const each of sortBy(countries, ['km'])) {
    const bestKm = nearest ? distanceKm(nearest, point) : Infinity;
    if (each.km > bestKm) break;
    const town = bundledPlaces(each.country).gazetteer.townAt(point);
    if (town && distanceKm(town, point) < bestKm) nearest = town;
  }
  if (!nearest) throw new Error('The bundled places are missing');
  return nearest;
}

const kmTo = ({ south, west, north, east }: Bounds, point: Point) =>
  distanceKm(point, { lat: clamp(point.lat, south, north), lon: clamp(point.lon, west, east) });
