import type { Tile } from '@drumbun/shared/contracts/places';
import { VectorTile } from '@mapbox/vector-tile';
import type { FeatureCollection } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { PbfReader } from 'pbf';
import { readAreas } from './areas.ts';
import {
  BUILT_UP_FILE,
  LAND_FILE,
  ROADS_FILE,
  type RoadKind,
  type StoredRoad,
} from './bundled-files.ts';
import { readDataFile } from './data-file.ts';
import { decodePositions } from './geometry.ts';
import type { Streets } from './streets/streets.ts';

/** The width of a tile in the units of its lines. */
export const TILE_EXTENT = 4096;

/** The slicer keeps every tile that it makes, so it is not taken further. */
const DEEPEST_SLICE = 9;
const STREET_ZOOMS = { from: 11, to: 15 };
/** By Valhalla's road class, which runs from motorway down to service road. */
const STREET_KINDS = ['motorway', 'main', 'main', 'minor', 'minor'] as const;

type Corner = [x: number, y: number];

export interface Drawn {
  kind: RoadKind | 'street' | 'land' | 'builtUp';
  lines: Corner[][];
}

const sliced = (features: FeatureCollection) =>
  new GeoJSONVT(features, {
    extent: TILE_EXTENT,
    maxZoom: DEEPEST_SLICE,
    indexMaxZoom: 0,
    tolerance: 6,
    buffer: 128,
  });

/** Land, towns' outlines and roads, cut into map tiles. */
export class MapLayers {
  private readonly land = sliced(readAreas(LAND_FILE));
  private readonly builtUp = sliced(readAreas(BUILT_UP_FILE));
  private readonly roads = sliced({
    type: 'FeatureCollection',
    features: readDataFile<StoredRoad[]>(ROADS_FILE).map(({ kind, line }) => ({
      type: 'Feature',
      properties: { kind },
      geometry: { type: 'LineString', coordinates: decodePositions(line) },
    })),
  });

  constructor(private readonly streets: Streets) {}

  async within(tile: Tile): Promise<Drawn[]> {
    const streets = tile.z >= STREET_ZOOMS.from ? await this.streetsWithin(tile) : [];
    return [
      ...cut(this.land, tile, 'land'),
      ...cut(this.builtUp, tile, 'builtUp'),
      ...(streets.length > 0 ? streets : cut(this.roads, tile)),
    ];
  }

  private async streetsWithin(tile: Tile): Promise<Drawn[]> {
    const { ancestor, enlarge } = zoomedOut(tile, STREET_ZOOMS.to);
    const bytes = await (await this.streets.engine())?.vectorTile(ancestor);
    const edges = bytes && new VectorTile(new PbfReader(bytes)).layers.edges;
    if (!edges) return [];
    return Array.from({ length: edges.length }, (_, index) => {
      const edge = edges.feature(index);
      return {
        kind: STREET_KINDS[Number(edge.properties.road_class)] ?? 'street',
        lines: edge.loadGeometry().map((line) => line.map(({ x, y }) => enlarge([x, y]))),
      };
    });
  }
}

function cut(layer: GeoJSONVT, tile: Tile, kind?: Drawn['kind']): Drawn[] {
  const { ancestor, enlarge } = zoomedOut(tile, DEEPEST_SLICE);
  return (layer.getTile(ancestor.z, ancestor.x, ancestor.y)?.features ?? [])
    .filter((feature) => feature.type !== 1)
    .map(({ tags, geometry }) => ({
      kind: kind ?? (tags?.kind as RoadKind),
      lines: geometry.map((line) => line.map(enlarge)),
    }));
}

/** A tile closer in than its source goes is an enlarged part of an ancestor. */
function zoomedOut({ z, x, y }: Tile, deepest: number) {
  const scale = 2 ** Math.max(0, z - deepest);
  const [left, top] = [(x % scale) * TILE_EXTENT, (y % scale) * TILE_EXTENT];
  return {
    ancestor: { z: Math.min(z, deepest), x: Math.floor(x / scale), y: Math.floor(y / scale) },
    enlarge: ([across, down]: Corner): Corner => [across * scale - left, down * scale - top],
  };
}
