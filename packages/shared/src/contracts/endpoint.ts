import type { z } from 'zod';
import type { Role } from './common.ts';

/** The kinds of data that screens watch. A change to one refreshes every screen that reads it. */
export const TOPICS = [
  'company',
  'users',
  'fleet',
  'partners',
  'tariffs',
  'orders',
  'routes',
  'plans',
  'positions',
  'money',
  'messages',
  'notifications',
  'pushes',
] as const;
export type Topic = (typeof TOPICS)[number];

export const ADMIN = ['admin'] as const;
export const OFFICE = ['admin', 'dispatcher'] as const;
export const EVERY_ROLE = ['admin', 'dispatcher', 'driver'] as const;

/** One API call. The server's routing, access and validation and the app's client come from it. */
export interface Contract {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: 'public' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Makes the call multipart: the body's fields beside one `file`. */
  upload?: { maxBytes: number };
  /** The envelope's `data`, or `raw` for a page, file or stream sent without an envelope. */
  response: z.ZodType | 'raw';
  reads?: readonly Topic[];
  changes?: readonly Topic[];
}
export type Contracts = Record<string, Contract>;

export const INPUT_PARTS = ['params', 'query', 'body'] as const;
type PartsOf<C extends Contract> = Extract<keyof C, (typeof INPUT_PARTS)[number]>;

/** What a client sends. */
export type RequestOf<C extends Contract> = { [Part in PartsOf<C>]: z.input<C[Part]> };
/** What the server works with, after validation. */
export type ParsedRequestOf<C extends Contract> = { [Part in PartsOf<C>]: z.output<C[Part]> };
export type ResponseOf<C extends Contract> = z.output<C['response']>;

/** The contract's path with its parameters and query filled in. */
export function pathOf(contract: Contract, request: { params?: unknown; query?: unknown } = {}) {
  const params = new Map(Object.entries(request.params ?? {}));
  const path = contract.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const query = new URLSearchParams(
    Object.entries(request.query ?? {})
      .filter(([, value]) => value != null)
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return query ? `${path}?${query}` : path;
}
