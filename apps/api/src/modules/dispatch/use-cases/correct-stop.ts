import { randomUUID } from 'node:crypto';
import type { StopCorrection } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import {
  checkNewTime,
  eventsToVoid,
  recordOf,
  startedBy,
  withoutLapsedWork,
} from '../../../domain/routes/correction.policy.ts';
import { reopened } from '../../../domain/routes/order-stops.policy.ts';
import { openStopsOf, withStop, type RouteStop } from '../../../domain/routes/route-state.ts';
import { replannedIfStopsDiffer } from '../../../domain/routes/sequence.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { StopRecorder } from '../services/stop-recorder.service.ts';

@Injectable()
export class CorrectStop {
  constructor(
    private readonly routes: RoutesService,
    private readonly stops: StopsRepository,
    private readonly orders: OrdersService,
    private readonly recorder: StopRecorder,
    private readonly saver: RouteSaver,
    private readonly clock: Clock,
  ) {}

  async run(caller: Caller, stopId: string, correction: StopCorrection) {
    const route = await this.routes.lock((await this.stops.get(stopId)).routeId);
    if (await this.stops.hasRecorded(correction.id)) return route;
    const stop = found(await this.routes.stopsNamed(route, [stopId]));
    const { action, at = stop.actedAt ?? this.clock.nowIso() } = correction;
    if (action === 'reopen' && isOpen(stop)) throw new AppError('NOTHING_TO_CORRECT');
    const claimant = await this.routes.lockClaimant(stop.orderId);
    const events = await this.orders.eventsOf([stop.orderId]);
    const setsTime = action === 'retime' || (action !== 'reopen' && correction.at);
    if (setsTime) checkNewTime(stop, events, at, this.clock.nowIso());
    const begun = setsTime ? startedBy(route, stop, at) : route;

    if (action === 'retime') {
      const wrong = recordOf(stop, events);
      if (!wrong) throw new AppError('NOTHING_TO_CORRECT');
      await this.strikeOut(caller, stop, correction, [wrong.id]);
      await this.orders.record([{ ...wrong, id: randomUUID(), at }]);
      const times = { actedAt: at, arrivedAt: at, departedAt: at };
      return this.saver.save(caller, route, withStop(begun, stopId, times));
    }

    const voids = eventsToVoid(stop, events, claimant ? openStopsOf(claimant, stop.orderId) : []);
    const order = await this.strikeOut(caller, stop, correction, voids);
    const blank = reopened(stop, order);
    let changed = await this.recorder.withDropRestored(withStop(begun, stopId, blank), stop, order);
    if (action !== 'reopen') {
      const actual = { ...correction, id: randomUUID(), action, at, note: undefined };
      // Without its orders, since rewriting the past does not move the van on.
      changed =
        (await this.recorder.record(caller, { ...changed, orders: [] }, blank, actual)) ?? changed;
    }

    const standing = withoutLapsedWork(changed, await this.orders.get(order.id));
    return this.saver.save(caller, route, replannedIfStopsDiffer(route, standing));
  }

  private async strikeOut(
    { userId }: Caller,
    stop: RouteStop,
    { id, note }: StopCorrection,
    voids: string[],
  ) {
    const { orderId, routeId } = stop;
    const data = { voids, note };
    return found(
      await this.orders.record([
        { id, type: 'corrected', orderId, routeId, stopId: stop.id, userId, data },
      ]),
    );
  }
}
