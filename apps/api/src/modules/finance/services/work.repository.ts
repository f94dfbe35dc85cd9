import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { ON_TIME_GRACE_MINUTES } from '../../../domain/money/work.calculator.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { countOf, total, within } from './money-sql.ts';

const atDoor = sql`${stops.side} is not null`;
const calledAt = sql`${atDoor} and ${stops.state} <> 'depot'`;
const promised = sql`${stops.requested} ->> 'to'`;
const grace = sql`make_interval(mins => ${ON_TIME_GRACE_MINUTES})`;
const hadDeadline = sql`(${stops.plannedEta} is not null or ${promised} is not null)`;
const keptDeadline = sql`coalesce(${stops.arrivedAt}, ${stops.actedAt})
  <= coalesce((${promised})::timestamptz, ${stops.plannedEta} + ${grace})`;
const homeKm = sql`case when ${routes.finishedAt} is not null then (${routes.endLeg} ->> 'legKm')::float end`;

@Injectable()
export class WorkRepository {
  constructor(private readonly db: Database) {}

  /** The routes that started in the span, newest first, with what their own van has done so far. */
  routes(started: Span) {
    const settled = this.settledStops();
    return this.db.tx
      .select({
        id: routes.id,
        number: routes.number,
        name: routes.name,
        driverId: routes.driverId,
        startedAt: sql`${routes.startedAt}`.mapWith(routes.startedAt),
        counts: {
          km: sql`${settled.km} + coalesce(${homeKm}, 0)`.mapWith(Number),
          stops: settled.stops,
          done: settled.done,
          failed: settled.failed,
          timed: settled.timed,
          onTime: settled.onTime,
        },
      })
      .from(routes)
      .crossJoinLateral(settled)
      .where(and(within(routes.startedAt, started), isNull(routes.discardedAt)))
      .orderBy(desc(routes.startedAt));
  }

  private settledStops() {
    return this.db.tx
      .select({
        km: total(stops.legKm).as('km'),
        stops: count(stops.side).as('doors'),
        done: countOf(sql`${atDoor} and ${stops.state} = 'done'`).as('done'),
        failed: countOf(sql`${atDoor} and ${stops.state} = 'failed'`).as('failed'),
        timed: countOf(sql`${calledAt} and ${hadDeadline}`).as('timed'),
        onTime: countOf(sql`${calledAt} and ${keptDeadline}`).as('on_time'),
      })
      .from(stops)
      .where(
        and(
          eq(stops.routeId, routes.id),
          inArray(stops.state, ['done', 'failed', 'depot']),
          isNull(stops.partnerId),
          isNull(stops.voidedAt),
        ),
      )
      .as('settled');
  }
}
