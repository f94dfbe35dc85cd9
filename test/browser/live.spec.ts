import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { pay } from '../support/money.ts';
import { createOrder, createOrders } from '../support/orders.ts';
import { act, assignedRoute, completeStop, getRoute, stopOf, SUCEAVA } from '../support/routes.ts';
import { button } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';

test('the live map follows a van, and catches up after a dropped connection @phone', async ({
  page,
  context,
  server,
  company,
}) => {
  const { dispatcher, driver } = company;
  const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
  const route = await assignedRoute(company, await createOrders(dispatcher, 2));
  const report = (at: string) =>
    driver.call(fixesApi.record, { body: { routeId: route.id, fixes: [{ ...SUCEAVA, at }] } });
  const map = page.getByRole('region', { name: 'Map' });

  await openAs(page, dispatcher, '/live');
  await expect(page.getByText('No van is on the road')).toBeVisible();
  await driver.call(routesApi.start, { params: { id: route.id }, body: { at: minutesAgo(10) } });
  await report(minutesAgo(7));
  const stalePin = button(map, /Vasile Țurcanu, Last seen \d\smin ago/);
  await expect(stalePin.locator('div').first()).toHaveCSS('background-color', 'rgb(100, 116, 139)');

  await context.setOffline(true);
  server.app.getHttpServer().closeAllConnections();
  await expect(() => report(minutesAgo(0))).toPass();
  await act(driver, route.stops[0], 'failed');
  await expect(page.getByRole('tab', { name: 'Needs attention 0' })).toBeVisible();
  await context.setOffline(false);

  await button(map, 'Vasile Țurcanu, Just now').click();
  await expect(button(page, /(Pickup|Delivery) · .*\d\d:\d\d/)).toHaveCount(2);

  await button(page, 'All vans').click();
  await page.getByRole('tab', { name: 'Needs attention 1' }).click();
  await expect(page.getByRole('group', { name: 'Stop failed' })).toContainText('Nobody home');
  await button(page, 'Plan again').click();
  await button(page, 'New route').click();
  await expect(page.getByRole('checkbox', { name: /→/ })).toBeChecked();
});

test('history shows the money at each stop; a stop is corrected and the route closed @desk', async ({
  page,
  company,
}) => {
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher);
  const neverCollected = await createOrder(dispatcher, { recipient: { name: 'Radu Albu' } });
  const route = await assignedRoute(company, [order, neverCollected]);
  const delivery = stopOf(route, order, 'delivery');
  await completeStop(driver, stopOf(route, order, 'pickup'));
  await act(driver, delivery, 'failed');
  await pay(driver, order, { stopId: delivery.id });
  await pay(driver, neverCollected, { amount: 20 });
  await driver.call(routesApi.finish, { params: { id: route.id }, body: {} });

  await openAs(page, dispatcher, '/routes');
  await page.getByRole('tab', { name: 'To close 1' }).click();
  await button(page, /Suceava → Luton/).click();
  await expect(page.getByText('Still on the van')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Dropped stops' })).toHaveText(/Radu Albu.*20\sRON/);
  await expect(page.getByRole('group', { name: 'Collected in all' })).toHaveText(/170\sRON/);
  await button(page, /Ion Pop.*early.*150\sRON.*Nobody home/).click();
  await page.getByLabel('Reason for the correction').fill('Tapped the wrong button');
  await button(page, 'Correct this stop').click();
  await expect(button(page, /Ion Pop.*Done/)).toBeVisible();
  await expect(page.getByText('Still on the van')).toHaveCount(0);

  await button(page, 'Close route').click();
  await button(page, 'As expected').click();
  await button(page.getByRole('dialog'), 'Close route').click();
  await expect
    .poll(() => getRoute(dispatcher, route))
    .toMatchObject({ status: 'closed', orders: [{ status: 'delivered' }] });
});
