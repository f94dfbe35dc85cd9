import { authApi } from '@drumbun/shared/contracts/auth';
import { Controller, UseGuards, UseInterceptors } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { UsersService } from '../users/services/users.service.ts';
import { RefreshCookieInterceptor } from './refresh-cookie.interceptor.ts';
import { AuthService } from './services/auth.service.ts';
import { SessionsService } from './services/sessions.service.ts';

@Controller()
@UseInterceptors(RefreshCookieInterceptor)
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Endpoint(authApi.signUp)
  @UseGuards(ThrottlerGuard)
  signUp(@Input() { body }: In<typeof authApi.signUp>) {
    return this.auth.signUp(body);
  }

  @Endpoint(authApi.login)
  @UseGuards(ThrottlerGuard)
  login(@Input() { body }: In<typeof authApi.login>) {
    return this.auth.login(body);
  }

  @Endpoint(authApi.refresh)
  refresh(@Input() { body }: In<typeof authApi.refresh>) {
    return this.sessions.refresh(body.refreshToken ?? '');
  }

  @Endpoint(authApi.logout)
  logout(@Input() { body }: In<typeof authApi.logout>) {
    return this.sessions.close(body.refreshToken ?? '');
  }

  @Endpoint(authApi.me)
  me(@SignedIn() caller: Caller) {
    return this.users.get(caller.userId);
  }
}
