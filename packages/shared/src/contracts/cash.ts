import { z } from 'zod';
import { byId, currency, id, instant, amount } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { expense } from './expenses.ts';

/** The cash counted at a handover. A currency that is left out stays with the driver. */
export const countedCash = z
  .array(
    z.object({
      currency,
      /** Negative when the office pays back a driver who spent more than they took. */
      amount: z.number().refine((value) => amount.safeParse(Math.abs(value)).success),
      /** What the counter was shown, so that a payment synced meanwhile is no shortfall. */
      expected: z.number().optional(),
    }),
  )
  .max(currency.options.length)
  .refine((lines) => new Set(lines.map((line) => line.currency)).size === lines.length);

/** Cash that no handover has counted: `expected` is `collected` less `expenses`. */
const heldCash = z.object({
  currency,
  collected: z.number(),
  expenses: z.number(),
  expected: z.number(),
});
const handover = heldCash.extend({
  id,
  counted: z.number(),
  difference: z.number(),
  at: instant,
  countedByName: z.string(),
});
const routeCash = z.object({
  held: z.array(heldCash),
  handovers: z.array(handover),
  expenses: z.array(expense),
});
/** What one driver still holds from one route. */
const cashBag = z.object({
  driverId: id,
  driverName: z.string(),
  routeId: id,
  routeNumber: z.int(),
  routeName: z.string(),
  routeClosed: z.boolean(),
  held: z.array(heldCash),
});

export type CountedCash = z.infer<typeof countedCash>;
export type HeldCash = z.infer<typeof heldCash>;
export type RouteCash = z.infer<typeof routeCash>;
export type CashBag = z.infer<typeof cashBag>;

export const cashApi = {
  bags: {
    summary: 'Cash that is still with drivers; a driver gets only their own',
    method: 'GET',
    path: '/cash',
    access: EVERY_ROLE,
    response: z.array(cashBag),
    reads: ['money'],
  },
  ofRoute: {
    summary: "A route's cash, expenses and handovers; a driver gets only their own",
    method: 'GET',
    path: '/routes/:id/cash',
    access: EVERY_ROLE,
    params: byId,
    response: routeCash,
    reads: ['money'],
  },
  handOver: {
    summary: "Take in a route's cash without closing it, or after it closed",
    method: 'POST',
    path: '/routes/:id/handovers',
    access: OFFICE,
    params: byId,
    body: z.object({ counted: countedCash }),
    response: routeCash,
    changes: ['money'],
  },
} as const satisfies Contracts;
