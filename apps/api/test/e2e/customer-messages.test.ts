import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { Client } from '../../../../dev/client.ts';
import { signUpCompany } from '../../../../test/support/company.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { assignedRoute, completeStop } from '../../../../test/support/routes.ts';
import { startServer } from '../../../../test/support/server.ts';
import { startSmtpStandIn } from '../../../../test/support/smtp-stand-in.ts';
import { callWebhook, startWhatsAppStandIn } from '../../../../test/support/whatsapp-stand-in.ts';
import { createMessageSender } from '../../src/modules/notifications/integrations/create-message-sender.ts';

let server, smtp, whatsApp, sender;
beforeAll(async () => {
  [smtp, whatsApp] = await Promise.all([startSmtpStandIn(), startWhatsAppStandIn()]);
  const env = { ...smtp.env, ...whatsApp.env };
  sender = createMessageSender(env);
  server = await startServer({ env, ports: { sender } });
});
afterAll(() => Promise.all([server.stop(), smtp.stop(), whatsApp.stop()]));

let customers = 0;

/** An order just picked up, with phone numbers of its own. Its first message is the sender's. */
async function pickedUp(overrides, index = customers++) {
  const company = await signUpCompany(server);
  const order = await createOrder(company.dispatcher, overrides, index);
  const [pickup, delivery] = (await assignedRoute(company, [order])).stops;
  await completeStop(company.driver, pickup);
  const log = async (event) =>
    (await company.admin.call(ordersApi.get, { params: order })).notifications.filter(
      (notification) => notification.event === event,
    );
  const first = async () => (await log('picked_up'))[0];
  const resend = async () => company.admin.call(notificationsApi.resend, { params: await first() });
  return { ...company, order, delivery, log, first, resend };
}

const sentTo = ({ phone }) => whatsApp.requests.filter(({ to }) => to === phone);
const report = ({ biz_opaque_callback_data }, status, code) =>
  callWebhook(server.url, {
    statuses: [{ status, biz_opaque_callback_data, errors: code && [{ code }] }],
  });
const reply = ({ phone }, body, seconds, secret) =>
  callWebhook(
    server.url,
    { messages: [{ from: phone.slice(1), timestamp: `${1.8e9 + seconds}`, text: { body } }] },
    secret,
  );
async function runJobs(rounds) {
  for (let round = 0; round < rounds; round++) await server.runJobs();
}

test('both customers follow a parcel in their own language, and delivery is mailed', async () => {
  const { driver, order, delivery } = await pickedUp({
    sender: { language: 'ro', email: 'maria@example.com' },
  });
  await server.runJobs();
  await completeStop(driver, delivery);
  await server.runJobs();

  const heardBy = (party) =>
    sentTo(party).map(({ template }) => `${template.name} ${template.language.code}`);
  expect(heardBy(order.sender)).toEqual(['parcel_picked_up ro', 'parcel_delivered ro']);
  expect(heardBy(order.recipient)).toEqual([
    'parcel_picked_up en',
    'delivery_on_the_way en',
    'parcel_delivered en',
  ]);
  expect(smtp.inbox.at(-1)).toMatchObject({
    from: { name: 'Bucovina Express' },
    to: [{ address: 'maria@example.com' }],
    subject: `Coletul ${order.awb} a fost livrat`,
    html: expect.stringContaining(order.trackingUrl),
  });
});

test('a late sync sends no "on the way" for a stop that is already done', async () => {
  const { driver, order, delivery, log } = await pickedUp();
  await completeStop(driver, delivery);
  await server.runJobs();

  expect((await log('on_the_way')).at(-1)).toMatchObject({ status: 'skipped', reason: 'outdated' });
  expect(sentTo(order.recipient)).toHaveLength(2);
});

test('a send is retried three times, a refusal never, and either can be sent by hand', async () => {
  const { order, first, resend } = await pickedUp();
  await server.runJobs();
  const after = async (...faults) => {
    whatsApp.faults.push(...faults);
    await resend();
    await runJobs(faults.length + 1);
    return first();
  };

  expect(await after(130429, 131016)).toMatchObject({ status: 'sent', attempts: 3 });
  expect(await after(2, 2, 2, 2)).toMatchObject({ status: 'failed', attempts: 4 });
  const refused = await after(131026);
  expect(refused).toMatchObject({ status: 'failed', reason: 'refused', attempts: 1 });
  const link = new URL(refused.manualUrl);
  expect(link.host + link.pathname).toBe(`wa.me/${order.sender.phone.slice(1)}`);
  expect(link.searchParams.get('text')).toContain(order.trackingUrl);
});

test('messages whose server died mid-send still end as sent or failed', async () => {
  const { order, log } = await pickedUp();
  // As a killed server leaves them: a try begun, no answer stored, and no job that will go on.
  await server.sql(
    `update notifications set version = 1, attempts = case side when 'sender' then 1 else 4 end
     where order_id = $1`,
    [order.id],
  );
  const afterSweep = async () => {
    await server.runSweep('rescue-notifications');
    await server.runJobs();
    return (await log('picked_up')).map(({ status }) => status);
  };

  expect(await afterSweep()).toEqual(['queued', 'queued']);
  server.clock.advance(3);
  expect(await afterSweep()).toEqual(['sent', 'failed']);
});

test('status reports count once, in any order, and spare a retry whose reply was lost', async () => {
  const { order, first, resend } = await pickedUp();
  await server.runJobs();
  const [firstTry] = sentTo(order.sender);

  await report(firstTry, 'failed', 131026);
  await report(firstTry, 'sent');
  expect(await first()).toMatchObject({ status: 'failed', reason: 'refused' });

  whatsApp.faults.push('bad gateway');
  await resend();
  await report(firstTry, 'failed', 131026);
  await server.runJobs();
  await report(sentTo(order.sender)[1], 'read');
  await report(sentTo(order.sender)[1], 'delivered');
  await server.runJobs();
  expect(await first()).toMatchObject({ status: 'sent', receipt: 'read' });
  expect(sentTo(order.sender)).toHaveLength(2);
});

test('STOP binds every company, even one that meets the number later, until START', async () => {
  const known = await pickedUp({}, 90);
  await reply(known.order.sender, 'Stop', 10);
  await reply(known.order.sender, 'START', 5);
  const later = await pickedUp({}, 90);
  await server.runJobs();

  for (const { first } of [known, later]) expect((await first()).reason).toBe('opted_out');
  expect(sentTo(known.order.sender)).toEqual([]);
  expect(JSON.stringify(await server.sql('select * from opt_outs'))).not.toContain('740000191');

  await reply(known.order.sender, 'start', 20);
  await known.resend();
  await server.runJobs();
  expect((await known.first()).status).toBe('sent');
});

test('the webhook answers only to those who hold its secrets', async () => {
  const handshake = (token) =>
    new Client(server.url).send(notificationsApi.verifyWebhook, {
      query: { 'hub.mode': 'subscribe', 'hub.verify_token': token, 'hub.challenge': '4711' },
    });

  expect(await (await handshake(whatsApp.env.WHATSAPP_VERIFY_TOKEN)).text()).toBe('4711');
  expect((await handshake('a guess')).status).toBe(403);
  expect((await reply({ phone: '+40740000999' }, 'STOP', 0, 'a guess')).status).toBe(403);
});

test('an unconfirmed company, or a channel that is not set up, sends nothing and says so', async () => {
  const { id, order, first, resend } = await pickedUp();
  await server.sql('update companies set confirmed_at = null where id = $1', [id]);
  await server.runJobs();
  expect(await first()).toMatchObject({ status: 'skipped', reason: 'unconfirmed_company' });

  await resend();
  jest.spyOn(sender, 'isSetUp').mockReturnValueOnce(false);
  await server.runJobs();
  expect(await first()).toMatchObject({ status: 'skipped', reason: 'not_set_up' });
  expect(sentTo(order.sender)).toEqual([]);
});
