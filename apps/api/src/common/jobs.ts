import { EventEmitter } from 'node:events';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { Config } from './config.ts';
import { Database } from './database/database.ts';
import { DirectoryRepository } from './database/directory.repository.ts';
import { keepJobLeases } from './job-leases.ts';
import { Log } from './log.ts';

export interface Job<Payload> {
  /** Commits with the open transaction. A job with the same `key` that has not begun is replaced. */
  enqueue(payload: Payload, options?: { delaySeconds?: number; key?: string }): Promise<void>;
}

/**
 * Background work on PostgreSQL. A handler has its company in scope and no transaction open.
 * It runs again if it throws or its server dies, so it must be safe to repeat.
 */
@Injectable()
export class Jobs implements BeforeApplicationShutdown {
  readonly tasks: TaskList = {};
  private readonly schedule: CronItem[] = [];
  private runner?: Runner;
  private stopLeases?: () => void;

  constructor(
    private readonly config: Config,
    private readonly db: Database,
    private readonly directory: DirectoryRepository,
    private readonly log: Log,
  ) {}

  /** Payloads hold ids, never personal data. */
  define<Payload>(name: string, handle: (payload: Payload) => Promise<void>): Job<Payload> {
    this.tasks[name] = (stored) => {
      const { companyId, payload } = stored as { companyId: string; payload: Payload };
      return this.runFor([companyId], name, () => handle(payload));
    };
    return {
      enqueue: async (payload, { delaySeconds = 0, key } = {}) => {
        const { companyId } = this.db;
        const stored = JSON.stringify({ companyId, payload });
        const jobKey = key ? `${name}:${companyId}:${key}` : null;
        await this.db.tx.execute(
          sql`select enqueue_job(${name}, ${stored}, make_interval(secs => ${delaySeconds}), ${jobKey})`,
        );
      },
    };
  }

  /** Runs for each company on a cron schedule (UTC), once however many servers there are. */
  defineSweep(name: string, cron: string, handle: () => Promise<void>) {
    this.tasks[name] = async () => this.runFor(await this.directory.everyCompany(), name, handle);
    this.schedule.push({ task: name, match: cron, options: { maxAttempts: 5, backfillPeriod: 0 } });
  }

  async start() {
    const events = new EventEmitter();
    this.stopLeases = keepJobLeases(events, this.db, this.log);
    this.runner = await run({
      events,
      connectionString: this.config.env.DATABASE_URL,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.schedule),
      concurrency: 8,
      noHandleSignals: true,
      logger: new Logger(() => (_level, message) => this.log.pino.debug(message)),
    });
  }

  async beforeApplicationShutdown() {
    await this.runner?.stop();
    this.stopLeases?.();
  }

  private async runFor(companyIds: string[], name: string, work: () => Promise<void>) {
    let failed = false;
    for (const companyId of companyIds) {
      await this.db.forCompany(companyId, work).catch((error: unknown) => {
        this.log.fault(`job ${name}`, error);
        failed = true;
      });
    }
    // The queue stores what is thrown, so it gets an error free of personal data.
    if (failed) throw new Error(`${name} failed; see the server's log`);
  }
}
