import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import { day } from './common.ts';

/** Inclusive days in the company's zone. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { ...because('BAD_PERIOD'), path: ['to'] });

export type Period = z.infer<typeof period>;
