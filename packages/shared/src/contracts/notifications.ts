import { z } from 'zod';
import { byId, id, instant, nothing, side, text } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';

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
  /** What WhatsApp has since reported of a sent message. */
  receipt: z.enum(['delivered', 'read']).nullable(),
  attempts: z.int(),
  /** A wa.me link holding the text, for a message that was not sent. */
  manualUrl: z.string().nullable(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

export const notificationsApi = {
  resend: {
    summary: "Send a customer's message again",
    method: 'POST',
    path: '/notifications/:id/resend',
    access: OFFICE,
    params: byId,
    response: nothing,
    changes: ['notifications', 'orders'],
  },
  verifyWebhook: {
    summary: "WhatsApp's check that the webhook is ours",
    method: 'GET',
    path: '/webhooks/whatsapp',
    access: 'public',
    query: z.object({
      'hub.mode': z.literal('subscribe'),
      'hub.verify_token': text(500),
      'hub.challenge': text(500),
    }),
    response: 'raw',
  },
  receiveWebhook: {
    summary: "WhatsApp's signed status reports, and customers' replies",
    method: 'POST',
    path: '/webhooks/whatsapp',
    access: 'public',
    response: nothing,
  },
} as const satisfies Contracts;
