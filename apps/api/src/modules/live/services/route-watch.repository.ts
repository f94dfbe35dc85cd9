import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, inArray, isNull, min, or, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { MOST_OF_A_KIND } from '../../../domain/live/attention.policy.ts';
import { ON_TIME_GRACE_MINUTES } from '../../../domain/money/work.calculator.ts';
import { conflicts } from '../../../schema/conflicts.ts';
import { positions } from '../../../schema/fixes.ts';
import { vans } from '../../../schema/fleet.ts';
import { orders } from '../../../schema/orders.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';

const onRoute = {
  routeId: routes.id,
  routeNumber: routes.number,
  routeName: routes.name,
  driverName: users.name,
  driverPhone: users.phone,
};
const itsDriver = eq(users.id, routes.driverId);

const activeVans = prepared((tx) =>
  tx
    .select({
      ...onRoute,
      vanPlate: vans.plate,
      startedAt: routes.startedAt,
      stopCount: routes.stopCount,
      openStopCount: routes.openStopCount,
      fix: { lat: positions.lat, lon: positions.lon, at: positions.at },
    })
    .from(routes)
    .innerJoin(users, itsDriver)
    .leftJoin(vans, eq(vans.id, routes.vanId))
    .leftJoin(positions, eq(positions.routeId, routes.id))
    .where(eq(routes.status, 'active'))
    .orderBy(users.name, routes.number),
);

const lateRoutes = prepared((tx, { now }: Given<{ now: string }>) => {
  const grace = sql`make_interval(mins => ${ON_TIME_GRACE_MINUTES})`;
  const deadline = sql`coalesce((${stops.requested} ->> 'to')::timestamptz, ${stops.plannedEta} + ${grace})`;
  const lateStops = tx
    .select({
      count: count().as('late_count'),
      stopId: sql<string>`(array_agg(${stops.id} order by ${stops.seq}))[1]`.as('first_late'),
      at: sql`${min(stops.eta)}`.mapWith(stops.eta).as('first_eta'),
    })
    .from(stops)
    .where(
      and(
        eq(stops.routeId, routes.id),
        eq(stops.state, 'pending'),
        isNull(stops.voidedAt),
        sql`${stops.side} is not null and ${stops.eta} is not null`,
        sql`greatest(${stops.eta}, ${now}) > ${deadline}`,
      ),
    )
    .as('late_stops');
  const { at, stopId } = lateStops;
  return tx
    .select({ ...onRoute, id: routes.id, at, stopId, count: lateStops.count })
    .from(routes)
    .innerJoinLateral(lateStops, sql`${lateStops.count} > 0`)
    .leftJoin(users, itsDriver)
    .where(inArray(routes.status, ['assigned', 'active']))
    .orderBy(at)
    .limit(MOST_OF_A_KIND);
});

const routesLeftOpen = prepared((tx, { lastEvening }: Given<{ lastEvening: string }>) => {
  const start = sql`coalesce(${routes.startedAt}, ${routes.startAt})`;
  const end = sql`coalesce(${routes.finishedAt}, ${start} + make_interval(mins => ${routes.totalMin}))`;
  return tx
    .select({ ...onRoute, id: routes.id, at: sql`${end}`.mapWith(routes.startAt) })
    .from(routes)
    .leftJoin(users, itsDriver)
    .where(
      or(
        eq(routes.status, 'finished'),
        and(eq(routes.status, 'active'), sql`${end} < ${lastEvening}`),
      ),
    )
    .orderBy(end)
    .limit(MOST_OF_A_KIND);
});

const openConflicts = prepared((tx) => {
  const { id, at, orderId, kind: cause } = conflicts;
  return tx
    .select({ ...onRoute, id, at, orderId, cause, awb: orders.awb })
    .from(conflicts)
    .innerJoin(routes, eq(routes.id, conflicts.routeId))
    .innerJoin(orders, eq(orders.id, orderId))
    .leftJoin(users, eq(users.id, conflicts.userId))
    .where(isNull(conflicts.resolvedAt))
    .orderBy(desc(at))
    .limit(MOST_OF_A_KIND);
});

@Injectable()
export class RouteWatchRepository {
  constructor(private readonly db: Database) {}

  vans() {
    return activeVans(this.db.tx, {});
  }

  /** One row a route: how many of its doors it will reach late, and the first of them. */
  late(now: string) {
    return lateRoutes(this.db.tx, { now });
  }

  /** Finished but not closed, or still active though it should have ended by the last evening. */
  leftOpen(lastEvening: string) {
    return routesLeftOpen(this.db.tx, { lastEvening });
  }

  conflicts() {
    return openConflicts(this.db.tx, {});
  }
}
