import { Injectable } from '@nestjs/common';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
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

  async findCaller(sessionId: string): Promise<Caller | undefined> {
    const [caller] = await this.db.tx
      .select({
        companyId: users.companyId,
        userId: users.id,
        role: users.role,
        sessionId: sessions.id,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .innerJoin(companies, mayWork)
      .where(eq(sessions.id, sessionId));
    return caller;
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

  async remove(id: string) {
    await this.db.tx.delete(sessions).where(eq(sessions.id, id));
  }
}
