import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { DatabaseError } from 'pg';
import { pino, type Logger } from 'pino';
import { Subject } from 'rxjs';
import { Config } from './config.ts';

@Injectable()
export class Log {
  readonly pino: Logger;
  /** Each fault, already cleared of personal data. */
  readonly faults = new Subject<{ where: string; error: Error }>();
  private readonly requestId = new AsyncLocalStorage<string>();

  constructor(config: Config) {
    this.pino = pino({
      level: config.env.LOG_LEVEL,
      mixin: () => ({ requestId: this.requestId.getStore() }),
    });
  }

  /** Gives each request an id, and logs its route's pattern: the address may hold a token. */
  readonly requests: RequestHandler = (request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    const { method, ip } = request;
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () => {
      const ms = Math.round(performance.now() - startedAt);
      this.pino.info(
        { requestId, method, ip, route: request.route?.path, status: response.statusCode, ms },
        'request',
      );
    });
    this.requestId.run(requestId, next);
  };

  /** Records a fault that nobody expected. `where` must hold no personal data. */
  fault(where: string, thrown: unknown) {
    const error = withoutValues(thrown);
    this.pino.error({ stack: error.stack }, where);
    this.faults.next({ where, error });
  }
}

function withoutValues(thrown: unknown): Error {
  // Drizzle's message lists the query's parameters, and PostgreSQL's data errors quote the value.
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return new Error(`Something of type ${typeof error} was thrown`);
  const message =
    error instanceof DatabaseError && error.code?.startsWith('22')
      ? `data error ${error.code}`
      : error.message;
  return Object.assign(new Error(message), {
    name: error.name,
    stack: error.stack?.replace(error.message, () => message),
  });
}
