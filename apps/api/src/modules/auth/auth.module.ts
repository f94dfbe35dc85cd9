import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { Tokens } from '../../common/tokens.ts';
import { AccountMailsModule } from '../account-mails/account-mails.module.ts';
import { CompanyModule } from '../company/company.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './services/auth.service.ts';
import { SessionsRepository } from './services/sessions.repository.ts';
import { SessionsService } from './services/sessions.service.ts';
import { throttling } from './throttling.ts';

@Module({
  imports: [AccountMailsModule, CompanyModule, UsersModule, throttling],
  controllers: [AuthController],
  providers: [
    AuthService,
    SessionsService,
    SessionsRepository,
    Tokens,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
