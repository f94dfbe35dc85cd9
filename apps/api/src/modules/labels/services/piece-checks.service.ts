import { randomUUID } from 'node:crypto';
import type { PieceCheck, Unloading } from '@drumbun/shared/contracts/piece-checks';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn } from '../../../domain/routes/access.policy.ts';
import { ActOnStop } from '../../dispatch/use-cases/act-on-stop.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteOrdersRepository } from './route-orders.repository.ts';

@Injectable()
export class PieceChecksService {
  constructor(
    private readonly routes: RoutesService,
    private readonly routeOrders: RouteOrdersRepository,
    private readonly orders: OrdersService,
    private readonly actOnStop: ActOnStop,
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

  async unload(caller: Caller, routeId: string, { stopIds, depotId, ...check }: Unloading) {
    const stops = await this.routes.stopsNamed(await this.routes.get(routeId), stopIds);
    // Acting on a settled stop takes this lock, which has to come before the route's own.
    if (!stops.every(isOpen)) await this.routes.lockAll();
    await this.record(caller, routeId, { ...check, checkpoint: 'unload' });
    const action = { action: 'depot', at: check.at, depotId } as const;
    for (const stop of stops)
      await this.actOnStop.run(caller, stop.id, { ...action, id: randomUUID() });
  }
}
