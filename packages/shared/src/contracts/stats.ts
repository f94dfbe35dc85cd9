import { z } from 'zod';
import { byId, currency, day, id, instant, paymentMethod } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { period } from './period.ts';

/** An amount never travels without its currency, since currencies are never added together. */
export const sum = z.object({ currency, amount: z.number() });

/** `count` leaves out reversals; `amount` is net of them. */
const methodTotal = sum.extend({ method: paymentMethod, count: z.int() });

/** Null for the office. */
const collector = z.object({ driverId: id.nullable(), driverName: z.string().nullable() });

const takings = z.object({
  totals: z.array(sum),
  collectors: z.array(collector.extend({ methods: z.array(methodTotal) })),
});

const moneyTotal = z.object({
  currency,
  /** `cash + transfer`, and also `carriage + cod`. */
  collected: z.number(),
  cash: z.number(),
  transfer: z.number(),
  carriage: z.number(),
  cod: z.number(),
  /** The collections whose commission falls in the period. */
  commissionBase: z.number(),
  commission: z.number(),
  expenses: z.number(),
});

/** Of the customers' doors that our own vans called at. A rate is null with nothing to measure. */
const work = z.object({
  stops: z.int(),
  km: z.number(),
  successRate: z.number().nullable(),
  onTimeRate: z.number().nullable(),
});

const driverStats = collector.extend({
  ...work.shape,
  routes: z.int(),
  money: z.array(moneyTotal),
});
const routeStats = collector.extend({
  ...work.shape,
  id,
  number: z.int(),
  name: z.string(),
  startedAt: instant,
  /** On the whole route, even where it outlasts the period. */
  collected: z.array(sum),
});

const stats = z.object({
  from: day,
  to: day,
  totals: z.array(moneyTotal),
  work,
  methods: z.array(methodTotal),
  days: z.array(sum.extend({ day })),
  drivers: z.array(driverStats),
  /** Those that started in the period, newest first. */
  routes: z.array(routeStats),
});

export type Sum = z.infer<typeof sum>;
export type MethodTotal = z.infer<typeof methodTotal>;
export type Collector = z.infer<typeof collector>;
export type Takings = z.infer<typeof takings>;
export type MoneyTotal = z.infer<typeof moneyTotal>;
export type Work = z.infer<typeof work>;
export type DriverStats = z.infer<typeof driverStats>;
export type RouteStats = z.infer<typeof routeStats>;
export type Stats = z.infer<typeof stats>;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const read = { method: 'GET', access: OFFICE, query: period } as const;

export const statsApi = {
  takings: {
    ...read,
    summary: "A period's payments, totalled by driver and method",
    path: '/takings',
    response: takings,
    reads: ['money'],
  },
  get: {
    ...read,
    summary: "A period's collections, commission and work, by driver, method, day and route",
    path: '/stats',
    response: stats,
    reads: ['money', 'orders'],
  },
  mine: {
    ...read,
    summary: "The caller's own collections and commission, and their rate today",
    path: '/my/earnings',
    access: EVERY_ROLE,
    response: z.object({ money: z.array(moneyTotal), commissionPct: z.number() }),
    reads: ['money', 'orders'],
  },
  export: {
    ...read,
    summary: 'A period as a workbook, or as a page ready to print to PDF',
    path: '/export',
    query: period.safeExtend({ format: z.enum(['xlsx', 'pdf']) }),
    response: 'raw',
  },
  receipt: {
    summary: "A payment's receipt, ready to print; a driver gets only their own",
    method: 'GET',
    path: '/payments/:id/receipt',
    access: EVERY_ROLE,
    params: byId,
    response: 'raw',
  },
} as const satisfies Contracts;
