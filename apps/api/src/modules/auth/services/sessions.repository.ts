import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, ne } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { companies } from '../../../schema/companies.ts';
import { sessions, users } from '../../../schema/users.ts';

export type SessionRow = typeof sessions.$inferSelect;

const mayWork = and(
  eq(companies.id, users.companyId),
  eq(users.active, true),
  isNull(companies.deletionRequestedAt),
);

const userOfSession = prepared((tx, { sessionId }: Given<{ sessionId: string }>) =>
  tx
    .select({ userId: users.id, role: users.role })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(companies, mayWork)
    .where(eq(sessions.id, sessionId)),
);

@Injectable()
export class SessionsRepository {
  constructor(private readonly db: Database) {}

  async findLogin(email: string) {
    const [login] = await this.db.tx
      .select({ userId: users.id, passwordHash: users.passwordHash })
      .from(users)
      .innerJoin(companies, mayWork)
      .where(eq(users.email, email));
    return login;
  }

  async findCaller(companyId: string, sessionId: string): Promise<Caller | undefined> {
    const [user] = await this.db.readAtOnce(companyId, () =>
      userOfSession(this.db.tx, { sessionId }),
    );
    return user && { companyId, sessionId, ...user };
  }

  async lock(id: string): Promise<SessionRow | undefined> {
    const [session] = await this.db.tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, id))
      .for('update');
    return session;
  }

  async insert(session: typeof sessions.$inferInsert): Promise<SessionRow> {
    return found(await this.db.tx.insert(sessions).values(session).returning());
  }

  async update(id: string, changes: Partial<SessionRow>): Promise<SessionRow> {
    return found(
      await this.db.tx.update(sessions).set(changes).where(eq(sessions.id, id)).returning(),
    );
  }

  async removeAllOf(userId: string, keptId?: string) {
    await this.db.tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));
  }

  /** All of the company's, or those last used before a moment. */
  async removeAll(unusedSince?: string) {
    await this.db.tx
      .delete(sessions)
      .where(unusedSince ? lt(sessions.refreshedAt, unusedSince) : undefined);
  }

  async remove(id: string) {
    await this.db.tx.delete(sessions).where(eq(sessions.id, id));
  }
}
