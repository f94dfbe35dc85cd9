import { Module } from '@nestjs/common';
import { Tokens } from '../../common/tokens.ts';
import { CompanyModule } from '../company/company.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountMailsService } from './services/account-mails.service.ts';

@Module({
  imports: [CompanyModule, UsersModule],
  providers: [AccountMailsService, Tokens],
  exports: [AccountMailsService],
})
export class AccountMailsModule {}
