import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { orderNewsOf } from '../../../domain/routes/order-news.calculator.ts';
import type { RouteState, RouteStop } from '../../../domain/routes/route-state.ts';
import { summarised } from '../../../domain/routes/summary.calculator.ts';
import { NotificationsService } from '../../notifications/services/notifications.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { TimingService } from '../../routes/services/timing.service.ts';

/** Who made a change, if anyone did, and when, if it was not just now. */
type Cause = Partial<Pick<Caller, 'userId'>> & { at?: string };

/** Every change to a route ends here, so that its times, orders and customers always follow. */
@Injectable()
export class RouteSaver {
  constructor(
    private readonly routes: RoutesService,
    private readonly timing: TimingService,
    private readonly orders: OrdersService,
    private readonly notifications: NotificationsService,
  ) {}

  async save(cause: Cause, locked: RouteState, changed: RouteState): Promise<RouteState> {
    return this.saveTimed(cause, locked, await this.timing.retimed(changed));
  }

  async saveTimed({ userId, at }: Cause, locked: RouteState, timed: RouteState) {
    const route = await this.routes.store(locked, summarised(timed));
    const { assigned, released, headingTo, etas } = orderNewsOf(locked, route);

    const source = { userId, routeId: route.id };
    const data = { holderName: route.driverName ?? undefined };
    await this.orders.record([
      ...released.map((orderId) => ({ ...source, orderId, type: 'released' as const })),
      ...assigned.map((orderId) => ({ ...source, orderId, type: 'assigned' as const, data })),
    ]);
    await this.orders.setEtas(etas);
    if (headingTo) await this.announce(headingTo, at);
    return route;
  }

  private async announce({ id: stopId, routeId, orderId, kind, side }: RouteStop, at?: string) {
    if (kind === 'delivery')
      await this.orders.record([{ type: 'out_for_delivery', orderId, routeId, stopId, at }]);
    const order = await this.orders.get(orderId);
    if (side) await this.notifications.notify({ order, event: 'on_the_way', stopId, side });
  }
}
