import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { notifications } from '../../../schema/notifications.ts';
import { stops } from '../../../schema/routes.ts';

type NewRow = typeof notifications.$inferInsert;

/** A logged message, with the stop that it tells of as that now stands. */
export type LogEntry = Awaited<ReturnType<NotificationsRepository['ofOrder']>>[number];

function entries(tx: Database['tx']) {
  const { kind, state, eta, timeZone, departedAt, voidedAt } = stops;
  return tx
    .select({
      ...getTableColumns(notifications),
      stop: { kind, state, eta, timeZone, departedAt, voidedAt },
    })
    .from(notifications)
    .leftJoin(stops, eq(stops.id, notifications.stopId));
}

const entriesOfOrder = prepared((tx, { orderId }: Given<{ orderId: string }>) =>
  entries(tx)
    .where(eq(notifications.orderId, orderId))
    .orderBy(notifications.createdAt, desc(notifications.channel), desc(notifications.side)),
);

const lockedEntry = prepared((tx, { id }: Given<{ id: string }>) =>
  entries(tx).where(eq(notifications.id, id)).for('update', { of: notifications }),
);

@Injectable()
export class NotificationsRepository {
  constructor(private readonly db: Database) {}

  /** Gives back only those that were not logged before. */
  insertOnce(rows: NewRow[]) {
    return this.db.tx.insert(notifications).values(rows).onConflictDoNothing().returning();
  }

  ofOrder(orderId: string) {
    return entriesOfOrder(this.db.tx, { orderId });
  }

  async lock(id: string): Promise<LogEntry | undefined> {
    const [entry] = await lockedEntry(this.db.tx, { id });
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
}
