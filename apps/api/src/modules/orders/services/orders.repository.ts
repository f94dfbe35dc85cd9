import type { Order, OrderTab } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql, type Column } from 'drizzle-orm';
import { Config } from '../../../common/config.ts';
import { insertMany, updateMany } from '../../../common/database/bulk.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { orders } from '../../../schema/orders.ts';
import { fromRow, toRow, type StoredOrder } from './order-rows.ts';

type Row = typeof orders.$inferSelect;
const ordersBy = (column: Column) =>
  prepared((tx, { values }: Given<{ values: readonly unknown[] }>) =>
    tx
      .select()
      .from(orders)
      .where(sql`${column} = any(${values})`),
  );
const ORDERS_BY = {
  id: ordersBy(orders.id),
  number: ordersBy(orders.number),
  awb: ordersBy(orders.awb),
  trackingToken: ordersBy(orders.trackingToken),
};
type Key = keyof typeof ORDERS_BY;

@Injectable()
export class OrdersRepository {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  async findBy<K extends Key>(key: K, values: readonly Row[K][]): Promise<Order[]> {
    if (values.length === 0) return [];
    const rows = await ORDERS_BY[key](this.db.tx, { values });
    return this.present(rows.sort((a, b) => b.number - a.number));
  }

  /** Always in the order of their ids, so that two transactions cannot each wait for the other. */
  async lock(ids: readonly string[]): Promise<Order[]> {
    if (ids.length === 0) return [];
    return this.present(
      await this.db.tx
        .select()
        .from(orders)
        .where(sql`${orders.id} = any(${sql.param(ids)})`)
        .orderBy(orders.id)
        .for('no key update'),
    );
  }

  async newestNumbers(tab: OrderTab | undefined, below: number, limit: number) {
    const rows = await this.db.tx
      .select({ number: orders.number })
      .from(orders)
      .where(and(tab && eq(orders.tab, tab), lt(orders.number, below)))
      .orderBy(desc(orders.number))
      .limit(limit);
    return rows.map((row) => row.number);
  }

  /** Gives back those whose id was not stored yet. */
  async insertNew(drafts: (StoredOrder & { number: number })[]) {
    const rows = drafts.map((draft) => ({ number: draft.number, ...toRow(draft) }));
    const ending = sql`on conflict (company_id, id) do nothing returning id`;
    const inserted = new Set(
      (await insertMany(this.db.tx, orders, rows, ending)).map(({ id }) => id),
    );
    return drafts.filter(({ id }) => inserted.has(id));
  }

  async save(order: StoredOrder) {
    await this.db.tx.update(orders).set(toRow(order)).where(eq(orders.id, order.id));
  }

  updateEach(changes: ({ id: string } & Partial<Row>)[]) {
    return updateMany(this.db.tx, orders, changes);
  }

  private present(rows: Row[]): Order[] {
    const { PUBLIC_URL } = this.config.env;
    return rows.map((row) => ({
      ...fromRow(row),
      trackingUrl: `${PUBLIC_URL}/t/${row.trackingToken}`,
    }));
  }
}
