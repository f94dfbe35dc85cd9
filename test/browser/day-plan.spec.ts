import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { hire } from '../support/company.ts';
import { addVans } from '../support/day-plans.ts';
import { createOrder, createOrders } from '../support/orders.ts';
import { SUCEAVA } from '../support/routes.ts';
import { button } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';

test('a day is planned, cancelled, planned again, rearranged and assigned @desk', async ({
  page,
  server,
  company: { admin, dispatcher, driver },
}) => {
  const relief = await hire(admin, 'driver', 'Ilie Popa');
  await admin.call(depotsApi.create, { body: { name: 'The yard', ...SUCEAVA } });
  await addVans(admin, 2);
  await createOrders(admin, 6);
  await createOrder(admin, { sender: { name: 'Radu Lost', locality: 'Nicăieri', county: null } });
  await openAs(page, dispatcher, '/routes');
  await button(page, 'Plan the day').click();

  await button(page, /^2 vans/).click();
  await button(page.getByRole('group', { name: 'SV 10 BEX' }), 'Choose a driver').click();
  await button(page, /^Vasile/).click();
  await button(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(button(page, /^2 vans/)).toContainText('Fewest vans');
  await page.getByRole('tab', { name: 'Collect to The yard' }).click();
  await expect(button(page, /^2 vans/)).toContainText('Share among all');
  await button(page, 'Plan routes').click();
  await button(page, 'Cancel').click();
  await button(page, 'Plan routes').click();
  await expect(page.getByRole('progressbar', { name: 'Plan the day' })).toBeVisible();
  await server.runJobs();

  await expect(page.getByRole('group', { name: 'Vans' })).toContainText('2 of 2');
  await expect(page.getByText(/^Saves [\d.]+\skm and/)).toBeVisible();
  const lost = button(page, /Radu Lost.*Address not found/);
  await lost.click();
  const otherVan = button(page.getByRole('dialog'), /^SV 1. BEX/);
  const plate = (await otherVan.textContent()).slice(0, 9);
  await otherVan.click();
  await expect(lost).toContainText(plate);

  await button(page, 'Assign all').click();
  await button(page, 'Ilie Popa').click();
  await button(page, 'Assign all').click();
  await expect(page).toHaveURL(/\/routes$/);
  const routes = [...(await driver.call(routesApi.mine)), ...(await relief.call(routesApi.mine))];
  expect(routes.map(({ vanPlate }) => vanPlate)).toEqual(['SV 10 BEX', 'SV 11 BEX']);
  expect(routes.flatMap(({ orders }) => orders)).toHaveLength(7);
});
