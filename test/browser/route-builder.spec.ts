import { partnersApi } from '@drumbun/shared/contracts/partners';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { createOrder, createOrders } from '../support/orders.ts';
import { assignedRoute, completeStops, draftRoute, getRoute, stopOf } from '../support/routes.ts';
import { button } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';
import { dragBy, handles, openStops } from './support/route-screens.ts';

const unnumbered = (stops: string[]) => stops.map((stop) => stop.replace(/^\d+\. /, ''));

test('acceptance 3: six orders become numbered stops, pickups first, with the total km', async ({
  page,
  company: { dispatcher, driver },
}) => {
  const orders = await createOrders(dispatcher, 6);
  await openAs(page, dispatcher, '/routes');
  await button(page, 'New route').click();

  await button(page, /Add your first depot/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('The yard');
  await page.getByLabel('Place on the map').fill('Sucea');
  await page.getByRole('menuitem', { name: /^Suceava,/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, /The yard/)).toBeVisible();

  await page.getByRole('searchbox').fill('radauti');
  await expect(page.getByRole('checkbox', { name: /→/ })).toHaveCount(1);
  await button(page, 'Clear').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Optimise').click();

  await expect(handles(page)).toHaveCount(12);
  const stops = await openStops(page);
  expect(stops.map((stop) => parseInt(stop))).toEqual(stops.map((_, index) => index + 1));
  for (const { sender, recipient } of orders) {
    const both = [`Pickup: ${sender.name}`, `Delivery: ${recipient.name}`];
    expect(unnumbered(stops).filter((stop) => both.includes(stop))).toEqual(both);
  }
  await expect(page.getByRole('group', { name: 'Distance' })).toHaveText(/[23],\d{3}\skm/);
  await expect(page.getByRole('region', { name: 'Stops' })).toContainText(/Ferry.*Rest/);
  await expect(page.getByRole('region', { name: 'Map' }).getByText('1–6')).toBeVisible();

  await button(page, 'Assign').click();
  await button(page, /Vasile/).click();
  await expect(button(page, 'Change driver')).toBeVisible();
  expect(await driver.call(routesApi.mine)).toMatchObject([{ stopCount: 12 }]);
});

test('acceptance 4: adding to an active route replans it, and done stops keep their places @desk', async ({
  page,
  company,
}) => {
  const { dispatcher, driver } = company;
  const [extra, ...orders] = await createOrders(dispatcher, 4);
  const route = await assignedRoute(company, orders);
  await completeStops(driver, route.stops.slice(0, 2));
  const before = await getRoute(dispatcher, route);

  await openAs(page, dispatcher, `/routes/${route.id}`);
  const done = page.getByRole('region', { name: 'Stops' }).getByRole('button', { name: /Done/ });
  await expect(done).toHaveCount(2);
  const doneBefore = await done.allTextContents();
  await button(page, 'Add orders').click();
  await page.getByRole('checkbox', { name: extra.awb }).click();
  await button(page, 'Add to route').click();

  await expect(handles(page)).toHaveCount(6);
  await expect(done).toHaveText(doneBefore);
  expect(await openStops(page)).toContainEqual(expect.stringMatching(/^[34]\. Pickup: Maria Pop/));
  const after = await getRoute(dispatcher, route);
  expect(after.totalKm).toBeGreaterThan(before.totalKm);
  expect(after.stops.at(-1).eta > before.stops.at(-1).eta).toBe(true);

  await page.getByRole('group', { name: 'Maria Pop' }).getByText('Maria Pop').click();
  await button(page, 'Take off the route').click();
  await button(page.getByRole('dialog', { name: /off the route\?/ }), 'Take off the route').click();
  await expect(handles(page)).toHaveCount(4);
});

test('stops are dragged or moved by keyboard, but a delivery never passes its pickup', async ({
  page,
  hasTouch,
  company: { dispatcher },
}) => {
  const route = await draftRoute(dispatcher, await createOrders(dispatcher, 2));
  const savedOrder = async () => (await getRoute(dispatcher, route)).stops.map(({ id }) => id);
  const [a, b, c, d] = route.stops.map(({ id }) => id);
  async function dragRow(from: number, to: number) {
    const boxOf = (index: number) => handles(page).nth(index).boundingBox();
    await handles(page).nth(from).hover();
    const y = (await boxOf(to)).y - (await boxOf(from)).y + Math.sign(to - from) * 20;
    await dragBy(page, handles(page).nth(from), { x: 0, y });
  }

  await openAs(page, dispatcher, `/routes/${route.id}`);
  if (hasTouch) await button(page, 'Resize the panel').click();
  await dragRow(0, 1);
  await expect.poll(savedOrder).toEqual([b, a, c, d]);
  await expect(page.getByText(/Reshuffling saves|keep the order/)).toBeVisible();

  await dragRow(2, 0);
  await expect(page.getByText('A delivery cannot come before its pickup.')).toBeVisible();
  expect(await savedOrder()).toEqual([b, a, c, d]);

  await button(page, /^Reorder 4\./).press('ArrowUp');
  await expect.poll(savedOrder).toEqual([b, a, d, c]);
  await expect(button(page, /^Reorder 3\./)).toBeFocused();

  await button(page, 'Reshuffle').click();
  await expect.poll(() => getRoute(dispatcher, route)).toMatchObject({ ordering: 'optimised' });
  // The two pickups are about as good either way round; the deliveries are not.
  expect((await savedOrder()).slice(2)).toEqual([c, d]);
});

test('an unlocated stop is placed, a pin is dragged, and a draft is discarded @desk', async ({
  page,
  company: { dispatcher },
}) => {
  const order = await createOrder(dispatcher, { sender: { locality: 'Nicăieri de Jos' } });
  const route = await draftRoute(dispatcher, [order]);
  await openAs(page, dispatcher, `/routes/${route.id}`);

  await button(page, 'Show').click();
  await button(page, 'Place it on the map').click();
  await page.getByLabel('Place on the map').fill('https://maps.google.com/?q=47.84,25.92');
  await button(page, 'Save').click();
  await expect(page.getByText('Address not found')).toHaveCount(0);

  const map = page.getByRole('region', { name: 'Map' });
  await button(page, 'Show everything').click();
  await dragBy(page, button(map, '2. Delivery: Ion Pop'), { x: -10, y: -30 });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const moved = await getRoute(dispatcher, route);
  expect(stopOf(moved, order, 'pickup')).toMatchObject({ lat: 47.84, lon: 25.92 });
  expect(stopOf(moved, order, 'delivery').lat).toBeGreaterThan(order.recipient.lat);

  await button(page, 'More actions').click();
  await button(page, 'Discard route').click();
  // The menu beneath the question is hidden from screen readers.
  await expect(button(page, 'Discard route')).toHaveCount(1);
  await button(page.getByRole('dialog', { name: 'Discard route 1?' }), 'Discard route').click();
  await expect(page.getByText('No routes yet')).toBeVisible();
});

test('a run of stops goes to a partner, who gets a list; the office marks them done @phone', async ({
  page,
  context,
  company,
}) => {
  const { admin, dispatcher, driver } = company;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await admin.call(partnersApi.create, {
    body: { name: 'Chiltern Parcels', contactPhone: '07400 123456' },
  });
  const route = await assignedRoute(company, await createOrders(dispatcher, 2));
  await completeStops(driver, route.stops.slice(0, 2));

  await openAs(page, dispatcher, `/routes/${route.id}?stopId=${route.stops[2].id}`);
  await button(page, 'Give to a partner').click();
  await button(page, /^Up to and including/).click();
  await button(page.getByRole('dialog', { name: 'Up to and including' }), /^4\./).click();
  await button(page, 'Give 2 stops').click();
  await expect(handles(page)).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Distance' })).toHaveText(/^Distance[\d.]+\skm/);

  await button(page, /Chiltern Parcels/).click();
  await button(page, 'Share the list').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Ion Pop\n14 Oak Road, Luton.*\n\+44 7400 123401\n.*\nTo collect: 150\sRON/);

  await button(page, 'Parcels handed over').click();
  await expect(button(page, 'Parcels handed over')).toHaveCount(0);
  await button(page.getByRole('group', { name: /Delivery: Ion Pop/ }), 'Delivered').click();
  await button(page.getByRole('group', { name: /Delivery: Andreea/ }), 'Failed').click();
  await button(page, 'Refused').click();
  await expect(page.getByText('2 of 2 done')).toBeAttached();
  const { orders } = await getRoute(dispatcher, route);
  expect(orders.map(({ status }) => status).sort()).toEqual(['delivered', 'failed']);
});
