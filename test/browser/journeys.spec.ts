import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { createOrder } from '../support/orders.ts';
import { assignedRoute, completeStop, SUCEAVA } from '../support/routes.ts';
import { button, press } from './support/buttons.ts';
import { deliver, takePhoto } from './support/driver.ts';
import { expect, openAs, test } from './support/fixtures.ts';

const LUTON = { lat: 51.8787, lon: -0.42 };

const orderNow = ({ admin }, { id }) => admin.call(ordersApi.get, { params: { id } });

/** The dispatcher routes the order and assigns it; the page then belongs to the driver. */
async function dispatch(page, company, order, destination) {
  await openAs(page, company.dispatcher, '/routes/new');
  await page.getByRole('tab', { name: destination }).click();
  await page.getByRole('checkbox', { name: order.awb }).click();
  await press(page, 'Optimise');
  await press(page, 'Assign');
  await button(page, /Vasile/).click();
  await expect(button(page, 'Change driver')).toBeVisible();
  await openAs(page, company.driver);
  await press(page, 'Start route');
}

async function finish(page, { driver }) {
  await press(page, 'Finish route');
  await press(page.getByRole('dialog'), 'Finish route');
  const statuses = async () =>
    new Set((await driver.call(routesApi.mine)).map(({ status }) => status));
  await expect.poll(statuses).toEqual(new Set(['finished']));
}

test.beforeEach(({ company }) =>
  company.admin.call(depotsApi.create, { body: { name: 'Suceava', ...SUCEAVA } }),
);

test('a parcel is collected, hauled from depot to depot and delivered, on three routes @phone', async ({
  page,
  company,
}) => {
  const luton = await company.admin.call(depotsApi.create, { body: { name: 'Watling', ...LUTON } });
  const order = await createOrder(company.dispatcher);

  await dispatch(page, company, order, 'Collect to Suceava');
  await press(page, 'Picked up');
  await takePhoto(page);
  await press(page, 'Save');
  await press(page, 'Unloaded');
  await finish(page, company);
  expect(await orderNow(company, order)).toMatchObject({ status: 'at_depot' });

  await dispatch(page, company, order, 'Collect to Watling');
  await press(page, 'Loaded');
  await press(page, 'Unloaded');
  await finish(page, company);
  expect((await orderNow(company, order)).holder).toEqual({ kind: 'depot', id: luton.id });

  await dispatch(page, company, order, 'Door to door');
  await press(page, 'Loaded');
  await deliver(page);
  await finish(page, company);
  expect((await orderNow(company, order)).routes).toHaveLength(3);
  await page.goto(order.trackingUrl);
  await expect(page.getByRole('main')).toHaveAttribute('data-status', 'delivered');
});

test('a refused delivery is marked as a return and taken back to its sender @desk', async ({
  page,
  company,
}) => {
  const order = await createOrder(company.dispatcher);
  const outward = await assignedRoute(company, [order]);
  await completeStop(company.driver, outward.stops[0]);

  await openAs(page, company.driver);
  await press(page, 'Failed');
  await page.getByRole('radio', { name: 'Refused' }).click();
  await press(page, 'Save');
  await finish(page, company);

  await openAs(page, company.dispatcher, `/orders/${order.id}`);
  await button(page, /^Mark as a return/).click();
  await press(page.getByRole('dialog'), 'Mark as a return');
  await expect(page.getByRole('dialog')).toBeHidden();

  await dispatch(page, company, order, 'Door to door');
  await press(page, 'Loaded');
  await expect(page.getByText(order.sender.address).first()).toBeVisible();
  await deliver(page);
  await finish(page, company);

  expect(await orderNow(company, order)).toMatchObject({
    status: 'returned',
    holder: { kind: 'sender' },
    attempts: 1,
    payments: [],
  });
});
