import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { PaymentRequestsRepository } from './services/payment-requests.repository.ts';
import { PlansRepository } from './services/plans.repository.ts';
import { StandingService } from './services/standing.service.ts';
import { SubscriptionsService } from './services/subscriptions.service.ts';
import { SubscriptionsController } from './subscriptions.controller.ts';

@Module({
  imports: [CompanyModule, UsersModule],
  controllers: [SubscriptionsController],
  providers: [PaymentRequestsRepository, PlansRepository, StandingService, SubscriptionsService],
  exports: [StandingService],
})
export class SubscriptionsModule {}
