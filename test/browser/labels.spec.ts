import { readFile } from 'node:fs/promises';
import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { labelsApi } from '@drumbun/shared/contracts/labels';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { createOrders } from '../support/orders.ts';
import { assignedRoute, completeStops, getRoute, SUCEAVA } from '../support/routes.ts';
import { sheetsOf } from '../support/workbooks.ts';
import { barcodesIn, picturesOfLabels, scan, standInCamera } from './support/barcodes.ts';
import { press } from './support/buttons.ts';
import { deliver } from './support/driver.ts';
import { expect, openAs, test } from './support/fixtures.ts';
import { printedText } from './support/pdf.ts';

const choose = (page, name) => page.getByRole('button', { name }).click();
const checksOn = ({ events }) => events.map(({ data }) => data).filter((data) => data.checkpoint);

async function collected(company, orders, options) {
  const route = await assignedRoute(company, orders, options);
  await completeStops(
    company.driver,
    route.stops.filter(({ kind }) => kind === 'pickup'),
  );
  return getRoute(company.dispatcher, route);
}

test('a pasted message becomes labels whose barcodes find the order @desk', async ({
  page,
  company,
}) => {
  await openAs(page, company.dispatcher, '/orders/new');
  await page
    .getByLabel('Paste a message')
    .fill(
      'buna, 2 colete cam 30kg de la Maria Pop, Vicovu de Sus, 0740 000 101 pt Ion Pop 14 Oak Rd Luton lu12bq 07400123401, ramburs 60 lire',
    );
  await expect(page.getByLabel('Total kg')).toHaveValue('30');
  await press(page, 'Save order');
  await page.getByText('Ion Pop').first().click();
  await press(page, 'Labels');
  await page.getByRole('radio', { name: '100 × 150 mm' }).click();
  await press(page, 'Print');

  const [{ awb }] = (await company.dispatcher.call(ordersApi.list)).items;
  const html = await page.locator('iframe#print').getAttribute('srcdoc');
  const codes = await Promise.all((await picturesOfLabels(page, html)).map(barcodesIn));
  expect(codes).toEqual([[`${awb}-1`], [`${awb}-2`]]);
  expect(await printedText(page)).toMatch(/Bucovina Express.*LU1 2BQ.*Ion Pop.*2 of 2.*60 GBP/);

  await page.reload();
  await press(page, 'Find a parcel by its label');
  await scan(page, 'XYZ999999-1');
  await expect(page.getByRole('alert')).toContainText('No such order');
  await scan(page, ...codes[1]);
  await expect(page.getByText('14 Oak Rd')).toBeVisible();
});

test('a van is unloaded against its list with a desk scanner @desk', async ({ page, company }) => {
  const { admin } = company;
  const [whole, short, stranger] = await createOrders(admin, 3);
  const depot = await admin.call(depotsApi.create, { body: { name: 'Burdujeni', ...SUCEAVA } });
  const route = await collected(company, [whole, short], { toDepotId: depot.id });
  await openAs(page, admin, `/routes/${route.id}`);

  await choose(page, 'More');
  await choose(page, 'Loading list');
  await press(page, 'PDF');
  expect(await printedText(page)).toContain(`${whole.awb} Ion Pop Burdujeni On board 2 30`);
  await choose(page, 'Border manifest');
  const download = page.waitForEvent('download');
  await press(page, 'Excel');
  const sheets = await sheetsOf(await readFile(await (await download).path()));
  expect(sheets['RO → GB']).toMatchObject([{ Waybill: whole.awb }, { Waybill: short.awb }]);

  await choose(page, 'Scan to unload');
  await expect(page.getByLabel('Label code')).toBeFocused();
  await scan(page, `${whole.awb}-1`);
  await page.getByRole('group', { name: short.awb }).getByLabel('Piece 1').click();
  await scan(page, `${whole.awb}-2`, `${whole.awb}-2`);
  await expect(page.getByText('Piece 2 is already scanned')).toBeVisible();
  await scan(page, `${stranger.awb}-1`);
  await expect(page.getByRole('alert').first()).toContainText('Wrong parcel');

  await page.reload();
  await choose(page, 'More');
  await choose(page, 'Scan to unload');
  await expect(page.getByText('3 of 4 scanned')).toBeVisible();
  await press(page, 'Finish scanning');
  await expect(page.getByText(`${short.awb} · Andreea Rusu: no. 2 of 2`)).toBeVisible();
  await press(page, 'Record as missing');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  expect(await admin.call(ordersApi.get, { params: whole })).toMatchObject({
    holder: { kind: 'depot', id: depot.id },
  });
  await page.goto(`/app/orders/${short.id}`);
  await expect(page.getByRole('listitem').filter({ hasText: 'Pieces missing' })).toContainText(
    'Unload · No. 2',
  );
});

test('offline, the camera refuses a wrong parcel at the door, and a missing piece is kept @phone', async ({
  page,
  context,
  company,
}) => {
  const { dispatcher } = company;
  const route = await collected(company, await createOrders(dispatcher, 2));
  const [next, last] = route.stops
    .filter(({ kind }) => kind === 'delivery')
    .map(({ orderId }) => route.orders.find(({ id }) => id === orderId));
  const firstLabelOf = async (params) => {
    const response = await dispatcher.send(labelsApi.ofOrder, { params });
    return (await picturesOfLabels(page, await response.text()))[0];
  };
  const [nextLabel, lastLabel] = [await firstLabelOf(next), await firstLabelOf(last)];
  await openAs(page, company.driver);
  await expect(page.getByText(next.recipient.name).first()).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await context.setOffline(true);
  await page.reload();
  const holdUp = await standInCamera(page);

  await press(page, 'Cargo');
  await choose(page, 'Find a parcel');
  await holdUp(lastLabel);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Scan the labels');
  await expect(page.getByText('Piece 1 of 2')).toBeVisible();
  await holdUp(nextLabel);
  await expect(page.getByRole('alert').first()).toContainText(`It is for ${next.recipient.name}`);
  await press(page, 'Finish scanning');
  await press(page, 'Record as missing');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await deliver(page);

  await context.setOffline(false);
  const stored = (params) => dispatcher.call(ordersApi.get, { params });
  await expect.poll(async () => (await stored(next)).status).toBe('delivered');
  expect((await stored(last)).status).toBe('delivered');
  expect(checksOn(await stored(last))).toEqual([{ checkpoint: 'delivery', pieces: [2] }]);
  expect(checksOn(await stored(next))).toEqual([]);
});
