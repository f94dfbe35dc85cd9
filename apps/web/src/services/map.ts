import { MapUnavailable } from '@drumbun/mobile/src/components/map/MapUnavailable';
import type { MapServices } from '@drumbun/mobile/src/services/map';
import { lazy } from 'react';

export const mapServices: MapServices = {
  // The lists beside the map must keep working if its script cannot be fetched.
  MapSurface: lazy<MapServices['MapSurface']>(() =>
    import('../map/LeafletMap').catch(() => ({ default: MapUnavailable })),
  ),
};
