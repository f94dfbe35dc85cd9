import { compact } from 'es-toolkit';
import { z } from 'zod';
import { tryReference } from '../services/try-reference.ts';
import { outcomeOfError } from './whatsapp.client.ts';

/** Meta adds kinds of item at will, and resends for a week whatever we refuse. */
const thoseLike = <Item extends z.ZodType<object>>(item: Item) =>
  z
    .array(z.unknown())
    .catch([])
    .transform((items) => compact(items.map((each) => item.safeParse(each).data)));

const report = z
  .object({
    status: z.enum(['sent', 'delivered', 'read', 'failed']),
    biz_opaque_callback_data: tryReference,
    errors: thoseLike(z.object({ code: z.number() })),
  })
  .transform(
    ({ status, biz_opaque_callback_data: reference, errors }) =>
      ({
        ...reference,
        outcome: status === 'failed' ? outcomeOfError(errors[0]?.code) : status,
      }) as const,
  );

const reply = z
  .object({
    from: z.string().regex(/^\d{6,15}$/),
    timestamp: z.string().regex(/^\d{1,10}$/),
    text: z.object({ body: z.string() }),
  })
  .transform(({ from, timestamp, text }) => ({
    phone: `+${from}`,
    at: new Date(Number(timestamp) * 1000).toISOString(),
    text: text.body,
  }));

const change = z.object({
  value: z.object({ statuses: thoseLike(report), messages: thoseLike(reply) }),
});
const webhook = z
  .object({ entry: thoseLike(z.object({ changes: thoseLike(change) })) })
  .catch({ entry: [] });

/** The status reports on our own messages, and the customers' written replies, in one webhook. */
export function readWebhook(body: unknown) {
  const changes = webhook.parse(body).entry.flatMap((entry) => entry.changes);
  return {
    reports: changes.flatMap(({ value }) => value.statuses),
    replies: changes.flatMap(({ value }) => value.messages),
  };
}
