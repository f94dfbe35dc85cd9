import { readFileSync } from 'node:fs';
import { postcodeKey } from '@drumbun/api/domain/places/address-reader';
import type { Point } from '@drumbun/roads/types';
import { groupBy, medianBy, round } from 'es-toolkit';
import { Reader, type CityResponse } from 'mmdb-lib';

interface Sighting extends Point {
  country: string;
  code: string;
}

/** Each country's postal districts, at the middle of the positions that GeoLite2 City gives them. */
export function readPostalAreas(file: string) {
  const byCountry = groupBy([...sightingsIn(file)], ({ country }) => country);
  return (country: string) =>
    Object.entries(groupBy(byCountry[country] ?? [], ({ code }) => code))
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([code, points]): [string, Point] => {
        const middle = (axis: keyof Point) =>
          round(
            medianBy(points, (point) => point[axis]),
            3,
          );
        return [code, { lat: middle('lat'), lon: middle('lon') }];
      });
}

/** The file can only be asked by IPv4 address, so this steps through it block by block. */
function* sightingsIn(file: string): Generator<Sighting> {
  const reader = new Reader<CityResponse>(readFileSync(file), { cache: new Map() });
  const seen = new Set<CityResponse>();
  for (let address = 0; address < 2 ** 32;) {
    const dotted = [24, 16, 8, 0].map((shift) => (address >>> shift) & 255).join('.');
    const [record, prefixLength] = reader.getWithPrefixLength(dotted);
    address += 2 ** (32 - prefixLength);
    if (!record?.country || !record.postal || !record.location || seen.has(record)) continue;
    seen.add(record);
    const { latitude: lat, longitude: lon } = record.location;
    yield { country: record.country.iso_code, code: postcodeKey(record.postal.code), lat, lon };
  }
}
