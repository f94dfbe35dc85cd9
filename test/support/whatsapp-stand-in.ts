import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WHATSAPP_TEMPLATES } from '@drumbun/api/domain/messaging/whatsapp-templates';
import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import express from 'express';
import { z } from 'zod';

export const WHATSAPP_ACCOUNT = {
  WHATSAPP_TOKEN: 'stand-in-token',
  WHATSAPP_PHONE_NUMBER_ID: '1234567890',
  WHATSAPP_APP_SECRET: 'stand-in-secret',
  WHATSAPP_VERIFY_TOKEN: 'stand-in-verify-token',
};

const parameters = z.array(
  z.object({
    type: z.literal('text'),
    text: z.string().refine((text) => text && !/[\n\t]| {5}/.test(text)),
  }),
);
const templateMessage = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  to: z.e164(),
  type: z.literal('template'),
  biz_opaque_callback_data: z.string(),
  template: z.object({
    name: z.string(),
    language: z.object({ code: z.string() }),
    components: z.tuple([
      z.object({ type: z.literal('body'), parameters }),
      z.object({
        type: z.literal('button'),
        sub_type: z.literal('url'),
        index: z.literal('0'),
        parameters,
      }),
    ]),
  }),
});
type TemplateMessage = z.infer<typeof templateMessage>;

function refusalOf(request: express.Request) {
  if (request.get('Authorization') !== `Bearer ${WHATSAPP_ACCOUNT.WHATSAPP_TOKEN}`) return 190;
  const template = templateMessage.safeParse(request.body).data?.template;
  if (!template) return 100;
  const approved: Record<string, Record<string, string>> = WHATSAPP_TEMPLATES;
  const blanks = approved[template.name]?.[template.language.code]?.match(/\{\{/g)?.length;
  return blanks === template.components[0].parameters.length ? undefined : 132000;
}

/** Calls a server's webhook as Meta does. */
export const callWebhook = (
  serverUrl: string,
  value: object,
  secret = WHATSAPP_ACCOUNT.WHATSAPP_APP_SECRET,
) => {
  const entry = [{ id: '1', changes: [{ field: 'messages', value }] }];
  const body = JSON.stringify({ object: 'whatsapp_business_account', entry });
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  return fetch(serverUrl + notificationsApi.receiveWebhook.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Hub-Signature-256': `sha256=${signature}` },
    body,
  });
};

/** The Cloud API's messages endpoint, written from its documentation. `env` points the sender at it. */
export async function startWhatsAppStandIn() {
  const requests: TemplateMessage[] = [];
  /** How the next requests are answered, in turn: with one of Meta's error codes, or worse. */
  const faults: (number | 'silence' | 'bad gateway')[] = [];

  const server = express()
    .post(
      `/:version/${WHATSAPP_ACCOUNT.WHATSAPP_PHONE_NUMBER_ID}/messages`,
      express.json(),
      (request, response) => {
        requests.push(request.body);
        const code = refusalOf(request) ?? faults.shift();
        if (code === 'silence') return;
        if (code === 'bad gateway') response.status(502).send('<h1>Bad Gateway</h1>');
        else if (code) response.status(400).json({ error: { code, message: `(#${code})` } });
        else
          response.json({
            messages: [{ id: `wamid.${randomUUID()}`, message_status: 'accepted' }],
          });
      },
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    env: { ...WHATSAPP_ACCOUNT, WHATSAPP_API_URL: `http://127.0.0.1:${port}` },
    requests,
    faults,
    stop() {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
}
