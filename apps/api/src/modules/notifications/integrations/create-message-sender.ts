import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { readSettings } from '../../../common/config.ts';
import type { MessageSender } from '../../../common/message-sender.ts';

const settings = z.object({ SMTP_URL: z.url().optional(), MAIL_FROM: z.email().optional() });

export function createMessageSender(variables: NodeJS.ProcessEnv): MessageSender {
  const { SMTP_URL, MAIL_FROM } = readSettings(settings, variables);
  return {
    isSetUp: (channel) => channel === 'email' && Boolean(SMTP_URL && MAIL_FROM),
    async send(message) {
      if (message.channel !== 'email' || !SMTP_URL || !MAIL_FROM) return 'refused';
      const from = { name: message.fromName, address: MAIL_FROM };
      return createTransport(SMTP_URL)
        .sendMail({ ...message, from, replyTo: message.replyTo ?? undefined })
        .then(
          () => 'sent' as const,
          () => 'unreachable' as const,
        );
    },
  };
}
