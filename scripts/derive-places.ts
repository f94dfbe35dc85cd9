// Writes apps/api/data/places. docs/places-and-roads.md says where the sources come from.
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countyAmong } from '@drumbun/api/domain/places/counties';
import { readGeoName } from '@drumbun/api/domain/places/geonames';
import { kmOutside, type Town } from '@drumbun/api/domain/places/town';
import {
  PLACES_FOLDER,
  type CountryFile,
  type CountrySummary,
} from '@drumbun/api/modules/places/services/bundled-places';
import { writeDataFile } from '@drumbun/roads/data-file';
import { parse } from 'csv-parse/sync';
import { groupBy, round } from 'es-toolkit';
import { COVERED_COUNTRIES } from './derive/countries.ts';
import { readPostalAreas } from './derive/postal-areas.ts';

const LISTED_TWICE_KM = 3;

const [citiesFile, regionsFolder, geoLiteFile] = process.argv.slice(2);
if (!citiesFile || !regionsFolder || !geoLiteFile) {
  throw new Error(
    'Usage: derive-places <cities500.txt> <folder of admin1.json> <GeoLite2-City.mmdb>',
  );
}

const regionNames = new Map(
  ['admin1.json', 'admin2.json']
    .map((file) => readFileSync(join(regionsFolder, file), 'utf8'))
    .flatMap((json) => JSON.parse(json) as { code: string; name: string }[])
    .map(({ code, name }) => [code, name]),
);

function toTown(row: string[]): Town[] {
  const { town, regions, timeZone, isInhabited } = readGeoName(row);
  const isNumberedPart = /\d/.test(town.name);
  if (!isInhabited || isNumberedPart || !COVERED_COUNTRIES.has(town.country)) return [];
  const county = countyAmong(town.country, ...regions.map((code) => regionNames.get(code)));
  return [{ ...town, lat: round(town.lat, 4), lon: round(town.lon, 4), county, timeZone }];
}

/** GeoNames often lists a commune beside the village of the same name. */
function largestFirstOnce(towns: Town[]) {
  const sorted = towns.toSorted((a, b) => b.population - a.population);
  const namesakes = groupBy(sorted, ({ name }) => name);
  return sorted.filter(
    (town) =>
      town === namesakes[town.name]?.find((other) => kmOutside(other, town) < LISTED_TWICE_KM),
  );
}

const rows: string[][] = parse(readFileSync(citiesFile), { delimiter: '\t', quote: false });
const townsByCountry = groupBy(rows.flatMap(toTown), ({ country }) => country);
const postalAreasOf = readPostalAreas(geoLiteFile);

mkdirSync(PLACES_FOLDER, { recursive: true });
const index = Object.entries(townsByCountry).map(([country, towns]): CountrySummary => {
  const file: CountryFile = { towns: largestFirstOnce(towns), postalAreas: postalAreasOf(country) };
  writeDataFile(new URL(`${country}.json.br`, PLACES_FOLDER), file);
  const [lats, lons] = [towns.map(({ lat }) => lat), towns.map(({ lon }) => lon)];
  return {
    country,
    localities: file.towns.length,
    postalAreas: file.postalAreas.length,
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
});
writeDataFile(new URL('index.json.br', PLACES_FOLDER), index);
console.table(index, ['country', 'localities', 'postalAreas']);
