import { commissionApi } from '@drumbun/shared/contracts/commission';
import { pay, spend } from '../support/money.ts';
import { createOrder } from '../support/orders.ts';
import { assignedRoute, completeStop, completeStops } from '../support/routes.ts';
import { press } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';
import { printedText } from './support/pdf.ts';

test("acceptance 6: a driver's 150 RON shows at once under their cash", async ({
  page,
  browser,
  company,
}) => {
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher);
  await completeStop(driver, (await assignedRoute(company, [order])).stops[0]);
  await openAs(page, dispatcher, '/orders');
  await page.getByRole('tab', { name: 'Financial' }).click();
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(page.getByText('No payments in this period')).toBeVisible();

  const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await openAs(phone, driver);
  await press(phone, 'Record payment');
  await expect(phone.getByLabel('Amount')).toHaveValue('150');
  await press(phone, 'Save');

  const rows = page.getByRole('row').or(page.getByRole('group'));
  await press(rows.filter({ hasText: driver.user.name }), /150\sRON/);
  await press(
    page.getByRole('dialog', { name: `${driver.user.name} · Cash` }),
    new RegExp(order.awb),
  );
  await press(page, 'Receipt');
  expect(await printedText(page)).toMatch(/150.00 RON.*Ion Pop.*Vasile Țurcanu.*Cash/);
  await phone.close();
});

test('a total opens only its own share of each payment @phone', async ({ page, company }) => {
  const order = await createOrder(company.admin, { price: 40, payer: 'recipient' });
  await pay(company.admin, order, { amount: 190, paidBy: 'recipient' });

  await openAs(page, company.admin, '/money/payouts');
  await press(page, /^150\sRON$/);

  await expect(page.getByRole('dialog')).toContainText(/150\sRONof 190\sRON/);
});

test("an order's money is followed from its tariff to the handover @desk", async ({
  page,
  company,
}) => {
  const { admin, driver } = company;
  const sheet = page.getByRole('dialog').last();

  await openAs(page, admin, '/settings/tariffs');
  await press(page, 'Add a tariff');
  await page.getByRole('radio', { name: 'RON' }).click();
  await page.getByLabel('Price per kg').fill('9,5');
  await press(sheet, 'Save');
  await expect(page.getByText('9.50 RON per kg')).toBeVisible();

  await page.goto('/app/settings/commission');
  await press(page, new RegExp(driver.user.name));
  await page.getByLabel('Commission (%)').fill('12.5');
  await page.getByLabel('Applies from').fill('2024-01-01');
  await press(sheet, 'Save');
  await expect(page.getByText('From 1 Jan 2024 · 12.5%')).toBeVisible();
  expect(await admin.call(commissionApi.list)).toMatchObject([{ driverId: driver.user.id }]);

  const order = await createOrder(admin);
  const route = await assignedRoute(company, [order]);
  await completeStops(driver, route.stops);
  await pay(driver, order);
  await spend(driver, route);

  await page.goto('/app/money/unpaid');
  await press(page, /Maria Pop.*285\sRON/);
  await press(page, 'Record payment');
  await sheet.getByLabel('Amount').fill('2850');
  await sheet.getByRole('checkbox', { name: 'more than the 285 RON owed' }).click();
  await press(sheet, 'Save');
  await press(page, /2,850\sRON/);
  await press(sheet, 'Reverse payment');
  await page.getByLabel('Reason').fill('One zero too many');
  await press(page.getByRole('dialog', { name: 'Reversal' }), 'Reverse payment');
  await expect(page.getByText('Sender owes')).toBeVisible();

  await pay(admin, order, { amount: 285, method: 'transfer' });
  await page.goto('/app/money');
  await press(page, /Transfers to confirm/);
  await press(page, /has reached the bank/);
  await expect(page.getByText('Every transfer has reached the bank')).toBeVisible();

  await page.goBack();
  await press(page, 'Owed to senders 150 RON');
  await press(page, 'Mark settled');
  await press(sheet, 'Mark settled');
  await expect(page.getByText('All cash on delivery has been paid over')).toBeVisible();

  await page.goBack();
  await press(page, 'Cash with drivers 110 RON');
  await press(page, 'Count the cash');
  await press(sheet, 'Save');
  await expect(sheet.getByText('Required')).toBeVisible();
  await page.getByLabel('Counted (RON)').fill('100');
  await expect(sheet.getByText('10 RON short')).toBeVisible();
  await press(sheet, 'Save');
  await expect(page.getByText('All cash has been handed over')).toBeVisible();

  await openAs(page, driver, '/my-cash');
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(page.getByRole('button', { name: '18.75 RON' })).toBeVisible();
});
