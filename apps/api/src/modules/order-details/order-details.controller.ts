import { ordersApi } from '@drumbun/shared/contracts/orders';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { OrderDetailsService } from './services/order-details.service.ts';

@Controller()
export class OrderDetailsController {
  constructor(private readonly details: OrderDetailsService) {}

  @Endpoint(ordersApi.get)
  get(@SignedIn() caller: Caller, @Input() { params }: In<typeof ordersApi.get>) {
    return this.details.detail(caller, params.id);
  }
}
