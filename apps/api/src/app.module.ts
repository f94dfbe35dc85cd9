import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { OverloadGuard } from './common/http/overload.guard.ts';
import { AccountModule } from './modules/account/account.module.ts';
import { AuthModule } from './modules/auth/auth.module.ts';
import { DayPlansModule } from './modules/day-plans/day-plans.module.ts';
import { DispatchModule } from './modules/dispatch/dispatch.module.ts';
import { FinanceModule } from './modules/finance/finance.module.ts';
import { FleetModule } from './modules/fleet/fleet.module.ts';
import { ImportsModule } from './modules/imports/imports.module.ts';
import { LabelsModule } from './modules/labels/labels.module.ts';
import { LiveModule } from './modules/live/live.module.ts';
import { MessagesModule } from './modules/messages/messages.module.ts';
import { NotificationsModule } from './modules/notifications/notifications.module.ts';
import { OrderDetailsModule } from './modules/order-details/order-details.module.ts';
import { OrdersModule } from './modules/orders/orders.module.ts';
import { PartnersModule } from './modules/partners/partners.module.ts';
import { PhotosModule } from './modules/photos/photos.module.ts';
import { PlacesModule } from './modules/places/places.module.ts';
import { PrivacyModule } from './modules/privacy/privacy.module.ts';
import { PushesModule } from './modules/pushes/pushes.module.ts';
import { SystemModule } from './modules/system/system.module.ts';
import { TrackingModule } from './modules/tracking/tracking.module.ts';

@Module({
  imports: [
    // Express tries routes in this order, so the busiest come first.
    TrackingModule,
    PushesModule,
    OrderDetailsModule,
    AccountModule,
    AuthModule,
    DayPlansModule,
    DispatchModule,
    FinanceModule,
    FleetModule,
    ImportsModule,
    LabelsModule,
    LiveModule,
    MessagesModule,
    NotificationsModule,
    OrdersModule,
    PartnersModule,
    PhotosModule,
    PlacesModule,
    PrivacyModule,
    SystemModule,
  ],
  // Here, so that it comes before the guard that asks the database.
  providers: [{ provide: APP_GUARD, useClass: OverloadGuard }],
})
export class AppModule {}
