import { cashApi } from '@drumbun/shared/contracts/cash';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { createOrder, createOrders, orderBody } from '../support/orders.ts';
import { assignedRoute, completeStops, getRoute, SUCEAVA } from '../support/routes.ts';
import { press } from './support/buttons.ts';
import { deliver, takePhoto } from './support/driver.ts';
import { expect, openAs, test } from './support/fixtures.ts';

test('acceptance 5: a pickup needs its photo; the delivery is then signed for and paid @phone', async ({
  page,
  context,
  company,
  server,
}) => {
  const { id } = await createOrder(company.dispatcher);
  const route = await assignedRoute(company, [{ id }]);
  const order = () => company.dispatcher.call(ordersApi.get, { params: { id } });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SUCEAVA.lat, longitude: SUCEAVA.lon });
  await openAs(page, company.driver);

  await press(page, 'Start route');
  await press(page, 'Picked up');
  await expect(page.getByText('Take a photo of the parcel first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await takePhoto(page);
  await press(page, 'Save');
  await expect.poll(async () => (await order()).status).toBe('picked_up');
  await server.runJobs();
  expect((await order()).notifications).toContainEqual(
    expect.objectContaining({ channel: 'whatsapp', event: 'picked_up', status: 'sent' }),
  );

  await press(page, 'Delivered');
  await page.getByLabel('Received by').fill('Ana, next door');
  await press(page, 'Add a signature');
  const pad = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
  await page.mouse.move(pad.x + 30, pad.y + 100);
  await page.mouse.down();
  await page.mouse.move(pad.x + 200, pad.y + 40, { steps: 5 });
  await page.mouse.up();
  await press(page, 'Save');
  await expect(page.getByText('Every stop is done')).toBeVisible();
  await press(page, 'Finish route');
  await expect(page.getByRole('dialog').getByText('150 RON')).toBeVisible();
  await press(page.getByRole('dialog'), 'Finish route');

  await expect.poll(async () => (await getRoute(company.admin, route)).status).toBe('finished');
  const { events, photos } = await order();
  expect(events.find(({ type }) => type === 'delivered').data.receiverName).toBe('Ana, next door');
  expect(photos.map(({ kind }) => kind)).toEqual(['parcel', 'signature']);
  const { held } = await company.admin.call(cashApi.ofRoute, { params: route });
  expect(held).toMatchObject([{ currency: 'RON', expected: 150 }]);
  expect(await server.sql('select 1 from fixes where route_id = $1', [route.id])).not.toEqual([]);
});

test('acceptance 8: two offline deliveries stay pending through a reload, then sync @phone', async ({
  page,
  context,
  company,
}) => {
  const route = await assignedRoute(company, await createOrders(company.dispatcher, 2));
  const pickups = route.stops.filter(({ kind }) => kind === 'pickup');
  await completeStops(company.driver, pickups);
  const statuses = async () =>
    (await getRoute(company.admin, route)).orders.map(({ status }) => status);
  await openAs(page, company.driver);
  await expect(page.getByText('Live tracking off')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await deliver(page);
  await page.reload();
  await deliver(page);
  await page.reload();

  await expect(page.getByText('No connection.')).toBeVisible();
  await press(page, 'Stops');
  const badges = page.getByRole('dialog').getByText('Pending');
  await expect(badges).toHaveCount(2);
  expect(await statuses()).not.toContain('delivered');

  await context.setOffline(false);
  await expect(badges).toHaveCount(0);
  expect(await statuses()).toEqual(['delivered', 'delivered']);
});

test('a parcel taken at the door offline gets its waybill with the sync @phone', async ({
  page,
  context,
  company,
}) => {
  const lane = { fromCountry: 'RO', toCountry: 'GB', currency: 'RON' };
  await company.admin.call(tariffsApi.create, { body: { ...lane, perKg: 8, minimum: 50 } });
  const route = await assignedRoute(company, [await createOrder(company.dispatcher)]);
  const { sender, recipient } = orderBody({}, 1);
  await openAs(page, company.driver);
  await press(page, 'Start route');
  await context.setOffline(true);

  await press(page, 'New parcel');
  for (const [name, party] of Object.entries({ Sender: sender, Recipient: recipient })) {
    const fields = page.getByRole('group', { name });
    await fields.getByLabel('Phone').fill(party.phone);
    await fields.getByLabel('Name').fill(party.name);
    await fields.getByLabel('Street and number').fill(party.address);
    await fields.getByLabel('Town or village').fill(party.locality);
  }
  await page.getByLabel('Total kg').fill('12');
  await expect(page.getByLabel('Carriage', { exact: true })).toHaveValue('96');
  await press(page, 'Save order');
  await press(page, 'Picked up');
  await takePhoto(page);
  await press(page, 'Save');
  await expect(page.getByText('1 of 4 done')).toBeVisible();

  await context.setOffline(false);
  const taken = async () =>
    (await getRoute(company.admin, route)).orders.find((each) => each.sender.name === sender.name);
  await expect
    .poll(taken)
    .toMatchObject({ status: 'picked_up', price: 96, payments: [{ amount: 96 }], photos: [{}] });
  await press(page, 'Stops');
  await page.getByRole('searchbox').fill((await taken()).awb);
  await expect(page.getByRole('dialog').getByText(recipient.name)).toBeVisible();
  await expect(page.getByText('New: ')).toBeHidden();
});
