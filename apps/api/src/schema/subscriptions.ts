import type { Currency } from '@drumbun/shared/contracts/common';
import type { Billing } from '@drumbun/shared/contracts/subscription';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, recordColumns } from './company-scope.ts';

/** At most one row: who is paid, and how long a company may try Drumbun first. */
export const billingTerms = pgTable('billing_terms', {
  payee: text().notNull(),
  iban: text().notNull(),
  trialDays: integer().notNull(),
});

export const plans = pgTable('plans', {
  name: text().primaryKey(),
  maxDrivers: integer().notNull(),
  monthlyMinor: integer().notNull(),
  currency: text().$type<Currency>().notNull(),
  createdAt: moment().notNull(),
});

/** Each keeps its plan as it was offered, whatever the operator changes later. */
export const paymentRequests = pgTable(
  'payment_requests',
  {
    ...recordColumns(),
    reference: text().notNull(),
    planName: text().notNull(),
    maxDrivers: integer().notNull(),
    months: integer().notNull(),
    amountMinor: integer().notNull(),
    currency: text().$type<Currency>().notNull(),
    billing: jsonb().$type<Billing>().notNull(),
    createdAt: moment().notNull(),
    paidAt: moment(),
  },
  (t) => companyScope(t, t.id),
);
