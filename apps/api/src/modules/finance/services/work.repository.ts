import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { ON_TIME_GRACE_MINUTES } from '../../../domain/money/work.calculator.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { countOf, total, within } from './money-sql.ts';

const atDoor = isNotNull(stops.side);
const deadline = sql`coalesce((${stops.requested} ->> 'to')::timestamptz, ${stops.plannedEta} + make_interval(mins => ${ON_TIME_GRACE_MINUTES}))`;
/** Null for a stop that had no time to keep, or that the van never reached. */
const wasOnTime = sql`case when ${atDoor} and ${stops.state} <> 'depot' then coalesce(${stops.arrivedAt}, ${stops.actedAt}) <= ${deadline} end`;
const homeKm = sql`case when ${routes.finishedAt} is not null then (${routes.endLeg} ->> 'legKm')::float end`;

@Injectable()
export class WorkRepository {
  constructor(private readonly db: Database) {}

  /** The routes that started in the span, newest first, with what their own van has done so far. */
  routes(started: Span) {
    return this.db.tx
      .select({
        id: routes.id,
        number: routes.number,
        name: routes.name,
        driverId: routes.driverId,
        startedAt: sql`${routes.startedAt}`.mapWith(routes.startedAt),
        counts: {
          km: sql`${total(stops.legKm)} + coalesce(${homeKm}, 0)`.mapWith(Number),
          stops: countOf(atDoor),
          done: countOf(sql`${atDoor} and ${stops.state} = 'done'`),
          failed: countOf(sql`${atDoor} and ${stops.state} = 'failed'`),
          timed: countOf(isNotNull(wasOnTime)),
          onTime: countOf(wasOnTime),
        },
      })
      .from(routes)
      .leftJoin(
        stops,
        and(
          eq(stops.routeId, routes.id),
          inArray(stops.state, ['done', 'failed', 'depot']),
          isNull(stops.partnerId),
          isNull(stops.voidedAt),
        ),
      )
      .where(and(within(routes.startedAt, started), isNull(routes.discardedAt)))
      .groupBy(routes.companyId, routes.id)
      .orderBy(desc(routes.startedAt));
  }
}
