import { ringAround } from '@drumbun/roads/geometry';
import type { Point } from '@drumbun/roads/types';
import { OPEN_COUNTRIES } from './countries.ts';
import type { Line } from './natural-earth.ts';

/** Roads and borders are drawn loosely, so a road along a border strays this far over it. */
const SLACK_KM = 2;
export const OPEN_ZONE = 'open';

type CountryAt = (point: Point) => string | undefined;

/** The EU and the UK are one zone, and every other country its own. Undefined at sea. */
export function customsZoneAt(point: Point, countryAt: CountryAt) {
  const own = countryAt(point);
  if (own && OPEN_COUNTRIES.has(own)) return OPEN_ZONE;
  const around = ringAround(point, SLACK_KM).flatMap((each) => countryAt(each) ?? []);
  return around.some((country) => OPEN_COUNTRIES.has(country)) ? OPEN_ZONE : (own ?? around[0]);
}

/** Makes each step from one zone into another a line of its own. */
export function splitAtCustoms({ kind, points }: Line, countryAt: CountryAt) {
  const parts: (Line & { customs: boolean })[] = [];
  let start = 0;
  let zone: string | undefined;
  points.forEach((point, index) => {
    const here = customsZoneAt(point, countryAt) ?? zone;
    if (zone && here !== zone) {
      parts.push({ kind, points: points.slice(start, index), customs: false });
      parts.push({ kind, points: points.slice(index - 1, index + 1), customs: true });
      start = index;
    }
    zone = here;
  });
  parts.push({ kind, points: points.slice(start), customs: false });
  return parts.filter((part) => part.points.length > 1);
}
