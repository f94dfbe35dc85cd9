import { join } from 'node:path';
import type { RoadKind } from '@drumbun/roads/bundled-files';
import type { Point } from '@drumbun/roads/types';
import type { Feature, Polygon, Position } from 'geojson';
import { read } from 'shapefile';

export interface Line {
  kind: RoadKind;
  points: Point[];
}

export const toPoint = ([lon = 0, lat = 0]: Position): Point => ({ lat, lon });
export const isInEurope = ({ lat, lon }: Point) => lat > 27 && lat < 72 && lon > -32 && lon < 45;

const featuresOf = async (folder: string, name: string) =>
  (await read(join(folder, `ne_10m_${name}.shp`))).features.filter(({ geometry }) => geometry);

// The attribute tables pad their text with NULs.
const attribute = ({ properties }: Feature, name: string) =>
  String(properties?.[name]).replaceAll('\0', '');

function kindOf(road: Feature): RoadKind {
  if (attribute(road, 'featurecla') === 'Ferry') return 'ferry';
  if (attribute(road, 'expressway') === '1') return 'motorway';
  return attribute(road, 'type').endsWith('Highway') ? 'main' : 'minor';
}

export async function readRoads(folder: string): Promise<Line[]> {
  return (await featuresOf(folder, 'roads'))
    .filter((road) => attribute(road, 'type') !== 'Ferry, seasonal')
    .flatMap((road) => {
      const { geometry } = road;
      const single = geometry.type === 'LineString' ? [geometry.coordinates] : [];
      const parts = geometry.type === 'MultiLineString' ? geometry.coordinates : single;
      return parts.map((part) => ({ kind: kindOf(road), points: part.map(toPoint) }));
    })
    .filter(({ points }) => points.every(isInEurope));
}

/** One feature for each separate piece of land. */
export async function readPolygons(folder: string, name: string) {
  return (await featuresOf(folder, name)).flatMap((area) => {
    const { geometry } = area;
    const single = geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    return (geometry.type === 'MultiPolygon' ? geometry.coordinates : single).map(
      (coordinates): Feature<Polygon, { country: string }> => ({
        type: 'Feature',
        properties: { country: attribute(area, 'ISO_A2_EH') },
        geometry: { type: 'Polygon', coordinates },
      }),
    );
  });
}
