import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import type { NextVisit } from '../../../domain/tracking/tracking-view.ts';
import { companies } from '../../../schema/companies.ts';
import { orders } from '../../../schema/orders.ts';
import { routes, stops } from '../../../schema/routes.ts';

const openDoorStop = and(
  inArray(stops.kind, ['pickup', 'delivery']),
  inArray(stops.state, ['pending', 'arrived']),
  isNull(stops.voidedAt),
  isNull(stops.partnerId),
);

@Injectable()
export class TrackingRepository {
  constructor(private readonly db: Database) {}

  /** A company's links end the moment it asks to be deleted. */
  async orderIdOf(trackingToken: string): Promise<string | undefined> {
    const [order] = await this.db.tx
      .select({ id: orders.id })
      .from(orders)
      .innerJoin(companies, isNull(companies.deletionRequestedAt))
      .where(eq(orders.trackingToken, trackingToken));
    return order?.id;
  }

  /** A draft's times promise nothing, so only a route that has a driver counts. */
  async nextVisit(orderId: string): Promise<NextVisit | undefined> {
    const { kind, eta, timeZone, routeId, seq } = stops;
    const [visit] = await this.db.tx
      .select({ kind, eta, timeZone, routeId, seq, routeStatus: routes.status })
      .from(stops)
      .innerJoin(routes, eq(routes.id, routeId))
      .where(
        and(
          eq(stops.orderId, orderId),
          openDoorStop,
          inArray(routes.status, ['assigned', 'active']),
        ),
      )
      .orderBy(seq)
      .limit(1);
    if (visit?.routeStatus !== 'active') return visit && { ...visit, stopsBefore: null };
    const before = and(eq(routeId, visit.routeId), lt(seq, visit.seq), openDoorStop);
    return { ...visit, stopsBefore: await this.db.tx.$count(stops, before) };
  }
}
