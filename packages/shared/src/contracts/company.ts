import { z } from 'zod';
import { clockTime, id, instant, language } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

const company = z.object({
  id,
  name: z.string(),
  /** Public and absolute: customers' pages and emails show it. */
  logoUrl: z.string().nullable(),
  brandColor: z.string(),
  commissionPct: z.number(),
  timeZone: z.string(),
  language,
  waybillPrefix: z.string(),
  serviceMinutes: z.int(),
  /** The hours, in each stop's own zone, at which a driver may call at a door. */
  doorHours: z.object({ from: clockTime, to: clockTime }).nullable(),
  phone: z.string().nullable(),
  replyEmail: z.string().nullable(),
  /** Customers get no messages until the admin has confirmed their email. */
  confirmed: z.boolean(),
  createdAt: instant,
});
export type Company = z.infer<typeof company>;

export const companyApi = {
  get: {
    summary: "The caller's company",
    method: 'GET',
    path: '/company',
    access: EVERY_ROLE,
    response: company,
    reads: ['company'],
  },
} as const satisfies Contracts;
