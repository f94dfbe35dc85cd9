import { z } from 'zod';
import { id, instant, side } from './common.ts';

export const notification = z.object({
  id,
  orderId: id,
  side,
  channel: z.enum(['whatsapp', 'email']),
  event: z.enum(['picked_up', 'on_the_way', 'delivered']),
  status: z.enum(['queued', 'sent', 'failed', 'skipped']),
  /** Why it failed or was skipped. */
  reason: z
    .enum(['not_set_up', 'unconfirmed_company', 'opted_out', 'outdated', 'refused', 'unreachable'])
    .nullable(),
  attempts: z.int(),
  /** A wa.me link holding the text, for a message that was not sent. */
  manualUrl: z.string().nullable(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;
