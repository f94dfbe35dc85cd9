import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module.ts';
import { CompanyModule } from '../company/company.module.ts';
import { CommissionController } from './commission.controller.ts';
import { CommissionRepository } from './services/commission.repository.ts';
import { CommissionService } from './services/commission.service.ts';

@Module({
  imports: [AuditModule, CompanyModule],
  controllers: [CommissionController],
  providers: [CommissionRepository, CommissionService],
  exports: [CommissionService],
})
export class CommissionModule {}
