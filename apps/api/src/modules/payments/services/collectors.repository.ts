import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { routes, stops } from '../../../schema/routes.ts';

/** A driver who lost the route while offline still reports the money that they took on it. */
const isDrivenBy = (userId: string) =>
  sql<boolean>`(${routes.formerDriverIds} || ${routes.driverId}) @> array[${userId}::uuid]`;

/** Who may take money where. */
@Injectable()
export class CollectorsRepository {
  constructor(private readonly db: Database) {}

  /** An order's stops, on its newest route first. */
  stopsOf(orderId: string, userId: string) {
    return this.db.tx
      .select({
        id: stops.id,
        routeId: stops.routeId,
        side: stops.side,
        driven: isDrivenBy(userId),
      })
      .from(stops)
      .innerJoin(routes, eq(routes.id, stops.routeId))
      .where(eq(stops.orderId, orderId))
      .orderBy(desc(routes.number), desc(stops.voidedAt), stops.seq);
  }

  async route(id: string, onlyDriverId?: string) {
    return found(
      await this.db.tx
        .select({ driverId: routes.driverId })
        .from(routes)
        .where(and(eq(routes.id, id), onlyDriverId ? isDrivenBy(onlyDriverId) : undefined)),
    );
  }
}
