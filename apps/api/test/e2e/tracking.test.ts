import { companyApi } from '@drumbun/shared/contracts/company';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { signUpCompany } from '../../../../test/support/company.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { act, completeStop, draftRoute, getRoute } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();

async function track({ trackingToken }, language = 'en-GB') {
  const response = await fetch(`${server.url}/t/${trackingToken}`, {
    headers: { 'Accept-Language': language },
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

test("the page follows a parcel, with a window in the customer's zone and nothing private", async () => {
  const { admin, driver } = await signUpCompany(server);
  await admin.call(companyApi.update, { body: { name: '<script>Fast</script> & Co' } });
  const order = await createOrder(admin, { codAmount: 987.65 });
  const route = await draftRoute(admin, [order]);
  expect((await track(order)).html).not.toContain('Estimated');

  await admin.call(routesApi.assign, { params: route, body: { driverId: driver.user.id } });
  expect((await track(order, 'ro-RO,en;q=0.8')).html).toContain('Ridicare estimată');
  expect((await track(order, 'de')).html).toContain('Estimated pickup');

  await completeStop(driver, route.stops[0]);
  const { html, headers } = await track(order);
  const { eta } = (await getRoute(admin, route)).stops[1];
  const [[, from, shown], [, to]] = html.matchAll(/<time datetime="(.+?)">(.+?)</g);
  expect([to, eta, from].sort()).toEqual([from, eta, to]);
  expect(new Date(from).toLocaleTimeString('sv', { timeZone: 'Europe/London' })).toBe(
    `${shown}:00`,
  );
  expect(html).toContain('data-status="picked_up"');
  expect(html).toContain('Luton');
  expect(html).not.toMatch(/<script|Oak Road|Principală|LU1|Ion Pop|987[.,]65|7400 ?123/);
  expect(Buffer.byteLength(html)).toBeLessThan(30_000);
  expect(headers.get('X-Robots-Tag')).toContain('noindex');

  await act(driver, route.stops[1], 'failed');
  expect((await track(order)).html).toContain('We could not deliver the parcel');
  await admin.call(ordersApi.return, { params: order, body: {} });
  expect((await track(order)).html).toContain('The parcel is being returned');
});

test("a cancelled order is no longer active; a wrong link or a leaving company's finds nothing", async () => {
  const { id, admin } = await signUpCompany(server);
  const order = await createOrder(admin);
  await admin.call(ordersApi.cancel, { params: order, body: {} });

  const { html } = await track(order);
  expect(html).toContain('No longer active');
  expect(html).not.toContain('Luton');

  const missing = { status: 404, html: expect.stringContaining('We cannot find this parcel') };
  expect(await track({ trackingToken: order.awb })).toMatchObject(missing);
  await server.sql('update companies set deletion_requested_at = now() where id = $1', [id]);
  expect(await track(order)).toMatchObject(missing);
});
