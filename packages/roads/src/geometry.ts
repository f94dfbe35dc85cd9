import polyline from '@mapbox/polyline';
import type { Point, Shape } from './types.ts';

const KM_PER_DEGREE = 111.2;
/** About 10 m, far finer than the bundled data is. */
export const STORED_DECIMALS = 4;

const toShape = (points: Point[]): Shape => points.map(({ lat, lon }) => [lat, lon]);

export const encodeLine = (points: Point[]) => polyline.encode(toShape(points), STORED_DECIMALS);
export const decodeLine = (line: string): Point[] =>
  polyline.decode(line, STORED_DECIMALS).map(([lat, lon]) => ({ lat, lon }));
export const decodePositions = (line: string) =>
  polyline.toGeoJSON(line, STORED_DECIMALS).coordinates;

/** How wide a degree of longitude is there, as a share of a degree of latitude. */
export const narrowingAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Eight points round a centre. */
export const ringAround = ({ lat, lon }: Point, km: number): Point[] =>
  Array.from({ length: 8 }, (_, eighth) => ({
    lat: lat + (Math.sin((eighth * Math.PI) / 4) * km) / KM_PER_DEGREE,
    lon: lon + (Math.cos((eighth * Math.PI) / 4) * km) / KM_PER_DEGREE / narrowingAt(lat),
  }));

export function boxOf(points: Point[]): [west: number, south: number, east: number, north: number] {
  const [lons, lats] = [points.map(({ lon }) => lon), points.map(({ lat }) => lat)];
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** A position along a line is a fractional index: 2.5 is halfway from its third point to its fourth. */
export function pointAlong(line: Point[], at: number): Point {
  const [from, to, share] = [line[Math.floor(at)]!, line[Math.ceil(at)]!, at % 1];
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

/** The part of a line between two positions, in either direction. */
export function partOf(line: Point[], from: number, to: number): Point[] {
  if (from > to) return partOf(line, to, from).reverse();
  const between = line.slice(Math.floor(from) + 1, Math.ceil(to));
  return [pointAlong(line, from), ...between, pointAlong(line, to)];
}

/** Where a line passes closest to a point that is near it, and how far off. */
export function closestOn(line: Point[], point: Point) {
  const narrowing = narrowingAt(point.lat);
  let at = 0;
  let least = Infinity;
  for (let index = 0; index + 1 < line.length; index++) {
    const from = line[index]!;
    const to = line[index + 1]!;
    const x = (point.lon - from.lon) * narrowing;
    const y = point.lat - from.lat;
    const dx = (to.lon - from.lon) * narrowing;
    const dy = to.lat - from.lat;
    const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const squared = (x - dx * share) ** 2 + (y - dy * share) ** 2;
    if (squared < least) {
      least = squared;
      at = index + share;
    }
  }
  return { at, km: Math.sqrt(least) * KM_PER_DEGREE };
}
