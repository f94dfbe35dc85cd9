import { partnersApi } from '@drumbun/shared/contracts/partners';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { PartnersRepository } from './services/partners.repository.ts';

@Controller()
export class PartnersController {
  constructor(private readonly partners: PartnersRepository) {}

  @Endpoint(partnersApi.list)
  list() {
    return this.partners.listOffered();
  }

  @Endpoint(partnersApi.create)
  create(@Input() { body }: In<typeof partnersApi.create>) {
    return this.partners.insertOnce(body);
  }

  @Endpoint(partnersApi.update)
  update(@Input() { params, body }: In<typeof partnersApi.update>) {
    return this.partners.update(params.id, body);
  }

  @Endpoint(partnersApi.archive)
  archive(@Input() { params }: In<typeof partnersApi.archive>) {
    return this.partners.archive(params.id);
  }
}
