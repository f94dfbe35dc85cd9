import type { Order, OrderTab } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql, type Column, type Placeholder } from 'drizzle-orm';
import { Config } from '../../../common/config.ts';
import { asJson } from '../../../common/database/as-json.ts';
import { insertMany, updateMany } from '../../../common/database/bulk.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { orders } from '../../../schema/orders.ts';
import { fromRow, orderColumns, toRow, type StoredOrder } from './order-rows.ts';

type Row = typeof orders.$inferSelect;
const ordersWith = (tx: Database['tx'], column: Column, values: Placeholder) =>
  tx
    .select({ json: asJson(orderColumns) })
    .from(orders)
    .where(sql`${column} = any(${values})`);

const ordersBy = (column: Column) =>
  prepared((tx, { values }: Given<{ values: readonly unknown[] }>) =>
    ordersWith(tx, column, values).orderBy(desc(orders.number)),
  );
const ORDERS_BY = {
  id: ordersBy(orders.id),
  number: ordersBy(orders.number),
  awb: ordersBy(orders.awb),
};
type Key = keyof typeof ORDERS_BY;

const lockedOrders = prepared((tx, { ids }: Given<{ ids: readonly string[] }>) =>
  ordersWith(tx, orders.id, ids).orderBy(orders.id).for('no key update'),
);

const numbersOfTab = prepared(
  (tx, { tab, below, limit }: Given<{ tab: OrderTab | null; below: number; limit: number }>) =>
    tx
      .select({ number: orders.number })
      .from(orders)
      .where(and(sql`(${tab}::text is null or ${orders.tab} = ${tab})`, lt(orders.number, below)))
      .orderBy(desc(orders.number))
      .limit(limit),
);

@Injectable()
export class OrdersRepository {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  async findBy<K extends Key>(key: K, values: readonly Row[K][]): Promise<Order[]> {
    if (values.length === 0) return [];
    return this.present(await ORDERS_BY[key](this.db.tx, { values }));
  }

  /** Always in the order of their ids, so that two transactions cannot each wait for the other. */
  async lock(ids: readonly string[]): Promise<Order[]> {
    if (ids.length === 0) return [];
    return this.present(await lockedOrders(this.db.tx, { ids }));
  }

  async newestNumbers(tab: OrderTab | undefined, below: number, limit: number) {
    const rows = await numbersOfTab(this.db.tx, { tab: tab ?? null, below, limit });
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

  private present(rows: Awaited<ReturnType<typeof lockedOrders>>): Order[] {
    return rows.map(({ json }) => fromRow(json, this.config.env.PUBLIC_URL));
  }
}
