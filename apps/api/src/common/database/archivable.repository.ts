import { randomUUID } from 'node:crypto';
import { eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';
import { found } from './rows.ts';

type Fields<Item> = Omit<Item, 'id' | 'companyId'>;

/** A short list that routes refer to, whose items are therefore archived and never deleted. */
export abstract class ArchivableRepository<Item extends { id: string }> {
  private readonly columns: Record<string, PgColumn>;

  protected constructor(
    private readonly db: Database,
    private readonly table: PgTable & { id: PgColumn; archived: PgColumn; $inferSelect: Item },
    private readonly sortedBy: PgColumn,
  ) {
    const { archived, ...columns } = getTableColumns<PgTable>(table);
    this.columns = columns;
  }

  async listOffered(): Promise<Item[]> {
    return (await this.select()
      .where(eq(this.table.archived, false))
      .orderBy(this.sortedBy)) as Item[];
  }

  async get(id: string): Promise<Item> {
    return found(await this.select().where(eq(this.table.id, id))) as Item;
  }

  /** Sent twice with one id, it is stored once and answered alike. */
  async insertOnce(item: Fields<Item> & { id?: string }): Promise<Item> {
    const id = item.id ?? randomUUID();
    await this.db.tx
      .insert<PgTable>(this.table)
      .values({ ...item, id })
      .onConflictDoNothing();
    return this.get(id);
  }

  async update(id: string, changes: Fields<Item> | { archived: true }): Promise<Item> {
    await this.db.tx.update<PgTable>(this.table).set(changes).where(eq(this.table.id, id));
    return this.get(id);
  }

  async archive(id: string) {
    await this.update(id, { archived: true });
  }

  private select() {
    return this.db.tx.select(this.columns).from<PgTable>(this.table);
  }
}
