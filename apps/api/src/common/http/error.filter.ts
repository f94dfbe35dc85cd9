import { AppError } from '@drumbun/shared/errors/app-error';
import { ERRORS, type ErrorCode } from '@drumbun/shared/errors/catalogue';
import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { DatabaseError } from 'pg';
import { Log } from '../log.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'NOT_FOUND',
  413: 'TOO_LARGE',
  429: 'THROTTLED',
};

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(thrown: unknown, host: ArgumentsHost) {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();

    const refusal = asRefusal(thrown);
    // The route's pattern, since the address itself may hold a token or a phone number.
    if (!refusal) this.log.fault(`${request.method} ${request.route?.path}`, thrown);
    if (response.headersSent) return void response.destroy();

    const { code, message, details } = refusal ?? new AppError('INTERNAL');
    response
      .status(ERRORS[code].status)
      .type('json')
      .json({ success: false, error: { code, message, details } });
  }
}

function asRefusal(thrown: unknown): AppError | undefined {
  if (thrown instanceof AppError) return thrown;
  const { cause, status } = Object(thrown) as { cause?: unknown; status?: number };
  // Foreign keys hold the company, so this is an id in a body that is unknown or someone else's.
  if (cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION)
    return new AppError('NOT_FOUND');
  if (status && status >= 400 && status < 500)
    return new AppError(CODE_BY_STATUS[status] ?? 'INVALID');
  return undefined;
}
