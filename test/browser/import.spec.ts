import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { XLSX_TYPE } from '@drumbun/shared/contracts/stats';
import { workbookOf } from '../support/order-files.ts';
import { SUCEAVA } from '../support/routes.ts';
import { press } from './support/buttons.ts';
import { expect, openAs, test } from './support/fixtures.ts';
import { handles } from './support/route-screens.ts';

const ROWS = [
  ['Colete joi'],
  [],
  ['Expeditor', 'Tel', 'Sat', 'Destinatar', 'Tel', 'Adresa', 'Cântar', 'Ramburs'],
  [
    'Maria Pop',
    740000101,
    'Vicovu de Sus',
    'Ion Pop',
    7400123401,
    '14 Oak Rd, Luton LU1 2BQ',
    '12,5',
    60,
  ],
  [],
  ['Ana Rusu', 74000010, 'Radauti', 'Dan Rusu', 7400123402, '5 Station Rd, Harrow HA1 2XY', 8],
];

test('a messy workbook is corrected in place, imported and routed @desk', async ({
  page,
  company: { dispatcher },
}) => {
  await dispatcher.call(depotsApi.create, { body: { name: 'The yard', ...SUCEAVA } });
  await openAs(page, dispatcher, '/orders/import');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from(await (await workbookOf({ Joi: ROWS })).arrayBuffer());
  await (await chooser).setFiles({ name: 'joi.xlsx', mimeType: XLSX_TYPE, buffer });

  await expect(page.getByText('Say which column holds: Weight (kg).')).toBeVisible();
  await page.getByRole('button', { name: /^Cântar/ }).click();
  await press(page, 'Weight (kg)');
  await page.getByRole('radio', { name: 'GBP' }).click();
  await expect(page.getByRole('group', { name: 'Ready' })).toContainText('1');
  const badPhone = page.getByLabel('Row 6 · Sender: phone');
  await expect(badPhone).toHaveValue('74000010');
  await badPhone.fill('0740 000 102');
  await press(page, 'Check again');
  await press(page, 'Import 2 orders');
  await expect(page.getByRole('tab').first()).toHaveText('Pickup2');

  await page.getByRole('link', { name: 'Routes' }).click();
  await press(page, 'New route');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await press(page, 'Optimise');
  await expect(handles(page)).toHaveCount(4);
});
