import type { DoorOrder } from '@drumbun/shared/contracts/door-orders';
import type { Order } from '@drumbun/shared/contracts/order';
import { AppError } from '@drumbun/shared/errors/app-error';
import { destinationOf } from '@drumbun/shared/rules/door-order';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn } from '../../../domain/routes/access.policy.ts';
import {
  doorStopsFor,
  hasRoomFor,
  withDoorStops,
} from '../../../domain/routes/door-order.policy.ts';
import { orderIdsOf, type RouteState } from '../../../domain/routes/route-state.ts';
import { OrderIntakeService } from '../../orders/services/order-intake.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { TerminalsService } from '../../routes/services/terminals.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { Planner } from '../services/planner.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

/** The driver already has the parcel, so it is stored whatever has become of the route since. */
@Injectable()
export class TakeDoorOrder {
  constructor(
    private readonly routes: RoutesService,
    private readonly stops: StopsRepository,
    private readonly terminals: TerminalsService,
    private readonly orders: OrdersService,
    private readonly intake: OrderIntakeService,
    private readonly saver: RouteSaver,
    private readonly planner: Planner,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, taken: DoorOrder): Promise<Order> {
    const route = await this.routes.lockEvenIfDiscarded(routeId);
    const driver = { ...caller, role: 'driver' as const };
    if (!mayReportOn(driver, route)) throw new AppError('NOT_FOUND');
    if (await this.isRepeat(route, taken)) return this.orders.get(taken.order.id);

    const dropAt = await this.dropPlace(route, taken);
    const order = await this.intake.create(driver, taken.order, taken.at);
    const added = doorStopsFor(route, order, taken, dropAt);
    if (hasRoomFor(route, added)) {
      await this.news.tell(caller, route, 'added', [order.id]);
      await this.planner.planLater(
        await this.saver.save(caller, route, withDoorStops(route, added)),
      );
    } else {
      // As with any dropped stop, the driver's action on it is kept and raises a conflict.
      await this.stops.insertVoided(added, taken.at);
    }
    return this.orders.get(order.id);
  }

  /** An id that is in use for anything else would let a driver read or overwrite that record. */
  private async isRepeat(route: RouteState, { order, pickup, drop }: DoorOrder) {
    const stored = await this.stops.among([pickup.id, drop.id]);
    if (stored.some(({ routeId, orderId }) => routeId === route.id && orderId === order.id))
      return true;
    if (stored.length > 0 || (await this.intake.storedAmong([order.id])).size > 0)
      throw new AppError('NOT_FOUND');
    return false;
  }

  private async dropPlace(route: RouteState, { order, destination }: DoorOrder) {
    destination ??= destinationOf(
      { ...route, orders: await this.orders.getMany(orderIdsOf(route.stops)) },
      order.recipient.country,
    );
    return destination.kind === 'depot'
      ? this.terminals.depot(destination.depotId)
      : destination.kind;
  }
}
