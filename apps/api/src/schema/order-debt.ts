import type { Currency } from '@drumbun/shared/contracts/common';
import { sql } from 'drizzle-orm';
import { index, jsonb, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

/** The sum of an order's payments' credits, in minor units. */
export type Credited = Partial<Record<Currency, { carriage: number; cod: number }>>;

/** Kept on the order, so that an index can hold just the few orders that are in debt. */
export const creditedColumn = () => jsonb().$type<Credited>().notNull().default({});

/** Carriage falls due when its payer's door has been visited. */
export const carriageDebt = sql<number>`case
  when payment_method <> 'free' and (status in ('delivered', 'returned')
    or payer = 'sender' and tab not in ('pickup', 'cancelled'))
  then greatest(0, price_minor - coalesce((credited -> currency ->> 'carriage')::bigint, 0))
  else 0 end`;

export const codDebt = sql<number>`case
  when status = 'delivered'
  then greatest(0, cod_minor - coalesce((credited -> currency ->> 'cod')::bigint, 0))
  else 0 end`;

export const isInDebt = sql`${carriageDebt} + ${codDebt} > 0`;

export const debtIndex = (t: Record<'companyId' | 'createdAt' | 'id', ExtraConfigColumn>) =>
  index('orders_in_debt').on(t.companyId, t.createdAt, t.id).where(isInDebt);
