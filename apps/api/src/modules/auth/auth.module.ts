import { email } from '@drumbun/shared/contracts/common';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { Tokens } from '../../common/tokens.ts';
import { CompanyModule } from '../company/company.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './services/auth.service.ts';
import { SessionsRepository } from './services/sessions.repository.ts';
import { SessionsService } from './services/sessions.service.ts';

@Module({
  imports: [
    CompanyModule,
    UsersModule,
    // The tight limit is per account, since drivers on one mobile network share an address.
    ThrottlerModule.forRoot([
      {
        name: 'account',
        ttl: minutes(1),
        limit: 10,
        getTracker: (request) => email.safeParse(request.body?.email).data ?? request.ip,
      },
      { name: 'address', ttl: minutes(1), limit: 300 },
    ]),
  ],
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
