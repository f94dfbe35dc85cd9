import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { withDraggedOrder } from '../../../domain/routes/sequence.policy.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

@Injectable()
export class ReorderStops {
  constructor(
    private readonly routes: RoutesService,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, stopIds: string[]) {
    const route = await this.routes.lockUnfinished(routeId);
    const dragged = withDraggedOrder(route, await this.routes.stopsNamed(route, stopIds));
    await this.news.tell(caller, route, 'reordered');
    return this.saver.save(caller, route, dragged);
  }
}
