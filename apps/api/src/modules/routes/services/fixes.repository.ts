import type { Fix } from '@drumbun/shared/contracts/fixes';
import { Injectable } from '@nestjs/common';
import { and, between, desc, eq, gt, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import type { Period } from '../../../domain/routes/presence.calculator.ts';
import { fixes, positions } from '../../../schema/fixes.ts';
import { routes, stops } from '../../../schema/routes.ts';

const fixColumns = { lat: fixes.lat, lon: fixes.lon, at: fixes.at };
const during = (routeId: string, { from, to }: Period) =>
  and(eq(fixes.routeId, routeId), between(fixes.at, from, to));

const routeWatch = prepared((tx, { routeId }: Given<{ routeId: string }>) => {
  const onVan = and(eq(stops.routeId, routeId), isNull(stops.voidedAt), isNull(stops.partnerId));
  const last = tx
    .select({ actedAt: stops.actedAt, seenLeaving: stops.seenLeaving })
    .from(stops)
    .where(and(onVan, isNotNull(stops.actedAt)))
    .orderBy(desc(stops.seq))
    .limit(1)
    .as('last');
  const next = tx
    .select({ state: stops.state, lat: stops.lat, lon: stops.lon })
    .from(stops)
    .where(and(onVan, isNull(stops.actedAt)))
    .orderBy(stops.seq)
    .limit(1)
    .as('next');

  const { status, driverId, formerDriverIds, finishedAt } = routes;
  const { lat, lon, at, checkedAt } = positions;
  return tx
    .select({
      route: { status, driverId, formerDriverIds, finishedAt },
      position: { lat, lon, at, checkedAt },
      last: { seenLeaving: last.seenLeaving, actedAt: last.actedAt },
      next: { state: next.state, lat: next.lat, lon: next.lon },
    })
    .from(routes)
    .leftJoin(positions, eq(positions.routeId, routes.id))
    .leftJoin(last, sql`true`)
    .leftJoin(next, sql`true`)
    .where(eq(routes.id, routeId));
});

type Position = Fix & { routeId: string; checkedAt: string | null };

const positionAdvance = prepared(
  (
    tx,
    {
      routeId,
      lat,
      lon,
      at,
      checkedAt,
      impossibleAfter,
    }: Given<Position & { impossibleAfter: string }>,
  ) =>
    tx
      .insert(positions)
      .values({ routeId, lat, lon, at, checkedAt })
      .onConflictDoUpdate({
        target: [positions.companyId, positions.routeId],
        set: {
          lat: sql`excluded.lat`,
          lon: sql`excluded.lon`,
          at: sql`excluded.at`,
          checkedAt: sql`coalesce(excluded.checked_at, ${positions.checkedAt})`,
        },
        setWhere: or(lt(positions.at, at), gt(positions.at, impossibleAfter)),
      }),
);

@Injectable()
export class FixesRepository {
  constructor(private readonly db: Database) {}

  /** The little of a route that it takes to tell whether new fixes can change it. */
  async watchOn(routeId: string) {
    return found(await routeWatch(this.db.tx, { routeId }));
  }

  async insertOnce(routeId: string, driverId: string, batch: Fix[]) {
    const all = (field: keyof Fix) => sql.param(batch.map((fix) => fix[field]));
    await this.db.tx.execute(sql`
      insert into ${fixes} (route_id, driver_id, lat, lon, at)
      select ${routeId}, ${driverId}, *
      from unnest(${all('lat')}::float8[], ${all('lon')}::float8[], ${all('at')}::timestamptz[])
      on conflict do nothing`);
  }

  /** Keeps the later fix, unless the stored one is after `impossibleAfter`: a wrong clock made it. */
  async advancePosition(position: Position, impossibleAfter: string) {
    await positionAdvance(this.db.tx, { ...position, impossibleAfter });
  }

  during(routeId: string, period: Period): Promise<Fix[]> {
    return this.db.tx
      .select(fixColumns)
      .from(fixes)
      .where(during(routeId, period))
      .orderBy(fixes.at);
  }

  /** The last fix of each five minutes. */
  sampledDuring(routeId: string, period: Period): Promise<Fix[]> {
    const slot = sql`floor(date_part('epoch', ${fixes.at}) / 300)`;
    return this.db.tx
      .selectDistinctOn([slot], fixColumns)
      .from(fixes)
      .where(during(routeId, period))
      .orderBy(slot, desc(fixes.at));
  }

  async deleteBefore(at: string) {
    await this.db.tx.delete(fixes).where(lt(fixes.at, at));
    await this.db.tx.delete(positions).where(lt(positions.at, at));
  }
}
