import { hash } from 'node:crypto';
import type { Route } from '@drumbun/shared/contracts/route';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { maySee } from '../../../domain/routes/access.policy.ts';
import { waypointsOf } from '../../../domain/routes/legs.calculator.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { OrderDetailsService } from '../../order-details/services/order-details.service.ts';
import { ConflictsRepository } from '../../routes/services/conflicts.repository.ts';
import { RoutesRepository } from '../../routes/services/routes.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { TravelsService } from '../../routes/services/travels.service.ts';
import { toStop, toSummary } from '../../routes/services/wire.ts';

const MAX_ROUTES_ON_PHONE = 20;

/** A route as its reader may see it: a driver's has no partners' stops and no conflicts. */
@Injectable()
export class RouteViews {
  constructor(
    private readonly db: Database,
    private readonly routes: RoutesService,
    private readonly repository: RoutesRepository,
    private readonly stops: StopsRepository,
    private readonly conflicts: ConflictsRepository,
    private readonly travels: TravelsService,
    private readonly orderDetails: OrderDetailsService,
  ) {}

  get(caller: Caller, id: string): Promise<Route> {
    return this.db.transaction(async () => {
      const route = await this.visibleTo(caller, id);
      return caller.role === 'driver' ? this.forDriver(route) : this.forOffice(route);
    });
  }

  async forOffice(route: RouteState): Promise<Route> {
    const [whole, conflicts] = await Promise.all([
      this.whole(route),
      this.conflicts.unresolvedOn(route.id),
    ]);
    return { ...whole, conflicts };
  }

  /** The route as it stands once this work on it is done. */
  async after(caller: Caller, work: Promise<RouteState>): Promise<Route> {
    return this.get(caller, (await work).id);
  }

  async mine({ userId }: Caller): Promise<Route[]> {
    const ids = await this.repository.unclosedIdsOf(userId, MAX_ROUTES_ON_PHONE);
    const mine = (await this.routes.getRemaining(ids)).filter(
      ({ driverId }) => driverId === userId,
    );
    return Promise.all(mine.map((route) => this.forDriver(route)));
  }

  /** For someone who has just been allowed to act on it. */
  async stop(id: string) {
    return toStop(await this.db.transaction(() => this.stops.get(id)));
  }

  async line(caller: Caller, id: string) {
    return this.travels.lineOf(await this.db.transaction(() => this.visibleTo(caller, id)));
  }

  private async visibleTo(caller: Caller, id: string) {
    const route = await this.routes.get(id);
    if (!maySee(caller, route)) throw new AppError('NOT_FOUND');
    return route;
  }

  private forDriver(route: RouteState) {
    const stops = route.stops.filter(isByVan);
    const openStopCount = stops.filter(isOpen).length;
    return this.whole({ ...route, stops, stopCount: stops.length, openStopCount });
  }

  private async whole(route: RouteState): Promise<Route> {
    const { ordering, endLeg, stops } = route;
    const orders = await this.orderDetails.withHistory(uniq(stops.map(({ orderId }) => orderId)));
    return {
      ...toSummary(route),
      ordering,
      endLeg,
      lineKey: hash('sha1', JSON.stringify([route.depot, waypointsOf(route)]), 'base64url'),
      stops: stops.map(toStop),
      orders,
      conflicts: [],
    };
  }
}
