import { randomUUID } from 'node:crypto';
import type { DayPlan, DriverChoices, NewDayPlan } from '@drumbun/shared/contracts/day-plans';
import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { AppError } from '@drumbun/shared/errors/app-error';
import { driverIdFor, vansNeededFor } from '@drumbun/shared/rules/day-plan';
import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { AssignRoute } from '../../dispatch/use-cases/assign-route.ts';
import { DiscardRoute } from '../../dispatch/use-cases/discard-route.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { DayPlanJob } from './day-plan-job.service.ts';
import { DayPlanViews } from './day-plan-views.service.ts';
import { DayPlansRepository } from './day-plans.repository.ts';
import { DaySolver } from './day-solver.service.ts';

/** The dispatcher's three decisions: plan, assign all, discard all. */
@Injectable()
export class DayPlansService {
  constructor(
    private readonly plans: DayPlansRepository,
    private readonly views: DayPlanViews,
    private readonly solver: DaySolver,
    private readonly job: DayPlanJob,
    private readonly users: UsersService,
    private readonly routes: RoutesService,
    private readonly assignRoute: AssignRoute,
    private readonly discardRoute: DiscardRoute,
    private readonly clock: Clock,
  ) {}

  async start({ id = randomUUID(), ...asked }: NewDayPlan): Promise<DayPlan> {
    if (await this.plans.find(id)) return this.views.get(id);

    const createdAt = this.clock.nowIso();
    const request = { ...asked, startAt: asked.startAt ?? createdAt };
    const needed = vansNeededFor(request.orderIds.length);
    if (request.vans.length < needed)
      throw new AppError('TOO_FEW_VANS', { needed, max: MAX_ROUTE_STOPS });
    for (const driverId of compact(request.vans.map((van) => van.driverId)))
      await this.users.get(driverId);
    await this.solver.prepare(request);

    await this.plans.insertOnce({ id, request, createdAt });
    await this.job.enqueue(id);
    return this.views.get(id);
  }

  async assign(caller: Caller, id: string, choices: DriverChoices) {
    const { plan, drafts } = await this.lock(id);
    if (choices.some(({ routeId }) => !plan.routeIds.includes(routeId)))
      throw new AppError('NOT_FOUND');
    if (plan.status === 'assigned') return;
    if (plan.status !== 'ready') throw new AppError('PLAN_NOT_READY');

    for (const draft of drafts) {
      const driverId = driverIdFor(draft, plan, choices);
      if (draft.stops.length === 0) await this.discardRoute.run(caller, draft.id);
      else await this.assignRoute.run(caller, draft.id, { driverId });
    }
    await this.plans.update(id, { status: 'assigned' });
  }

  async discard(caller: Caller, id: string) {
    const { plan, drafts } = await this.lock(id);
    if (plan.status === 'assigned') throw new AppError('PLAN_ASSIGNED');
    for (const draft of drafts) await this.discardRoute.run(caller, draft.id);
    await this.plans.update(id, { status: 'discarded' });
  }

  private async lock(id: string) {
    await this.routes.lockAll();
    const plan = await this.plans.get(id);
    const routes = await this.routes.getRemaining(plan.routeIds);
    return { plan, drafts: routes.filter(({ status }) => status === 'draft') };
  }
}
