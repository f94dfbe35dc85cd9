import { z } from 'zod';
import { email, id, language, name, phone, role } from './common.ts';
import { ADMIN, OFFICE, type Contracts } from './endpoint.ts';

export const password = z.string().min(8).max(200);

export const user = z.object({
  id,
  companyId: id,
  role,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language,
  active: z.boolean(),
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
} as const satisfies Contracts;
