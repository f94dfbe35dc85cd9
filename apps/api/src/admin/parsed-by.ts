import { describeError } from '@drumbun/shared/errors/catalogue';
import { explainIssue } from '@drumbun/shared/errors/issues';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads a command's argument by a schema. */
export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string): Value => {
    const result = schema.safeParse(typed, { reportInput: true });
    if (result.success) return result.data;
    const reasons = result.error.issues
      .map(explainIssue)
      .map(({ code, details }) => describeError(code, 'en', details));
    throw new InvalidArgumentError(reasons.join('. '));
  };
