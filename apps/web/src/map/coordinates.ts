import type { Point } from '@drumbun/shared/contracts/common';
import type { LatLng, LatLngTuple } from 'leaflet';

export const toLatLng = ({ lat, lon }: Point): LatLngTuple => [lat, lon];

export function toPoint(position: LatLng): Point {
  const { lat, lng } = position.wrap();
  return { lat, lon: lng };
}
