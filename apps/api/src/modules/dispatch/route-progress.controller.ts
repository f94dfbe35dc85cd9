import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { DroppedStops } from './services/dropped-stops.service.ts';
import { RouteViews } from './services/route-views.service.ts';
import { CloseRoute } from './use-cases/close-route.ts';
import { DiscardRoute } from './use-cases/discard-route.ts';
import { DriveRoute } from './use-cases/drive-route.ts';
import { HandToPartner } from './use-cases/hand-to-partner.ts';

@Controller()
export class RouteProgressController {
  constructor(
    private readonly views: RouteViews,
    private readonly droppedStops: DroppedStops,
    private readonly driveRoute: DriveRoute,
    private readonly handToPartner: HandToPartner,
    private readonly closeRoute: CloseRoute,
    private readonly discardRoute: DiscardRoute,
  ) {}

  @Endpoint(routesApi.mine)
  mine(@SignedIn() caller: Caller) {
    return this.views.mine(caller);
  }

  @Endpoint(routesApi.get)
  get(@SignedIn() caller: Caller, @Input() { params }: In<typeof routesApi.get>) {
    return this.views.get(caller, params.id);
  }

  @Endpoint(stopsApi.dropped)
  dropped(@Input() { params }: In<typeof stopsApi.dropped>) {
    return this.droppedStops.of(params.id);
  }

  @Endpoint(routesApi.line)
  @OwnTransactions()
  line(@SignedIn() caller: Caller, @Input() { params }: In<typeof routesApi.line>) {
    return this.views.line(caller, params.id);
  }

  @Endpoint(routesApi.start)
  start(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.start>) {
    return this.views.after(caller, this.driveRoute.start(caller, params.id, body.at));
  }

  @Endpoint(routesApi.handToPartner)
  hand(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.handToPartner>) {
    return this.views.after(caller, this.handToPartner.run(caller, params.id, body.partnerId));
  }

  @Endpoint(routesApi.finish)
  finish(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.finish>) {
    return this.views.after(caller, this.driveRoute.finish(caller, params.id, body.at));
  }

  @Endpoint(routesApi.close)
  close(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof routesApi.close>) {
    return this.views.after(caller, this.closeRoute.run(caller, params.id, body.counted));
  }

  @Endpoint(routesApi.discard)
  discard(@SignedIn() caller: Caller, @Input() { params }: In<typeof routesApi.discard>) {
    return this.discardRoute.run(caller, params.id);
  }
}
