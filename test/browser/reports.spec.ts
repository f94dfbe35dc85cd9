import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { awkwardPeriod, enterAwkwardLedger } from '../support/awkward-ledger.ts';
import { pay } from '../support/money.ts';
import { createOrder } from '../support/orders.ts';
import { assignedRoute } from '../support/routes.ts';
import { sheetsOf } from '../support/workbooks.ts';
import { expect, openAs, test } from './support/fixtures.ts';
import { printedText } from './support/pdf.ts';

async function choosePeriod(page, { from, to }) {
  await page.getByRole('tab', { name: 'Choose dates' }).click();
  await page.getByLabel('To', { exact: true }).fill(to);
  await page.getByLabel('From', { exact: true }).fill(from);
}

async function exportAs(page, name) {
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function reportOf(page) {
  await exportAs(page, 'PDF report');
  return printedText(page);
}

async function workbookOf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    exportAs(page, 'Excel workbook'),
  ]);
  return sheetsOf(await readFile(await download.path()));
}

test("acceptance 11: a month's PDF lists totals per driver and the method breakdown @phone", async ({
  page,
  company,
}) => {
  const { dispatcher, driver } = company;
  const order = await createOrder(dispatcher, { codAmount: 5000 });
  await assignedRoute(company, [order]);
  for (const [taker, day, method, amount] of [
    [driver, '05-01', 'cash', 1200.5],
    [driver, '05-15', 'transfer', 300],
    [driver, '05-20', 'free', 0],
    [dispatcher, '05-31', 'cash', 49.5],
    [driver, '06-01', 'cash', 777],
  ])
    await pay(taker, order, { method, amount, recordedAt: `2024-${day}T10:00:00Z` });

  await openAs(page, dispatcher, '/money');
  await choosePeriod(page, { from: '2024-05-01', to: '2024-05-31' });
  const report = await reportOf(page);

  expect(report).toMatch(/Bucovina Express.*1 May 2024 – 31 May 2024/);
  expect(report).toMatch(
    /Totals per driver.*Vasile Țurcanu RON 1,500.50 1,200.50 300.00.*Office RON 49.50/,
  );
  expect(report).toMatch(
    /Breakdown by payment method.*Cash RON 2 1,250.00 Transfer RON 1 300.00 Free RON 1 0.00/,
  );
});

test('screen, workbook and PDF agree with the ledger to the ban @desk', async ({
  page,
  server,
  company,
}) => {
  const booksOf = await enterAwkwardLedger(server, company, 1859);
  const inPrint = (amount) => amount.toLocaleString('en-GB', { minimumFractionDigits: 2 });
  await openAs(page, company.dispatcher, '/money');
  const drivers = page
    .getByRole('table')
    .filter({ has: page.getByRole('columnheader', { name: 'Driver' }) });

  await fc.assert(
    fc.asyncProperty(awkwardPeriod, async (period) => {
      const books = booksOf(period);
      fc.pre(books.length > 0);
      await choosePeriod(page, period);
      const [{ Drivers, Payments }, report] = [await workbookOf(page), await reportOf(page)];

      expect(Drivers).toHaveLength(books.length);
      for (const { who, currency, collected, cash, transfer, commission } of books) {
        const cells = drivers.getByRole('row', { name: who }).getByRole('cell');
        for (const [index, amount] of [collected, commission].entries()) {
          const shown = new RegExp(`(^|\\s)${inPrint(amount).replace('.00', '')}\\s${currency}`);
          if (amount !== 0) await expect(cells.nth(index + 1)).toHaveText(shown);
        }

        const isTheirs = (row) => row.Driver === who && row.Currency === currency;
        expect(Drivers.find(isTheirs)).toMatchObject({
          Collected: collected,
          Cash: cash,
          Transfer: transfer,
          Commission: commission,
        });
        expect(Payments.filter(isTheirs).reduce((sum, row) => sum + row.Amount, 0)).toBeCloseTo(
          collected,
          5,
        );

        const taken = [collected, cash, transfer].map(inPrint).join(' ');
        expect(report).toMatch(
          new RegExp(`${who} ${currency} ${taken} \\S+ ${inPrint(commission)} `),
        );
      }
    }),
    { seed: 11, numRuns: 5, endOnFailure: true },
  );
});
