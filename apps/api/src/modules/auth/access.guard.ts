import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { httpRequestOf } from '../../common/http/caller.ts';
import { contractOf } from '../../common/http/endpoint.ts';
import { SessionsService } from './services/sessions.service.ts';

/** Lets in the roles that a contract names. A handler without a contract is closed to all. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext) {
    const access = contractOf(context.getHandler())?.access ?? [];
    if (access === 'public') return true;

    const request = httpRequestOf(context);
    request.caller = await this.sessions.identify(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    if (!access.includes(request.caller.role)) throw new AppError('FORBIDDEN');
    return true;
  }
}
