import type { z } from 'zod';
import { isErrorCode, type ErrorCode, type ErrorDetails } from './catalogue.ts';

/** Names a zod issue with one of our codes. Parse with `reportInput`, to tell empty from wrong. */
export function explainIssue(issue: z.core.$ZodIssue): { code: ErrorCode; details?: ErrorDetails } {
  if (isErrorCode(issue.message)) return { code: issue.message };
  if (issue.input == null || issue.input === '') return { code: 'REQUIRED' };
  if (issue.code === 'too_small') {
    const details = { min: issue.minimum };
    if (issue.origin === 'number') return { code: 'TOO_SMALL', details };
    return { code: issue.minimum === 1 ? 'REQUIRED' : 'TOO_SHORT', details };
  }
  if (issue.code === 'too_big') {
    const details = { max: issue.maximum };
    if (issue.origin === 'number') return { code: 'TOO_BIG', details };
    return { code: issue.origin === 'string' ? 'TOO_LONG' : 'TOO_MANY', details };
  }
  const wantsNumber = issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected);
  return { code: wantsNumber ? 'BAD_NUMBER' : 'BAD_VALUE' };
}
