import type { Side } from '@drumbun/shared/contracts/common';
import type { FailReason } from '@drumbun/shared/contracts/order-events';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, isNull, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { MOST_OF_A_KIND } from '../../../domain/live/attention.policy.ts';
import { notifications } from '../../../schema/notifications.ts';
import { orderEvents, orders, reportsMissingPieces } from '../../../schema/orders.ts';
import { stops } from '../../../schema/routes.ts';
import { isClaim } from '../../../schema/stop-claims.ts';

const onOrder = { orderId: orders.id, awb: orders.awb };

const failedOrders = prepared((tx) => {
  const itsStops = tx
    .select({
      claimed: sql`bool_or(${isClaim})`.as('claimed'),
      reason:
        sql<FailReason | null>`(array_agg(${stops.failReason} order by ${stops.actedAt} desc nulls last))[1]`.as(
          'reason',
        ),
    })
    .from(stops)
    .where(eq(stops.orderId, orders.id))
    .as('its_stops');
  return tx
    .select({ ...onOrder, id: orders.id, at: orders.updatedAt, reason: itsStops.reason })
    .from(orders)
    .innerJoinLateral(itsStops, sql`${itsStops.claimed} is not true`)
    .where(and(eq(orders.status, 'failed'), isNull(orders.endedAt)))
    .orderBy(desc(orders.updatedAt))
    .limit(MOST_OF_A_KIND);
});

const unlocatedOn = (side: Side) =>
  prepared((tx) => {
    const isDestination = eq(orders.returning, side === 'sender');
    return tx
      .select({ ...onOrder, at: orders.createdAt, party: orders[side] })
      .from(orders)
      .where(
        and(
          isNull(orders.endedAt),
          sql`${orders[side]} ->> 'lat' is null`,
          sql`(${isDestination} or ${orders.holder} ->> 'kind' = ${side})`,
        ),
      )
      .orderBy(desc(orders.createdAt))
      .limit(MOST_OF_A_KIND / 2);
  });
const UNLOCATED = { sender: unlocatedOn('sender'), recipient: unlocatedOn('recipient') };

const shortOrders = prepared((tx, { since }: Given<{ since: string }>) => {
  const { id, at, arrival, data, orderId, receivedAt } = orderEvents;
  const later = alias(orderEvents, 'later');
  const laterChecks = tx
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.orderId, orderId),
        sql`${later.data} ? 'checkpoint'`,
        sql`(${later.at}, ${later.arrival}) > (${at}, ${arrival})`,
      ),
    );
  return tx
    .select({ ...onOrder, id, at, count: sql<number>`jsonb_array_length(${data} -> 'pieces')` })
    .from(orderEvents)
    .innerJoin(orders, eq(orders.id, orderId))
    .where(and(reportsMissingPieces, gte(receivedAt, since), notExists(laterChecks)))
    .orderBy(desc(receivedAt))
    .limit(MOST_OF_A_KIND);
});

const messagesFailed = prepared((tx, { since }: Given<{ since: string }>) => {
  const { id, side, channel, createdAt: at } = notifications;
  return tx
    .select({ ...onOrder, id, at, side, channel })
    .from(notifications)
    .innerJoin(orders, eq(orders.id, notifications.orderId))
    .where(and(eq(notifications.status, 'failed'), gte(at, since)))
    .orderBy(desc(at))
    .limit(MOST_OF_A_KIND);
});

@Injectable()
export class OrderWatchRepository {
  constructor(private readonly db: Database) {}

  /** Failed orders that no route has taken up again. */
  failures() {
    return failedOrders(this.db.tx, {});
  }

  /** Addresses on this side that a van has yet to call at, and that are not on the map. */
  async unlocated(side: Side) {
    const rows = await UNLOCATED[side](this.db.tx, {});
    return rows.map(({ party, ...row }) => ({
      ...row,
      id: `${row.orderId} ${side}`,
      side,
      address: [party.address, party.locality].filter(Boolean).join(', '),
    }));
  }

  /** Orders whose latest check came up short. */
  missingPieces(since: string) {
    return shortOrders(this.db.tx, { since });
  }

  failedMessages(since: string) {
    return messagesFailed(this.db.tx, { since });
  }
}
