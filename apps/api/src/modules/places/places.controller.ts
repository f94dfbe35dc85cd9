import { placesApi } from '@drumbun/shared/contracts/places';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { PlacesService } from './services/places.service.ts';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Endpoint(placesApi.suggest)
  suggest(@Input() { query }: In<typeof placesApi.suggest>) {
    return this.places.suggest(query.q, query.country);
  }

  @Endpoint(placesApi.locate)
  locate(@Input() { body }: In<typeof placesApi.locate>) {
    return this.places.lookUp(body);
  }
}
