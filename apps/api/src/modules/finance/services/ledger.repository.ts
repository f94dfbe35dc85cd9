import type { ExpenseFilter, LedgerFilter } from '@drumbun/shared/contracts/ledger';
import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Database } from '../../../common/database/database.ts';
import { expenses } from '../../../schema/cash.ts';
import { orders } from '../../../schema/orders.ts';
import { awaitsBank, awaitsPayout, isWithDriver, payments } from '../../../schema/payments.ts';
import { users } from '../../../schema/users.ts';
import { commissionable, payerName, within } from './money-sql.ts';

const isReversed = sql`exists (select from ${payments} reversal where reversal.reverses_id = ${payments.id})`;
const cancelsOutBeforePayout = sql`exists (select from ${payments} other
  where other.order_id = ${payments.orderId} and other.paid_over_at is null
    and (other.reverses_id = ${payments.id} or other.id = ${payments.reversesId}))`;

const ONLY = {
  carriage: ne(payments.carriageMinor, 0),
  cod: ne(payments.codMinor, 0),
  awaiting_bank: sql`${awaitsBank} and not ${isReversed}`,
  awaiting_payout: sql`${awaitsPayout} and not ${cancelsOutBeforePayout}`,
  with_driver: isWithDriver,
};

@Injectable()
export class LedgerRepository {
  constructor(private readonly db: Database) {}

  /** Newest first, after the payment that `cursor` names. */
  async ids(filter: LedgerFilter & { cursor?: string }, span: Span, limit: number) {
    const { driverId, routeId, method, currency, only, cursor } = filter;
    const rows = await this.db.tx
      .select({ id: payments.id })
      .from(payments)
      .where(
        and(
          only === 'commission'
            ? this.earnsCommission(span)
            : and(within(payments.recordedAt, span), only && ONLY[only]),
          driverId ? takenBy(driverId) : undefined,
          routeId ? eq(payments.routeId, routeId) : undefined,
          method && eq(payments.method, method),
          currency && eq(payments.currency, currency),
          cursor ? comesBefore(payments, payments.recordedAt, cursor) : undefined,
        ),
      )
      .orderBy(desc(payments.recordedAt), desc(payments.id))
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  expenses(
    { driverId, currency, cursor }: ExpenseFilter & { cursor?: string },
    span: Span,
    limit: number,
  ) {
    return this.db.tx
      .select({
        id: expenses.id,
        routeId: expenses.routeId,
        kind: expenses.kind,
        amountMinor: expenses.amountMinor,
        currency: expenses.currency,
        note: expenses.note,
        at: expenses.at,
        driverName: users.name,
      })
      .from(expenses)
      .innerJoin(users, eq(users.id, expenses.driverId))
      .where(
        and(
          within(expenses.at, span),
          isNull(expenses.voidedAt),
          driverId ? eq(expenses.driverId, driverId) : undefined,
          currency && eq(expenses.currency, currency),
          cursor ? comesBefore(expenses, expenses.at, cursor) : undefined,
        ),
      )
      .orderBy(desc(expenses.at), desc(expenses.id))
      .limit(limit);
  }

  /** What each payment was for. */
  subjectsOf(ids: string[]) {
    return this.db.tx
      .select({ id: payments.id, awb: orders.awb, payerName })
      .from(payments)
      .innerJoin(orders, eq(orders.id, payments.orderId))
      .where(inArray(payments.id, ids));
  }

  private earnsCommission(span: Span) {
    const entry = commissionable(span);
    return inArray(payments.id, this.db.tx.select({ id: entry.id }).from(entry));
  }
}

const takenBy = (driverId: string) =>
  driverId === 'office' ? isNull(payments.driverId) : eq(payments.driverId, driverId);

const comesBefore = (table: typeof payments | typeof expenses, time: PgColumn, id: string) =>
  sql`(${time}, ${table.id}) < (select ${time}, ${table.id} from ${table} where ${table.id} = ${id})`;
