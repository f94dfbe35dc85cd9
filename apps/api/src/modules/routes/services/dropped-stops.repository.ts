import { Injectable } from '@nestjs/common';
import { and, eq, exists, isNotNull, or } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { payments } from '../../../schema/payments.ts';
import { stops } from '../../../schema/routes.ts';

@Injectable()
export class DroppedStopsRepository {
  constructor(private readonly db: Database) {}

  /** The voided stops that belong in a route's history: a driver had them, or they took money. */
  async idsOn(routeId: string): Promise<string[]> {
    const paid = this.db.tx
      .select({ id: payments.id })
      .from(payments)
      .where(and(eq(payments.orderId, stops.orderId), eq(payments.stopId, stops.id)));
    const mattered = or(eq(stops.dispatched, true), exists(paid));
    const rows = await this.db.tx
      .select({ id: stops.id })
      .from(stops)
      .where(and(eq(stops.routeId, routeId), isNotNull(stops.voidedAt), mattered));
    return rows.map(({ id }) => id);
  }
}
