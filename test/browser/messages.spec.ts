import { messagesApi } from '@drumbun/shared/contracts/messages';
import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { createOrder } from '../support/orders.ts';
import { assignedRoute } from '../support/routes.ts';
import { expect, openAs, test } from './support/fixtures.ts';

test('a driver reads dispatch, replies with no signal, and hears back @phone', async ({
  page,
  context,
  company,
}) => {
  const { dispatcher, driver } = company;
  const params = await assignedRoute(company, [await createOrder(dispatcher)]);
  await dispatcher.call(messagesApi.send, { params, body: { text: 'Is the ferry on time?' } });

  await openAs(page, driver, '/messages');
  const badge = page.getByRole('navigation').getByLabel(/unread/);
  await expect(badge).toHaveText('1');
  await page.getByRole('status').getByText('Is the ferry on time?').click();
  const thread = page.getByRole('log');
  await expect(thread).toContainText('Is the ferry on time?');

  await context.setOffline(true);
  await page.getByRole('button', { name: "I'm running late" }).click();
  await expect(thread.getByText('Pending')).toBeVisible();
  await context.setOffline(false);
  await expect(thread.getByText('Pending')).toBeHidden();
  expect((await dispatcher.call(messagesApi.threads))[0].last.text).toBe("I'm running late");

  await dispatcher.call(messagesApi.send, { params, body: { text: 'Drive safely' } });
  await expect(thread).toContainText('Drive safely');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(badge).toBeHidden();
});

test("the browser's notification leads a dispatcher to the thread @desk", async ({
  page,
  company,
}) => {
  const { dispatcher, driver } = company;
  const params = await assignedRoute(company, [await createOrder(dispatcher)]);
  // A test cannot click the system's own notification.
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title) { window.shown = Object.assign(this, { title }); }
    close() {}
  }`);
  await openAs(page, dispatcher, '/messages');
  await expect(page.getByText('Choose a conversation')).toBeVisible();

  await driver.call(messagesApi.send, { params, body: { text: 'The gate is locked' } });
  await expect.poll(() => page.evaluate('window.shown?.title')).toBe('Vasile Țurcanu · Route 1');
  await page.evaluate('window.shown.onclick()');
  await page.getByLabel('Write a message').fill('Try the side door');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('log')).toContainText(/The gate is locked.*Try the side door/);
  await expect(page.getByLabel('Write a message')).toBeEmpty();

  await page.getByRole('button', { name: 'Ask the driver to call' }).click();
  await expect(page.getByText('The driver will get a notification')).toBeVisible();
  expect((await driver.call(pushesApi.poll)).at(-1).title).toBe('Please call dispatch');
});
