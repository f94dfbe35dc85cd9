import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { openStopsOf } from '../../../domain/routes/route-state.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { AddOrders } from './add-orders.ts';
import { RemoveOrders } from './remove-orders.ts';

@Injectable()
export class MoveOrders {
  constructor(
    private readonly routes: RoutesService,
    private readonly removeOrders: RemoveOrders,
    private readonly addOrders: AddOrders,
  ) {}

  /** Each order keeps its destination: the customer's door, or a depot. */
  async run(caller: Caller, routeId: string, move: { orderIds: string[]; toRouteId: string }) {
    const from = await this.routes.lock(routeId);
    let to = await this.routes.lockUnfinished(move.toRouteId);
    const byDepot = groupBy(move.orderIds, (orderId) => {
      const drop = [from, to].flatMap((route) => openStopsOf(route, orderId)).at(-1);
      if (!drop) throw new AppError('NOT_FOUND');
      return drop.depotId ?? '';
    });
    if (from.id === to.id) return [];

    const emptied = await this.removeOrders.run(caller, from.id, move.orderIds);
    for (const [toDepotId, orderIds] of Object.entries(byDepot))
      to = await this.addOrders.run(caller, to.id, { orderIds, toDepotId });
    return [emptied, to];
  }
}
