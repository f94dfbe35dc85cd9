import { accountErrors } from './accounts.ts';
import { commonErrors } from './common.ts';
import { driverErrors } from './driver.ts';
import { importErrors } from './imports.ts';
import { labelErrors } from './labels.ts';
import { messagingErrors } from './messaging.ts';
import { moneyErrors } from './money.ts';
import { orderErrors } from './orders.ts';
import { routeErrors } from './routes.ts';

export const ERRORS = {
  ...commonErrors,
  ...accountErrors,
  ...orderErrors,
  ...importErrors,
  ...labelErrors,
  ...routeErrors,
  ...driverErrors,
  ...messagingErrors,
  ...moneyErrors,
};
export type ErrorCode = keyof typeof ERRORS;
export type ErrorDetails = Record<string, unknown>;

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(ERRORS, code);

/** A zod check's message: a code, so that each side words it in its user's language. */
export const because = (code: ErrorCode) => ({ error: code });

/** The words for a code, with each `{name}` filled in from the details. */
export function describeError(code: ErrorCode, language: 'en' | 'ro', details: ErrorDetails = {}) {
  return ERRORS[code][language].replace(/\{(\w+)\}/g, (_, key: string) =>
    String(details[key] ?? ''),
  );
}
