import { Injectable } from '@nestjs/common';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  notExists,
  sql,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { differenceBy, isEqual, keyBy, partition } from 'es-toolkit';
import { asJson, orNull } from '../../../common/database/as-json.ts';
import { insertMany, updateMany } from '../../../common/database/bulk.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import type { RouteStop } from '../../../domain/routes/route-state.ts';
import { depots } from '../../../schema/fleet.ts';
import { orderEvents, orders } from '../../../schema/orders.ts';
import { partners } from '../../../schema/partners.ts';
import { routes, stops } from '../../../schema/routes.ts';
import { isClaim } from '../../../schema/stop-claims.ts';

const { companyId, ...storedColumns } = getTableColumns(stops);
const { voidedAt, ...stopColumns } = storedColumns;

// Setting the id would lock out a payment that points to the stop, while that holds the order.
const overwrite = Object.keys(storedColumns)
  .filter((key) => key !== 'id')
  .map(toSnakeCase)
  .map((column) => `${column} = excluded.${column}`);
const OR_UPDATE = sql.raw(`on conflict (company_id, id) do update set ${overwrite.join()}`);

const idOf = ({ id }: RouteStop) => id;
const turnOf = ({ id, seq, eta }: RouteStop) => ({ id, seq, eta });

const selectStops = (tx: Database['tx']) =>
  tx
    .select({
      stop: asJson({
        ...stopColumns,
        depotName: orNull(depots.name),
        partnerName: orNull(partners.name),
      }),
      order: asJson({ id: orders.id, status: orders.status, holder: orders.holder }),
    })
    .from(stops)
    .innerJoin(orders, eq(orders.id, stops.orderId))
    .leftJoin(depots, eq(depots.id, stops.depotId))
    .leftJoin(partners, eq(partners.id, stops.partnerId));

const stopsOfRoute = prepared((tx, { routeId }: Given<{ routeId: string }>) =>
  selectStops(tx)
    .where(and(eq(stops.routeId, routeId), isNull(voidedAt)))
    .orderBy(stops.seq),
);

const stopsById = prepared((tx, { ids }: Given<{ ids: string[] }>) =>
  selectStops(tx).where(sql`${stops.id} = any(${ids})`),
);

@Injectable()
export class StopsRepository {
  constructor(private readonly db: Database) {}

  ofRoute(routeId: string) {
    return stopsOfRoute(this.db.tx, { routeId });
  }

  /** Voided or not. */
  async get(id: string): Promise<RouteStop> {
    return found(await this.among([id]));
  }

  /** Voided or not. */
  async among(ids: string[]): Promise<RouteStop[]> {
    return (await stopsById(this.db.tx, { ids })).map(({ stop }) => stop);
  }

  async standingOf(id: string) {
    const standing = { routeId: stops.routeId, isOpen: sql<boolean>`${isClaim}` };
    return found(await this.db.tx.select(standing).from(stops).where(eq(stops.id, id)));
  }

  /** The drop that went when the order's collection failed. */
  async lastVoidedDrop(routeId: string, orderId: string): Promise<RouteStop[]> {
    const isDrop = inArray(stops.kind, ['delivery', 'unload']);
    const rows = await selectStops(this.db.tx)
      .where(
        and(eq(stops.orderId, orderId), eq(stops.routeId, routeId), isDrop, isNotNull(voidedAt)),
      )
      .orderBy(desc(voidedAt))
      .limit(1);
    return rows.map(({ stop }) => stop);
  }

  /** The routes that have an open stop for any of these orders. */
  claimsOn(orderIds: string[]) {
    return this.db.tx
      .selectDistinct({ orderId: stops.orderId, routeId: routes.id, number: routes.number })
      .from(stops)
      .innerJoin(routes, eq(routes.id, stops.routeId))
      .where(and(inArray(stops.orderId, orderIds), isClaim));
  }

  async unclaimedOrderIds(limit: number): Promise<string[]> {
    const claims = this.db.tx
      .select({ id: stops.id })
      .from(stops)
      .where(and(eq(stops.orderId, orders.id), isClaim));
    const rows = await this.db.tx
      .select({ id: orders.id })
      .from(orders)
      .where(and(isNull(orders.endedAt), notExists(claims)))
      .orderBy(desc(orders.createdAt))
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  /** An action or correction is stored as the order event with its id. */
  async hasRecorded(actionId: string): Promise<boolean> {
    return (await this.db.tx.$count(orderEvents, eq(orderEvents.id, actionId))) > 0;
  }

  /** Writes the difference: stops that are gone are voided, and a voided one may come back. */
  async replace(before: RouteStop[], after: RouteStop[], now: string) {
    const { tx } = this.db;
    const gone = differenceBy(before, after, idOf).map(idOf);
    if (gone.length > 0)
      await tx.update(stops).set({ voidedAt: now }).where(inArray(stops.id, gone));

    const old = keyBy(before, idOf);
    // A tap shifts every stop ahead, and writing those whole would take most of its time.
    const [shifted, changed] = partition(
      after.filter((stop) => !isEqual(stop, old[stop.id])),
      (stop) => isEqual(stop, { ...old[stop.id], ...turnOf(stop) }),
    );
    await updateMany(tx, stops, shifted.map(turnOf));
    await insertMany(tx, stops, changed, OR_UPDATE);
  }

  async insertVoided(added: RouteStop[], at: string) {
    await insertMany(
      this.db.tx,
      stops,
      added.map((stop) => ({ ...stop, voidedAt: at })),
    );
  }
}
