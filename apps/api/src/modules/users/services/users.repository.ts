import type { User } from '@drumbun/shared/contracts/users';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { users } from '../../../schema/users.ts';

const { passwordHash, pushToken, ...userColumns } = getTableColumns(users);

@Injectable()
export class UsersRepository {
  constructor(private readonly db: Database) {}

  list(): Promise<User[]> {
    return this.db.tx.select(userColumns).from(users).orderBy(users.name);
  }

  async get(id: string): Promise<User> {
    return found(await this.db.tx.select(userColumns).from(users).where(eq(users.id, id)));
  }

  /** False if a user with this id is already stored. */
  async insert(user: typeof users.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.db.tx.insert(users).values(user).onConflictDoNothing();
    return rowCount === 1;
  }
}
