import { routesApi } from '@drumbun/shared/contracts/routes';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import type { RouteState } from '../../domain/routes/route-state.ts';
import { Planner } from './services/planner.service.ts';
import { RouteViews } from './services/route-views.service.ts';
import { AddOrders } from './use-cases/add-orders.ts';
import { AssignRoute } from './use-cases/assign-route.ts';
import { ChangeRoute } from './use-cases/change-route.ts';
import { DraftRoute } from './use-cases/draft-route.ts';
import { MoveOrders } from './use-cases/move-orders.ts';
import { RemoveOrders } from './use-cases/remove-orders.ts';
import { ReorderStops } from './use-cases/reorder-stops.ts';
import { ReshuffleRoute } from './use-cases/reshuffle-route.ts';
import { SetPartner } from './use-cases/set-partner.ts';

/** The office's changes to a route that may need the optimiser. */
@Controller()
export class PlanningController {
  constructor(
    private readonly planner: Planner,
    private readonly views: RouteViews,
    private readonly draftRoute: DraftRoute,
    private readonly changeRoute: ChangeRoute,
    private readonly assignRoute: AssignRoute,
    private readonly reorderStops: ReorderStops,
    private readonly reshuffleRoute: ReshuffleRoute,
    private readonly addOrders: AddOrders,
    private readonly removeOrders: RemoveOrders,
    private readonly moveOrders: MoveOrders,
    private readonly setPartner: SetPartner,
  ) {}

  @Endpoint(routesApi.optimise)
  @OwnTransactions()
  optimise(@SignedIn() caller: Caller, @Input() { body }: In<typeof routesApi.optimise>) {
    return this.planned(caller, () => this.draftRoute.run(body));
  }

  @Endpoint(routesApi.update)
  @OwnTransactions()
  update(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.update>) {
    return this.planned(caller, () => this.changeRoute.run(caller, params.id, body));
  }

  @Endpoint(routesApi.assign)
  @OwnTransactions()
  assign(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.assign>) {
    return this.planned(caller, () => this.assignRoute.run(caller, params.id, body));
  }

  @Endpoint(routesApi.reorder)
  @OwnTransactions()
  reorder(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.reorder>) {
    return this.planned(caller, () => this.reorderStops.run(caller, params.id, body.stopIds));
  }

  @Endpoint(routesApi.reshuffleSaving)
  @OwnTransactions()
  reshuffleSaving(@Input() { params }: In<typeof routesApi.reshuffleSaving>) {
    return this.reshuffleRoute.saving(params.id);
  }

  @Endpoint(routesApi.reshuffle)
  @OwnTransactions()
  reshuffle(@SignedIn() caller: Caller, @Input() { params }: In<typeof routesApi.reshuffle>) {
    return this.planned(caller, () => this.reshuffleRoute.run(caller, params.id));
  }

  @Endpoint(routesApi.addOrders)
  @OwnTransactions()
  add(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.addOrders>) {
    return this.planned(caller, () => this.addOrders.run(caller, params.id, body));
  }

  @Endpoint(routesApi.removeOrders)
  @OwnTransactions()
  remove(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.removeOrders>) {
    return this.planned(caller, () => this.removeOrders.run(caller, params.id, body.orderIds));
  }

  @Endpoint(routesApi.moveOrders)
  @OwnTransactions()
  async move(
    @SignedIn() caller: Caller,
    @Input() { params, body }: In<typeof routesApi.moveOrders>,
  ) {
    await this.planner.edit(() => this.moveOrders.run(caller, params.id, body));
    return this.views.get(caller, params.id);
  }

  @Endpoint(routesApi.setPartner)
  @OwnTransactions()
  partner(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.setPartner>) {
    const { stopIds, partnerId } = body;
    return this.planned(caller, () => this.setPartner.run(caller, params.id, stopIds, partnerId));
  }

  private planned(caller: Caller, edit: () => Promise<RouteState>) {
    return this.views.after(caller, this.planner.edit(edit));
  }
}
