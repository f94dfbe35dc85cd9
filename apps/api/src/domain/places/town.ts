import type { Point } from '@drumbun/shared/contracts/common';
import type { Locality } from '@drumbun/shared/contracts/places';
import { distanceKm } from '@drumbun/shared/rules/geo';

/** A city, town or village. */
export interface Town extends Locality {
  /** 0 when unknown. */
  population: number;
  /** The `nameKey` of its own name, then those of its other names. */
  keys: string[];
}

/** How far a house or a hamlet may lie from the place that it belongs to. */
export const COMMUNE_KM = 15;
const PEOPLE_PER_SQUARE_KM = 6000;

/** How far a point lies outside the town's built-up area; negative inside it. */
export const kmOutside = (town: Town, point: Point) =>
  distanceKm(town, point) - Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);

export const toLocality = ({ population, keys, ...locality }: Town): Locality => locality;
