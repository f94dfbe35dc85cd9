import type { Conflict, StopAction } from '@drumbun/shared/contracts/stops';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { asReported, conflictOf, contradicts } from '../../../domain/routes/report.policy.ts';
import type { RouteState, RouteStop } from '../../../domain/routes/route-state.ts';
import { replannedIfStopsDiffer } from '../../../domain/routes/sequence.policy.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { PhotosService } from '../../photos/services/photos.service.ts';
import { PushesService } from '../../pushes/services/pushes.service.ts';
import { ConflictsRepository } from '../../routes/services/conflicts.repository.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { StopsRepository } from '../../routes/services/stops.repository.ts';
import { Planner } from '../services/planner.service.ts';
import { RouteSaver } from '../services/route-saver.service.ts';
import { StopRecorder } from '../services/stop-recorder.service.ts';
import { OvertakeClaim } from './overtake-claim.ts';

/** What happened in the world is stored, whatever the office has decided in the meantime. */
@Injectable()
export class ActOnStop {
  constructor(
    private readonly routes: RoutesService,
    private readonly stops: StopsRepository,
    private readonly conflicts: ConflictsRepository,
    private readonly orders: OrdersService,
    private readonly photos: PhotosService,
    private readonly pushes: PushesService,
    private readonly recorder: StopRecorder,
    private readonly overtakeClaim: OvertakeClaim,
    private readonly saver: RouteSaver,
    private readonly planner: Planner,
  ) {}

  async run(caller: Caller, stopId: string, action: StopAction) {
    const standing = await this.stops.standingOf(stopId);
    // Its order may be on another route by now, and two drivers must not wait for each other's.
    if (!standing.isOpen) await this.routes.lockAll();
    const route = await this.routes.lockEvenIfDiscarded(standing.routeId);
    const stop = route.stops.find(({ id }) => id === stopId) ?? (await this.stops.get(stopId));

    const kind = await this.apply(caller, route, stop, action);
    if (kind) {
      const { routeId, orderId } = stop;
      const { userId } = caller;
      await this.conflicts.insertOnce({ ...action, kind, routeId, orderId, stopId, userId });
    }
  }

  private async apply(
    caller: Caller,
    route: RouteState,
    stop: RouteStop,
    action: StopAction,
  ): Promise<Conflict['kind'] | null> {
    const [order, isRepeat] = await Promise.all([
      this.orders.get(stop.orderId),
      this.stops.hasRecorded(action.id),
    ]);
    const report = { by: caller, route, stop, order, action };
    const seen = asReported(report);
    if (isRepeat) return null;
    await this.requirePhoto(seen.stop, action);

    const isPlanned = route.stops.includes(stop) && isOpen(stop);
    const claimant = isPlanned ? undefined : await this.routes.lockClaimant(order.id);
    let acted = await this.recorder.record(caller, seen.route, seen.stop, action);
    if (!acted) return contradicts(report) ? 'already_settled' : null;

    const overtook =
      claimant &&
      claimant.id !== route.id &&
      (await this.overtakeClaim.run(caller, claimant, order.id));
    acted = await this.recorder.withDropRestored(acted, stop, order);
    const changed = replannedIfStopsDiffer(route, acted);
    await this.planner.planLater(await this.saver.save({ ...caller, ...action }, route, changed));

    if (action.action === 'failed') {
      const { id: orderId, awb } = order;
      await this.pushes.send('office', { kind: 'failed_stop', routeId: route.id, orderId, awb });
    }
    return conflictOf(report) ?? (overtook ? 'removed' : null);
  }

  private async requirePhoto(stop: RouteStop, { action }: StopAction) {
    const needsOne =
      action === 'picked_up' && stop.kind === 'pickup' && stop.state !== 'done' && isByVan(stop);
    if (needsOne && !(await this.photos.hasParcelPhoto(stop.id)))
      throw new AppError('PHOTO_REQUIRED');
  }
}
