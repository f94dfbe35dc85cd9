import type { Order } from '@drumbun/shared/contracts/order';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { Controller } from '@nestjs/common';
import { Database } from '../../common/database/database.ts';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { OrderDetailsService } from '../order-details/services/order-details.service.ts';
import { OrderEditsService } from '../orders/services/order-edits.service.ts';
import { OrdersService } from '../orders/services/orders.service.ts';
import { Planner } from './services/planner.service.ts';
import { ChangeOrder } from './use-cases/change-order.ts';

/** The changes to an order that its route has to follow. */
@Controller()
export class OrderChangesController {
  constructor(
    private readonly db: Database,
    private readonly orders: OrdersService,
    private readonly edits: OrderEditsService,
    private readonly details: OrderDetailsService,
    private readonly planner: Planner,
    private readonly changeOrder: ChangeOrder,
  ) {}

  @Endpoint(ordersApi.edit)
  @OwnTransactions()
  edit(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof ordersApi.edit>) {
    return this.change(caller, params.id, () => this.edits.edit(caller, params.id, body));
  }

  @Endpoint(ordersApi.cancel)
  @OwnTransactions()
  cancel(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof ordersApi.cancel>) {
    return this.change(caller, params.id, () => this.orders.cancel(caller, params.id, body.note));
  }

  @Endpoint(ordersApi.return)
  @OwnTransactions()
  return(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof ordersApi.return>) {
    const { id } = params;
    return this.change(caller, id, () => this.orders.requestReturn(caller, id, body.note));
  }

  @Endpoint(ordersApi.movePin)
  @OwnTransactions()
  movePin(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof ordersApi.movePin>) {
    const { id } = params;
    return this.change(caller, id, () => this.edits.movePin(caller, id, body.side, body));
  }

  @Endpoint(ordersApi.reweigh)
  @OwnTransactions()
  reweigh(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof ordersApi.reweigh>) {
    return this.change(caller, params.id, () => this.edits.reweigh(caller, params.id, body));
  }

  private async change(caller: Caller, id: string, change: () => Promise<Order>) {
    await this.planner.edit(() => this.changeOrder.run(caller, id, change));
    return this.db.transaction(async () =>
      this.details.detailOf(caller, await this.orders.get(id)),
    );
  }
}
