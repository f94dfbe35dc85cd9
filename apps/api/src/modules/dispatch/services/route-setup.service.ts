import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import type { Cargo, RouteChanges } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { memoize, uniq } from 'es-toolkit';
import { stopsFor, type StopIds } from '../../../domain/routes/order-stops.policy.ts';
import {
  openStopsOf,
  type RouteState,
  type RouteStop,
} from '../../../domain/routes/route-state.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { VansRepository } from '../../fleet/services/vans.repository.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { TerminalsService } from '../../routes/services/terminals.service.ts';

/** Puts what a request names by id onto a route, without saving it. */
@Injectable()
export class RouteSetup {
  constructor(
    private readonly orders: OrdersService,
    private readonly stops: StopsRepository,
    private readonly terminals: TerminalsService,
    private readonly vans: VansRepository,
  ) {}

  async withChanges(route: RouteState, changes: RouteChanges): Promise<RouteState> {
    const { depot, end, startAt = route.startAt, crew = route.crew, vanId = route.vanId } = changes;
    return {
      ...route,
      startAt,
      crew,
      vanId,
      capacityKg: vanId ? (await this.vans.get(vanId)).capacityKg : null,
      depot: depot ? await this.terminals.at(depot) : route.depot,
      end: end === undefined ? route.end : end && (await this.terminals.at(end)),
    };
  }

  /** Claims the orders, which is safe only inside `Planner.edit`. Those it has already stay as they are. */
  async withOrders(route: RouteState, cargo: Cargo, stopIds?: StopIds): Promise<RouteState> {
    const orderIds = uniq(cargo.orderIds).filter((id) => openStopsOf(route, id).length === 0);
    const orders = await this.orders.getMany(orderIds);
    const claims = await this.stops.claimsOn(orderIds);
    const depot = memoize((id: string) => this.terminals.depot(id));
    const unloadAt = cargo.toDepotId ? await depot(cargo.toDepotId) : null;

    const added: RouteStop[] = [];
    for (const order of orders) {
      const { id, awb, holder } = order;
      const claim = claims.find(({ orderId, routeId }) => orderId === id && routeId !== route.id);
      if (claim) throw new AppError('ORDER_CLAIMED', { ...claim, awb });
      const loadAt = holder.kind === 'depot' && holder.id ? await depot(holder.id) : route.depot;
      added.push(...stopsFor(order, { routeId: route.id, loadAt, unloadAt, stopIds }));
    }

    const stops = [...route.stops, ...added];
    if (stops.length > MAX_ROUTE_STOPS)
      throw new AppError('TOO_MANY_STOPS', { max: MAX_ROUTE_STOPS, count: stops.length });
    return toBeReplanned({ ...route, stops }, added);
  }
}
