import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { openStopsOf } from '../../../domain/routes/route-state.ts';
import { toBeReplanned, withoutOrders } from '../../../domain/routes/sequence.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

@Injectable()
export class RemoveOrders {
  constructor(
    private readonly routes: RoutesService,
    private readonly orders: OrdersService,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, orderIds: string[]) {
    const route = await this.routes.lock(routeId);
    const orders = await this.orders.getMany(uniq(orderIds));
    const removed = orders.map(({ id }) => id).filter((id) => openStopsOf(route, id).length > 0);
    if (removed.length === 0) return route;

    const change = orders.every(({ status }) => status === 'cancelled') ? 'cancelled' : 'removed';
    await this.news.tell(caller, route, change, removed);
    return this.saver.save(caller, route, toBeReplanned(withoutOrders(route, removed)));
  }
}
