import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import {
  clockTime,
  email,
  id,
  instant,
  language,
  name,
  nothing,
  orBlank,
  phone,
  text,
} from './common.ts';
import { ADMIN, EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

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

function isTimeZone(timeZone: string) {
  try {
    // Names only: PostgreSQL reads an offset such as +02:00 with the opposite sign.
    return (
      /^(UTC|[A-Z]\w+\/.+)$/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }))
    );
  } catch {
    return false;
  }
}

export const brandColor = text(7).regex(/^#[\da-f]{6}$/i, because('BAD_COLOR'));

export const companySettings = z
  .object({
    name,
    brandColor,
    commissionPct: z.number().min(0).max(100),
    timeZone: text(60).refine(isTimeZone),
    language,
    waybillPrefix: text(5)
      .toUpperCase()
      .regex(/^[A-Z]+$/, because('BAD_PREFIX')),
    serviceMinutes: z.int().min(0).max(120),
    doorHours: z
      .object({ from: clockTime, to: clockTime })
      .refine(({ from, to }) => from < to, { ...because('BAD_WINDOW'), path: ['to'] })
      .nullable(),
    phone: orBlank(phone),
    replyEmail: orBlank(email),
  })
  .partial();
export type CompanySettings = z.infer<typeof companySettings>;

const firstSteps = z.object({
  logo: z.boolean(),
  depot: z.boolean(),
  driver: z.boolean(),
  order: z.boolean(),
  route: z.boolean(),
});
export type FirstSteps = z.infer<typeof firstSteps>;

const change = { access: ADMIN, response: company, changes: ['company'] } as const;

export const companyApi = {
  get: {
    summary: "The caller's company",
    method: 'GET',
    path: '/company',
    access: EVERY_ROLE,
    response: company,
    reads: ['company'],
  },
  update: {
    ...change,
    summary: "Change the company's settings",
    method: 'PATCH',
    path: '/company',
    body: companySettings,
    changes: ['company', 'money'],
  },
  setLogo: {
    ...change,
    summary: 'Replace the logo',
    method: 'PUT',
    path: '/company/logo',
    upload: { maxBytes: 5_000_000 },
  },
  removeLogo: { ...change, summary: 'Remove the logo', method: 'DELETE', path: '/company/logo' },
  logo: {
    summary: 'A logo, as PNG',
    method: 'GET',
    path: '/logos/:companyId/:id',
    access: 'public',
    params: z.object({ companyId: id, id }),
    response: 'raw',
  },
  firstSteps: {
    summary: 'Which of a new company’s first steps are done',
    method: 'GET',
    path: '/company/first-steps',
    access: OFFICE,
    response: firstSteps,
    reads: ['company', 'fleet', 'users', 'orders'],
  },
  resendConfirmation: {
    summary: 'Mail the confirmation link again',
    method: 'POST',
    path: '/company/confirmation',
    access: ADMIN,
    response: nothing,
  },
} as const satisfies Contracts;
