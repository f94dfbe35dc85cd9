import type { Point } from '@drumbun/shared/contracts/common';
import type { Tile } from '@drumbun/shared/contracts/places';
import { takeWhile } from 'es-toolkit';
import type { Town } from './town.ts';

export const TILE_PIXELS = 256;

/** The least population that is named, by zoom. Closer in, every village is. */
const NAMED_FROM = [Infinity, Infinity, 5e6, 2e6, 9e5, 3e5, 1e5, 3e4, 1e4, 4e3, 1e3];
const CITY_POPULATION = 100_000;
/** Past a tile's edge: as far as a label reaches, and then the labels that could hide that one. */
const MARGIN = 250;

interface Label {
  name: string;
  population: number;
  x: number;
  y: number;
  size: number;
}

/** Web Mercator pixels from the tile's top left corner. */
export function pixelIn({ z, x, y }: Tile, { lat, lon }: Point) {
  const down = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return {
    x: ((lon / 360 + 0.5) * 2 ** z - x) * TILE_PIXELS,
    y: (down * 2 ** z - y) * TILE_PIXELS,
  };
}

export function isNearTile(tile: Tile, northWest: Point, southEast = northWest) {
  const [from, to] = [pixelIn(tile, northWest), pixelIn(tile, southEast)];
  return Math.min(to.x, to.y) > -MARGIN && Math.max(from.x, from.y) < TILE_PIXELS + MARGIN;
}

const halfWidth = ({ name, size }: Label) => name.length * size * 0.3 + 6;

const hides = (a: Label, b: Label) =>
  Math.abs(a.y - b.y) < 24 &&
  Math.abs(a.x - b.x) < halfWidth(a) + halfWidth(b) &&
  (a.population - b.population || a.x - b.x || a.y - b.y || a.name.localeCompare(b.name)) > 0;

export const namedAt = ({ z }: Tile, largestFirst: Town[]) =>
  takeWhile(largestFirst, ({ population }) => population >= (NAMED_FROM[z] ?? 0));

/** A name gives way to any larger neighbour's, shown or not, so that adjoining tiles agree. */
export function labelsFor(tile: Tile, towns: Town[]): Label[] {
  const labels = towns
    .filter((town) => isNearTile(tile, town))
    .map(({ name, population, ...point }) => ({
      name,
      population,
      ...pixelIn(tile, point),
      size: population >= CITY_POPULATION ? 13 : 11,
    }));
  return labels.filter(
    (label) =>
      Math.abs(label.x - TILE_PIXELS / 2) < TILE_PIXELS / 2 + halfWidth(label) &&
      Math.abs(label.y - TILE_PIXELS / 2) < TILE_PIXELS / 2 + 2 * label.size &&
      !labels.some((other) => hides(other, label)),
  );
}
