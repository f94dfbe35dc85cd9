import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import { orders } from '../../../schema/orders.ts';
import { photos } from '../../../schema/photos.ts';
import { routes, stops } from '../../../schema/routes.ts';

const { companyId, ...photoColumns } = getTableColumns(photos);

export type StoredPhoto = Awaited<ReturnType<PhotosRepository['get']>>;

const photosWhere = (tx: Database['tx'], condition: SQL | undefined) =>
  tx
    .select({ ...photoColumns, orderEndedAt: orders.endedAt })
    .from(photos)
    .innerJoin(orders, eq(orders.id, photos.orderId))
    .where(condition)
    .orderBy(photos.takenAt);

const keptPhotos = prepared(
  (tx, { orderIds, purgeLine }: Given<{ orderIds: string[]; purgeLine: string }>) => {
    const kept = or(isNull(orders.endedAt), gt(orders.endedAt, purgeLine));
    return photosWhere(tx, and(sql`${photos.orderId} = any(${orderIds})`, kept));
  },
);

@Injectable()
export class PhotosRepository {
  constructor(private readonly db: Database) {}

  async get(id: string) {
    return found(await photosWhere(this.db.tx, eq(photos.id, id)));
  }

  keptFor(orderIds: string[], purgeLine: string) {
    return keptPhotos(this.db.tx, { orderIds, purgeLine });
  }

  expired(purgeLine: string, limit: number) {
    return photosWhere(this.db.tx, lte(orders.endedAt, purgeLine)).limit(limit);
  }

  async hasParcelPhoto(stopId: string) {
    const ofParcel = and(eq(photos.stopId, stopId), eq(photos.kind, 'parcel'));
    return (await this.db.tx.$count(photos, ofParcel)) > 0;
  }

  async stop(stopId: string) {
    return found(await this.stopsWhere(eq(stops.id, stopId)));
  }

  stopsOf(orderId: string) {
    return this.stopsWhere(eq(stops.orderId, orderId));
  }

  /** False if a photo with this id is already stored. */
  async insert(photo: typeof photos.$inferInsert) {
    const { rowCount } = await this.db.tx.insert(photos).values(photo).onConflictDoNothing();
    return rowCount === 1;
  }

  async remove(ids: string[]) {
    await this.db.tx.delete(photos).where(inArray(photos.id, ids));
  }

  private stopsWhere(condition: SQL) {
    const { driverId, formerDriverIds } = routes;
    return this.db.tx
      .select({ orderId: stops.orderId, driverId, formerDriverIds })
      .from(stops)
      .innerJoin(routes, eq(routes.id, stops.routeId))
      .where(condition);
  }
}
