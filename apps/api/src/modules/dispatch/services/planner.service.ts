import { Injectable } from '@nestjs/common';
import { Changes } from '../../../common/changes.ts';
import { Database } from '../../../common/database/database.ts';
import { Jobs, type Job } from '../../../common/jobs.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { OrderingService } from '../../routes/services/ordering.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { RouteSaver } from './route-saver.service.ts';

const ATTEMPTS = 4;
const RESCUE_AFTER_SECONDS = 20;

/**
 * Runs an edit in two steps. The edit commits at once, with any new stops last. The routes are then
 * solved outside any transaction, and a solution is stored only if its route has not changed since.
 */
@Injectable()
export class Planner {
  private readonly job: Job<{ routeId: string }>;

  constructor(
    private readonly db: Database,
    private readonly routes: RoutesService,
    private readonly ordering: OrderingService,
    private readonly saver: RouteSaver,
    changes: Changes,
    jobs: Jobs,
  ) {
    this.job = jobs.define('plan-route', async ({ routeId }) => {
      const route = await db.transaction(() => routes.find(routeId));
      if (!route?.toPlace) return;
      if (!(await this.plan(route))) throw new Error('The route kept changing while it was solved');
      await changes.announce(['routes', 'orders']);
    });
  }

  /** Call it with no transaction open. `edit` runs use-cases and gives the routes that they saved. */
  async edit<Edited extends RouteState | RouteState[]>(edit: () => Promise<Edited>) {
    const edited = await this.db.transaction(async () => {
      await this.routes.lockAll();
      const saved = await edit();
      // In case this server dies, or never gets its turn, before the second step.
      for (const route of [saved].flat()) await this.planLater(route, RESCUE_AFTER_SECONDS);
      return saved;
    });
    for (const route of [edited].flat()) await this.plan(route);
    return edited;
  }

  /** For a caller who must not wait for the optimiser. */
  async planLater({ id, toPlace }: RouteState, delaySeconds = 0) {
    if (toPlace) await this.job.enqueue({ routeId: id }, { key: id, delaySeconds });
  }

  private async plan(route: RouteState, attemptsLeft = ATTEMPTS): Promise<boolean> {
    if (!route.toPlace || attemptsLeft === 0) return !route.toPlace;
    const ordered = await this.ordering.ordered(route);
    const latest = await this.db.transaction(async () => {
      const locked = await this.routes.lockEvenIfDiscarded(route.id);
      if (locked.version !== route.version) return locked;
      return this.saver.save({}, locked, { ...ordered, position: locked.position });
    });
    return this.plan(latest, attemptsLeft - 1);
  }
}
