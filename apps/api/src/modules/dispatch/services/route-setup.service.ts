import type { Holder } from '@drumbun/shared/contracts/order';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import type { Cargo, RouteChanges } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import { atDepot, canTravel, stopsFor } from '../../../domain/routes/order-stops.policy.ts';
import {
  openStopsOf,
  withStops,
  type RouteState,
  type Terminal,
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
    const changed = {
      ...route,
      startAt,
      crew,
      vanId,
      capacityKg: vanId ? (await this.vans.get(vanId)).capacityKg : null,
      depot: depot ? await this.terminals.at(depot) : route.depot,
      end: end === undefined ? route.end : end && (await this.terminals.at(end)),
    };
    return depot ? this.withLoadsPlaced(changed, route.orders) : changed;
  }

  /** Moves these orders' open `load` stops to where their parcels are now to be found. */
  async withLoadsPlaced(route: RouteState, orders: RouteState['orders']): Promise<RouteState> {
    const loadAt = await this.loadPlaces(route, orders);
    return withStops(route, (stop) => {
      const order = orders.find(({ id }) => id === stop.orderId);
      return order && stop.kind === 'load' && isOpen(stop) ? atDepot(loadAt(order.holder)) : {};
    });
  }

  /** Claims the orders, which is safe only inside `Planner.edit`. Those it has already stay as they are. */
  async withOrders(route: RouteState, cargo: Cargo): Promise<RouteState> {
    const orderIds = uniq(cargo.orderIds).filter((id) => openStopsOf(route, id).length === 0);
    const added = await this.newStops(route, { ...cargo, orderIds });
    const stops = [...route.stops, ...added];
    if (stops.length > MAX_ROUTE_STOPS)
      throw new AppError('TOO_MANY_STOPS', { max: MAX_ROUTE_STOPS, count: stops.length });
    return toBeReplanned({ ...route, stops }, added);
  }

  async newStops(route: Pick<RouteState, 'id' | 'depot'>, { orderIds, toDepotId }: Cargo) {
    const orders = await this.orders.getMany(orderIds);
    const claims = await this.stops.claimsOn(orderIds);
    const loadAt = await this.loadPlaces(route, orders);
    const unloadAt = toDepotId ? await this.terminals.depot(toDepotId) : null;

    return orders.flatMap((order) => {
      const { id, awb, holder } = order;
      const claim = claims.find(({ orderId, routeId }) => orderId === id && routeId !== route.id);
      if (claim) throw new AppError('ORDER_CLAIMED', { ...claim, awb });
      return stopsFor(order, { routeId: route.id, loadAt: loadAt(holder), unloadAt });
    });
  }

  /** Those of the orders that a new route could take now. */
  async stillWaiting({ orderIds, toDepotId }: Cargo) {
    const claimed = new Set((await this.stops.claimsOn(orderIds)).map(({ orderId }) => orderId));
    const orders = await this.orders.getMany(orderIds);
    return orders.filter((order) => !claimed.has(order.id) && canTravel(order, toDepotId));
  }

  private async loadPlaces(route: Pick<RouteState, 'depot'>, orders: RouteState['orders']) {
    const depots = new Map<Holder['id'], Terminal>();
    for (const { kind, id } of orders.map(({ holder }) => holder))
      if (kind === 'depot' && id && !depots.has(id)) depots.set(id, await this.terminals.depot(id));
    return ({ id }: Holder) => depots.get(id) ?? route.depot;
  }
}
