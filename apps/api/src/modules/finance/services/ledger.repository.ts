import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { orders } from '../../../schema/orders.ts';
import { awaitsBank, isWithDriver, payments } from '../../../schema/payments.ts';
import { commissionable, payerName, within } from './money-sql.ts';

const isReversed = sql`exists (select from ${payments} reversal where reversal.reverses_id = ${payments.id})`;

const ONLY = {
  carriage: ne(payments.carriageMinor, 0),
  cod: ne(payments.codMinor, 0),
  awaiting_bank: sql`${awaitsBank} and not ${isReversed}`,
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
          cursor ? comesBefore(cursor) : undefined,
        ),
      )
      .orderBy(desc(payments.recordedAt), desc(payments.id))
      .limit(limit);
    return rows.map(({ id }) => id);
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

const comesBefore = (id: string) =>
  sql`(${payments.recordedAt}, ${payments.id}) < (select last.recorded_at, last.id from ${payments} last where last.id = ${id})`;
