import { z } from 'zod';
import { email, language, name, nothing } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';
import { password, typedPassword, user } from './users.ts';

const session = z.object({
  accessToken: z.string(),
  /** Null when it was set as a cookie instead. */
  refreshToken: z.string().nullable(),
  user,
});
export type Session = z.infer<typeof session>;

/** A browser asks for the refresh token as an HttpOnly cookie, which its scripts cannot read. */
const transport = z.object({ useCookie: z.boolean().optional() });
const heldToken = transport.extend({ refreshToken: z.string().max(2000).nullish() });

export const credentials = transport.extend({ email, password: typedPassword });
export const signUp = transport.extend({
  company: name,
  name,
  email,
  password,
  language: language.default('ro'),
});
export type Credentials = z.infer<typeof credentials>;
export type SignUp = z.infer<typeof signUp>;

export const authApi = {
  signUp: {
    summary: 'Create a company and its first admin',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    body: signUp,
    response: session,
  },
  login: {
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    body: credentials,
    response: session,
  },
  refresh: {
    summary: 'Trade a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    body: heldToken,
    response: session,
  },
  logout: {
    summary: 'End the session that a refresh token belongs to',
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    body: heldToken,
    response: nothing,
  },
  me: {
    summary: 'The signed-in user',
    method: 'GET',
    path: '/auth/me',
    access: EVERY_ROLE,
    response: user,
    reads: ['users'],
  },
} as const satisfies Contracts;
