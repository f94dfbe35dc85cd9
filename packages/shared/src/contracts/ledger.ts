import { z } from 'zod';
import { currency, day, id, instant, paymentMethod, side } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { expenseFields } from './expenses.ts';
import { payment } from './payments.ts';
import { sum } from './stats.ts';

const ledgerFilter = z
  .object({
    from: day,
    to: day,
    driverId: z.union([id, z.literal('office')]),
    routeId: id,
    method: paymentMethod,
    currency,
    /** With `commission`, the dates are those on which the commission was earned. */
    only: z.enum([
      'commission',
      'carriage',
      'cod',
      'awaiting_bank',
      'awaiting_payout',
      'with_driver',
    ]),
  })
  .partial();
const ledgerEntry = payment.extend({ awb: z.string(), payerName: z.string() });
const expenseFilter = ledgerFilter.pick({ from: true, to: true, driverId: true, currency: true });
const expenseEntry = expenseFields.extend({ id, routeId: id, at: instant, driverName: z.string() });

/** An order's age: up to 7 days, up to 30, or more. */
export const debtAge = z.enum(['week', 'month', 'older']);
const debtFilter = z.object({ age: debtAge, currency }).partial();
const customer = z.object({ name: z.string(), phone: z.string() });
const debt = z.object({
  orderId: id,
  awb: z.string(),
  days: z.int(),
  currency,
  debtors: z.array(customer.extend({ side, amount: z.number() })),
});

/** Negative when a payment was reversed after its money had been paid over. */
const payout = sum.extend({
  orderId: id,
  awb: z.string(),
  sender: customer,
  collectedAt: instant,
  paymentIds: z.array(id),
  awaitingBank: z.boolean(),
});

export type LedgerFilter = z.infer<typeof ledgerFilter>;
export type LedgerEntry = z.infer<typeof ledgerEntry>;
export type ExpenseFilter = z.infer<typeof expenseFilter>;
export type DebtFilter = z.infer<typeof debtFilter>;
export type DebtAge = z.infer<typeof debtAge>;
export type Payout = z.infer<typeof payout>;

/** The id of the last entry or order of the page before. */
const cursor = id.optional();
const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: id.nullable() });

export const ledgerApi = {
  payments: {
    summary: 'The payments behind a total, newest first; a driver gets only their own',
    method: 'GET',
    path: '/payments',
    access: EVERY_ROLE,
    query: ledgerFilter.extend({ cursor }),
    response: pageOf(ledgerEntry),
    reads: ['money'],
  },
  expenses: {
    summary: 'The expenses behind a total, newest first',
    method: 'GET',
    path: '/expenses',
    access: OFFICE,
    query: expenseFilter.extend({ cursor }),
    response: pageOf(expenseEntry),
    reads: ['money'],
  },
  debts: {
    summary: 'Orders whose payment is overdue, oldest first',
    method: 'GET',
    path: '/debts',
    access: OFFICE,
    query: debtFilter.extend({ cursor }),
    response: pageOf(debt).extend({
      counts: z.record(debtAge, z.int()),
      totals: z.array(sum),
    }),
    reads: ['money', 'orders'],
  },
  payouts: {
    summary: 'Cash on delivery that was collected and not yet paid over, oldest order first',
    method: 'GET',
    path: '/payouts',
    access: OFFICE,
    query: z.object({ cursor }),
    response: pageOf(payout).extend({ totals: z.array(sum) }),
    reads: ['money'],
  },
} as const satisfies Contracts;
