import { randomUUID } from 'node:crypto';
import type { Order } from '@drumbun/shared/contracts/order';
import type { StopAction } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { applyStopAction, refusalOf } from '@drumbun/shared/rules/stop-action';
import { isCollection } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { atDepot, areObsolete, reopened } from '../../../domain/routes/order-stops.policy.ts';
import { staysOf } from '../../../domain/routes/presence.calculator.ts';
import { withStop, type RouteState, type RouteStop } from '../../../domain/routes/route-state.ts';
import { NotificationsService } from '../../notifications/services/notifications.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { TerminalsService } from '../../routes/services/terminals.service.ts';
import { Presence } from './presence.service.ts';

/** What a driver's action and a dispatcher's correction have in common. */
@Injectable()
export class StopRecorder {
  constructor(
    private readonly orders: OrdersService,
    private readonly stops: StopsRepository,
    private readonly terminals: TerminalsService,
    private readonly presence: Presence,
    private readonly notifications: NotificationsService,
  ) {}

  /** Records the action on its orders and gives the route to save, or null if it is no news. */
  async record({ userId }: Caller, route: RouteState, stop: RouteStop, action: StopAction) {
    const refusal = refusalOf(route.stops, stop, action.action);
    if (refusal) throw new AppError(refusal);
    if (action.action === 'failed' && !action.reason) throw new AppError('REASON_REQUIRED');

    const { events, ...outcome } = applyStopAction(route, stop.id, action, randomUUID);
    const own = events.pop();
    if (!own) return null;

    const depot = own.data.depotId ? await this.terminals.depot(own.data.depotId) : null;
    const named = { ...own, data: { holderName: depot?.name ?? undefined, ...own.data } };
    const orders = await this.orders.record(
      [...events, named].map((each) => ({ ...each, userId })),
    );
    if (own.type === 'picked_up' || own.type === 'delivered') {
      const order = found(orders.filter(({ id }) => id === stop.orderId));
      await this.notifications.notify({ order, event: own.type, stopId: stop.id });
    }

    if (outcome.stops === route.stops) return route;
    // A parcel left at a depot took the van there, and not to its customer's door.
    const place = own.type === 'at_depot' && atDepot(depot ?? route.end ?? route.depot);
    const acted = withStop({ ...route, ...outcome, orders }, stop.id, {
      ...place,
      actedAt: own.at,
    });
    const stay = staysOf(acted).filter((each) => each.stop.id === stop.id);
    return this.presence.review(acted, stay);
  }

  /** A failed collection took its drop with it. If it no longer stands as failed, that comes back. */
  async withDropRestored(route: RouteState, was: RouteStop, order: Order): Promise<RouteState> {
    if (was.state !== 'failed' || !isCollection(was) || hasEnded(route)) return route;
    if ((await this.stops.claimsOn([order.id])).length > 0) return route;
    const drops = await this.stops.lastVoidedDrop(route.id, order.id);
    if (areObsolete(drops, order)) return route;
    return { ...route, stops: [...route.stops, ...drops.map((drop) => reopened(drop, order))] };
  }
}
