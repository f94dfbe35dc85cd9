import { PASSWORD } from '../support/company.ts';
import { createOrder } from '../support/orders.ts';
import { press } from './support/buttons.ts';
import { expect, test } from './support/fixtures.ts';

test("a link outlasts signing in, and another role's leads somewhere useful @phone", async ({
  page,
  company: { dispatcher },
}) => {
  const order = await createOrder(dispatcher);
  await page.goto(`/app/orders/${order.id}`);
  await page.getByLabel('Email').fill(dispatcher.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page).toHaveTitle(`${order.awb} · Drumbun`);

  await press(page, 'Back');
  await expect(page).toHaveTitle('Orders · Drumbun');

  await page.goto('/app/settings/company');
  await expect(page).toHaveURL(/\/settings$/);
});
