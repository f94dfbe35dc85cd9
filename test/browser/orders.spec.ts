import { ordersApi } from '@drumbun/shared/contracts/orders';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import type { Page } from '@playwright/test';
import { createOrder } from '../support/orders.ts';
import { button } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';

const party = (page: Page, name: string) => page.getByRole('group', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('acceptance 1 and 2: an empty home, then a first order to SW1A 1AA, by keyboard', async ({
  page,
  company,
}) => {
  await openAs(page, company.dispatcher, '/orders');
  await expect(page.getByText('No orders yet – add your first')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([
    'Pickup0',
    'In transit0',
    'Delivery0',
    'Return0',
    'Financial0',
  ]);

  const typeAcross = async (...fields: string[]) => {
    for (const text of fields) {
      if (text) await page.keyboard.insertText(text);
      await page.keyboard.press('Tab');
    }
  };
  await button(page, 'New order').press('Enter');
  await page.getByLabel('Paste a message').focus();
  await typeAcross('', '0740 000 101', 'Maria Pop', 'Str. Principală 12', '', '');
  await page.keyboard.insertText('vicovu de');
  await expect(page.getByRole('menuitem')).toHaveCount(2);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(party(page, 'Sender')).toContainText('Vicovu de Jos · centre of the locality');

  await typeAcross('', '', '', '0740', 'Ion Pop', '1 The Mall', 'SW1A');
  const recipient = party(page, 'Recipient');
  await expect(recipient.getByRole('alert')).toHaveText([
    /Not a valid number/,
    /Not a UK postcode/,
  ]);
  await recipient.getByLabel('Phone').fill('07400 123401');
  await recipient.getByLabel('Postcode').fill('SW1A 1AA');
  await expect(recipient).toContainText(/London · postcode district · 51\.\d{4},\s-0\.1\d{3}/);

  await typeAcross('', '', '', '', '', '', '12,5', 'Books', '', '', '', '', '', '', '');
  await page.keyboard.insertText('150');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/Order BUC\d{6} saved/)).toBeVisible();
  await expect(button(page, /BUC\d{6}.*12\.5\skg.*150\sRON/)).toBeVisible();
  await expect(page.getByRole('tab').first()).toHaveText('Pickup1');
});

test('a pasted message is priced and saved, and its customer is offered next time @phone', async ({
  page,
  company,
}) => {
  const body = {
    fromCountry: 'RO',
    toCountry: 'GB',
    currency: 'GBP',
    perKg: 1.5,
    minimum: 15,
  } as const;
  await company.admin.call(tariffsApi.create, { body });
  await openAs(page, company.dispatcher, '/orders/new');

  await page
    .getByLabel('Paste a message')
    .fill(
      'buna, 2 colete de 30kg de la Maria Pop, Vicovu de Sus, 0740 000 101 pt Ion Pop 14 Oak Rd Luton lu12bq 07400123401, ramburs 60 lire',
    );
  await expect(page.getByRole('textbox', { name: 'Carriage' })).toHaveValue('45');
  await expect(page.getByText('Check this')).toHaveCount(1);
  await page.getByLabel('Total kg').fill('60');
  await expect(page.getByText('Check this')).toHaveCount(0);
  await button(page, 'Save order').click();

  await button(page, 'New order').click();
  expect((await company.dispatcher.call(ordersApi.list)).items).toMatchObject([
    {
      sender: { name: 'Maria Pop', phone: '+40740000101', town: 'Vicovu de Sus' },
      recipient: { name: 'Ion Pop', address: '14 Oak Rd', postcode: 'LU1 2BQ' },
      parcels: [{ count: 2, weightKg: 60 }],
      codAmount: 60,
      price: 90,
      currency: 'GBP',
    },
  ]);

  await party(page, 'Sender').getByLabel('Phone').fill('0101');
  await page.getByRole('menuitem', { name: 'Maria Pop' }).click();
  await button(page, 'Use again').click();
  await expect(party(page, 'Recipient').getByLabel('Postcode')).toHaveValue('LU1 2BQ');
  await expect(page.getByText('between the same people, is still waiting')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('tab').first()).toHaveText('Pickup1');
});

test('an order is found, edited against a colleague, reversed and cancelled @desk', async ({
  page,
  company: { admin, dispatcher },
}) => {
  const { id, awb } = await createOrder(dispatcher, {}, 1);
  await createOrder(dispatcher);
  await openAs(page, dispatcher, '/orders');

  await page.getByRole('searchbox').fill('stefan');
  await expect(button(page, /^BUC/)).toHaveCount(1);
  await page.getByText(awb).click();
  await expect(page).toHaveURL(/open=/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('stefan');
  await button(page, 'Edit').click();
  await page.getByLabel('Notes for the driver').fill('Blue gate');
  await admin.call(ordersApi.edit, { params: { id }, body: { codAmount: 200 } });
  await button(page, 'Save order').click();
  await expect(
    page.getByText('Ana Munteanu changed this order meanwhile: cash on delivery.'),
  ).toBeVisible();
  await expect(page.getByLabel('Cash on delivery')).toHaveValue('200');
  await button(page, 'Save order').click();
  await expect(shown(page, 'Blue gate')).toBeVisible();
  expect(await admin.call(ordersApi.get, { params: { id } })).toMatchObject({
    codAmount: 200,
    notes: 'Blue gate',
  });

  await button(page, /^Reverse/).click();
  await expect(party(page, 'Sender').getByLabel('Name')).toHaveValue('Andreea Rusu');
  await button(page, 'Back').click();

  await button(page, 'Cancel the order').click();
  await page.getByLabel('Reason').fill('Sent by bus');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel the order' }).click();
  await expect(page.getByRole('listitem').first()).toContainText('CancelledSent by bus');
  await expect(page.getByRole('tab').last()).toHaveText('Cancelled1');
});
