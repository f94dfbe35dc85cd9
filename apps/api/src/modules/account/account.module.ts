import { Module } from '@nestjs/common';
import { Tokens } from '../../common/tokens.ts';
import { AccountMailsModule } from '../account-mails/account-mails.module.ts';
import { AuditModule } from '../audit/audit.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { CommissionModule } from '../commission/commission.module.ts';
import { CompanyModule } from '../company/company.module.ts';
import { SubscriptionsModule } from '../subscriptions/subscriptions.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { LinksController } from './links.controller.ts';
import { PeopleController } from './people.controller.ts';
import { FirstStepsRepository } from './services/first-steps.repository.ts';
import { LinksService } from './services/links.service.ts';
import { PeopleService } from './services/people.service.ts';
import { SettingsService } from './services/settings.service.ts';
import { SupportService } from './services/support.service.ts';
import { SettingsController } from './settings.controller.ts';
import { SupportController } from './support.controller.ts';

@Module({
  imports: [
    AccountMailsModule,
    AuditModule,
    AuthModule,
    CommissionModule,
    CompanyModule,
    SubscriptionsModule,
    UsersModule,
  ],
  controllers: [LinksController, PeopleController, SettingsController, SupportController],
  providers: [
    FirstStepsRepository,
    LinksService,
    PeopleService,
    SettingsService,
    SupportService,
    Tokens,
  ],
})
export class AccountModule {}
