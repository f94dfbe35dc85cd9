import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { ConflictsRepository } from './services/conflicts.repository.ts';
import { RouteListsService } from './services/route-lists.service.ts';

@Controller()
export class RoutesController {
  constructor(
    private readonly lists: RouteListsService,
    private readonly conflicts: ConflictsRepository,
  ) {}

  @Endpoint(routesApi.list)
  list(@Input() { query }: In<typeof routesApi.list>) {
    return this.lists.page(query);
  }

  @Endpoint(routesApi.unrouted)
  unrouted(@Input() { query }: In<typeof routesApi.unrouted>) {
    return this.lists.unroutedOrders(query.limit);
  }

  @Endpoint(stopsApi.resolveConflict)
  resolveConflict(@Input() { params }: In<typeof stopsApi.resolveConflict>) {
    return this.conflicts.resolve(params.id);
  }
}
