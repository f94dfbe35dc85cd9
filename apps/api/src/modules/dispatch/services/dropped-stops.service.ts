import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { orderIdsOf } from '../../../domain/routes/route-state.ts';
import { OrderDetailsService } from '../../order-details/services/order-details.service.ts';
import { DroppedStopsRepository } from '../../routes/services/dropped-stops.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { toStop } from '../../routes/services/wire.ts';

@Injectable()
export class DroppedStops {
  constructor(
    private readonly routes: RoutesService,
    private readonly repository: DroppedStopsRepository,
    private readonly stops: StopsRepository,
    private readonly orderDetails: OrderDetailsService,
  ) {}

  async of(routeId: string) {
    const route = await this.routes.get(routeId);
    const stops = await this.stops.among(await this.repository.idsOn(route.id));
    return {
      stops: sortBy(stops, ['plannedEta', 'seq']).map(toStop),
      orders: await this.orderDetails.withHistory(orderIdsOf(stops)),
    };
  }
}
