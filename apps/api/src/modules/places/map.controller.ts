import { placesApi } from '@drumbun/shared/contracts/places';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { BaseMapService } from './services/base-map.service.ts';
import { MapDataService } from './services/map-data.service.ts';

const TILE_HEADERS = {
  'Content-Type': 'image/svg+xml',
  'Cache-Control': 'public, max-age=3600, stale-while-revalidate=604800',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@Controller()
export class MapController {
  constructor(
    private readonly baseMap: BaseMapService,
    private readonly mapData: MapDataService,
  ) {}

  @Endpoint(placesApi.mapData)
  loaded() {
    return this.mapData.loaded();
  }

  @Endpoint(placesApi.baseMap)
  async tile(@Input() { params }: In<typeof placesApi.baseMap>, @Res() response: Response) {
    // The headers wait for the drawing, or a failure would be cached too.
    const svg = await this.baseMap.draw(params);
    response.set(TILE_HEADERS).send(svg);
  }
}
