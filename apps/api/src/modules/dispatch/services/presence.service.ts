import { randomUUID } from 'node:crypto';
import { movedOnEvents } from '@drumbun/shared/rules/stop-action';
import { Injectable } from '@nestjs/common';
import { withStays, type Stay } from '../../../domain/routes/presence.calculator.ts';
import { stopsBehind, type RouteState } from '../../../domain/routes/route-state.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { FixesRepository } from '../../routes/services/fixes.repository.ts';

/** Fixes and taps reach the server apart, so whichever comes second brings them together here. */
@Injectable()
export class Presence {
  constructor(
    private readonly fixes: FixesRepository,
    private readonly orders: OrdersService,
  ) {}

  async review(route: RouteState, stays: Stay[]): Promise<RouteState> {
    const [first, last] = [stays[0], stays.at(-1)];
    if (!route.position || !first || !last) return route;
    const fixes = await this.fixes.during(route.id, { from: first.from, to: last.to });
    const reviewed = withStays(route, stays, fixes);

    const { seenLeaving, departedAt } = stopsBehind(reviewed).at(-1) ?? {};
    if (seenLeaving && departedAt)
      await this.orders.record(movedOnEvents(route, departedAt, randomUUID));
    return reviewed;
  }
}
