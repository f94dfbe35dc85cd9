import { commissionApi } from '@drumbun/shared/contracts/commission';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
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
  set(@SignedIn() caller: Caller, @Input() { body }: In<typeof commissionApi.set>) {
    return this.commission.setRate(caller, body);
  }

  @Endpoint(commissionApi.remove)
  remove(@SignedIn() caller: Caller, @Input() { params }: In<typeof commissionApi.remove>) {
    return this.commission.removeRate(caller, params.id);
  }
}
