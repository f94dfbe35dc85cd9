import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import { orders } from '../../../schema/orders.ts';
import { payments } from '../../../schema/payments.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { isClaim } from '../../../schema/stop-claims.ts';
import { users } from '../../../schema/users.ts';

const recordedIn = ({ start, end }: Span | Given<Span>) =>
  and(gte(payments.recordedAt, start), lt(payments.recordedAt, end));

const paymentCount = prepared((tx, span: Given<Span>) =>
  tx.select({ count: count() }).from(payments).where(recordedIn(span)),
);

const routesOfOrder = prepared((tx, { orderId }: Given<{ orderId: string }>) =>
  tx
    .select({
      id: routes.id,
      number: routes.number,
      name: routes.name,
      driverId: routes.driverId,
      driverName: users.name,
      formerDriverIds: routes.formerDriverIds,
      pending: sql<boolean>`bool_or(${isClaim})`,
      dropped: sql<boolean>`every(${stops.voidedAt} is not null)`,
    })
    .from(stops)
    .innerJoin(routes, eq(routes.id, stops.routeId))
    .leftJoin(users, eq(users.id, routes.driverId))
    .where(eq(stops.orderId, orderId))
    .groupBy(routes.companyId, routes.id, users.name)
    .orderBy(routes.number),
);

/** What the modules above this one have recorded about orders. */
@Injectable()
export class OrderLinksRepository {
  constructor(private readonly db: Database) {}

  /** Every route that has had a stop for the order; `dropped` if it has none now. */
  routesOf(orderId: string) {
    return routesOfOrder(this.db.tx, { orderId });
  }

  async countPayments(span: Span): Promise<number> {
    return found(await paymentCount(this.db.tx, span)).count;
  }

  async newestPaidNumbers(span: Span, below: number, limit: number): Promise<number[]> {
    const rows = await this.db.tx
      .selectDistinct({ number: orders.number })
      .from(payments)
      .innerJoin(orders, eq(orders.id, payments.orderId))
      .where(and(recordedIn(span), lt(orders.number, below)))
      .orderBy(desc(orders.number))
      .limit(limit);
    return rows.map((row) => row.number);
  }
}
