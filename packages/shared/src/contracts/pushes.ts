import { z } from 'zod';
import { id, instant, name, nothing, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

export const PUSHES_PER_POLL = 50;

const push = z.object({
  id,
  kind: z.enum([
    'assigned',
    'unassigned',
    'route_changed',
    'message',
    'failed_stop',
    'reminder',
    'direct',
  ]),
  /** A device shows one notification for each tag. */
  tag: z.string(),
  title: z.string(),
  body: z.string(),
  routeId: id.nullable(),
  orderId: id.nullable(),
  createdAt: instant,
});
const directPush = z.object({ id: id.optional(), userId: id, title: name, body: text(500) });

export type Push = z.infer<typeof push>;
export type DirectPush = z.infer<typeof directPush>;

export const pushesApi = {
  poll: {
    summary: 'The pushes that this device has yet to show, oldest first',
    method: 'GET',
    path: '/pushes',
    access: EVERY_ROLE,
    response: z.array(push),
    reads: ['pushes'],
  },
  acknowledge: {
    summary: 'Say that this device has shown these pushes',
    method: 'POST',
    path: '/pushes/shown',
    access: EVERY_ROLE,
    body: z.object({ ids: z.array(id).min(1).max(PUSHES_PER_POLL) }),
    response: nothing,
  },
  send: {
    summary: 'Queue a push for one person',
    method: 'POST',
    path: '/pushes',
    access: OFFICE,
    body: directPush,
    response: nothing,
    changes: ['pushes'],
  },
} as const satisfies Contracts;
