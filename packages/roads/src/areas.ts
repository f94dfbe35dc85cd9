import type { FeatureCollection, Polygon } from 'geojson';
import type { StoredArea } from './bundled-files.ts';
import { readDataFile } from './data-file.ts';
import { decodePositions } from './geometry.ts';

export const readAreas = (file: URL): FeatureCollection<Polygon, { id: number }> => ({
  type: 'FeatureCollection',
  features: readDataFile<StoredArea[]>(file).map((rings, id) => ({
    type: 'Feature',
    properties: { id },
    geometry: { type: 'Polygon', coordinates: rings.map(decodePositions) },
  })),
});
