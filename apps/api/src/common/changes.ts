import { setTimeout as sleep } from 'node:timers/promises';
import { TOPICS, type Topic } from '@drumbun/shared/contracts/endpoint';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Client } from 'pg';
import { filter, map, Subject, type Observable } from 'rxjs';
import { Config } from './config.ts';
import { Database } from './database/database.ts';
import { Log } from './log.ts';

const CHANNEL = 'drumbun_changes';
const RECONNECT_MS = 1000;

interface Change {
  /** Null for every company. */
  companyId: string | null;
  topics: readonly Topic[];
}

/** Tells every copy of the server which kinds of a company's data have changed. */
@Injectable()
export class Changes implements OnModuleInit, OnModuleDestroy {
  private readonly heard = new Subject<Change>();
  private listener?: Client;
  private stopped = false;

  constructor(
    private readonly config: Config,
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  /** Heard once the transaction commits. Endpoints announce their contract's `changes` unasked. */
  async announce(topics: readonly Topic[]) {
    const change: Change = { companyId: this.db.companyId, topics };
    await this.db.transaction(async () => this.db.notify(CHANNEL, JSON.stringify(change)));
  }

  watch(companyId: string): Observable<readonly Topic[]> {
    return this.heard.pipe(
      filter((change) => change.companyId === companyId || change.companyId === null),
      map((change) => change.topics),
    );
  }

  onModuleInit() {
    return this.listen();
  }

  async onModuleDestroy() {
    this.stopped = true;
    // Ends the open event streams, which would otherwise hold up shutdown.
    this.heard.complete();
    await this.listener?.end();
  }

  private async listen() {
    if (this.stopped) return;
    const listener = (this.listener = new Client(this.config.env.DATABASE_URL));
    listener.on('notification', ({ payload = '' }) =>
      this.heard.next(JSON.parse(payload) as Change),
    );
    listener.on('error', (error) => this.log.fault('change listener', error));
    listener.once(
      'end',
      () => void sleep(RECONNECT_MS, null, { ref: false }).then(() => this.listen()),
    );
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      // Anything may have changed while nobody listened.
      this.heard.next({ companyId: null, topics: TOPICS });
    } catch {
      await listener.end();
    }
  }
}
