import { OFFICE } from '@drumbun/shared/contracts/endpoint';
import { PUSHES_PER_POLL, type Push } from '@drumbun/shared/contracts/pushes';
import { LEFT_OPEN } from '@drumbun/shared/rules/reminder';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, inArray, lt, lte, or, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { pushes } from '../../../schema/pushes.ts';
import { routes } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';

const { companyId, userId, shownInSessions, ...pushColumns } = getTableColumns(pushes);
const routeColumns = {
  id: routes.id,
  number: routes.number,
  name: routes.name,
  driverId: routes.driverId,
};

const waitingPushes = prepared(
  (
    tx,
    {
      readerId,
      sessionId,
      sharedSince,
    }: Given<{ readerId: string; sessionId: string; sharedSince: string }>,
  ) =>
    tx
      .select(pushColumns)
      .from(pushes)
      .where(
        and(
          eq(userId, readerId),
          sql`${sessionId} <> all(${shownInSessions})`,
          or(eq(sql`cardinality(${shownInSessions})`, 0), gt(pushes.createdAt, sharedSince)),
        ),
      )
      .orderBy(pushes.createdAt)
      .limit(PUSHES_PER_POLL),
);

@Injectable()
export class PushesRepository {
  constructor(private readonly db: Database) {}

  /** A person gets one push for each tag, however often it is queued. */
  async insertOnce(rows: (typeof pushes.$inferInsert)[]) {
    await this.db.tx.insert(pushes).values(rows).onConflictDoNothing();
  }

  /** What no device has shown, and what another of the person's devices showed since `sharedSince`. */
  waitingFor(caller: Caller, sharedSince: string): Promise<Push[]> {
    return waitingPushes(this.db.tx, {
      readerId: caller.userId,
      sessionId: caller.sessionId,
      sharedSince,
    });
  }

  async markShown({ sessionId, ...caller }: Caller, ids: string[]) {
    const marked = await this.db.tx
      .update(pushes)
      .set({
        shownInSessions: sql`array_append(array_remove(${shownInSessions}, ${sessionId}), ${sessionId})`,
      })
      .where(and(eq(userId, caller.userId), inArray(pushes.id, ids)))
      .returning({ id: pushes.id });
    found(marked);
  }

  async knownTags(tags: string[]): Promise<string[]> {
    const rows = await this.db.tx
      .selectDistinct({ tag: pushes.tag })
      .from(pushes)
      .where(inArray(pushes.tag, tags));
    return rows.map(({ tag }) => tag);
  }

  async deleteBefore(moment: string) {
    await this.db.tx.delete(pushes).where(lt(pushes.createdAt, moment));
  }

  activeUsers(audience: { userIds?: string[]; office?: boolean }) {
    const named = inArray(users.id, audience.userIds ?? []);
    return this.db.tx
      .select({ id: users.id, language: users.language })
      .from(users)
      .where(
        and(
          eq(users.active, true),
          audience.office ? or(named, inArray(users.role, OFFICE)) : named,
        ),
      );
  }

  async route(id: string) {
    return found(await this.db.tx.select(routeColumns).from(routes).where(eq(routes.id, id)));
  }

  routesOpenSince(moment: string) {
    return this.db.tx
      .select(routeColumns)
      .from(routes)
      .where(and(inArray(routes.status, LEFT_OPEN), lte(routes.startedAt, moment)));
  }
}
