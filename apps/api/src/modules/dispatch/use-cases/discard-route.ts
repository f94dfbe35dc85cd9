import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { discarded } from '../../../domain/routes/lifecycle.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

@Injectable()
export class DiscardRoute {
  constructor(
    private readonly routes: RoutesService,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
    private readonly clock: Clock,
  ) {}

  async run(caller: Caller, routeId: string) {
    const route = await this.routes.lock(routeId);
    const saved = await this.saver.save(caller, route, discarded(route, this.clock.nowIso()));
    await this.news.tellOfHandover(route, saved);
  }
}
