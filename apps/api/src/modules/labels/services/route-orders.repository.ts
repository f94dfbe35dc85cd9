import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { stops } from '../../../schema/routes.ts';

@Injectable()
export class RouteOrdersRepository {
  constructor(private readonly db: Database) {}

  /** Also those that have since been taken off it. */
  async idsEverOn(routeId: string) {
    const rows = await this.db.tx
      .select({ orderId: stops.orderId })
      .from(stops)
      .where(eq(stops.routeId, routeId));
    return new Set(rows.map(({ orderId }) => orderId));
  }
}
