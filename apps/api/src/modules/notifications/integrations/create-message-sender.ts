import { readSettings } from '../../../common/config.ts';
import type { Log } from '../../../common/log.ts';
import type { MessageSender } from '../../../common/message-sender.ts';
import { senderSettings } from './sender-settings.ts';
import { smtpClient } from './smtp.client.ts';
import { whatsAppClient } from './whatsapp.client.ts';

export function createMessageSender(variables: NodeJS.ProcessEnv, log?: Log): MessageSender {
  const settings = readSettings(senderSettings, variables);
  const providers = { email: smtpClient(settings), whatsapp: whatsAppClient(settings) };
  return {
    isSetUp: (channel) => providers[channel] !== null,
    async send(message) {
      const { channel } = message;
      const result = await (channel === 'email'
        ? providers.email?.(message)
        : providers.whatsapp?.(message));
      if (result?.cause) log?.pino.warn({ channel, ...result }, 'A message was not sent');
      return result?.outcome ?? 'refused';
    },
  };
}
