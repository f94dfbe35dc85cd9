import type { Assignment } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { assignedTo } from '../../../domain/routes/lifecycle.policy.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { TimingService } from '../../routes/services/timing.service.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RouteSetup } from '../services/route-setup.service.ts';

@Injectable()
export class AssignRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly users: UsersService,
    private readonly setup: RouteSetup,
    private readonly timing: TimingService,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, { driverId, vanId }: Assignment) {
    const route = await this.routes.lockUnfinished(routeId);
    const driver = driverId ? await this.users.get(driverId) : null;
    if (driver?.active === false) throw new AppError('ROUTE_NEEDS_DRIVER');

    const equipped = await this.setup.withChanges(route, { vanId });
    const timed = await this.timing.retimed(assignedTo(equipped, driver));
    // The dispatcher has approved this order of stops, so only a van too small for it undoes it.
    const overloadsNewVan =
      timed.vanId !== route.vanId &&
      timed.stops.some(({ problems }) => problems.includes('overweight'));

    await this.news.tellOfHandover(route, timed);
    return this.saver.saveTimed(caller, route, overloadsNewVan ? toBeReplanned(timed) : timed);
  }
}
