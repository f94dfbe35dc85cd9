import type { Session } from '@drumbun/shared/contracts/auth';
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { milliseconds } from 'date-fns/milliseconds';
import type { CookieOptions, Response } from 'express';
import { map } from 'rxjs';
import { Config } from '../../common/config.ts';
import { httpRequestOf } from '../../common/http/caller.ts';
import { REFRESH_LIFETIME } from './services/sessions.service.ts';

const COOKIE = 'drumbun_refresh';

/** For a client that says `useCookie`, carries the refresh token in a cookie instead of the JSON. */
@Injectable()
export class RefreshCookieInterceptor implements NestInterceptor {
  private readonly options: CookieOptions;

  constructor(config: Config) {
    this.options = {
      httpOnly: true,
      sameSite: 'strict',
      path: '/auth',
      secure: config.env.PUBLIC_URL.startsWith('https:'),
      maxAge: milliseconds(REFRESH_LIFETIME),
    };
  }

  intercept(context: ExecutionContext, next: CallHandler<Session | undefined>) {
    const request = httpRequestOf(context);
    if (request.body?.useCookie !== true) return next.handle();

    const response = context.switchToHttp().getResponse<Response>();
    request.body.refreshToken = request.cookies[COOKIE];
    return next.handle().pipe(
      map((session) => {
        if (session) response.cookie(COOKIE, session.refreshToken, this.options);
        else response.clearCookie(COOKIE, this.options);
        return session && { ...session, refreshToken: null };
      }),
    );
  }
}
