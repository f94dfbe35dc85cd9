import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { TrackingRepository } from './services/tracking.repository.ts';
import { TrackingService } from './services/tracking.service.ts';
import { TrackingController } from './tracking.controller.ts';

@Module({
  imports: [CompanyModule],
  controllers: [TrackingController],
  providers: [TrackingRepository, TrackingService],
})
export class TrackingModule {}
