import { systemApi } from '@drumbun/shared/contracts/system';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { contractOf } from './endpoint.ts';

/** Refuses at once what could not be answered in time, so that the rest still is. */
@Injectable()
export class OverloadGuard implements CanActivate {
  constructor(private readonly db: Database) {}

  canActivate(context: ExecutionContext) {
    // A supervisor would restart a server that is only busy.
    if (this.db.isSwamped && contractOf(context.getHandler()) !== systemApi.health)
      throw new AppError('BUSY');
    return true;
  }
}
