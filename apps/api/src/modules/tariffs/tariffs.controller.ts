import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { TariffsRepository } from './services/tariffs.repository.ts';

@Controller()
export class TariffsController {
  constructor(private readonly tariffs: TariffsRepository) {}

  @Endpoint(tariffsApi.list)
  list() {
    return this.tariffs.list();
  }

  @Endpoint(tariffsApi.create)
  create(@Input() { body }: In<typeof tariffsApi.create>) {
    return this.tariffs.insertOnce(body);
  }

  @Endpoint(tariffsApi.update)
  update(@Input() { params, body }: In<typeof tariffsApi.update>) {
    return this.tariffs.update(params.id, body);
  }

  @Endpoint(tariffsApi.remove)
  remove(@Input() { params }: In<typeof tariffsApi.remove>) {
    return this.tariffs.remove(params.id);
  }
}
