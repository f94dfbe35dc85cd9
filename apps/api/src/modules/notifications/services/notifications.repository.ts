import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { notifications } from '../../../schema/notifications.ts';
import { stops } from '../../../schema/routes.ts';

type NewRow = typeof notifications.$inferInsert;

/** A logged message, with the stop that it tells of as that now stands. */
export type LogEntry = Awaited<ReturnType<NotificationsRepository['ofOrder']>>[number];

@Injectable()
export class NotificationsRepository {
  constructor(private readonly db: Database) {}

  /** Gives back only those that were not logged before. */
  insertOnce(rows: NewRow[]) {
    return this.db.tx.insert(notifications).values(rows).onConflictDoNothing().returning();
  }

  ofOrder(orderId: string) {
    return this.entries()
      .where(eq(notifications.orderId, orderId))
      .orderBy(notifications.createdAt, desc(notifications.channel), desc(notifications.side));
  }

  async lock(id: string): Promise<LogEntry | undefined> {
    const [entry] = await this.entries()
      .where(eq(notifications.id, id))
      .for('update', { of: notifications });
    return entry;
  }

  async update(id: string, changes: Partial<NewRow>) {
    await this.db.tx.update(notifications).set(changes).where(eq(notifications.id, id));
  }

  queuedAndDueBefore(moment: string) {
    return this.db.tx
      .select()
      .from(notifications)
      .where(and(eq(notifications.status, 'queued'), lt(notifications.dueAt, moment)));
  }

  private entries() {
    const { kind, state, eta, timeZone, departedAt, voidedAt } = stops;
    return this.db.tx
      .select({
        ...getTableColumns(notifications),
        stop: { kind, state, eta, timeZone, departedAt, voidedAt },
      })
      .from(notifications)
      .leftJoin(stops, eq(stops.id, notifications.stopId));
  }
}
