import type { Message } from '@drumbun/shared/contracts/messages';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { messages } from '../../../schema/messages.ts';
import { users } from '../../../schema/users.ts';

@Injectable()
export class MessagesRepository {
  constructor(private readonly db: Database) {}

  /** False if a message with this id is already stored. */
  async insert(message: typeof messages.$inferInsert): Promise<boolean> {
    // A thread's messages commit in turn, or a reader's mark could pass one not yet visible.
    await this.db.takeTurn(`thread ${message.routeId}`);
    const { rowCount } = await this.db.tx.insert(messages).values(message).onConflictDoNothing();
    return rowCount === 1;
  }

  async get(routeId: string, id: string): Promise<Message> {
    return found(
      await this.select().where(and(eq(messages.routeId, routeId), eq(messages.id, id))),
    );
  }

  ofRoute(routeId: string): Promise<Message[]> {
    return this.select().where(eq(messages.routeId, routeId)).orderBy(messages.arrival);
  }

  private select() {
    const { id, routeId, fromUserId, text, at } = messages;
    return this.db.tx
      .select({ id, routeId, fromUserId, fromName: users.name, text, at })
      .from(messages)
      .innerJoin(users, eq(users.id, fromUserId));
  }
}
