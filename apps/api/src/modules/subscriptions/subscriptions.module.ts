import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { DocumentsModule } from '../documents/documents.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { PaymentRequestsRepository } from './services/payment-requests.repository.ts';
import { PlansRepository } from './services/plans.repository.ts';
import { RequestPageService } from './services/request-page.service.ts';
import { StandingService } from './services/standing.service.ts';
import { SubscriptionsService } from './services/subscriptions.service.ts';
import { SubscriptionsController } from './subscriptions.controller.ts';

@Module({
  imports: [CompanyModule, DocumentsModule, UsersModule],
  controllers: [SubscriptionsController],
  providers: [
    PaymentRequestsRepository,
    PlansRepository,
    RequestPageService,
    StandingService,
    SubscriptionsService,
  ],
  exports: [StandingService],
})
export class SubscriptionsModule {}
