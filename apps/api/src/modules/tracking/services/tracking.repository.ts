import { Injectable } from '@nestjs/common';
import { and, count, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { asJson, unwrap } from '../../../common/database/as-json.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import type { NextVisit, Parcel } from '../../../domain/tracking/tracking-view.ts';
import { companies } from '../../../schema/companies.ts';
import { orderEvents, orders } from '../../../schema/orders.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { isClaim } from '../../../schema/stop-claims.ts';

const openDoorStop = and(
  inArray(stops.kind, ['pickup', 'delivery']),
  isClaim,
  isNull(stops.partnerId),
);

/** A draft's times promise nothing, so only a route that has a driver counts. */
function nextVisit(tx: Database['tx']) {
  const { kind, eta, timeZone, routeId, seq } = stops;
  const visit = tx
    .select({ kind, eta, timeZone, routeId, seq, status: routes.status })
    .from(stops)
    .innerJoin(routes, eq(routes.id, routeId))
    .where(
      and(
        eq(stops.orderId, orders.id),
        openDoorStop,
        inArray(routes.status, ['assigned', 'active']),
      ),
    )
    .orderBy(seq)
    .limit(1)
    .as('visit');
  const before = tx
    .select({ count: count() })
    .from(stops)
    .where(and(eq(routeId, visit.routeId), lt(seq, visit.seq), openDoorStop));
  const json = asJson({
    kind: visit.kind,
    eta: visit.eta,
    timeZone: visit.timeZone,
    stopsBefore: sql`case when ${visit.status} = 'active' then ${before} end`,
  });
  return sql<NextVisit | null>`${tx.select({ json }).from(visit)}`;
}

function events(tx: Database['tx']) {
  const { id, type, at, data, arrival, orderId } = orderEvents;
  const history = tx
    .select({ json: asJson({ id, type, at, data }) })
    .from(orderEvents)
    .where(eq(orderId, orders.id))
    .orderBy(at, arrival);
  return sql<Parcel['events']>`array${history}`;
}

const parcelByToken = prepared((tx, { trackingToken }: Given<{ trackingToken: string }>) => {
  const { awb, status, tab, holder, returning, sender, recipient } = orders;
  const order = { awb, status, tab, holder, returning, sender, recipient };
  return tx
    .select({ json: asJson({ order, events: events(tx), visit: nextVisit(tx) }) })
    .from(orders)
    .innerJoin(companies, isNull(companies.deletionRequestedAt))
    .where(eq(orders.trackingToken, trackingToken));
});

@Injectable()
export class TrackingRepository {
  constructor(private readonly db: Database) {}

  /** A company's links end the moment it asks to be deleted. */
  async find(trackingToken: string): Promise<Parcel | undefined> {
    return unwrap(await parcelByToken(this.db.tx, { trackingToken }))[0];
  }
}
