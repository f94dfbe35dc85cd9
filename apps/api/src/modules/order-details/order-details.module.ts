import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { OrderDetailsController } from './order-details.controller.ts';
import { OrderDetailsService } from './services/order-details.service.ts';

@Module({
  imports: [NotificationsModule, OrdersModule, PaymentsModule, PhotosModule],
  controllers: [OrderDetailsController],
  providers: [OrderDetailsService],
  exports: [OrderDetailsService],
})
export class OrderDetailsModule {}
