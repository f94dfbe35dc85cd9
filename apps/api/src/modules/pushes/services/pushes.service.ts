import { randomUUID } from 'node:crypto';
import type { DirectPush, Push } from '@drumbun/shared/contracts/pushes';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { Jobs } from '../../../common/jobs.ts';
import { wordPush, type RouteNews } from '../../../domain/messaging/push-wording.ts';
import { PushesRepository } from './pushes.repository.ts';

const KEPT_DAYS = 3;
/** For this long, a push shown on one device is still offered to the person's others. */
const SHARED_MINUTES = 10;

@Injectable()
export class PushesService {
  constructor(
    private readonly repository: PushesRepository,
    private readonly changes: Changes,
    private readonly clock: Clock,
    db: Database,
    jobs: Jobs,
  ) {
    jobs.defineSweep('purge-pushes', '20 2 * * *', () =>
      db.transaction(() => repository.deleteBefore(subDays(clock.now(), KEPT_DAYS).toISOString())),
    );
  }

  /** Queues news of a route, which must still exist, in each person's language. */
  async send(to: string[] | 'office', news: RouteNews) {
    const people = await this.repository.activeUsers(
      to === 'office' ? { office: true } : { userIds: to },
    );
    if (people.length === 0) return;
    const route = await this.repository.route(news.routeId);
    await this.repository.insertOnce(
      people.map(({ id, language }) => ({
        ...wordPush(news, route, language),
        userId: id,
        kind: news.kind,
        tag: randomUUID(),
        routeId: route.id,
        orderId: news.kind === 'failed_stop' ? news.orderId : null,
        createdAt: this.clock.nowIso(),
      })),
    );
    await this.changes.announce(['pushes']);
  }

  sendDirect({ id = randomUUID(), ...push }: DirectPush) {
    return this.repository.insertOnce([
      { ...push, id, kind: 'direct', tag: id, createdAt: this.clock.nowIso() },
    ]);
  }

  poll(caller: Caller): Promise<Push[]> {
    const sharedSince = subMinutes(this.clock.now(), SHARED_MINUTES).toISOString();
    return this.repository.waitingFor(caller, sharedSince);
  }

  acknowledge(caller: Caller, ids: string[]) {
    return this.repository.markShown(caller, ids);
  }
}
