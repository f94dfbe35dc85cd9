import type { PieceCheck } from '@drumbun/shared/contracts/piece-checks';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn } from '../../../domain/routes/access.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteOrdersRepository } from './route-orders.repository.ts';

@Injectable()
export class PieceChecksService {
  constructor(
    private readonly routes: RoutesService,
    private readonly routeOrders: RouteOrdersRepository,
    private readonly orders: OrdersService,
  ) {}

  /** A check made offline is kept, whatever the office has done with the route in the meantime. */
  async record(caller: Caller, routeId: string, { at, checkpoint, orders }: PieceCheck) {
    const route = await this.routes.lockEvenIfDiscarded(routeId);
    const known = await this.routeOrders.idsEverOn(routeId);
    if (!mayReportOn(caller, route) || !orders.every(({ orderId }) => known.has(orderId)))
      throw new AppError('NOT_FOUND');

    await this.orders.record(
      orders.map(({ id, orderId, missing }) => ({
        ...{ id, orderId, routeId, at, userId: caller.userId },
        type: missing.length > 0 ? 'pieces_missing' : 'pieces_checked',
        data: { checkpoint, pieces: uniq(missing).sort((a, b) => a - b) },
      })),
    );
  }
}
