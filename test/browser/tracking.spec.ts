import { companyApi } from '@drumbun/shared/contracts/company';
import { createOrder } from '../support/orders.ts';
import { parcelPicture } from '../support/photos.ts';
import { assignedRoute, completeStops } from '../support/routes.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ javaScriptEnabled: false });

test('acceptance 7: a delivered order shows "delivered", the logo and a masked number @phone', async ({
  page,
  company,
}) => {
  const file = new Blob([new Uint8Array(await parcelPicture())]);
  await company.admin.call(companyApi.setLogo, { file });
  const order = await createOrder(company.dispatcher);
  await completeStops(company.driver, (await assignedRoute(company, [order])).stops);

  await page.goto(order.trackingUrl);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('The parcel was delivered');
  await expect(page.getByRole('main')).toHaveAttribute('data-status', 'delivered');
  await expect(page.locator('header img')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByText('+44 ••• ••• 401')).toBeVisible();

  await page.getByRole('link', { name: 'Română' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Coletul a fost livrat');
});
