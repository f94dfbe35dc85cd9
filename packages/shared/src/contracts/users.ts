import { z } from 'zod';
import { byId, email, id, language, name, nothing, orBlank, phone, role } from './common.ts';
import { ADMIN, EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

export const password = z.string().min(8).max(200);
export const typedPassword = z.string().min(1).max(200);

export const user = z.object({
  id,
  companyId: id,
  role,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language,
  active: z.boolean(),
  /** Invited, and yet to choose a password. */
  invited: z.boolean().optional(),
});
export type User = z.infer<typeof user>;

export const newUser = z.object({
  id: id.optional(),
  role,
  name,
  email,
  phone,
  password: password.optional(),
  language: language.optional(),
});
export type NewUser = z.infer<typeof newUser>;

export const profileChanges = z.object({ name, phone: orBlank(phone), language }).partial();
export const userChanges = profileChanges.extend({ role, email, active: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChanges>;

export const newPassword = z.object({ password });
export const passwordChange = newPassword.extend({ currentPassword: typedPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

const onUser = {
  method: 'POST',
  access: ADMIN,
  params: byId,
  response: nothing,
  changes: ['users'],
} as const;

export const usersApi = {
  list: {
    summary: "List the company's people",
    method: 'GET',
    path: '/users',
    access: OFFICE,
    response: z.array(user),
    reads: ['users'],
  },
  create: {
    summary: 'Add a person; without a password they are invited by email',
    method: 'POST',
    path: '/users',
    access: ADMIN,
    body: newUser,
    response: user,
    changes: ['users'],
  },
  update: {
    ...onUser,
    summary: 'Change a person’s details or role, or deactivate them',
    method: 'PATCH',
    path: '/users/:id',
    body: userChanges,
    response: user,
  },
  setPassword: {
    ...onUser,
    summary: 'Set a password for someone who reads no email',
    path: '/users/:id/password',
    body: newPassword,
  },
  signOut: {
    ...onUser,
    summary: 'Sign a person out everywhere, as when a phone is lost',
    path: '/users/:id/sign-out',
  },
  invite: { ...onUser, summary: 'Mail the invitation again', path: '/users/:id/invitation' },
  updateProfile: {
    summary: 'Change your own name, phone or language',
    method: 'PATCH',
    path: '/my/profile',
    access: EVERY_ROLE,
    body: profileChanges,
    response: user,
    changes: ['users'],
  },
  changePassword: {
    summary: 'Change your own password, signing out your other devices',
    method: 'POST',
    path: '/my/password',
    access: EVERY_ROLE,
    body: passwordChange,
    response: nothing,
  },
} as const satisfies Contracts;
