import { Module } from '@nestjs/common';
import { AccountMailsModule } from '../account-mails/account-mails.module.ts';
import { AuditModule } from '../audit/audit.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { CompanyModule } from '../company/company.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { PrivacyController } from './privacy.controller.ts';
import { ArchiveService } from './services/archive.service.ts';
import { CompanyDataService } from './services/company-data.service.ts';
import { CompanyErasureRepository } from './services/company-erasure.repository.ts';
import { CompanyErasureService } from './services/company-erasure.service.ts';
import { CompanyTablesRepository } from './services/company-tables.repository.ts';
import { CustomerDataService } from './services/customer-data.service.ts';
import { CustomerTracesRepository } from './services/customer-traces.repository.ts';

@Module({
  imports: [
    AccountMailsModule,
    AuditModule,
    AuthModule,
    CompanyModule,
    OrdersModule,
    PlacesModule,
    UsersModule,
  ],
  controllers: [PrivacyController],
  providers: [
    ArchiveService,
    CompanyDataService,
    CompanyErasureRepository,
    CompanyErasureService,
    CompanyTablesRepository,
    CustomerDataService,
    CustomerTracesRepository,
  ],
})
export class PrivacyModule {}
