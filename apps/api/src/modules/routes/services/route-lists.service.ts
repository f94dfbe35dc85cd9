import { routeStatus, type RouteStatus } from '@drumbun/shared/contracts/route';
import { USUAL_UNROUTED } from '@drumbun/shared/contracts/routes';
import { Injectable } from '@nestjs/common';
import { zipObject } from 'es-toolkit';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesRepository } from './routes.repository.ts';
import { StopsRepository } from './stops.repository.ts';
import { toSummary } from './wire.ts';

const PAGE_SIZE = 50;

@Injectable()
export class RouteListsService {
  constructor(
    private readonly routes: RoutesRepository,
    private readonly stops: StopsRepository,
    private readonly orders: OrdersService,
  ) {}

  async page({ status, cursor }: { status?: RouteStatus; cursor?: string }) {
    const [rows, counted] = await Promise.all([
      this.routes.newest(PAGE_SIZE + 1, { status, below: Number(cursor ?? 0) }),
      this.routes.countByStatus(),
    ]);
    const items = rows.slice(0, PAGE_SIZE).map(toSummary);
    const countOf = (each: RouteStatus) => counted.find((row) => row.status === each)?.count ?? 0;
    return {
      items,
      counts: zipObject(routeStatus.options, routeStatus.options.map(countOf)),
      nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.number) : null,
    };
  }

  async unroutedOrders(limit = USUAL_UNROUTED) {
    return this.orders.getMany(await this.stops.unclaimedOrderIds(limit));
  }
}
