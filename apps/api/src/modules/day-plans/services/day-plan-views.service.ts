import type { DayPlan, PlannedDay } from '@drumbun/shared/contracts/day-plans';
import type { Route } from '@drumbun/shared/contracts/route';
import { Injectable } from '@nestjs/common';
import { difference } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import { orderIdsOf, type RouteState } from '../../../domain/routes/route-state.ts';
import { RouteViews } from '../../dispatch/services/route-views.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { TravelsService } from '../../routes/services/travels.service.ts';
import { DayPlansRepository, type StoredPlan } from './day-plans.repository.ts';

const MAX_LISTED = 10;

const toDayPlan = ({ routeIds, ...plan }: StoredPlan): DayPlan => plan;

@Injectable()
export class DayPlanViews {
  constructor(
    private readonly db: Database,
    private readonly plans: DayPlansRepository,
    private readonly routes: RoutesService,
    private readonly routeViews: RouteViews,
    private readonly travels: TravelsService,
    private readonly orders: OrdersService,
  ) {}

  async get(id: string): Promise<DayPlan> {
    return toDayPlan(await this.plans.get(id));
  }

  async listOpen(): Promise<DayPlan[]> {
    return (await this.plans.newestOpen(MAX_LISTED)).map(toDayPlan);
  }

  /** Call it with no transaction open, since it waits for the roads. */
  async plannedDay(id: string): Promise<PlannedDay> {
    const { views, leftOut } = await this.db.snapshot(() => this.read(id));
    const routes: PlannedDay['routes'] = [];
    for (const [route, view] of views) {
      const legs = await this.travels.lineOf(route);
      routes.push({ ...view, line: legs.flatMap(({ points }) => points) });
    }
    return { routes, leftOut };
  }

  private async read(id: string) {
    const { routeIds, request } = await this.plans.get(id);
    const routes = await this.routes.getRemaining(routeIds);
    const views = new Map<RouteState, Route>();
    for (const route of routes) views.set(route, await this.routeViews.forOffice(route));

    const routedIds = orderIdsOf(routes.flatMap(({ stops }) => stops));
    const missing = await this.orders.getMany(difference(request.orderIds, routedIds));
    return { views, leftOut: missing.map((order) => ({ id: order.id, awb: order.awb })) };
  }
}
