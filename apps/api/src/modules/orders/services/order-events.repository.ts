import { randomUUID } from 'node:crypto';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { asJson, orNull, unwrap } from '../../../common/database/as-json.ts';
import { insertMany } from '../../../common/database/bulk.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { orderEvents } from '../../../schema/orders.ts';
import { users } from '../../../schema/users.ts';

export type NewOrderEvent = Pick<OrderEvent, 'orderId' | 'type'> &
  Partial<Omit<OrderEvent, 'receivedAt' | 'userName'>>;

const { companyId, arrival, ...eventColumns } = getTableColumns(orderEvents);

const eventsOfOrders = prepared((tx, { orderIds }: Given<{ orderIds: readonly string[] }>) =>
  tx
    .select({ json: asJson({ ...eventColumns, userName: orNull(users.name) }) })
    .from(orderEvents)
    .leftJoin(users, eq(users.id, orderEvents.userId))
    .where(sql`${orderEvents.orderId} = any(${orderIds})`)
    .orderBy(orderEvents.at, arrival),
);

@Injectable()
export class OrderEventsRepository {
  constructor(private readonly db: Database) {}

  /** In the order they happened. */
  async ofOrders(orderIds: readonly string[]): Promise<OrderEvent[]> {
    return unwrap(await eventsOfOrders(this.db.tx, { orderIds }));
  }

  /** An event whose id is already stored is left as it is. */
  async append(events: readonly NewOrderEvent[], now: string) {
    const rows = events.map((event) => ({
      id: event.id ?? randomUUID(),
      orderId: event.orderId,
      type: event.type,
      at: event.at ?? now,
      receivedAt: now,
      userId: event.userId,
      routeId: event.routeId,
      stopId: event.stopId,
      data: event.data ?? {},
    }));
    await insertMany(this.db.tx, orderEvents, rows, sql`on conflict do nothing`);
  }
}
