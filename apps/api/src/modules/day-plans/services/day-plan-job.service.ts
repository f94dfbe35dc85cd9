import { setTimeout as sleep } from 'node:timers/promises';
import { isBeingPlanned } from '@drumbun/shared/rules/day-plan';
import { Injectable } from '@nestjs/common';
import { intersection } from 'es-toolkit';
import { Changes } from '../../../common/changes.ts';
import { Database } from '../../../common/database/database.ts';
import { Jobs, type Job } from '../../../common/jobs.ts';
import { Log } from '../../../common/log.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { Planner } from '../../dispatch/services/planner.service.ts';
import { RouteSetup } from '../../dispatch/services/route-setup.service.ts';
import { DraftRoute } from '../../dispatch/use-cases/draft-route.ts';
import { DayPlansRepository } from './day-plans.repository.ts';
import { DaySolver, type Progress } from './day-solver.service.ts';

const HEARTBEAT_MS = 400;
const RESCUE_AFTER_SECONDS = 30;

type Solved = Awaited<ReturnType<DaySolver['solve']>>;

/** Turns a stored request into draft routes, on whichever copy of the server takes the job. */
@Injectable()
export class DayPlanJob {
  private readonly job: Job<{ id: string }>;

  constructor(
    private readonly db: Database,
    private readonly plans: DayPlansRepository,
    private readonly solver: DaySolver,
    private readonly setup: RouteSetup,
    private readonly planner: Planner,
    private readonly draftRoute: DraftRoute,
    private readonly changes: Changes,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    this.job = jobs.define('plan-day', ({ id }) => this.run(id));
  }

  enqueue(id: string, delaySeconds = 0) {
    return this.job.enqueue({ id }, { key: id, delaySeconds });
  }

  private async run(id: string) {
    const latest: Progress = { status: 'measuring', progress: 0 };
    if (!(await this.report(id, latest))) return;

    const work = new AbortController();
    const heartbeat = this.keepReporting(id, latest, work);
    const status = await this.plan(id, latest, work.signal).finally(() => work.abort());
    await heartbeat;
    await this.report(id, { status, progress: 1 });
    await this.changes.announce(['routes', 'orders']);
  }

  private async plan(id: string, latest: Progress, signal: AbortSignal) {
    const note = (progress: Progress) => Object.assign(latest, progress);
    try {
      const { request } = await this.db.transaction(() => this.plans.get(id));
      const solved = await this.solver.solve(request, signal, note);
      note({ status: 'saving', progress: 1 });
      await this.planner.edit(() => this.storeDrafts(id, solved));
      return 'ready';
    } catch (error) {
      if (!signal.aborted) this.log.fault('day plan', error);
      return 'failed';
    }
  }

  /** Cancelling takes the same lock on all routes, so it either finds these drafts or prevents them. */
  private async storeDrafts(id: string, { shares, entryOrder }: Solved) {
    const { request, ...plan } = await this.plans.get(id);
    if (!isBeingPlanned(plan) || plan.routeIds.length > 0) return [];

    const waitingIds = (await this.setup.stillWaiting(request)).map((order) => order.id);
    const drafts: RouteState[] = [];
    for (const { van, visits, ...share } of shares) {
      const orderIds = intersection(share.orderIds, waitingIds);
      if (orderIds.length > 0)
        drafts.push(await this.draftRoute.run({ ...request, vanId: van.id, orderIds }, visits));
    }
    await this.plans.update(id, { routeIds: drafts.map((draft) => draft.id), entryOrder });
    return drafts;
  }

  /** Stops the work as soon as a report finds the plan cancelled. */
  private async keepReporting(id: string, latest: Progress, work: AbortController) {
    const { signal } = work;
    while (!signal.aborted) {
      try {
        await sleep(HEARTBEAT_MS, null, { signal });
        if (!(await this.report(id, latest))) work.abort();
      } catch (error) {
        if (!signal.aborted) this.log.fault('day plan progress', error);
      }
    }
  }

  /** Each report puts off a second run, which takes over if this server dies. */
  private report(id: string, progress: Progress): Promise<boolean> {
    return this.db.transaction(async () => {
      if (!(await this.plans.advance(id, progress))) return false;
      await this.enqueue(id, RESCUE_AFTER_SECONDS);
      await this.changes.announce(['plans']);
      return true;
    });
  }
}
