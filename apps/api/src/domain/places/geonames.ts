import { countyAmong } from './counties.ts';
import type { ImportedTown } from './gazetteer.ts';
import { spellingsOf } from './names.ts';

/** Historical, abandoned and destroyed places. */
const GONE = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);
/** Parts of a city, which are sometimes given the whole city's people. */
const PARTS = new Set(['PPLX', 'PPLL']);
const LARGEST_PART = 25_000;

/** NaN for an empty cell. A spreadsheet may have written a decimal comma. */
export const numberIn = (cell = '') => (cell ? Number(cell.replace(',', '.')) : NaN);

/** A row of a GeoNames gazetteer dump, which gives its regions as codes only. */
export function readGeoName(row: string[]) {
  const [, name = '', , otherNames = '', lat, lon, featureClass, feature = '', country = ''] = row;
  const population = Math.min(Number(row[14]) || 0, PARTS.has(feature) ? LARGEST_PART : Infinity);
  const town: ImportedTown = {
    ...spellingsOf({ name, country, population }, otherNames.split(',')),
    lat: numberIn(lat),
    lon: numberIn(lon),
    population,
    county: null,
    country,
  };
  return {
    town,
    isInhabited: featureClass === 'P' && !GONE.has(feature),
    regions: [`${country}.${row[10]}`, `${country}.${row[10]}.${row[11]}`],
    timeZone: row[17] ?? '',
  };
}

/** The locality in a row of a GeoNames postal file. */
export function readPostalTown(row: string[]): ImportedTown {
  const [code = '', , place = '', region, , subregion, , , , lat, lon] = row;
  const country = code.toUpperCase();
  // "Izvoarele (Blaj)" names its commune, "Bucureşti 32" its post office.
  const name = place.replace(/\s*[(,].*| \d.*/, '');
  return {
    ...spellingsOf({ name, country, population: 0 }),
    lat: numberIn(lat),
    lon: numberIn(lon),
    population: 0,
    county: countyAmong(country, region, subregion),
    country,
  };
}
