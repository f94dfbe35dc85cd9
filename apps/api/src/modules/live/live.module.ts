import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { LiveController } from './live.controller.ts';
import { LiveService } from './services/live.service.ts';
import { OrderWatchRepository } from './services/order-watch.repository.ts';
import { RouteWatchRepository } from './services/route-watch.repository.ts';

@Module({
  imports: [CompanyModule],
  controllers: [LiveController],
  providers: [LiveService, OrderWatchRepository, RouteWatchRepository],
})
export class LiveModule {}
