import { resolve } from 'node:path';
import { z } from 'zod';

export const environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  AUTH_SECRET: z
    .string('is missing; make one with `openssl rand -hex 32`')
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'is too weak; make one with `openssl rand -hex 32`',
    ),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address that users open, such as https://drumbun.example',
    })
    .transform((url) => new URL(url).origin),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((path) => resolve(path)),
  /** How many proxies stand in front of the server, and may be believed about a client's address. */
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  SENTRY_DSN: z.url().optional(),
  SUPPORT_EMAIL: z.email().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** A fault in how the server was set up, which the operator is told without a stack trace. */
export class SetupError extends Error {}

/** Reads settings by their schema. An empty variable counts as unset, as in a `.env` file. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
  );
}

export class Config {
  readonly env: z.output<typeof environment>;

  constructor(readonly variables: NodeJS.ProcessEnv) {
    this.env = readSettings(environment, variables);
  }
}
