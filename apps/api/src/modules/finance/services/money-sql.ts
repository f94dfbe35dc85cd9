import type { Span } from '@drumbun/shared/rules/calendar';
import {
  and,
  eq,
  gte,
  isNotNull,
  lt,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { orders } from '../../../schema/orders.ts';
import { payments } from '../../../schema/payments.ts';

export const within = (column: Column, { start, end }: Span) =>
  and(gte(column, start), lt(column, end));

export const total = (value: SQLWrapper) => sql`coalesce(sum(${value}), 0)`.mapWith(Number);

export const countOf = (condition: SQLWrapper) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export const paidMinor = sql<number>`${payments.carriageMinor} + ${payments.codMinor}`;

export const payerName = sql<string>`(case ${payments.paidBy} when 'sender' then ${orders.sender} else ${orders.recipient} end) ->> 'name'`;

/**
 * Drivers' payments on delivered orders, where the later of payment and delivery is in the span.
 * Asked as two halves, because each of them can start from an index.
 */
export function commissionable(span: Span, driverId?: string) {
  const delivered = deliveredIn(span).as('delivered');
  // Joining every delivered order would read the company's whole history, so the few that the
  // span's own deliveries do not cover are looked up one by one.
  const endedAt = sql`coalesce(${delivered.endedAt}, (select other.ended_at from ${orders} other
    where other.id = ${payments.orderId} and other.status = 'delivered'))`;
  const half = (...conditions: (SQL | undefined)[]) =>
    new QueryBuilder({ casing: 'snake_case' })
      .select({
        id: payments.id,
        driverId: payments.driverId,
        currency: payments.currency,
        amountMinor: paidMinor.as('amount_minor'),
        recordedAt: payments.recordedAt,
        reversesId: payments.reversesId,
        endedAt: endedAt.as('ended_at'),
      })
      .from(payments)
      .leftJoin(delivered, eq(delivered.id, payments.orderId))
      .where(
        and(
          driverId ? eq(payments.driverId, driverId) : isNotNull(payments.driverId),
          ...conditions,
        ),
      );

  // These are few, but in a join the planner expects many, and reads every payment.
  const paidEarlier = deliveredIn(span, lt(orders.firstPaidAt, span.start));
  const prepaid = sql`${payments.orderId} = any(array(select id from ${paidEarlier} as paid_earlier))`;
  return half(within(payments.recordedAt, span), lt(endedAt, span.end))
    .unionAll(half(lt(payments.recordedAt, span.start), prepaid))
    .as('commissionable');
}

const deliveredIn = (span: Span, condition?: SQL) =>
  new QueryBuilder({ casing: 'snake_case' })
    .select({ id: orders.id, endedAt: orders.endedAt })
    .from(orders)
    .where(and(eq(orders.status, 'delivered'), within(orders.endedAt, span), condition));
