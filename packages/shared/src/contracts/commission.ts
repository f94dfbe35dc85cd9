import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import { amount, byId, day, id, nothing } from './common.ts';
import { ADMIN, OFFICE, type Contracts } from './endpoint.ts';

export const rateChange = z
  .object({
    /** Null for the company's rate. */
    driverId: id.nullable().default(null),
    /** Null puts a driver back on the company's rate. */
    pct: amount.max(100).nullable(),
    /** Today, when absent. */
    since: day.optional(),
  })
  .refine(({ driverId, pct }) => driverId !== null || pct !== null, {
    ...because('REQUIRED'),
    path: ['pct'],
  });
const commissionRate = z.object({
  id,
  driverId: id.nullable(),
  pct: z.number().nullable(),
  since: day,
});

export type RateChange = z.infer<typeof rateChange>;
export type CommissionRate = z.infer<typeof commissionRate>;

export const commissionApi = {
  list: {
    summary: "The company's and drivers' commission rates, newest first",
    method: 'GET',
    path: '/commission-rates',
    access: OFFICE,
    response: z.array(commissionRate),
    reads: ['company'],
  },
  set: {
    summary: 'Set a commission rate from a date',
    method: 'PUT',
    path: '/commission-rates',
    access: ADMIN,
    body: rateChange,
    response: commissionRate,
    changes: ['company', 'money'],
  },
  remove: {
    summary: 'Take back a change of rate',
    method: 'DELETE',
    path: '/commission-rates/:id',
    access: ADMIN,
    params: byId,
    response: nothing,
    changes: ['company', 'money'],
  },
} as const satisfies Contracts;
