import type { Point } from '@drumbun/shared/contracts/common';
import type { MapBounds } from '../../services/map';
import { colors } from '../../theme/theme';

export interface Pin extends Point {
  id: string;
  /** What a screen reader says. */
  title: string;
  /** `ring` and `disc` are stops; a `target` is a place being chosen. */
  shape: 'ring' | 'disc' | 'depot' | 'van' | 'target';
  color: string;
  /** A stop's place on its route. */
  number?: number;
  label?: string;
  selected?: boolean;
  /** Makes the pin draggable. */
  onMove?(point: Point): void;
}

export function depotPin(id: string, { lat, lon }: Point, title: string): Pin {
  return { id, lat, lon, title, shape: 'depot', color: colors.text };
}

/** One for each route that shares a map; white text reads on all of them. */
const ROUTE_COLORS = [
  '#0F766E',
  '#4338CA',
  '#B45309',
  '#BE185D',
  '#0369A1',
  '#4D7C0F',
  '#7E22CE',
  '#9A3412',
  '#0E7490',
  '#A21CAF',
  '#854D0E',
  '#1D4ED8',
  '#15803D',
  '#881337',
];
export const routeColor = (index: number) => ROUTE_COLORS[index % ROUTE_COLORS.length] as string;

const TOUCHING_PX = 34;
const SMALLEST_SPAN_DEGREES = 0.08;
const ROMANIA_TO_BRITAIN: MapBounds = {
  southWest: { lat: 44, lon: -3 },
  northEast: { lat: 54, lon: 28 },
};

export function boundsOf(points: readonly Point[]): MapBounds {
  if (points.length === 0) return { ...ROMANIA_TO_BRITAIN };
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  const [west, east] = spanOf(points.map(({ lon }) => lon));
  return { southWest: { lat: south, lon: west }, northEast: { lat: north, lon: east } };
}

function spanOf(degrees: number[]) {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  const margin = Math.max(0, SMALLEST_SPAN_DEGREES - (high - low)) / 2;
  return [low - margin, high + margin] as const;
}

/** Groups the stops of one colour that would cover each other at this zoom. */
export function gather(pins: readonly Pin[], zoom: number): [Pin, ...Pin[]][] {
  const reach = (TOUCHING_PX * 360) / (256 * 2 ** zoom);
  const groups: [Pin, ...Pin[]][] = [];
  for (const pin of pins) {
    // Mercator stretches latitude by this much.
    const stretch = 1 / Math.cos((pin.lat * Math.PI) / 180);
    const near = ([first]: [Pin, ...Pin[]]) =>
      mayJoin(first) &&
      first.color === pin.color &&
      Math.abs(first.lon - pin.lon) < reach * 1.5 &&
      Math.abs(first.lat - pin.lat) * stretch < reach;
    const group = mayJoin(pin) && groups.find(near);
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}

const mayJoin = ({ shape, selected }: Pin) => !selected && (shape === 'ring' || shape === 'disc');

/** "4" for one number, "4–7" for a run, and "4 +2" for numbers that do not follow each other. */
export function rangeLabel(numbers: readonly number[]) {
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  if (numbers.length === 1) return String(low);
  return high - low === numbers.length - 1 ? `${low}–${high}` : `${low} +${numbers.length - 1}`;
}

/** Whether moving closer would tell these points apart. */
export function isSpread(points: readonly Point[]) {
  const [first] = points;
  const apart = SMALLEST_SPAN_DEGREES / 5;
  return points.some(
    ({ lat, lon }) => first && Math.hypot(lat - first.lat, lon - first.lon) > apart,
  );
}
