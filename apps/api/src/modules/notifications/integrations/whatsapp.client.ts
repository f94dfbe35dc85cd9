import { z } from 'zod';
import type { WhatsAppMessage } from '../../../common/message-sender.ts';
import type { Provider } from './provider.ts';
import type { SenderSettings } from './sender-settings.ts';

const THROTTLED = [4, 80007, 130429, 131056];
const UNAVAILABLE = [2, 131000, 131016, 131057];

export const outcomeOfError = (code?: number) =>
  [...THROTTLED, ...UNAVAILABLE].some((passing) => passing === code) ? 'unreachable' : 'refused';

const answer = z.union([
  z.object({ messages: z.array(z.object({ id: z.string() })).min(1) }),
  z.object({ error: z.object({ code: z.number() }) }),
]);

/** The WhatsApp Cloud API. Outside a chat that the customer began, it takes only templates. */
export function whatsAppClient(settings: SenderSettings): Provider<WhatsAppMessage> | null {
  const { WHATSAPP_TOKEN, WHATSAPP_API_VERSION, WHATSAPP_PHONE_NUMBER_ID } = settings;
  if (!WHATSAPP_TOKEN) return null;
  const url = new URL(
    `${WHATSAPP_API_VERSION}/${WHATSAPP_PHONE_NUMBER_ID}/messages`,
    settings.WHATSAPP_API_URL,
  );

  return async (message) => {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${WHATSAPP_TOKEN}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(requestFor(message)),
        signal: AbortSignal.timeout(settings.SEND_TIMEOUT_MS),
      });
      const body = answer.parse(await response.json());
      if ('messages' in body) return { outcome: 'sent' };
      return {
        outcome: response.status >= 500 ? 'unreachable' : outcomeOfError(body.error.code),
        cause: `HTTP ${response.status}, code ${body.error.code}`,
      };
    } catch (error) {
      return { outcome: 'unreachable', cause: (error as Error).name };
    }
  };
}

const asParameter = (text: string) => ({ type: 'text', text });

const requestFor = (message: WhatsAppMessage) => ({
  messaging_product: 'whatsapp',
  to: message.to,
  type: 'template',
  biz_opaque_callback_data: message.reference,
  template: {
    name: message.template,
    language: { code: message.language },
    components: [
      { type: 'body', parameters: message.parameters.map(asParameter) },
      {
        type: 'button',
        sub_type: 'url',
        index: '0',
        parameters: [asParameter(message.trackingToken)],
      },
    ],
  },
});
