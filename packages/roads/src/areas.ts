import type { FeatureCollection, Polygon } from 'geojson';
import type { StoredArea } from './bundled-files.ts';
import { readDataFile } from './data-file.ts';
import { decodePositions } from './geometry.ts';

/** Each area has an object of its own, so that two can be compared with `===`. */
export type Area = Pick<StoredArea, 'open'>;

export const readAreas = (file: URL): FeatureCollection<Polygon, Area> => ({
  type: 'FeatureCollection',
  features: readDataFile<StoredArea[]>(file).map(({ rings, open }) => ({
    type: 'Feature',
    properties: { open },
    geometry: { type: 'Polygon', coordinates: rings.map(decodePositions) },
  })),
});
