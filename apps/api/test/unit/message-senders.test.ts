import { brandedEmail } from '../../src/common/email.ts';
import { wordWhatsApp } from '../../src/domain/messaging/whatsapp-templates.ts';
import { createMessageSender } from '../../src/modules/notifications/integrations/create-message-sender.ts';
import { startSmtpStandIn } from '../../../../test/support/smtp-stand-in.ts';
import { startWhatsAppStandIn } from '../../../../test/support/whatsapp-stand-in.ts';

let smtp, whatsApp;
beforeAll(
  async () => ([smtp, whatsApp] = await Promise.all([startSmtpStandIn(), startWhatsAppStandIn()])),
);
afterAll(() => Promise.all([smtp.stop(), whatsApp.stop()]));

const senderWith = (env = {}) => createMessageSender({ ...smtp.env, ...whatsApp.env, ...env });

const company = {
  name: 'Țăranu <b>&</b> Fiii\r\nBcc: spy@example.com',
  brandColor: '#FFD400',
  logoUrl: 'http://drumbun.test/logo.png',
  replyEmail: 'office@example.com',
};
const email = brandedEmail('ion@example.com', company, {
  language: 'ro',
  subject: 'Coletul a ajuns în Iași',
  heading: 'Bună ziua',
  paragraphs: ['<script>alert(1)</script>'],
  button: { label: 'Vedeți', url: 'http://drumbun.test/t/abc' },
});
const whatsAppAbout = (event, stop, language) => ({
  ...wordWhatsApp({
    event,
    stop,
    language,
    order: { awb: 'BE1042', trackingUrl: 'http://drumbun.test/t/abc' },
    companyName: company.name,
  }),
  channel: 'whatsapp',
  to: '+447400123456',
  language,
  trackingToken: 'abc',
  reference: 'ours',
});
const delivered = whatsAppAbout('delivered', null, 'ro');

test("an email arrives in the company's branding, and users' text stays text", async () => {
  expect(await senderWith().send(email)).toBe('sent');

  const mail = smtp.inbox.at(-1);
  expect(mail).toMatchObject({
    from: { address: 'parcels@drumbun.test', name: expect.stringContaining('Țăranu') },
    to: [{ address: 'ion@example.com' }],
    replyTo: [{ address: 'office@example.com' }],
    subject: 'Coletul a ajuns în Iași',
    text: expect.stringContaining('Vedeți: http://drumbun.test/t/abc'),
    html: expect.stringContaining('background:#FFD400;color:#000000'),
  });
  expect(mail.bcc).toBeUndefined();
  expect(mail.html).not.toMatch(/<script|<b>/);
});

test.each([
  [451, 'unreachable'],
  [550, 'refused'],
])('SMTP code %s means %s', async (code, outcome) => {
  smtp.faults.push(code);
  expect(await senderWith().send(email)).toBe(outcome);
});

test.each(['ro', 'en'])('WhatsApp accepts every template in %s', async (language) => {
  const at = { eta: '2027-07-01T12:20:00Z', timeZone: 'Europe/London' };
  const messages = [
    whatsAppAbout('picked_up', null, language),
    whatsAppAbout('delivered', null, language),
    whatsAppAbout('on_the_way', { ...at, kind: 'delivery', eta: null }, language),
    whatsAppAbout('on_the_way', { ...at, kind: 'pickup' }, language),
    whatsAppAbout('on_the_way', { ...at, kind: 'delivery' }, language),
  ];
  for (const message of messages) expect(await senderWith().send(message)).toBe('sent');
  expect(new Set(messages.map(({ template }) => template)).size).toBe(5);
  expect(messages.at(-1).text).toContain('13:20');
});

test.each([
  [130429, 'unreachable'],
  [131016, 'unreachable'],
  ['bad gateway', 'unreachable'],
  [131026, 'refused'],
  [132001, 'refused'],
])('WhatsApp answering %s means %s', async (fault, outcome) => {
  whatsApp.faults.push(fault);
  expect(await senderWith().send(delivered)).toBe(outcome);
});

test('a wrong token is refused, and logged without the number', async () => {
  const warn = jest.fn();
  const env = { ...whatsApp.env, WHATSAPP_TOKEN: 'expired' };

  expect(await createMessageSender(env, { pino: { warn } }).send(delivered)).toBe('refused');
  expect(warn.mock.calls[0][0]).toEqual({
    channel: 'whatsapp',
    outcome: 'refused',
    cause: 'HTTP 400, code 190',
  });
});

test('a provider that never answers is given up on', async () => {
  smtp.faults.push('silence');
  whatsApp.faults.push('silence');
  const impatient = senderWith({ SEND_TIMEOUT_MS: '400' });

  expect(await Promise.all([impatient.send(email), impatient.send(delivered)])).toEqual([
    'unreachable',
    'unreachable',
  ]);
});

test('a channel is set up wholly or not at all', () => {
  expect(createMessageSender(smtp.env).isSetUp('email')).toBe(true);
  expect(createMessageSender(smtp.env).isSetUp('whatsapp')).toBe(false);
  expect(() => senderWith({ WHATSAPP_APP_SECRET: '' })).toThrow(
    'WHATSAPP_APP_SECRET is needed with WHATSAPP_TOKEN',
  );
});
