import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { round, sumBy } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { OrderingService } from '../../routes/services/ordering.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { TimingService } from '../../routes/services/timing.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

const setFree = (route: RouteState) => toBeReplanned({ ...route, dragged: false });
const problemCount = ({ stops }: RouteState) => sumBy(stops, ({ problems }) => problems.length);

@Injectable()
export class ReshuffleRoute {
  constructor(
    private readonly db: Database,
    private readonly routes: RoutesService,
    private readonly ordering: OrderingService,
    private readonly timing: TimingService,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string) {
    const route = await this.routes.lockUnfinished(routeId);
    await this.news.tell(caller, route, 'reordered');
    return this.saver.save(caller, route, setFree(route));
  }

  /** Stores nothing. Call it with no transaction open. */
  async saving(routeId: string) {
    const route = await this.db.transaction(() => this.routes.get(routeId));
    const ordered = await this.ordering.ordered(setFree(route));
    if (ordered.ordering === 'unavailable') throw new AppError('OPTIMISATION_UNAVAILABLE');

    return this.db.transaction(async () => {
      const asItIs = await this.timing.retimed(route);
      const reshuffled = await this.timing.retimed(ordered);
      return {
        savedKm: round(asItIs.totalKm - reshuffled.totalKm, 1),
        savedMin: asItIs.totalMin - reshuffled.totalMin,
        fewerProblems: problemCount(asItIs) - problemCount(reshuffled),
      };
    });
  }
}
