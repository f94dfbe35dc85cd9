import type { User } from '@drumbun/shared/contracts/users';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { users } from '../../../schema/users.ts';

const { passwordHash, pushToken, ...plainColumns } = getTableColumns(users);
const userColumns = { ...plainColumns, invited: sql<boolean>`${passwordHash} is null` };

@Injectable()
export class UsersRepository {
  constructor(private readonly db: Database) {}

  list(): Promise<User[]> {
    return this.db.tx.select(userColumns).from(users).orderBy(users.name);
  }

  async get(id: string): Promise<User> {
    return found(await this.db.tx.select(userColumns).from(users).where(eq(users.id, id)));
  }

  async getByEmail(email: string): Promise<User> {
    return found(
      await this.db.tx
        .select(userColumns)
        .from(users)
        .where(and(eq(users.email, email), eq(users.active, true))),
    );
  }

  /** Makes changes to a company's people take turns, since their rules span several rows. */
  async takeTurn() {
    await this.db.takeTurn('people');
  }

  async passwordHashOf(id: string): Promise<string | null> {
    return found(await this.db.tx.select({ passwordHash }).from(users).where(eq(users.id, id)))
      .passwordHash;
  }

  async update(id: string, changes: Partial<typeof users.$inferInsert>): Promise<User> {
    return found(
      await this.db.tx
        .update(users)
        .set({ ...changes, id })
        .where(eq(users.id, id))
        .returning(userColumns),
    );
  }

  async insert(user: typeof users.$inferInsert) {
    await this.db.tx.insert(users).values(user);
  }
}
