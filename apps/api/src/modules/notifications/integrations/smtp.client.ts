import { createTransport } from 'nodemailer';
import type { EmailMessage } from '../../../common/message-sender.ts';
import type { Provider } from './provider.ts';
import type { SenderSettings } from './sender-settings.ts';

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function smtpClient(settings: SenderSettings): Provider<EmailMessage> | null {
  const { SMTP_URL, MAIL_FROM, SEND_TIMEOUT_MS } = settings;
  if (!SMTP_URL || !MAIL_FROM) return null;
  const transport = createTransport({
    url: SMTP_URL,
    // Otherwise a server that offers no STARTTLS gets the password and the mail in the clear.
    requireTLS: !THIS_MACHINE.includes(new URL(SMTP_URL).hostname),
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return async ({ channel, fromName, replyTo, ...mail }) => {
    try {
      const from = { name: fromName, address: MAIL_FROM };
      await transport.sendMail({ ...mail, from, replyTo: replyTo ?? undefined });
      return { outcome: 'sent' };
    } catch (error) {
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      // An envelope error that no server answered is a malformed address.
      const isFinal = responseCode ? responseCode >= 500 : code === 'EENVELOPE';
      return {
        outcome: isFinal ? 'refused' : 'unreachable',
        cause: `${code} ${responseCode ?? ''}`,
      };
    }
  };
}
