import { Module } from '@nestjs/common';
import { MapController } from './map.controller.ts';
import { PlacesController } from './places.controller.ts';
import { AtlasService } from './services/atlas.service.ts';
import { BaseMapService } from './services/base-map.service.ts';
import { ImportedPlacesRepository } from './services/imported-places.repository.ts';
import { MapDataService } from './services/map-data.service.ts';
import { PinsRepository } from './services/pins.repository.ts';
import { PlacesService } from './services/places.service.ts';

@Module({
  controllers: [MapController, PlacesController],
  providers: [
    AtlasService,
    BaseMapService,
    ImportedPlacesRepository,
    MapDataService,
    PinsRepository,
    PlacesService,
  ],
  exports: [AtlasService, PlacesService],
})
export class PlacesModule {}
