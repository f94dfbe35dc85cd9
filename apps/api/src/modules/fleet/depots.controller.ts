import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { DepotsRepository } from './services/depots.repository.ts';

@Controller()
export class DepotsController {
  constructor(private readonly depots: DepotsRepository) {}

  @Endpoint(depotsApi.list)
  list() {
    return this.depots.listOffered();
  }

  @Endpoint(depotsApi.create)
  create(@Input() { body }: In<typeof depotsApi.create>) {
    return this.depots.insertOnce(body);
  }

  @Endpoint(depotsApi.update)
  update(@Input() { params, body }: In<typeof depotsApi.update>) {
    return this.depots.update(params.id, body);
  }

  @Endpoint(depotsApi.archive)
  archive(@Input() { params }: In<typeof depotsApi.archive>) {
    return this.depots.archive(params.id);
  }
}
