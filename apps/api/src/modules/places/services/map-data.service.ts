import { StreetStore } from '@drumbun/roads/streets/street-store';
import type { MapData } from '@drumbun/shared/contracts/places';
import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';
import { Config } from '../../../common/config.ts';
import { bundledCountries } from './bundled-places.ts';
import { ImportedPlacesRepository } from './imported-places.repository.ts';

@Injectable()
export class MapDataService {
  constructor(
    private readonly config: Config,
    private readonly imported: ImportedPlacesRepository,
  ) {}

  async loaded(): Promise<MapData> {
    return {
      bundled: {
        localities: sumBy(bundledCountries(), ({ localities }) => localities),
        postalAreas: sumBy(bundledCountries(), ({ postalAreas }) => postalAreas),
      },
      places: await this.imported.imports(),
      streets: await new StreetStore(this.config.env.DATA_DIR).inUse(),
    };
  }
}
