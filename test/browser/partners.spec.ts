import { expect, openAs, test } from './support/fixtures.ts';

test('an admin adds a partner, is told of a bad number, and removes it @phone', async ({
  page,
  company,
}) => {
  await openAs(page, company.admin, '/settings/partners');
  await expect(page.getByText('No partners yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add a partner' }).click();
  await page.getByLabel('Name').fill('Highland Parcels');
  await page.getByLabel('Phone').fill('0740');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Not a valid number')).toBeVisible();

  await page.getByLabel('Phone').fill('07400 123456');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('+44 7400 123456').click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page
    .getByRole('dialog', { name: 'Remove Highland Parcels?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(page.getByText('No partners yet')).toBeVisible();
});
