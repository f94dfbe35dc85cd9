import type { Terminus } from '@drumbun/shared/contracts/route';
import type { RouteRequest } from '@drumbun/shared/contracts/routes';
import { Injectable } from '@nestjs/common';
import type { Terminal } from '../../../domain/routes/route-state.ts';
import { DepotsRepository } from '../../fleet/services/depots.repository.ts';
import { PlacesService } from '../../places/services/places.service.ts';

@Injectable()
export class TerminalsService {
  constructor(
    private readonly depots: DepotsRepository,
    private readonly places: PlacesService,
  ) {}

  async at({ id, lat, lon }: RouteRequest['depot']): Promise<Terminal> {
    return id ? this.depot(id) : this.placed({ id: null, name: null, lat, lon });
  }

  async depot(id: string): Promise<Terminal> {
    return this.placed(await this.depots.get(id));
  }

  private placed({ id, name, lat, lon }: Terminus): Terminal {
    const { name: town, country, timeZone } = this.places.nearestTown({ lat, lon });
    return { id, name, lat, lon, town, country, timeZone };
  }
}
