import { isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { orderIdsOf } from '../../../domain/routes/route-state.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { PartnersRepository } from '../../partners/services/partners.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';

@Injectable()
export class HandToPartner {
  constructor(
    private readonly routes: RoutesService,
    private readonly partners: PartnersRepository,
    private readonly orders: OrdersService,
  ) {}

  async run({ userId }: Caller, routeId: string, partnerId: string) {
    const route = await this.routes.lock(routeId);
    const data = { partnerId, holderName: (await this.partners.get(partnerId)).name };
    const theirs = orderIdsOf(
      route.stops.filter((stop) => isOpen(stop) && stop.partnerId === partnerId),
    );
    await this.orders.record(
      route.orders
        .filter(({ id, holder }) => holder.id === routeId && theirs.includes(id))
        .map(({ id }) => ({ type: 'handed_to_partner', orderId: id, routeId, userId, data })),
    );
    return route;
  }
}
