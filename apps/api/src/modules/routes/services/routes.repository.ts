import type { RouteStatus, RouteSummary } from '@drumbun/shared/contracts/route';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, getTableColumns, inArray, isNull, lt, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { companies } from '../../../schema/companies.ts';
import { positions } from '../../../schema/fixes.ts';
import { vans } from '../../../schema/fleet.ts';
import { routes } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';

type RouteRow = typeof routes.$inferSelect;

const namedColumns = { ...getTableColumns(routes), driverName: users.name, vanPlate: vans.plate };
const isListed = isNull(routes.discardedAt);

const routeById = prepared((tx, { id }: Given<{ id: string }>) =>
  tx
    .select({
      ...namedColumns,
      capacityKg: vans.capacityKg,
      serviceMinutes: companies.serviceMinutes,
      doorHours: companies.doorHours,
      position: { lat: positions.lat, lon: positions.lon, at: positions.at },
    })
    .from(routes)
    .innerJoin(companies, eq(companies.id, routes.companyId))
    .leftJoin(users, eq(users.id, routes.driverId))
    .leftJoin(vans, eq(vans.id, routes.vanId))
    .leftJoin(positions, eq(positions.routeId, routes.id))
    .where(eq(routes.id, id)),
);

@Injectable()
export class RoutesRepository {
  constructor(private readonly db: Database) {}

  /** Waits for, and then keeps out, any other change to this route. */
  async lock(id: string) {
    await this.db.tx.execute(
      sql`select pg_advisory_xact_lock_shared(${this.lockKey('all')}), pg_advisory_xact_lock(${this.lockKey(id)})`,
    );
  }

  /** Waits for, and then keeps out, any other change to any of the company's routes. */
  async lockAll() {
    await this.db.tx.execute(sql`select pg_advisory_xact_lock(${this.lockKey('all')})`);
  }

  async find(id: string) {
    const [route] = await routeById(this.db.tx, { id });
    return route;
  }

  newest(limit: number, only: { status?: RouteStatus; below?: number }): Promise<RouteSummary[]> {
    return this.db.tx
      .select(namedColumns)
      .from(routes)
      .leftJoin(users, eq(users.id, routes.driverId))
      .leftJoin(vans, eq(vans.id, routes.vanId))
      .where(
        and(
          isListed,
          only.status && eq(routes.status, only.status),
          only.below ? lt(routes.number, only.below) : undefined,
        ),
      )
      .orderBy(desc(routes.number))
      .limit(limit);
  }

  countByStatus() {
    return this.db.tx
      .select({ status: routes.status, count: count() })
      .from(routes)
      .where(isListed)
      .groupBy(routes.status);
  }

  /** The one under way, then those to come, then the latest finished. */
  async unclosedIdsOf(driverId: string, limit: number): Promise<string[]> {
    const rows = await this.db.tx
      .select({ id: routes.id })
      .from(routes)
      .where(
        and(
          eq(routes.driverId, driverId),
          inArray(routes.status, ['active', 'assigned', 'finished']),
        ),
      )
      .orderBy(routes.status, desc(routes.finishedAt), routes.startAt)
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  async insert(route: typeof routes.$inferInsert) {
    await this.db.tx.insert(routes).values(route);
  }

  async update({ id, companyId, ...columns }: RouteRow) {
    await this.db.tx.update(routes).set(columns).where(eq(routes.id, id));
  }

  private lockKey(name: string) {
    return sql`hashtextextended(${`routes ${this.db.companyId} ${name}`}, 0)`;
  }
}
