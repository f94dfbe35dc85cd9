import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on this machine. `env` points the real sender at it. */
export async function startSmtpStandIn() {
  const inbox: Email[] = [];
  /** How the next recipients are answered, in turn: with an SMTP code, or not at all. */
  const faults: (number | 'silence')[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(_address, _session, answer) {
      const fault = faults.shift();
      if (fault === 'silence') return;
      answer(fault ? Object.assign(new Error('Not now'), { responseCode: fault }) : null);
    },
    async onData(stream, _session, answer) {
      const whole = await buffer(stream).catch(() => null);
      if (whole) inbox.push(await PostalMime.parse(whole));
      answer();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'parcels@drumbun.test' },
    inbox,
    faults,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
