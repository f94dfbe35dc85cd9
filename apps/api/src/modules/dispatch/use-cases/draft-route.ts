import { randomUUID } from 'node:crypto';
import type { RouteRequest } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isCollection } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { isSubset } from 'es-toolkit';
import { orderIdsOf, type RouteState, type RouteStop } from '../../../domain/routes/route-state.ts';
import { withoutOrders, withPlannedOrder } from '../../../domain/routes/sequence.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RouteSetup } from '../services/route-setup.service.ts';

@Injectable()
export class DraftRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly setup: RouteSetup,
    private readonly saver: RouteSaver,
  ) {}

  /** `visits` gives an order of stops that is already solved. */
  async run(request: RouteRequest, visits?: RouteStop[]): Promise<RouteState> {
    const {
      routeId = randomUUID(),
      orderIds,
      toDepotId = null,
      end = null,
      vanId = null,
    } = request;
    const route =
      (await this.routes.find(routeId)) ?? (await this.routes.createEmpty(routeId, request.depot));
    if (route.discardedAt) throw new AppError('NOT_FOUND');
    if (route.status !== 'draft') {
      if (isSubset(orderIdsOf(route.stops), orderIds)) return route;
      throw new AppError('ROUTE_NOT_DRAFT');
    }

    const unwanted = route.stops.filter(
      (stop) =>
        !orderIds.includes(stop.orderId) || (!isCollection(stop) && stop.depotId !== toDepotId),
    );
    const cleared = { ...withoutOrders(route, orderIdsOf(unwanted)), dragged: false };
    const equipped = await this.setup.withChanges(cleared, { ...request, end, vanId });
    const loaded = await this.setup.withOrders(equipped, request);
    return this.saver.save({}, route, visits ? withPlannedOrder(loaded, visits) : loaded);
  }
}
