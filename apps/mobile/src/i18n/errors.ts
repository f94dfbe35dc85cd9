import type { Language } from '@drumbun/shared/contracts/common';
import { describeError, isErrorCode, type ErrorDetails } from '@drumbun/shared/errors/catalogue';
import { i18n } from './i18n';

/** Anything thrown, in the user's words. */
export function errorText(error: unknown): string {
  const { code, details } = Object(error) as { code?: unknown; details?: ErrorDetails };
  return describeError(isErrorCode(code) ? code : 'INTERNAL', i18n.language as Language, details);
}
