import { hasEnded } from '@drumbun/shared/rules/route-status';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import type { RouteNews } from '../../../domain/messaging/push-wording.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { PushesService } from '../../pushes/services/pushes.service.ts';

type Change = Extract<RouteNews, { kind: 'route_changed' }>['change'];

@Injectable()
export class DriverNews {
  constructor(
    private readonly pushes: PushesService,
    private readonly orders: OrdersService,
  ) {}

  /** Tells the route's driver what someone else has changed on it. */
  async tell(caller: Caller, route: RouteState, change: Change, orderIds: string[] = []) {
    const { id: routeId, driverId } = route;
    if (!driverId || driverId === caller.userId || hasEnded(route)) return;
    const awbs = (await this.orders.getMany(orderIds)).map(({ awb }) => awb);
    await this.pushes.send([driverId], { kind: 'route_changed', routeId, change, awbs });
  }

  async tellOfHandover(before: RouteState, { id: routeId, driverId }: RouteState) {
    if (before.driverId === driverId) return;
    if (before.driverId) await this.pushes.send([before.driverId], { kind: 'unassigned', routeId });
    if (driverId) await this.pushes.send([driverId], { kind: 'assigned', routeId });
  }
}
