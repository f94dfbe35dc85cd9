import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { PaymentsService } from './services/payments.service.ts';

@Controller()
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Endpoint(paymentsApi.record)
  record(@SignedIn() caller: Caller, @Input() { body }: In<typeof paymentsApi.record>) {
    return this.payments.record(caller, body);
  }

  @Endpoint(paymentsApi.reverse)
  reverse(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof paymentsApi.reverse>) {
    return this.payments.reverse(caller, params.id, body);
  }

  @Endpoint(paymentsApi.clear)
  clear(@Input() { params, body }: In<typeof paymentsApi.clear>) {
    return this.payments.setCleared(params.id, body.cleared);
  }

  @Endpoint(paymentsApi.payOver)
  payOver(@Input() { body }: In<typeof paymentsApi.payOver>) {
    return this.payments.setPaidOver(body.paymentIds, body.paidOver);
  }
}
