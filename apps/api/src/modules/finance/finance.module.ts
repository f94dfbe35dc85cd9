import { Module } from '@nestjs/common';
import { AuditModule } from '../audit/audit.module.ts';
import { CommissionModule } from '../commission/commission.module.ts';
import { CompanyModule } from '../company/company.module.ts';
import { DocumentsModule } from '../documents/documents.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { LedgerController } from './ledger.controller.ts';
import { DebtsRepository } from './services/debts.repository.ts';
import { DebtsService } from './services/debts.service.ts';
import { ExportRowsRepository } from './services/export-rows.repository.ts';
import { LedgerRepository } from './services/ledger.repository.ts';
import { LedgerService } from './services/ledger.service.ts';
import { ReportsService } from './services/reports.service.ts';
import { StatsService } from './services/stats.service.ts';
import { TotalsRepository } from './services/totals.repository.ts';
import { WorkRepository } from './services/work.repository.ts';
import { StatsController } from './stats.controller.ts';

@Module({
  imports: [
    AuditModule,
    CommissionModule,
    CompanyModule,
    DocumentsModule,
    PaymentsModule,
    UsersModule,
  ],
  controllers: [LedgerController, StatsController],
  providers: [
    DebtsRepository,
    DebtsService,
    ExportRowsRepository,
    LedgerRepository,
    LedgerService,
    ReportsService,
    StatsService,
    TotalsRepository,
    WorkRepository,
  ],
})
export class FinanceModule {}
