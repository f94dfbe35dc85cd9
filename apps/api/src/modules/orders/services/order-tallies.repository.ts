import type { OrderTab } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import { sql, sum } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared } from '../../../common/database/prepared.ts';
import { orderTallies } from '../../../schema/orders.ts';

const countsByTab = prepared((tx) =>
  tx
    .select({ tab: orderTallies.tab, count: sum(orderTallies.count).mapWith(Number) })
    .from(orderTallies)
    .groupBy(orderTallies.tab),
);

@Injectable()
export class OrderTalliesRepository {
  constructor(private readonly db: Database) {}

  async counts(): Promise<Record<OrderTab, number>> {
    const rows = await countsByTab(this.db.tx, {});
    const counts = { pickup: 0, in_transit: 0, delivery: 0, return: 0, cancelled: 0 };
    for (const { tab, count } of rows) counts[tab] = count;
    return counts;
  }

  /** Adds to a row that no other transaction holds, or starts a new one, so it never waits. */
  async move(moves: { from?: OrderTab; to: OrderTab }[]) {
    const changes = new Map<OrderTab, number>();
    for (const { from, to } of moves.filter((move) => move.from !== move.to)) {
      if (from) changes.set(from, (changes.get(from) ?? 0) - 1);
      changes.set(to, (changes.get(to) ?? 0) + 1);
    }
    if (changes.size === 0) return;

    await this.db.tx.execute(sql`
      insert into ${orderTallies} (id, tab, count)
      select coalesce(free.id, gen_random_uuid()), change.tab, change.count
      from unnest(${sql.param([...changes.keys()])}::text[], ${sql.param([...changes.values()])}::int[])
        as change (tab, count)
      left join lateral (
        select id from ${orderTallies} where tab = change.tab limit 1 for update skip locked
      ) as free on true
      on conflict (company_id, id) do update set count = ${orderTallies.count} + excluded.count`);
  }
}
