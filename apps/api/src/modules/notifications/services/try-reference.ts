import { id } from '@drumbun/shared/contracts/common';
import { z } from 'zod';

/** Names one try of one message to WhatsApp, which quotes it in each status report. */
export const referenceTo = (entry: { companyId: string; id: string; version: number }) =>
  [entry.companyId, entry.id, entry.version].join(':');

export const tryReference = z
  .string()
  .transform((reference) => reference.split(':'))
  .pipe(z.tuple([id, id, z.string().transform(Number)]))
  .transform(([companyId, id, version]) => ({ companyId, id, version }));
