import type { Order } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { areObsolete } from '../../../domain/routes/order-stops.policy.ts';
import { openStopsOf, type RouteState } from '../../../domain/routes/route-state.ts';
import { withEditedOrder } from '../../../domain/routes/sequence.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RemoveOrders } from './remove-orders.ts';

/** Edits, cancels, returns or reweighs an order, and has the route that claims it follow. */
@Injectable()
export class ChangeOrder {
  constructor(
    private readonly routes: RoutesService,
    private readonly orders: OrdersService,
    private readonly removeOrders: RemoveOrders,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, id: string, change: () => Promise<Order>): Promise<RouteState[]> {
    const route = await this.routes.lockClaimant(id);
    const { version } = await this.orders.get(id);
    const order = await change();
    if (!route) return [];
    if (areObsolete(openStopsOf(route, id), order))
      return [await this.removeOrders.run(caller, route.id, [id])];

    if (order.version !== version) await this.news.tell(caller, route, 'edited', [id]);
    return [await this.saver.save(caller, route, withEditedOrder(route, order))];
  }
}
