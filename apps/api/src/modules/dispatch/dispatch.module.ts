import { Module } from '@nestjs/common';
import { FleetModule } from '../fleet/fleet.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OrderDetailsModule } from '../order-details/order-details.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { PushesModule } from '../pushes/pushes.module.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { OrderChangesController } from './order-changes.controller.ts';
import { PlanningController } from './planning.controller.ts';
import { RouteProgressController } from './route-progress.controller.ts';
import { DriverNews } from './services/driver-news.service.ts';
import { DroppedStops } from './services/dropped-stops.service.ts';
import { Planner } from './services/planner.service.ts';
import { Presence } from './services/presence.service.ts';
import { RouteSaver } from './services/route-saver.service.ts';
import { RouteSetup } from './services/route-setup.service.ts';
import { RouteViews } from './services/route-views.service.ts';
import { StopRecorder } from './services/stop-recorder.service.ts';
import { StopsController } from './stops.controller.ts';
import { ActOnStop } from './use-cases/act-on-stop.ts';
import { AddOrders } from './use-cases/add-orders.ts';
import { AssignRoute } from './use-cases/assign-route.ts';
import { ChangeOrder } from './use-cases/change-order.ts';
import { ChangeRoute } from './use-cases/change-route.ts';
import { CloseRoute } from './use-cases/close-route.ts';
import { CorrectStop } from './use-cases/correct-stop.ts';
import { DiscardRoute } from './use-cases/discard-route.ts';
import { DraftRoute } from './use-cases/draft-route.ts';
import { DriveRoute } from './use-cases/drive-route.ts';
import { HandToPartner } from './use-cases/hand-to-partner.ts';
import { MoveOrders } from './use-cases/move-orders.ts';
import { OvertakeClaim } from './use-cases/overtake-claim.ts';
import { RecordFixes } from './use-cases/record-fixes.ts';
import { RemoveOrders } from './use-cases/remove-orders.ts';
import { ReorderStops } from './use-cases/reorder-stops.ts';
import { ReshuffleRoute } from './use-cases/reshuffle-route.ts';
import { SetPartner } from './use-cases/set-partner.ts';
import { TakeDoorOrder } from './use-cases/take-door-order.ts';

const services = [
  DriverNews,
  Planner,
  Presence,
  RouteSaver,
  RouteSetup,
  RouteViews,
  DroppedStops,
  StopRecorder,
];
const useCases = [
  ActOnStop,
  AddOrders,
  AssignRoute,
  ChangeOrder,
  ChangeRoute,
  CloseRoute,
  CorrectStop,
  DiscardRoute,
  DraftRoute,
  DriveRoute,
  HandToPartner,
  MoveOrders,
  OvertakeClaim,
  RecordFixes,
  RemoveOrders,
  ReorderStops,
  ReshuffleRoute,
  SetPartner,
  TakeDoorOrder,
];

@Module({
  imports: [
    FleetModule,
    NotificationsModule,
    OrderDetailsModule,
    OrdersModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    PushesModule,
    RoutesModule,
    UsersModule,
  ],
  controllers: [
    OrderChangesController,
    PlanningController,
    RouteProgressController,
    StopsController,
  ],
  providers: [...services, ...useCases],
  exports: [...services, ...useCases],
})
export class DispatchModule {}
