import type { Cargo } from '@drumbun/shared/contracts/routes';
import { Injectable } from '@nestjs/common';
import { difference } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { orderIdsOf } from '../../../domain/routes/route-state.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { RouteSetup } from '../services/route-setup.service.ts';

@Injectable()
export class AddOrders {
  constructor(
    private readonly routes: RoutesService,
    private readonly setup: RouteSetup,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, cargo: Cargo) {
    const route = await this.routes.lockUnfinished(routeId);
    const loaded = await this.setup.withOrders(route, cargo);
    const added = orderIdsOf(difference(loaded.stops, route.stops));
    if (added.length === 0) return route;

    await this.news.tell(caller, route, 'added', added);
    return this.saver.save(caller, route, loaded);
  }
}
