import { ordersApi } from '@drumbun/shared/contracts/orders';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { OrderIntakeService } from './services/order-intake.service.ts';
import { OrderListService } from './services/order-list.service.ts';

@Controller()
export class OrdersController {
  constructor(
    private readonly intake: OrderIntakeService,
    private readonly orderList: OrderListService,
  ) {}

  @Endpoint(ordersApi.create)
  create(@SignedIn() caller: Caller, @Input() { body }: In<typeof ordersApi.create>) {
    return this.intake.create(caller, body);
  }

  @Endpoint(ordersApi.list)
  list(@Input() { query }: In<typeof ordersApi.list>) {
    return this.orderList.page(query);
  }
}
