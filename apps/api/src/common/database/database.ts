import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { escapeLiteral, Pool, type PoolClient, type QueryResult } from 'pg';
import { Log } from '../log.ts';

const builders = new WeakMap<Pool | PoolClient, NodePgDatabase>();

function queriesOn(client: Pool | PoolClient) {
  const builder = builders.get(client) ?? drizzle(client, { casing: 'snake_case' });
  builders.set(client, builder);
  return builder;
}

const enter = (companyId: string) => `set local app.company_id = ${escapeLiteral(companyId)}`;

/** Runs every query for one company: row security hides all other rows, so queries need no filter. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly scope = new AsyncLocalStorage<{ companyId: string; tx?: NodePgDatabase }>();
  private readonly root: NodePgDatabase;

  constructor(
    private readonly pool: Pool,
    log: Log,
  ) {
    // A connection that breaks emits an error, which unheard would end the process.
    pool.on('connect', (client) =>
      client.on('error', (error) => log.fault('database connection', error)),
    );
    pool.on('error', () => undefined);
    this.root = queriesOn(pool);
  }

  get companyId(): string {
    const companyId = this.scope.getStore()?.companyId;
    if (!companyId) throw new Error('No company is in scope');
    return companyId;
  }

  get tx(): NodePgDatabase {
    const tx = this.scope.getStore()?.tx;
    if (!tx) throw new Error('No transaction is open');
    return tx;
  }

  /** For tables that belong to no company: the open transaction if there is one, else the pool. */
  get unscoped(): NodePgDatabase {
    return this.scope.getStore()?.tx ?? this.root;
  }

  /** Puts a company in scope, for slow work that opens short transactions of its own. */
  forCompany<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.scope.run({ companyId }, work);
  }

  /** Opens a transaction for the company in scope, or joins the one that is open. */
  async transaction<T>(work: () => Promise<T>, mode = ''): Promise<T> {
    if (this.scope.getStore()?.tx) return work();
    const { companyId } = this;
    const connection = await this.pool.connect();
    const tx = queriesOn(connection);
    try {
      // In one round trip, which Drizzle's own transaction cannot do.
      await tx.execute(`begin ${mode}; ${enter(companyId)}`);
      const result = await this.scope.run({ companyId, tx }, work);
      await tx.execute('commit');
      return result;
    } catch (error) {
      await tx.execute('rollback');
      throw error;
    } finally {
      connection.release();
    }
  }

  /** A transaction whose reads all see one moment, so that a report's parts agree. */
  snapshot<T>(work: () => Promise<T>): Promise<T> {
    return this.transaction(work, 'isolation level repeatable read, read only');
  }

  transactionFor<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.forCompany(companyId, () => this.transaction(work));
  }

  /** One read in one round trip, where a transaction takes three. It joins one that is open. */
  async readFor<Row>(companyId: string, query: SQL): Promise<Row[]> {
    if (this.scope.getStore()?.tx) return (await this.tx.execute(query)).rows as Row[];
    // Statements sent together share a transaction, but can take no parameters.
    const both = sql`${sql.raw(enter(companyId))}; ${query}`.inlineParams();
    const [, { rows }] = (await this.root.execute(both)) as unknown as [unknown, QueryResult];
    return rows;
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
}
