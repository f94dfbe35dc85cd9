import type { Expense, NewExpense } from '@drumbun/shared/contracts/expenses';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { expenses } from '../../../schema/cash.ts';

@Injectable()
export class ExpensesRepository {
  constructor(private readonly db: Database) {}

  async get(id: string, onlyDriverId?: string) {
    return found(await this.select([eq(expenses.id, id)], onlyDriverId));
  }

  ofRoute(routeId: string, onlyDriverId?: string) {
    return this.select([eq(expenses.routeId, routeId), isNull(expenses.voidedAt)], onlyDriverId);
  }

  async insertOnce({ amount, ...expense }: NewExpense & { driverId: string }) {
    await this.db.tx
      .insert(expenses)
      .values({ ...expense, amountMinor: toMinor(amount) })
      .onConflictDoNothing();
  }

  /** False once a handover has counted it. */
  async strikeOut(id: string, voidedAt: string): Promise<boolean> {
    const { rowCount } = await this.db.tx
      .update(expenses)
      .set({ voidedAt })
      .where(and(eq(expenses.id, id), isNull(expenses.handedOverAt)));
    return rowCount === 1;
  }

  private async select(conditions: SQL[], onlyDriverId?: string): Promise<Expense[]> {
    const rows = await this.db.tx
      .select()
      .from(expenses)
      .where(and(...conditions, onlyDriverId ? eq(expenses.driverId, onlyDriverId) : undefined))
      .orderBy(expenses.at);
    return rows.map(({ companyId, amountMinor, handedOverAt, voidedAt, ...expense }) => ({
      ...expense,
      amount: fromMinor(amountMinor),
      handedOver: handedOverAt !== null,
    }));
  }
}
