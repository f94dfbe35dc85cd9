import { vansApi } from '@drumbun/shared/contracts/fleet';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { VansRepository } from './services/vans.repository.ts';
import { VansService } from './services/vans.service.ts';

@Controller()
export class VansController {
  constructor(
    private readonly repository: VansRepository,
    private readonly vans: VansService,
  ) {}

  @Endpoint(vansApi.list)
  list() {
    return this.repository.listOffered();
  }

  @Endpoint(vansApi.create)
  create(@Input() { body }: In<typeof vansApi.create>) {
    return this.vans.add(body);
  }

  @Endpoint(vansApi.update)
  update(@Input() { params, body }: In<typeof vansApi.update>) {
    return this.vans.change(params.id, body);
  }

  @Endpoint(vansApi.archive)
  archive(@Input() { params }: In<typeof vansApi.archive>) {
    return this.repository.archive(params.id);
  }
}
