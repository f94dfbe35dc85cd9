import type { Span } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { eq, gt, sql, type Column } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../../common/database/database.ts';
import { streamRows } from '../../../common/database/stream-rows.ts';
import { expenses, handovers } from '../../../schema/cash.ts';
import { carriageDebt, codDebt } from '../../../schema/order-debt.ts';
import { orders } from '../../../schema/orders.ts';
import { payments } from '../../../schema/payments.ts';
import { routes } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';
import { payerName, within } from './money-sql.ts';

const counters = alias(users, 'counted_by');
const carrier = { driverName: sql<string | null>`${users.name}`, routeNumber: routes.number };

const nameOf = (party: Column) => sql<string>`${party} ->> 'name'`;
const placeOf = (party: Column) =>
  sql<string>`concat_ws(', ', coalesce(${party} ->> 'locality', ${party} ->> 'town'), ${party} ->> 'country')`;

@Injectable()
export class ExportRowsRepository {
  constructor(private readonly db: Database) {}

  async hasSheetLongerThan(rows: number, span: Span): Promise<boolean> {
    const { tx } = this.db;
    if ((await tx.$count(payments, within(payments.recordedAt, span))) > rows) return true;
    // No index counts a period's orders, and few companies have that many in all.
    const hasSoMany = (await tx.$count(orders, gt(orders.number, rows))) > 0;
    return hasSoMany && (await tx.$count(orders, within(orders.createdAt, span))) > rows;
  }

  payments(span: Span) {
    const { id, reversesId, method, currency, carriageMinor, codMinor } = payments;
    const { recordedAt: at, clearedAt, paidOverAt, note } = payments;
    const money = { method, currency, carriageMinor, codMinor, clearedAt, paidOverAt };
    return streamRows(
      this.db.tx,
      { ...carrier, ...money, id, at, reversesId, note, payerName, awb: orders.awb },
      (fields) =>
        this.db.tx
          .select(fields)
          .from(payments)
          .innerJoin(orders, eq(orders.id, payments.orderId))
          .leftJoin(users, eq(users.id, payments.driverId))
          .leftJoin(routes, eq(routes.id, payments.routeId))
          .where(within(at, span))
          .orderBy(at, id),
    );
  }

  orders(span: Span) {
    const { awb, status, currency, priceMinor, codMinor, payer, createdAt: at, endedAt } = orders;
    const derived = {
      method: orders.paymentMethod,
      senderName: nameOf(orders.sender),
      origin: placeOf(orders.sender),
      recipientName: nameOf(orders.recipient),
      destination: placeOf(orders.recipient),
      weightKg: sql<number>`(select sum((parcel -> 'weightKg')::numeric)::float from jsonb_array_elements(${orders.parcels}) parcel)`,
      debtMinor: sql<number>`(${carriageDebt} + ${codDebt})::float`,
    };
    return streamRows(
      this.db.tx,
      { ...derived, at, awb, status, currency, priceMinor, codMinor, payer, endedAt },
      (fields) =>
        this.db.tx.select(fields).from(orders).where(within(at, span)).orderBy(orders.number),
    );
  }

  expenses(span: Span) {
    const { at, kind, currency, amountMinor, note } = expenses;
    return streamRows(this.db.tx, { ...carrier, at, kind, currency, amountMinor, note }, (fields) =>
      this.db.tx
        .select(fields)
        .from(expenses)
        .innerJoin(users, eq(users.id, expenses.driverId))
        .innerJoin(routes, eq(routes.id, expenses.routeId))
        .where(sql`${within(at, span)} and ${expenses.voidedAt} is null`)
        .orderBy(at),
    );
  }

  handovers(span: Span) {
    const { at, currency, countedMinor } = handovers;
    const expectedMinor = sql<number>`(${handovers.collectedMinor} - ${handovers.expensesMinor})::float`;
    return streamRows(
      this.db.tx,
      { ...carrier, at, currency, countedMinor, expectedMinor, countedByName: counters.name },
      (fields) =>
        this.db.tx
          .select(fields)
          .from(handovers)
          .innerJoin(routes, eq(routes.id, handovers.routeId))
          .innerJoin(counters, eq(counters.id, handovers.countedById))
          .leftJoin(users, eq(users.id, routes.driverId))
          .where(within(at, span))
          .orderBy(at),
    );
  }
}
