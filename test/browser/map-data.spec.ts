import { expect, openAs, test } from './support/fixtures.ts';

test('settings show which map data is loaded @desk', async ({ page, company }) => {
  await openAs(page, company.dispatcher, '/settings');

  await page.getByText('Map data').click();

  await expect(page.getByText(/[\d,]+ towns and villages · [\d,]+ postal districts/)).toBeVisible();
  await expect(page.getByText('Approximate')).toHaveCount(2);
});
