import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { photosApi } from '@drumbun/shared/contracts/photos';
import { routesApi } from '@drumbun/shared/contracts/routes';
import sharp from 'sharp';
import { hire, signUpCompany } from '../../../../test/support/company.ts';
import { createOrders } from '../../../../test/support/orders.ts';
import { parcelPicture, uploadPhoto } from '../../../../test/support/photos.ts';
import { act, assignedRoute, completeStop, stopOf } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();

async function atPickup(orderCount = 1) {
  const company = await signUpCompany(server);
  const orders = await createOrders(company.dispatcher, orderCount);
  const route = await assignedRoute(company, orders);
  const stop = stopOf(route, orders[0], 'pickup');
  const send = (content, id = randomUUID()) =>
    company.driver.call(photosApi.upload, {
      body: { id, stopId: stop.id, takenAt: '2027-01-05T09:30:00.000Z' },
      file: new Blob([content]),
    });
  return { ...company, orders, route, stop, send };
}

test('a photo is stored once, upright, shrunk and without its EXIF data', async () => {
  const { dispatcher, send } = await atPickup();
  const sideways = await sharp(await parcelPicture(2000, 1000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Vasile' } })
    .toBuffer();

  const photo = await send(sideways);
  expect(await send(await parcelPicture(), photo.id)).toEqual(photo);

  const response = await dispatcher.send(photosApi.file, { params: photo });
  const { format, width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 800, height: 1600 });
});

test('what is no picture, or is too large, is refused', async () => {
  const { send } = await atPickup();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const content of ['a letter', svg, (await parcelPicture()).subarray(0, 200)])
    await expect(send(content)).rejects.toMatchObject({ code: 'NOT_AN_IMAGE' });
  await expect(send(new Uint8Array(10_000_001))).rejects.toMatchObject({ status: 413 });
});

test("only a route's drivers, past and present, and their office reach its photos", async () => {
  const { admin, driver, route, stop } = await atPickup();
  const photo = await uploadPhoto(driver, stop.id);
  const colleague = await hire(admin, 'driver', 'Radu Popa');

  for (const stranger of [colleague, (await signUpCompany(server)).admin]) {
    await expect(uploadPhoto(stranger, stop.id)).rejects.toMatchObject({ status: 404 });
    expect((await stranger.send(photosApi.file, { params: photo })).status).toBe(404);
  }

  await admin.call(routesApi.assign, { params: route, body: { driverId: colleague.user.id } });
  const late = await uploadPhoto(driver, stop.id);
  expect((await colleague.send(photosApi.file, { params: late })).status).toBe(200);
});

test('acceptance 10: 25 hours after delivery the photos are gone and the history remains', async () => {
  const { id, dispatcher, driver, orders, route } = await atPickup(2);
  const [delivered, onTheVan] = orders;
  const detailOf = (order) => dispatcher.call(ordersApi.get, { params: { id: order.id } });
  const files = () => readdir(join(server.config.env.DATA_DIR, 'companies', id, 'photos'));
  for (const order of orders) await completeStop(driver, stopOf(route, order, 'pickup'));
  const { departedAt } = await act(driver, stopOf(route, delivered, 'delivery'), 'delivered');
  const before = await detailOf(delivered);
  expect(Date.parse(before.photos[0].deleteAfter) - Date.parse(departedAt)).toBe(24 * 3_600_000);

  server.clock.advance(23 * 60);
  await server.runSweep('purge-photos');
  expect(await files()).toHaveLength(2);

  server.clock.advance(2 * 60);
  expect((await dispatcher.send(photosApi.file, { params: before.photos[0] })).status).toBe(404);
  await server.runSweep('purge-photos');

  const [kept] = (await detailOf(onTheVan)).photos;
  expect(await detailOf(delivered)).toMatchObject({ photos: [], events: before.events });
  expect(await files()).toEqual([`${kept.id}.jpg`]);
  expect(await server.sql('select id from photos where company_id = $1', [id])).toEqual([
    { id: kept.id },
  ]);
});

test('a delivery that a phone dates years ahead does not keep its photos until then', async () => {
  const { dispatcher, driver, orders, route, stop } = await atPickup();
  await completeStop(driver, stop);
  await completeStop(driver, stopOf(route, orders[0], 'delivery'), { at: '2099-12-31T12:00:00Z' });

  server.clock.advance(25 * 60);

  expect((await dispatcher.call(ordersApi.get, { params: orders[0] })).photos).toEqual([]);
});
