import type { Concern } from '@drumbun/shared/contracts/live';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { silentOnes, thresholdsAt } from '../../../domain/live/attention.policy.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrderWatchRepository } from './order-watch.repository.ts';
import { RouteWatchRepository } from './route-watch.repository.ts';

const as = async <Kind extends Concern['kind'], Row>(kind: Kind, rows: PromiseLike<Row[]>) =>
  (await rows).map((row) => ({ kind, ...row }));

@Injectable()
export class LiveService {
  constructor(
    private readonly routes: RouteWatchRepository,
    private readonly orders: OrderWatchRepository,
    private readonly company: CompanyService,
    private readonly clock: Clock,
  ) {}

  async vans() {
    return { vans: await this.routes.vans(), now: this.clock.nowIso() };
  }

  async attention(): Promise<Concern[]> {
    const now = this.clock.now();
    const { setbacksSince, lastEvening } = thresholdsAt(now, (await this.company.get()).timeZone);
    const concerns = await Promise.all([
      as('conflict', this.routes.conflicts()),
      as('failure', this.orders.failures()),
      as('missing_pieces', this.orders.missingPieces(setbacksSince)),
      as('late', this.routes.late(now.toISOString())),
      as(
        'silent_van',
        this.routes.vans().then((vans) => silentOnes(vans, now)),
      ),
      as('unlocated', this.orders.unlocated('sender')),
      as('unlocated', this.orders.unlocated('recipient')),
      as('failed_message', this.orders.failedMessages(setbacksSince)),
      as('open_route', this.routes.leftOpen(lastEvening)),
    ]);
    return concerns.flat();
  }
}
