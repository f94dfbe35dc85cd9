import type { Thread } from '@drumbun/shared/contracts/messages';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { messages, threadReads } from '../../../schema/messages.ts';
import { routes } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';

type Reader = { userId: string; seesAll: boolean; writtenSince: string };

const threadsOf = prepared((tx, { userId, seesAll, writtenSince }: Given<Reader>) => {
  const { id, number, name, status, driverId } = routes;
  const { fromUserId, text, at, arrival, routeId } = messages;
  const listed = tx
    .select({ id })
    .from(routes)
    .where(inArray(status, ['assigned', 'active', 'finished']))
    .union(tx.select({ id: routeId }).from(messages).where(gt(messages.receivedAt, writtenSince)));
  // As an array: in a join the planner reads every route that the company ever had.
  const isListed = sql`${id} = any(array${listed})`;
  const last = tx
    .select({ fromUserId, text, at, arrival })
    .from(messages)
    .where(eq(routeId, id))
    .orderBy(desc(arrival))
    .limit(1)
    .as('last');
  const isUnread = and(
    eq(routeId, id),
    ne(fromUserId, userId),
    gt(arrival, sql`coalesce(${threadReads.arrival}, 0)`),
  );

  return tx
    .select({
      route: { id, number, name, status, driverId, driverName: users.name },
      last: { fromUserId: last.fromUserId, text: last.text, at: last.at },
      unread: tx.$count(messages, isUnread),
    })
    .from(routes)
    .leftJoin(users, eq(users.id, driverId))
    .leftJoin(threadReads, and(eq(threadReads.routeId, id), eq(threadReads.userId, userId)))
    .leftJoinLateral(last, sql`true`)
    .where(and(isListed, sql`(${seesAll} or ${driverId} = ${userId})`))
    .orderBy(sql`${last.arrival} desc nulls last`, desc(number));
});

@Injectable()
export class ThreadsRepository {
  constructor(private readonly db: Database) {}

  async route(id: string) {
    return found(await this.db.tx.select().from(routes).where(eq(routes.id, id)));
  }

  /** The threads of routes on the road, and of any other written in since then; latest first. */
  listFor({ userId, role }: Caller, writtenSince: string): Promise<Thread[]> {
    return threadsOf(this.db.tx, { userId, writtenSince, seesAll: role !== 'driver' });
  }

  async markRead(userId: string, routeId: string, messageId: string) {
    const { arrival } = found(
      await this.db.tx
        .select({ arrival: messages.arrival })
        .from(messages)
        .where(and(eq(messages.routeId, routeId), eq(messages.id, messageId))),
    );
    await this.db.tx
      .insert(threadReads)
      .values({ userId, routeId, arrival })
      .onConflictDoUpdate({
        target: [threadReads.companyId, threadReads.routeId, threadReads.userId],
        set: { arrival },
        setWhere: lt(threadReads.arrival, arrival),
      });
  }
}
