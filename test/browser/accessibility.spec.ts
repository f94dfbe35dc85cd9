import AxeBuilder from '@axe-core/playwright';
import { pay } from '../support/money.ts';
import { createOrders } from '../support/orders.ts';
import { assignedRoute, completeStop } from '../support/routes.ts';
import { press } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';

/** Checks the screen once it shows this text, which only its loaded content has. */
async function expectAccessible(page, text) {
  await expect(page.getByText(text).first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, page.url()).toEqual([]);
}

async function parcelOnTheRoad(company) {
  const [order, waiting] = await createOrders(company.admin, 2);
  const route = await assignedRoute(company, [order]);
  await completeStop(company.driver, route.stops[0]);
  await pay(company.driver, order, { amount: 50 });
  return { order, waiting, route };
}

test("the office's screens have no serious accessibility finding @desk", async ({
  page,
  company,
}) => {
  const { admin, driver } = company;
  const { order, waiting, route } = await parcelOnTheRoad(company);

  await openAs(page, admin);
  await expectAccessible(page, waiting.awb);
  for (const [path, text] of [
    ['/orders/new', 'Save order'],
    [`/orders/${order.id}`, 'Order entered'],
    [`/routes/${route.id}`, order.recipient.name],
    ['/live', driver.user.name],
    [`/messages/${route.id}`, driver.user.name],
    ['/money', 'Payment methods'],
    ['/settings', admin.user.email],
  ]) {
    await page.goto(`/app${path}`);
    await expectAccessible(page, text);
  }
});

test("the phone's screens have no serious accessibility finding @phone", async ({
  page,
  company,
}) => {
  const { order, waiting } = await parcelOnTheRoad(company);

  await page.goto(`/t/${order.trackingToken}`);
  await expectAccessible(page, order.awb);
  await page.goto('/app/sign-in');
  await expectAccessible(page, 'Password');

  await openAs(page, company.dispatcher);
  await expectAccessible(page, waiting.awb);

  await openAs(page, company.driver);
  await expectAccessible(page, order.recipient.name);
  await press(page, 'Delivered');
  await expectAccessible(page, 'Received by');
});
