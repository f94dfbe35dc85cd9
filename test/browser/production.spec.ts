import { readFile } from 'node:fs/promises';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { photosApi } from '@drumbun/shared/contracts/photos';
import { expect, test as base } from '@playwright/test';
import { execa } from 'execa';
import { Person } from '../../dev/person.ts';
import { PASSWORD } from '../support/company.ts';
import { emptyInstallation } from '../support/installation.ts';
import { startProduction } from '../support/production.ts';
import { startSmtpStandIn } from '../support/smtp-stand-in.ts';
import { press } from './support/buttons.ts';
import { deliver, takePhoto } from './support/driver.ts';

const test = base.extend<{ afterwards(undo: () => unknown): void }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  afterwards: async ({}, use) => {
    const undos = [];
    await use((undo) => undos.unshift(undo));
    for (const undo of undos) await undo();
  },
});

const MESSAGE =
  'buna, 2 colete cam 30kg de la Maria Pop, Suceava, 0740 000 101 pt Ion Pop 1 The Mall London sw1a1aa 07400123401, ramburs 60 lire';

/** The commands under a heading of the operator's page. */
async function documented(heading) {
  const page = await readFile('docs/operating.md', 'utf8');
  return page.split(`## ${heading}\n`)[1].match(/```sh\n(.*?)```/s)[1];
}

test('the whole journey: from sign-up to a parcel delivered in London, then restored from a backup @desk', async ({
  page,
  browser,
  afterwards,
}, { outputDir }) => {
  test.slow();
  const smtp = await startSmtpStandIn();
  const { env, remove } = await emptyInstallation();
  const server = await startProduction({ ...env, ...smtp.env });
  [smtp.stop, remove, server.stop].forEach((undo) => afterwards(undo));

  async function linkMailedTo(address) {
    const mail = () => smtp.inbox.find(({ to }) => to[0].address === address);
    await expect.poll(mail).toBeDefined();
    return mail().text.match(/http\S+/)[0];
  }
  const button = (name) => page.getByRole('button', { name });

  await test.step('the owner signs up and confirms her email', async () => {
    await page.goto(env.PUBLIC_URL);
    await page.getByRole('link', { name: 'Create your company' }).click();
    await page.getByLabel('Company name').fill('Rarău Curier');
    await page.getByLabel('Your name').fill('Ana Munteanu');
    await page.getByLabel('Email').fill('ana@example.com');
    await page.getByLabel('Password').fill(PASSWORD);
    await press(page, 'Create your company');
    await expect(page.getByText('Customers get no messages until')).toBeVisible();
    await page.goto(await linkMailedTo('ana@example.com'));
    await press(page, 'Confirm my email');
    await press(page, 'Open Drumbun');
  });

  await test.step('the checklist leads her to an assigned route', async () => {
    await press(page, 'Add a driver');
    const person = page.getByRole('dialog');
    await person.getByLabel('Name').fill('Vasile Țurcanu');
    await person.getByLabel('Phone').fill('0740 000 011');
    await person.getByLabel('Email', { exact: true }).fill('vasile@example.com');
    await press(page, 'Save');
    await press(page, 'Back');

    await press(page, 'Enter an order');
    await page.getByLabel('Paste a message').fill(MESSAGE);
    await expect(page.getByLabel('Total kg')).toHaveValue('30');
    await press(page, 'Save order');

    await press(page, 'Plan and assign a route');
    await button(/Add your first depot/).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('The yard');
    await page.getByLabel('Place on the map').fill('Sucea');
    await page.getByRole('menuitem', { name: /^Suceava,/ }).click();
    await press(page, 'Save');
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await press(page, 'Optimise');
    await press(page, 'Assign');
    await button(/Vasile/).click();
    await expect(button('Change driver')).toBeVisible();
  });

  const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
  afterwards(() => phone.close());
  await test.step('the driver accepts his invitation, picks up and delivers', async () => {
    await phone.goto(await linkMailedTo('vasile@example.com'));
    await phone.getByLabel('Password').fill(PASSWORD);
    await press(phone, 'Save and sign in');
    await press(phone, 'Start route');
    await press(phone, 'Picked up');
    await takePhoto(phone);
    await press(phone, 'Save');
    await deliver(phone);
  });

  const signIn = (url) => Person.signIn(url, { email: 'ana@example.com', password: PASSWORD });
  const owner = await signIn(env.PUBLIC_URL);
  const { items } = await owner.call(ordersApi.list, { query: { q: 'Maria' } });
  const theOrder = (reader) => reader.call(ordersApi.get, { params: items[0] });
  await expect
    .poll(async () => (await theOrder(owner)).payments)
    .toMatchObject([{ amount: 60, currency: 'GBP' }]);
  await expect.poll(async () => (await theOrder(owner)).status).toBe('delivered');
  const order = await theOrder(owner);

  await test.step('the customer sees it delivered', async () => {
    await phone.goto(order.trackingUrl);
    await expect(phone.getByRole('main')).toHaveAttribute('data-status', 'delivered');
    await expect(phone.getByText('Rarău Curier').first()).toBeVisible();
  });

  await test.step('the documented backup restores into an empty database, photos included', async () => {
    const restored = await emptyInstallation();
    afterwards(restored.remove);
    const run = async (heading, settings) =>
      execa({
        env: settings,
      })`sh -ec ${`mkdir -p "$0"; cd "$0"\n${await documented(heading)}`} ${outputDir}`;
    await run('Backup', env);
    expect(await server.stop()).toBe(0);
    await run('Restore', restored.env);
    afterwards((await startProduction(restored.env)).stop);

    const reader = await signIn(restored.env.PUBLIC_URL);
    expect(await theOrder(reader)).toMatchObject({
      events: order.events,
      payments: order.payments,
    });
    const photo = await reader.send(photosApi.file, { params: order.photos[0] });
    expect(photo.headers.get('content-type')).toBe('image/jpeg');

    const { stdout } = await execa({ env: restored.env })`npm run -s admin -- companies`;
    expect(stdout).toContain('Rarău Curier\tana@example.com\tconfirmed');
    const docs = await (await fetch(`${restored.env.PUBLIC_URL}/docs-json`)).json();
    expect(
      docs.paths['/orders/{id}'].patch.requestBody.content['application/json'].schema.properties,
    ).toHaveProperty('codAmount');
  });
});

test('the server refuses a missing or weak secret @desk', async () => {
  for (const AUTH_SECRET of ['', 'secret', 'a'.repeat(64)]) {
    await expect(startProduction({ AUTH_SECRET })).rejects.toThrow(
      /AUTH_SECRET is (missing|too weak)/,
    );
  }
});
