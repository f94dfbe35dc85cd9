import { distanceKm } from '@drumbun/shared/rules/geo';
import { partition } from 'es-toolkit';
import { boxOf, narrowingAt } from '../geometry.ts';
import type { Point } from '../types.ts';
import { MAX_STREET_LEG_KM, type MatrixAlgorithm } from './valhalla-config.ts';

export interface Neighbourhood<Stop> {
  stops: Stop[];
  algorithm: MatrixAlgorithm;
}

const TOWN_KM = 25;
/** What each algorithm measures, every point to every other, in a few seconds. */
const MAX_STOPS: Record<MatrixAlgorithm, number> = { timedistancematrix: 260, costmatrix: 60 };

/** Halves the map until each part is small enough to be measured street by street. */
export function neighbourhoodsOf<Stop extends Point>(stops: Stop[]): Neighbourhood<Stop>[] {
  if (stops.length < 2) return [];
  const [west, south, east, north] = boxOf(stops);
  const acrossKm = distanceKm({ lat: south, lon: west }, { lat: north, lon: east });
  const algorithm = acrossKm < TOWN_KM ? 'timedistancematrix' : 'costmatrix';
  if (acrossKm < MAX_STREET_LEG_KM && stops.length <= MAX_STOPS[algorithm])
    return [{ stops, algorithm }];

  const isWide = (east - west) * narrowingAt(south) > north - south;
  return partition(stops, ({ lat, lon }) =>
    isWide ? lon < (west + east) / 2 : lat < (south + north) / 2,
  ).flatMap(neighbourhoodsOf);
}
