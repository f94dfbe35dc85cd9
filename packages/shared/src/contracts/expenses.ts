import { z } from 'zod';
import { amount, byId, currency, id, instant, nothing, text } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

export const expenseKind = z.enum(['fuel', 'ferry', 'tolls', 'other']);

/** Something paid out of the cash bag. */
export const expenseFields = z.object({
  kind: expenseKind,
  amount: amount.min(0.01),
  currency,
  note: text(200).default(''),
});
const newExpense = expenseFields.extend({ id, routeId: id, at: instant });
export const expense = newExpense.extend({ driverId: id, handedOver: z.boolean() });

export type NewExpense = z.infer<typeof newExpense>;
export type Expense = z.infer<typeof expense>;

export const expensesApi = {
  record: {
    summary: "Log an expense paid from a route's cash",
    method: 'POST',
    path: '/expenses',
    access: EVERY_ROLE,
    body: newExpense,
    response: expense,
    changes: ['money'],
  },
  remove: {
    summary: 'Strike out an expense that no handover has counted yet',
    method: 'DELETE',
    path: '/expenses/:id',
    access: EVERY_ROLE,
    params: byId,
    response: nothing,
    changes: ['money'],
  },
} as const satisfies Contracts;
