import { Module } from '@nestjs/common';
import { PlacesController } from './places.controller.ts';
import { AtlasService } from './services/atlas.service.ts';
import { ImportedPlacesRepository } from './services/imported-places.repository.ts';
import { PinsRepository } from './services/pins.repository.ts';
import { PlacesService } from './services/places.service.ts';

@Module({
  controllers: [PlacesController],
  providers: [AtlasService, ImportedPlacesRepository, PinsRepository, PlacesService],
  exports: [AtlasService, PlacesService],
})
export class PlacesModule {}
