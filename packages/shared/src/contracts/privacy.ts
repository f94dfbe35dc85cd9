import { z } from 'zod';
import { id, instant, nothing, phone, role } from './common.ts';
import { companySettings } from './company.ts';
import { ADMIN, type Contracts } from './endpoint.ts';
import { tariffFields } from './tariffs.ts';
import { typedPassword } from './users.ts';

export const DELETION_GRACE_DAYS = 14;

const auditEntry = z.object({
  id,
  at: instant,
  userName: z.string(),
  action: z.enum([
    'user_added',
    'role_changed',
    'email_changed',
    'user_deactivated',
    'user_reactivated',
    'password_set',
    'signed_out',
    'settings_changed',
    'rate_changed',
    'tariff_changed',
    'tariff_removed',
    'report_exported',
    'company_exported',
    'customer_exported',
    'customer_erased',
    'deletion_requested',
  ]),
  /** The person it was done to. */
  subjectName: z.string().nullable(),
  details: z
    .object({
      role,
      tariff: tariffFields,
      pct: z.number().nullable(),
      fields: z.array(z.enum([...companySettings.keyof().options, 'logo'])),
    })
    .partial(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const customerKey = z.object({ phone });
export const deletionRequest = z.object({ password: typedPassword });

export const privacyApi = {
  exportCompany: {
    summary: 'Everything the company owns, as a ZIP of JSON and photos',
    method: 'GET',
    path: '/company/export',
    access: ADMIN,
    response: 'raw',
  },
  exportCustomer: {
    summary: 'One customer’s data, as a ZIP',
    method: 'POST',
    path: '/customers/export',
    access: ADMIN,
    body: customerKey,
    response: 'raw',
  },
  eraseCustomer: {
    summary: 'Erase one customer’s personal data, leaving the money totals',
    method: 'POST',
    path: '/customers/erasure',
    access: ADMIN,
    body: customerKey,
    response: z.object({ orders: z.int() }),
    changes: ['orders', 'routes', 'company'],
  },
  deleteCompany: {
    summary: `Close the company now, and erase it after ${DELETION_GRACE_DAYS} days`,
    method: 'POST',
    path: '/company/deletion',
    access: ADMIN,
    body: deletionRequest,
    response: nothing,
    changes: ['users'],
  },
  log: {
    summary: 'Who changed roles, rates and settings, or exported data',
    method: 'GET',
    path: '/company/log',
    access: ADMIN,
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    response: z.object({ items: z.array(auditEntry), nextCursor: z.string().nullable() }),
    reads: ['company', 'users', 'money', 'tariffs'],
  },
} as const satisfies Contracts;
