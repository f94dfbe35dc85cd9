import { AppError } from '@drumbun/shared/errors/app-error';
import { isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { orderIdsOf, withStops } from '../../../domain/routes/route-state.ts';
import { toBeReplanned } from '../../../domain/routes/sequence.policy.ts';
import { PartnersRepository } from '../../partners/services/partners.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { DriverNews } from '../services/driver-news.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';

@Injectable()
export class SetPartner {
  constructor(
    private readonly routes: RoutesService,
    private readonly partners: PartnersRepository,
    private readonly saver: RouteSaver,
    private readonly news: DriverNews,
  ) {}

  async run(caller: Caller, routeId: string, stopIds: string[], partnerId: string | null) {
    const route = await this.routes.lockUnfinished(routeId);
    const partnerName = partnerId && (await this.partners.get(partnerId)).name;
    const stops = await this.routes.stopsNamed(route, stopIds);
    if (!stops.every(isOpen)) throw new AppError('ROUTE_CHANGED');

    const changed = withStops(route, (stop) =>
      stops.includes(stop) ? { partnerId, partnerName } : {},
    );
    await this.news.tell(caller, route, partnerId ? 'removed' : 'added', orderIdsOf(stops));
    return this.saver.save(caller, route, toBeReplanned(changed, stops));
  }
}
