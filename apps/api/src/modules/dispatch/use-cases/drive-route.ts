import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn, maySee } from '../../../domain/routes/access.policy.ts';
import { finished, started } from '../../../domain/routes/lifecycle.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

/** The Start and Finish taps. Sent again, or too late to matter, they change nothing. */
@Injectable()
export class DriveRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly saver: RouteSaver,
    private readonly clock: Clock,
  ) {}

  start(caller: Caller, routeId: string, at?: string) {
    return this.tap(caller, routeId, started, at);
  }

  finish(caller: Caller, routeId: string, at?: string) {
    return this.tap(caller, routeId, finished, at);
  }

  private async tap(caller: Caller, id: string, step: typeof started, at = this.clock.nowIso()) {
    const route = await this.routes.lockEvenIfDiscarded(id);
    if (!maySee(caller, route))
      throw new AppError(mayReportOn(caller, route) ? 'ROUTE_TAKEN_AWAY' : 'NOT_FOUND');
    const changed = step(route, at);
    return changed === route ? route : this.saver.save({ ...caller, at }, route, changed);
  }
}
