import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { TariffsService } from './services/tariffs.service.ts';

@Controller()
export class TariffsController {
  constructor(private readonly tariffs: TariffsService) {}

  @Endpoint(tariffsApi.list)
  list() {
    return this.tariffs.list();
  }

  @Endpoint(tariffsApi.create)
  create(@SignedIn() caller: Caller, @Input() { body }: In<typeof tariffsApi.create>) {
    return this.tariffs.create(caller, body);
  }

  @Endpoint(tariffsApi.update)
  update(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof tariffsApi.update>) {
    return this.tariffs.update(caller, params.id, body);
  }

  @Endpoint(tariffsApi.remove)
  remove(@SignedIn() caller: Caller, @Input() { params }: In<typeof tariffsApi.remove>) {
    return this.tariffs.remove(caller, params.id);
  }
}
