import type { CountedCash } from '@drumbun/shared/contracts/cash';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { closed } from '../../../domain/routes/lifecycle.policy.ts';
import { HandoversService } from '../../payments/services/handovers.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

@Injectable()
export class CloseRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly handovers: HandoversService,
    private readonly saver: RouteSaver,
    private readonly clock: Clock,
  ) {}

  async run(caller: Caller, routeId: string, counted?: CountedCash) {
    const route = await this.routes.lock(routeId);
    const changed = closed(route, this.clock.nowIso());
    await this.handovers.record(caller, routeId, counted);
    return changed === route ? route : this.saver.save(caller, route, changed);
  }
}
