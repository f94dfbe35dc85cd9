import { z } from 'zod';
import { id, instant, nothing, point } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

export const MAX_FIXES_PER_BATCH = 500;

export const fix = point.extend({ at: instant });
export type Fix = z.infer<typeof fix>;

export const fixesApi = {
  record: {
    summary: "Store a batch of the van's positions",
    method: 'POST',
    path: '/fixes',
    access: EVERY_ROLE,
    body: z.object({ routeId: id, fixes: z.array(fix).min(1).max(MAX_FIXES_PER_BATCH) }),
    response: nothing,
    changes: ['positions'],
  },
} as const satisfies Contracts;
