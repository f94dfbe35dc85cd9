import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNull, lt } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import type { NextVisit } from '../../../domain/tracking/tracking-view.ts';
import { companies } from '../../../schema/companies.ts';
import { orders } from '../../../schema/orders.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { isClaim } from '../../../schema/stop-claims.ts';

const openDoorStop = and(
  inArray(stops.kind, ['pickup', 'delivery']),
  isClaim,
  isNull(stops.partnerId),
);

const trackedOrder = prepared((tx, { trackingToken }: Given<{ trackingToken: string }>) =>
  tx
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(companies, isNull(companies.deletionRequestedAt))
    .where(eq(orders.trackingToken, trackingToken)),
);

const firstVisit = prepared((tx, { orderId }: Given<{ orderId: string }>) => {
  const { kind, eta, timeZone, routeId, seq } = stops;
  const visit = tx
    .select({ kind, eta, timeZone, routeId, seq, status: routes.status })
    .from(stops)
    .innerJoin(routes, eq(routes.id, routeId))
    .where(
      and(eq(stops.orderId, orderId), openDoorStop, inArray(routes.status, ['assigned', 'active'])),
    )
    .orderBy(seq)
    .limit(1)
    .as('visit');
  const before = tx
    .select({ count: count().as('stops_before') })
    .from(stops)
    .where(and(eq(routeId, visit.routeId), lt(seq, visit.seq), openDoorStop))
    .as('before');
  return tx
    .select({
      kind: visit.kind,
      eta: visit.eta,
      timeZone: visit.timeZone,
      routeStatus: visit.status,
      stopsBefore: before.count,
    })
    .from(visit)
    .crossJoinLateral(before);
});

@Injectable()
export class TrackingRepository {
  constructor(private readonly db: Database) {}

  /** A company's links end the moment it asks to be deleted. */
  async orderIdOf(trackingToken: string): Promise<string | undefined> {
    const [order] = await trackedOrder(this.db.tx, { trackingToken });
    return order?.id;
  }

  /** A draft's times promise nothing, so only a route that has a driver counts. */
  async nextVisit(orderId: string): Promise<NextVisit | undefined> {
    const [visit] = await firstVisit(this.db.tx, { orderId });
    return (
      visit && { ...visit, stopsBefore: visit.routeStatus === 'active' ? visit.stopsBefore : null }
    );
  }
}
