import { dayPlansApi } from '@drumbun/shared/contracts/day-plans';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { DayPlanViews } from './services/day-plan-views.service.ts';
import { DayPlansService } from './services/day-plans.service.ts';

@Controller()
export class DayPlansController {
  constructor(
    private readonly plans: DayPlansService,
    private readonly views: DayPlanViews,
  ) {}

  @Endpoint(dayPlansApi.start)
  start(@Input() { body }: In<typeof dayPlansApi.start>) {
    return this.plans.start(body);
  }

  @Endpoint(dayPlansApi.listOpen)
  listOpen() {
    return this.views.listOpen();
  }

  @Endpoint(dayPlansApi.get)
  get(@Input() { params }: In<typeof dayPlansApi.get>) {
    return this.views.get(params.id);
  }

  @Endpoint(dayPlansApi.routes)
  @OwnTransactions()
  routes(@Input() { params }: In<typeof dayPlansApi.routes>) {
    return this.views.plannedDay(params.id);
  }

  @Endpoint(dayPlansApi.assign)
  assign(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof dayPlansApi.assign>) {
    return this.plans.assign(caller, params.id, body.drivers);
  }

  @Endpoint(dayPlansApi.discard)
  discard(@SignedIn() caller: Caller, @Input() { params }: In<typeof dayPlansApi.discard>) {
    return this.plans.discard(caller, params.id);
  }
}
