import type { DebtAge, DebtFilter } from '@drumbun/shared/contracts/ledger';
import { Injectable } from '@nestjs/common';
import { and, count, eq, gt, ne, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import type { AgeLimits } from '../../../domain/money/debt-age.policy.ts';
import { carriageDebt, codDebt, isInDebt } from '../../../schema/order-debt.ts';
import { orders } from '../../../schema/orders.ts';
import { awaitsPayout, payments } from '../../../schema/payments.ts';
import { total } from './money-sql.ts';

const ageOf = ({ week, month }: AgeLimits) => sql<DebtAge>`case
  when ${orders.createdAt} >= ${week} then 'week'
  when ${orders.createdAt} >= ${month} then 'month' else 'older' end`;

const enteredAfter = (orderId: string) =>
  gt(
    sql`(${orders.createdAt}, ${orders.id})`,
    sql`(select last.created_at, last.id from ${orders} last where last.id = ${orderId})`,
  );

/** What customers owe the company, and what the company owes senders. */
@Injectable()
export class DebtsRepository {
  constructor(private readonly db: Database) {}

  unpaidByAge(limits: AgeLimits) {
    const age = ageOf(limits).as('age');
    return this.db.tx
      .select({
        age,
        currency: orders.currency,
        count: count(),
        amountMinor: total(sql`${carriageDebt} + ${codDebt}`),
      })
      .from(orders)
      .where(isInDebt)
      .groupBy(age, orders.currency);
  }

  unpaid(
    limits: AgeLimits,
    { age, currency, cursor }: DebtFilter & { cursor?: string },
    limit: number,
  ) {
    return this.db.tx
      .select({
        orderId: orders.id,
        awb: orders.awb,
        currency: orders.currency,
        createdAt: orders.createdAt,
        payer: orders.payer,
        sender: orders.sender,
        recipient: orders.recipient,
        carriageMinor: sql`${carriageDebt}`.mapWith(Number),
        codMinor: sql`${codDebt}`.mapWith(Number),
      })
      .from(orders)
      .where(
        and(
          isInDebt,
          age && eq(ageOf(limits), age),
          currency && eq(orders.currency, currency),
          cursor ? enteredAfter(cursor) : undefined,
        ),
      )
      .orderBy(orders.createdAt, orders.id)
      .limit(limit);
  }

  payoutTotals() {
    return this.db.tx
      .select({ currency: payments.currency, amountMinor: total(payments.codMinor) })
      .from(payments)
      .where(awaitsPayout)
      .groupBy(payments.currency)
      .having(({ amountMinor }) => ne(amountMinor, 0));
  }

  ordersAwaitingPayout(cursor: string | undefined, limit: number) {
    const awaiting = this.db.tx
      .select({ orderId: payments.orderId })
      .from(payments)
      .where(awaitsPayout)
      .groupBy(payments.orderId, payments.currency)
      .having(ne(total(payments.codMinor), 0));
    // As an array: in a join the planner expects many, and reads every order.
    const isAwaiting = sql`${orders.id} = any(array${awaiting})`;
    return this.db.tx
      .select({ orderId: orders.id, awb: orders.awb, sender: orders.sender })
      .from(orders)
      .where(and(isAwaiting, cursor ? enteredAfter(cursor) : undefined))
      .orderBy(orders.createdAt, orders.id)
      .limit(limit);
  }
}
