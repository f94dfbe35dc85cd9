import { doorOrdersApi } from '@drumbun/shared/contracts/door-orders';
import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { Planner } from './services/planner.service.ts';
import { RouteViews } from './services/route-views.service.ts';
import { ActOnStop } from './use-cases/act-on-stop.ts';
import { CorrectStop } from './use-cases/correct-stop.ts';
import { RecordFixes } from './use-cases/record-fixes.ts';
import { TakeDoorOrder } from './use-cases/take-door-order.ts';

@Controller()
export class StopsController {
  constructor(
    private readonly planner: Planner,
    private readonly views: RouteViews,
    private readonly actOnStop: ActOnStop,
    private readonly correctStop: CorrectStop,
    private readonly recordFixes: RecordFixes,
    private readonly takeDoorOrder: TakeDoorOrder,
  ) {}

  @Endpoint(stopsApi.act)
  async act(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof stopsApi.act>) {
    await this.actOnStop.run(caller, params.id, body);
    return this.views.stop(params.id);
  }

  @Endpoint(stopsApi.correct)
  @OwnTransactions()
  async correct(
    @SignedIn() caller: Caller,
    @Input() { params, body }: In<typeof stopsApi.correct>,
  ) {
    await this.planner.edit(() => this.correctStop.run(caller, params.id, body));
    return this.views.stop(params.id);
  }

  @Endpoint(doorOrdersApi.take)
  take(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof doorOrdersApi.take>) {
    return this.takeDoorOrder.run(caller, params.id, body);
  }

  @Endpoint(fixesApi.record)
  fixes(@SignedIn() caller: Caller, @Input() { body }: In<typeof fixesApi.record>) {
    return this.recordFixes.run(caller, body.routeId, body.fixes);
  }
}
