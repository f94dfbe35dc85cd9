import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { escapeLiteral, Pool, type PoolClient } from 'pg';
import { Log } from '../log.ts';
import type { BatchingClient } from './batching-client.ts';
import { CompanySizes } from './company-sizes.ts';
import { queriesOn, type Queries } from './prepared.ts';
import { found } from './rows.ts';

const begin = (companyId: string, mode: string) =>
  `begin ${mode}; set local app.company_id = ${escapeLiteral(companyId)}`;

/** About two seconds of work. */
export const LONGEST_QUEUE = 500;

const READ_ONLY = 'read only';
const SNAPSHOT = 'isolation level repeatable read, read only';

interface Scope {
  companyId: string;
  open?: { tx: Queries; atCommit: Set<string> };
}

/** Runs every query for one company: row security hides all other rows, so queries need no filter. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly scope = new AsyncLocalStorage<Scope>();
  private readonly sizes = new CompanySizes();
  private readonly root: Queries;

  constructor(
    private readonly pool: Pool,
    log: Log,
  ) {
    // A connection that breaks emits an error, which unheard would end the process.
    pool.on('connect', (client) =>
      client.on('error', (error) => log.fault('database connection', error)),
    );
    pool.on('error', noop);
    this.root = queriesOn(pool, 'no company');
  }

  get companyId(): string {
    const companyId = this.scope.getStore()?.companyId;
    if (!companyId) throw new Error('No company is in scope');
    return companyId;
  }

  get tx(): Queries {
    return this.open.tx;
  }

  /** For tables that belong to no company: the open transaction if there is one, else the pool. */
  get unscoped(): Queries {
    return this.scope.getStore()?.open?.tx ?? this.root;
  }

  /** So many wait for a connection that one more would only make them all late. */
  get isSwamped() {
    return this.pool.waitingCount >= LONGEST_QUEUE;
  }

  /** Puts a company in scope, for slow work that opens short transactions of its own. */
  forCompany<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.scope.run({ companyId }, work);
  }

  /** Opens a transaction for the company in scope, or joins the one that is open. */
  async transaction<T>(work: () => Promise<T>, mode = ''): Promise<T> {
    if (this.scope.getStore()?.open) return work();
    const { companyId } = this;
    const connection = (await this.pool.connect()) as PoolClient & BatchingClient;
    const atCommit = new Set<string>();
    const tx = queriesOn(connection, this.sizes.of(companyId));
    const scope: Scope = { companyId, open: { tx, atCommit } };
    try {
      // Opening travels with the first query, which Drizzle's own transaction cannot do.
      const [, result] = await Promise.all([
        connection.query(begin(companyId, mode)),
        this.scope.run(scope, async () => work()),
        // Work left running by a failure must not reach a connection that is now someone else's.
      ]).finally(() => (scope.open = undefined));
      const commit = [...atCommit, 'commit'].join(';');
      // With nothing to lose, a broken connection is left to its next user and the log.
      if (mode === READ_ONLY) connection.queryLater(commit).catch(noop);
      else await connection.query(commit);
      return result;
    } catch (error) {
      await connection.query('rollback');
      throw error;
    } finally {
      connection.release();
    }
  }

  /** A transaction whose reads all see one moment, so that a report's parts agree. */
  snapshot<T>(work: () => Promise<T>): Promise<T> {
    return this.transaction(work, SNAPSHOT);
  }

  /** Reads the open snapshot on a second connection, and so on a second core. */
  async alongside<T>(work: () => Promise<T>): Promise<T> {
    const { rows } = await this.tx.execute<{ id: string }>('select pg_export_snapshot() as id');
    const { totalCount, idleCount, waitingCount, options } = this.pool;
    // Waiting for a connection while holding one could leave every request waiting.
    if (totalCount - idleCount + waitingCount >= options.max) return work();
    return this.forCompany(this.companyId, () =>
      this.snapshot(async () => {
        await this.tx.execute(`set transaction snapshot ${escapeLiteral(found(rows).id)}`);
        return work();
      }),
    );
  }

  transactionFor<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.forCompany(companyId, () => this.transaction(work));
  }

  /** A transaction that cannot write, and so does not wait for its commit. */
  readFor<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.forCompany(companyId, () => this.transaction(work, READ_ONLY));
  }

  /**
   * Reads in one round trip, where a transaction takes two. So `read` must make all its queries,
   * prepared ones, before it first waits. It joins a transaction that is open.
   */
  async readAtOnce<T>(companyId: string, read: () => Promise<T>): Promise<T> {
    if (this.scope.getStore()?.open) return read();
    const connection = await this.pool.connect();
    const tx = queriesOn(connection, this.sizes.of(companyId));
    const scope: Scope = { companyId, open: { tx, atCommit: new Set() } };
    const opening = connection.query(begin(companyId, READ_ONLY));
    const reading = this.scope.run(scope, async () => read());
    scope.open = undefined;
    const sizing = this.sizes.keepFresh(companyId, tx);
    const closing = connection.query('commit').finally(() => connection.release());
    return (await Promise.all([reading, opening, sizing, closing]))[0];
  }

  /** Heard by the channel's listeners once the open transaction commits. */
  notify(channel: string, payload: string) {
    this.open.atCommit.add(`notify ${channel}, ${escapeLiteral(payload)}`);
  }

  /** Waits for, and then holds back, the company's other transactions that take this turn. */
  async takeTurn(name: string) {
    await this.tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`${name} ${this.companyId}`}))`,
    );
  }

  onApplicationShutdown() {
    return this.pool.end();
  }

  private get open() {
    const open = this.scope.getStore()?.open;
    if (!open) throw new Error('No transaction is open');
    return open;
  }
}
