import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { NotificationsController } from './notifications.controller.ts';
import { ComposerService } from './services/composer.service.ts';
import { NotificationsRepository } from './services/notifications.repository.ts';
import { NotificationsService } from './services/notifications.service.ts';
import { OptOutsRepository } from './services/opt-outs.repository.ts';
import { SendingService } from './services/sending.service.ts';
import { WebhookService } from './services/webhook.service.ts';

@Module({
  imports: [CompanyModule, OrdersModule],
  controllers: [NotificationsController],
  providers: [
    ComposerService,
    NotificationsRepository,
    NotificationsService,
    OptOutsRepository,
    SendingService,
    WebhookService,
  ],
  exports: [NotificationsService],
})
export class NotificationsModule {}
