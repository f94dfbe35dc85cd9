import { commissionApi } from '@drumbun/shared/contracts/commission';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { CommissionService } from './services/commission.service.ts';

@Controller()
export class CommissionController {
  constructor(private readonly commission: CommissionService) {}

  @Endpoint(commissionApi.list)
  list() {
    return this.commission.rates();
  }

  @Endpoint(commissionApi.set)
  set(@Input() { body }: In<typeof commissionApi.set>) {
    return this.commission.setRate(body);
  }

  @Endpoint(commissionApi.remove)
  remove(@Input() { params }: In<typeof commissionApi.remove>) {
    return this.commission.removeRate(params.id);
  }
}
