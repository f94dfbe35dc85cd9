import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { Log } from '../log.ts';

type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

const builders = new WeakMap<Pool | PoolClient, NodePgDatabase>();

function queriesOn(client: Pool | PoolClient) {
  const builder = builders.get(client) ?? drizzle(client, { casing: 'snake_case' });
  builders.set(client, builder);
  return builder;
}

/** Runs every query for one company: row security hides all other rows, so queries need no filter. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly scope = new AsyncLocalStorage<{ companyId: string; tx?: Transaction }>();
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

  get tx(): Transaction {
    const tx = this.scope.getStore()?.tx;
    if (!tx) throw new Error('No transaction is open');
    return tx;
  }

  /** For tables that belong to no company: the open transaction if there is one, else the pool. */
  get unscoped(): Transaction | NodePgDatabase {
    return this.scope.getStore()?.tx ?? this.root;
  }

  /** Puts a company in scope, for slow work that opens short transactions of its own. */
  forCompany<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.scope.run({ companyId }, work);
  }

  /** Opens a transaction for the company in scope, or joins the one that is open. */
  async transaction<T>(work: () => Promise<T>, settings?: PgTransactionConfig): Promise<T> {
    if (this.scope.getStore()?.tx) return work();
    const { companyId } = this;
    // Given the pool, Drizzle would never hand back a connection on which BEGIN fails.
    const connection = await this.pool.connect();
    return queriesOn(connection)
      .transaction(async (tx) => {
        await tx.execute(sql`select set_config('app.company_id', ${companyId}, true)`);
        return this.scope.run({ companyId, tx }, work);
      }, settings)
      .finally(() => connection.release());
  }

  /** A transaction whose reads all see one moment, so that a report's parts agree. */
  snapshot<T>(work: () => Promise<T>): Promise<T> {
    return this.transaction(work, { isolationLevel: 'repeatable read', accessMode: 'read only' });
  }

  transactionFor<T>(companyId: string, work: () => Promise<T>): Promise<T> {
    return this.forCompany(companyId, () => this.transaction(work));
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
