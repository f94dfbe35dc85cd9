import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module.ts';
import { TariffsRepository } from './services/tariffs.repository.ts';
import { TariffsService } from './services/tariffs.service.ts';
import { TariffsController } from './tariffs.controller.ts';

@Module({
  imports: [AuditModule],
  controllers: [TariffsController],
  providers: [TariffsRepository, TariffsService],
  exports: [TariffsService],
})
export class TariffsModule {}
