import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import { Config } from './config.ts';

@Injectable()
export class Log {
  readonly pino: Logger;

  constructor(config: Config) {
    this.pino = pino({ level: config.env.LOG_LEVEL });
  }

  /** Records a fault that nobody expected. `where` must hold no personal data. */
  fault(where: string, error: unknown) {
    // Drizzle's own message lists the query's parameters: names, numbers and addresses.
    const safe = error instanceof DrizzleQueryError ? error.cause : error;
    this.pino.error({ stack: safe instanceof Error ? safe.stack : typeof safe }, where);
  }
}
