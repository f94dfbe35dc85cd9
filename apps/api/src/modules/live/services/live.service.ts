import type { Concern } from '@drumbun/shared/contracts/live';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { silentOnes, thresholdsAt } from '../../../domain/live/attention.policy.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrderWatchRepository } from './order-watch.repository.ts';
import { RouteWatchRepository } from './route-watch.repository.ts';

const as = <Kind extends Concern['kind'], Row>(kind: Kind, rows: Row[]) =>
  rows.map((row) => ({ kind, ...row }));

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
    return [
      ...as('conflict', await this.routes.conflicts()),
      ...as('failure', await this.orders.failures()),
      ...as('missing_pieces', await this.orders.missingPieces(setbacksSince)),
      ...as('late', await this.routes.late(now.toISOString())),
      ...as('silent_van', silentOnes(await this.routes.vans(), now)),
      ...as('unlocated', await this.orders.unlocated('sender')),
      ...as('unlocated', await this.orders.unlocated('recipient')),
      ...as('failed_message', await this.orders.failedMessages(setbacksSince)),
      ...as('open_route', await this.routes.leftOpen(lastEvening)),
    ];
  }
}
