import { Injectable } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { paymentRequests } from '../../../schema/subscriptions.ts';

export type PaymentRequestRow = typeof paymentRequests.$inferSelect;

@Injectable()
export class PaymentRequestsRepository {
  constructor(private readonly db: Database) {}

  list(): Promise<PaymentRequestRow[]> {
    return this.db.tx.select().from(paymentRequests).orderBy(desc(paymentRequests.createdAt));
  }

  async get(id: string): Promise<PaymentRequestRow> {
    return found(await this.db.tx.select().from(paymentRequests).where(eq(paymentRequests.id, id)));
  }

  async insertOnce(request: typeof paymentRequests.$inferInsert) {
    await this.db.tx.insert(paymentRequests).values(request).onConflictDoNothing();
  }

  /** Marking it twice keeps the first date. */
  async markPaid(reference: string, at: string): Promise<PaymentRequestRow> {
    return found(
      await this.db.tx
        .update(paymentRequests)
        .set({ paidAt: sql`coalesce(${paymentRequests.paidAt}, ${at})` })
        .where(eq(paymentRequests.reference, reference))
        .returning(),
    );
  }
}
