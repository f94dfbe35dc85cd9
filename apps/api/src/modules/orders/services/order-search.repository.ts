import type { Order } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { termsOf, type Search } from '../../../domain/orders/search-terms.ts';
import { orders, orderTerms } from '../../../schema/orders.ts';

type Searchable = Pick<Order, 'awb' | 'sender' | 'recipient'>;

/** Stored terms depend on it. */
const ORDERS_PER_BLOCK = sql.raw('4096');

@Injectable()
export class OrderSearchRepository {
  constructor(private readonly db: Database) {}

  /** Reads block after block from the newest, and stops once it has enough. */
  async newestNumbers(search: Search, below: number, limit: number): Promise<number[]> {
    if (search.length === 0) return [];
    const startingWith = (start: string) => sql`
      select order_number from ${orderTerms}
      where block = blocks.block and term ^@ ${start} and order_number < ${below}`;
    const words = search.map(
      (spellings) => sql`(${sql.join(spellings.map(startingWith), sql` union all `)})`,
    );

    const { rows } = await this.db.tx.execute<{ number: number }>(sql`
      select hits.order_number as number
      from generate_series(
        (select least(max(number), ${below}) / ${ORDERS_PER_BLOCK} from ${orders} having max(number) > 0), 0, -1
      ) with ordinality as blocks (block, turn),
      lateral (
        select distinct order_number from (${sql.join(words, sql` intersect `)}) as matches
        order by order_number desc limit ${limit}
      ) as hits
      order by blocks.turn, hits.order_number desc limit ${limit}`);
    return rows.map((row) => row.number);
  }

  async add(added: (Searchable & { number: number })[]) {
    const rows = added.flatMap((order) =>
      termsOf(order).map((term) => ({ term, number: order.number })),
    );
    await this.db.tx.execute(sql`
      insert into ${orderTerms} (block, term, order_number)
      select number / ${ORDERS_PER_BLOCK}, term, number from unnest(
        ${sql.param(rows.map((row) => row.term))}::text[],
        ${sql.param(rows.map((row) => row.number))}::int[]
      ) as given (term, number)`);
  }

  async replace(order: Searchable & { id: string }) {
    const { tx } = this.db;
    const { number } = found(
      await tx.select({ number: orders.number }).from(orders).where(eq(orders.id, order.id)),
    );
    const inItsBlock = eq(orderTerms.block, sql`${number} / ${ORDERS_PER_BLOCK}`);
    await tx.delete(orderTerms).where(and(inItsBlock, eq(orderTerms.orderNumber, number)));
    await this.add([{ ...order, number }]);
  }
}
