import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { areObsolete } from '../../../domain/routes/order-stops.policy.ts';
import { openStopsOf, type RouteState } from '../../../domain/routes/route-state.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { Planner } from '../services/planner.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RouteSetup } from '../services/route-setup.service.ts';
import { RemoveOrders } from './remove-orders.ts';

/** Another van has collected, delivered or unloaded an order that this route claims. */
@Injectable()
export class OvertakeClaim {
  constructor(
    private readonly orders: OrdersService,
    private readonly removeOrders: RemoveOrders,
    private readonly setup: RouteSetup,
    private readonly saver: RouteSaver,
    private readonly planner: Planner,
  ) {}

  /** True if the route loses the order; otherwise it loads the parcel wherever that now is. */
  async run(caller: Caller, route: RouteState, orderId: string): Promise<boolean> {
    const order = await this.orders.get(orderId);
    const stops = openStopsOf(route, orderId);
    if (areObsolete(stops, order)) {
      await this.planner.planLater(await this.removeOrders.run(caller, route.id, [orderId]));
      return true;
    }

    const moved = await this.setup.withLoadsPlaced(route, [order]);
    if (!isEqual(moved.stops, route.stops))
      await this.planner.planLater(
        await this.saver.save(caller, route, toBeReplanned(moved, stops)),
      );
    return false;
  }
}
