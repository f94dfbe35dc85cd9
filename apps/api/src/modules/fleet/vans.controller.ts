import { vansApi } from '@drumbun/shared/contracts/fleet';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { VansRepository } from './services/vans.repository.ts';

@Controller()
export class VansController {
  constructor(private readonly vans: VansRepository) {}

  @Endpoint(vansApi.list)
  list() {
    return this.vans.listOffered();
  }

  @Endpoint(vansApi.create)
  create(@Input() { body }: In<typeof vansApi.create>) {
    return this.vans.insertOnce(body);
  }

  @Endpoint(vansApi.update)
  update(@Input() { params, body }: In<typeof vansApi.update>) {
    return this.vans.update(params.id, body);
  }

  @Endpoint(vansApi.archive)
  archive(@Input() { params }: In<typeof vansApi.archive>) {
    return this.vans.archive(params.id);
  }
}
