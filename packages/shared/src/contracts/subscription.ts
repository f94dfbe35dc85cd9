import { z } from 'zod';
import { byId, currency, id, instant, name, text } from './common.ts';
import { ADMIN, OFFICE, type Contracts } from './endpoint.ts';

const plan = z.object({
  name: z.string(),
  maxDrivers: z.int(),
  monthlyPrice: z.number(),
  currency,
});

const billing = z.object({ legalName: name, taxId: text(40).min(1), address: text(300).min(1) });

export const newPaymentRequest = z.object({
  id: id.optional(),
  planName: name,
  months: z.int().min(1).max(24),
  billing,
});

const paymentRequest = z.object({
  id,
  reference: z.string(),
  planName: z.string(),
  months: z.int(),
  amount: z.number(),
  currency,
  billing,
  createdAt: instant,
  paidAt: instant.nullable(),
});

const standing = z.object({
  /** `unlimited` while the operator has set no plans. */
  state: z.enum(['unlimited', 'trial', 'paid', 'lapsed']),
  until: instant.nullable(),
  planName: z.string().nullable(),
  maxDrivers: z.int().nullable(),
});

const subscription = z.object({
  standing,
  activeDrivers: z.int(),
  plans: z.array(plan),
  requests: z.array(paymentRequest),
  payTo: z.object({ payee: z.string(), iban: z.string() }).optional(),
});

export type SubscriptionPlan = z.infer<typeof plan>;
export type Billing = z.infer<typeof billing>;
export type NewPaymentRequest = z.infer<typeof newPaymentRequest>;
export type PaymentRequest = z.infer<typeof paymentRequest>;
export type Standing = z.infer<typeof standing>;
export type Subscription = z.infer<typeof subscription>;

export const subscriptionApi = {
  standing: {
    summary: 'Whether the company may add orders, and until when',
    method: 'GET',
    path: '/subscription/standing',
    access: OFFICE,
    response: standing,
    reads: ['company'],
  },
  get: {
    summary: 'Plans and payment requests',
    method: 'GET',
    path: '/subscription',
    access: ADMIN,
    response: subscription,
    reads: ['company', 'users'],
  },
  request: {
    summary: 'Ask to pay for a plan by bank transfer',
    method: 'POST',
    path: '/subscription/requests',
    access: ADMIN,
    body: newPaymentRequest,
    response: paymentRequest,
    changes: ['company'],
  },
  print: {
    summary: 'A payment request, ready to print',
    method: 'GET',
    path: '/subscription/requests/:id/page',
    access: ADMIN,
    params: byId,
    response: 'raw',
  },
} as const satisfies Contracts;
