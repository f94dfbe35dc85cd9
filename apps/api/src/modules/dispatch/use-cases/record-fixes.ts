import type { Fix } from '@drumbun/shared/contracts/fixes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn } from '../../../domain/routes/access.policy.ts';
import { differsNoticeably, mayChangeRoute } from '../../../domain/routes/fixes.policy.ts';
import { staysOf, type Period } from '../../../domain/routes/presence.calculator.ts';
import { byTime, isBefore, plusMinutes } from '../../../domain/routes/time.ts';
import { FixesRepository } from '../../routes/services/fixes.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { TimingService } from '../../routes/services/timing.service.ts';
import { Presence } from '../services/presence.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

const CLOCK_TOLERANCE_MIN = 10;

@Injectable()
export class RecordFixes {
  constructor(
    private readonly fixes: FixesRepository,
    private readonly routes: RoutesService,
    private readonly presence: Presence,
    private readonly timing: TimingService,
    private readonly saver: RouteSaver,
    private readonly changes: Changes,
    private readonly clock: Clock,
  ) {}

  async run(caller: Caller, routeId: string, sent: Fix[]) {
    const { route, ...watch } = await this.fixes.watchOn(routeId);
    if (!mayReportOn(caller, route)) throw new AppError('NOT_FOUND');

    // Where someone goes once the route is over, or no longer theirs, is their own business.
    const batch = sent
      .filter(({ at }) => !route.finishedAt || isBefore(at, route.finishedAt))
      .sort(byTime);
    const [oldest, newest] = [batch[0], batch.at(-1)];
    if (!oldest || !newest || route.driverId !== caller.userId) return;

    const checkedAt = mayChangeRoute(watch, oldest, newest) ? newest.at : null;
    await this.fixes.insertOnce(routeId, caller.userId, batch);
    await this.fixes.advancePosition(
      { ...newest, routeId, checkedAt },
      plusMinutes(this.clock.nowIso(), CLOCK_TOLERANCE_MIN),
    );
    if (checkedAt) await this.follow(routeId, { from: oldest.at, to: newest.at });
  }

  private async follow(routeId: string, { from, to }: Period) {
    const route = await this.routes.lock(routeId);
    const stays = staysOf(route).filter(
      (stay) => isBefore(stay.from, to) && !isBefore(stay.to, from),
    );
    const timed = await this.timing.retimed(await this.presence.review(route, stays));
    if (!differsNoticeably(route, timed)) return;
    await this.saver.saveTimed({}, route, timed);
    await this.changes.announce(['routes', 'orders']);
  }
}
