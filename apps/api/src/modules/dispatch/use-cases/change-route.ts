import type { RouteChanges } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasStarted } from '@drumbun/shared/rules/route-status';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RouteSetup } from '../services/route-setup.service.ts';

@Injectable()
export class ChangeRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly setup: RouteSetup,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, changes: RouteChanges) {
    const route = await this.routes.lockUnfinished(routeId);
    const changed = await this.setup.withChanges(route, changes);
    if (hasStarted(route) && (changes.depot || changes.startAt))
      throw new AppError('ROUTE_STARTED');

    await this.news.tell(caller, route, 'rescheduled');
    return this.saver.save(caller, route, toBeReplanned(changed));
  }
}
