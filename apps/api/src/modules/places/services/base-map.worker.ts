import { MapLayers, TILE_EXTENT, type Drawn } from '@drumbun/roads/map-layers';
import { Streets } from '@drumbun/roads/streets/streets';
import type { Tile } from '@drumbun/shared/contracts/places';
import { memoize } from 'es-toolkit';
import { render } from '../../../common/templates.ts';
import {
  isNearTile,
  labelsFor,
  namedAt,
  TILE_PIXELS,
} from '../../../domain/places/map-labels.policy.ts';
import { bundledCountries, bundledPlaces } from './bundled-places.ts';

export interface TileRequest {
  tile: Tile;
  dataDir: string;
}

const layersOf = memoize((dataDir: string) => new MapLayers(new Streets(dataDir)));

export default async function drawTile({ tile, dataDir }: TileRequest): Promise<string> {
  const drawn = await layersOf(dataDir).within(tile);
  const towns = bundledCountries()
    .filter(({ north, west, south, east }) =>
      isNearTile(tile, { lat: north, lon: west }, { lat: south, lon: east }),
    )
    .flatMap(({ country }) => namedAt(tile, bundledPlaces(country).gazetteer.towns));
  return render('base-map-tile', {
    zoom: tile.z,
    unitsPerPixel: TILE_EXTENT / TILE_PIXELS,
    labels: labelsFor(tile, towns),
    pathOf: (wanted: Drawn['kind']) =>
      drawn
        .flatMap(({ kind, lines }) => (kind === wanted ? lines : []))
        .map((line) => `M${line.join(' ')}`)
        .join(''),
  });
}
