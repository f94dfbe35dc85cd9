import { z } from 'zod';
import { email, nothing, phone, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { newPassword } from './users.ts';

const link = z.object({ token: z.string().max(2000) });
const byLink = { method: 'POST', access: 'public', body: link, response: nothing } as const;

export const resetRequest = z.object({ email });

/** What the links in account emails lead to. */
export const linksApi = {
  confirmEmail: { ...byLink, summary: 'Confirm a new company’s email', path: '/auth/confirm' },
  requestReset: {
    ...byLink,
    summary: 'Mail a password link, if the account exists',
    path: '/auth/forgot-password',
    body: resetRequest,
  },
  choosePassword: {
    ...byLink,
    summary: 'Accept an invitation, or reset a password',
    path: '/auth/password',
    body: link.extend(newPassword.shape),
    response: z.object({ email: z.string() }),
  },
  cancelDeletion: {
    ...byLink,
    summary: 'Cancel a company’s deletion',
    path: '/company/deletion/cancel',
  },
} as const satisfies Contracts;

export const onboardingRequest = z.object({ phone, note: text(1000) });
export type OnboardingRequest = z.infer<typeof onboardingRequest>;

export const supportApi = {
  get: {
    summary: 'How to reach the operator, and whether the server sends email',
    method: 'GET',
    path: '/support',
    access: EVERY_ROLE,
    response: z.object({ email: z.string().nullable(), sendsEmail: z.boolean() }),
  },
  requestOnboarding: {
    summary: 'Ask the operator to call and help set the company up',
    method: 'POST',
    path: '/support/onboarding',
    access: OFFICE,
    body: onboardingRequest,
    response: nothing,
  },
} as const satisfies Contracts;
