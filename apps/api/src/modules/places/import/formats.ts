import type { Point } from '@drumbun/shared/contracts/common';
import proj4 from 'proj4';
import { isFullUkPostcode, postcodeKey } from '../../../domain/places/address-reader.ts';
import type { ImportedTown } from '../../../domain/places/gazetteer.ts';
import { numberIn, readGeoName, readPostalTown } from '../../../domain/places/geonames.ts';

export type Postcode = Point & { country: string; code: string };

/** Empty for a sound row that places nothing, such as a postcode without a position. */
export interface PlaceRow {
  postcode?: Postcode;
  town?: ImportedTown;
}

/** Null for a row that is not in its format. */
export type Format = (cells: string[]) => PlaceRow | null;

// EPSG:27700 with Ordnance Survey's Helmert shift, which is good to a few metres.
const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m',
  'WGS84',
);
const NO_POSITION = { codePointQuality: 90, onsLatitude: 99 };

const isOnEarth = ({ lat, lon }: Point) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
const isSound = (town: ImportedTown) =>
  town.name &&
  /^[A-Z]{2}$/.test(town.country) &&
  /^\d{1,9}$/.test(String(town.population)) &&
  isOnEarth(town);

function postcodeOf(country: string, cell: string | undefined, { lat, lon }: Point) {
  const code = postcodeKey(cell ?? '');
  return code ? { country, code, lat, lon } : undefined;
}

const codePointOpen: Format = (cells) => {
  const code = postcodeKey(cells[0] ?? '');
  const [quality, x, y] = [numberIn(cells[1]), numberIn(cells[2]), numberIn(cells[3])];
  const isOnGrid = [quality, x, y].every(Number.isInteger) && x < 700_000 && y < 1_300_000;
  if (!isFullUkPostcode(code) || !isOnGrid || cells.length < 10) return null;
  if (quality === NO_POSITION.codePointQuality) return {};
  const { x: lon, y: lat } = NATIONAL_GRID.forward({ x, y });
  return { postcode: { country: 'GB', code, lat, lon } };
};

const geoNamesPostal: Format = (cells) => {
  const town = readPostalTown(cells);
  const { country } = town;
  if (cells.length < 11 || !/^[A-Z]{2}$/.test(country)) return null;
  if (!cells[9] && !cells[10]) return {};
  if (!isOnEarth(town)) return null;
  // Elsewhere the bundled towns are better than these names, which include firms and districts.
  const namesVillage = (country === 'RO' || country === 'MD') && town.name;
  return { postcode: postcodeOf(country, cells[1], town), town: namesVillage ? town : undefined };
};

const geoNamesDump: Format = (cells) => {
  if (cells.length < 19 || !/^\d+$/.test(cells[0] ?? '')) return null;
  const { town, isInhabited } = readGeoName(cells);
  if (!isInhabited) return {};
  return isSound(town) ? { town } : null;
};

/** ONSPD and NSPL, whose columns move between releases. */
function onsDirectory(header: string[]): Format | undefined {
  const names = header.map((name) => name.toLowerCase());
  const [codeAt, latAt, lonAt] = [
    names.indexOf('pcds'),
    names.indexOf('lat'),
    names.indexOf('long'),
  ];
  if (Math.min(codeAt, latAt, lonAt) < 0) return undefined;
  return (cells) => {
    const [lat, lon] = [numberIn(cells[latAt]), numberIn(cells[lonAt])];
    if (cells[codeAt] === header[codeAt] || Math.floor(lat) === NO_POSITION.onsLatitude) return {};
    if (!isOnEarth({ lat, lon })) return null;
    // Terminated postcodes are kept: people go on writing them for years.
    return { postcode: postcodeOf('GB', cells[codeAt], { lat, lon }) };
  };
}

/** The format that a row is in, or is the header of. */
export const formatOf = (cells: string[]) =>
  onsDirectory(cells) ??
  [codePointOpen, geoNamesPostal, geoNamesDump].find((format) => format(cells));
