import { randomUUID } from 'node:crypto';
import { referenceTo } from '@drumbun/api/modules/notifications/services/try-reference';
import { supportApi } from '@drumbun/shared/contracts/account';
import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { z } from 'zod';
import { callWebhook, WHATSAPP_ACCOUNT } from '../whatsapp-stand-in.ts';
import { setUp } from './set-up.ts';

/** The parts of Meta's webhook that the server reads. */
const webhookValue = z.object({
  statuses: z.array(
    z.object({
      status: z.enum(['sent', 'delivered', 'read', 'failed']),
      biz_opaque_callback_data: z.string(),
      errors: z.array(z.object({ code: z.int() })),
    }),
  ),
  messages: z.array(
    z.object({ from: z.string(), timestamp: z.string(), text: z.object({ body: z.string() }) }),
  ),
});

export const MESSAGING_SET_UPS = [
  setUp(supportApi.requestOnboarding, () => ({
    request: { body: { phone: '0740 000 001', note: 'Three vans, to England' } },
  })),
  setUp(pushesApi.acknowledge, async ({ admin, driver }) => {
    const id = randomUUID();
    const body = { id, userId: driver.user.id, title: 'Dispatch', body: 'Call the office' };
    await admin.call(pushesApi.send, { body });
    return { by: driver, request: { body: { ids: [id] } } };
  }),
  setUp(notificationsApi.verifyWebhook, () => ({
    request: {
      query: {
        'hub.mode': 'subscribe' as const,
        'hub.verify_token': WHATSAPP_ACCOUNT.WHATSAPP_VERIFY_TOKEN,
        'hub.challenge': '1158201444',
      },
    },
  })),
  setUp(notificationsApi.receiveWebhook, async ({ ids }, { url, sql, clock, runJobs }) => {
    await runJobs();
    const [sent] = await sql(
      'select company_id as "companyId", id, version from notifications where id = $1',
      [ids.notification],
    );
    const timestamp = String(Math.round(+clock.now() / 1000));
    const body = {
      statuses: [{ status: 'delivered', biz_opaque_callback_data: referenceTo(sent), errors: [] }],
      messages: [{ from: '40740000998', timestamp, text: { body: 'STOP' } }],
    };
    return {
      by: { send: (_, request) => callWebhook(url, (request as { body: object }).body) },
      request: { body },
      body: webhookValue,
    };
  }),
];
