import { ledgerApi } from '@drumbun/shared/contracts/ledger';
import { statsApi } from '@drumbun/shared/contracts/stats';
import { sortBy, sumBy } from 'es-toolkit';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { awkwardPeriod, enterAwkwardLedger } from '../../../../test/support/awkward-ledger.ts';
import { signUpCompany } from '../../../../test/support/company.ts';
import { pay, spend } from '../../../../test/support/money.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import { act, assignedRoute, completeStop, getRoute } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { sheetsOf } from '../../../../test/support/workbooks.ts';
import { Database } from '../../src/common/database/database.ts';
import { ExportRowsRepository } from '../../src/modules/finance/services/export-rows.repository.ts';

const server = serverForFile();
const EVER = { from: '2000-01-01', to: '2099-12-31' };

const exported = async (person, query) =>
  Buffer.from(await (await person.send(statsApi.export, { query })).arrayBuffer());

const perCurrency = (rows, amount, currency = 'currency') =>
  ['RON', 'GBP', 'EUR'].map((code) =>
    sumBy(rows, (row) => (row[currency] === code ? Math.round(row[amount] * 100) : 0)),
  );

async function everyPayment(person, query) {
  const { items, nextCursor } = await person.call(ledgerApi.payments, { query });
  return nextCursor
    ? [...items, ...(await everyPayment(person, { ...query, cursor: nextCursor }))]
    : items;
}

test('every breakdown agrees with the ledger across midnight, month ends and clock changes', async () => {
  const company = await signUpCompany(server);
  const { admin, driver } = company;
  const booksOf = await enterAwkwardLedger(server, company, 2024);
  const sorted = (rows) => sortBy(rows, ['who', 'currency']);

  await fc.assert(
    fc.asyncProperty(awkwardPeriod, async (query) => {
      const books = sorted(booksOf(query));
      const stats = await admin.call(statsApi.get, { query });
      const rows = stats.drivers.flatMap(({ driverName, money }) =>
        money.map((total) => ({ ...total, who: driverName ?? 'Office' })),
      );

      expect(sorted(rows)).toMatchObject(books);
      for (const parts of [stats.methods, stats.days, await everyPayment(admin, query)])
        expect(perCurrency(parts, 'amount')).toEqual(perCurrency(books, 'collected'));
      expect(
        perCurrency(
          stats.days.filter(({ day }) => day === query.to),
          'amount',
        ),
      ).toEqual(perCurrency(booksOf({ from: query.to, to: query.to }), 'collected'));
      expect(perCurrency(stats.totals, 'commission')).toEqual(perCurrency(books, 'commission'));
      expect(
        perCurrency(await everyPayment(admin, { ...query, only: 'commission' }), 'amount'),
      ).toEqual(perCurrency(stats.totals, 'commissionBase'));
      expect((await driver.call(statsApi.mine, { query })).money).toEqual(
        stats.drivers.find(({ driverId }) => driverId === driver.user.id)?.money ?? [],
      );
    }),
    { seed: 5, numRuns: 30, examples: [[EVER]] },
  );
});

test("a route's stops, km, success and on-time rates count what its van has done", async () => {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const route = await assignedRoute(company, await createOrders(dispatcher, 4));
  const [first, second, third, fourth] = route.stops;
  const late = ({ plannedEta }, minutes) => {
    server.clock.set(Date.parse(plannedEta) + minutes * 60_000);
    return { at: server.clock.nowIso() };
  };

  await completeStop(driver, first, late(first, 0));
  await completeStop(driver, second, late(second, 29));
  await completeStop(driver, third, late(third, 31));
  await act(driver, fourth, 'failed', late(fourth, 60));
  await pay(driver, { id: first.orderId });
  server.clock.set(Date.now());

  const km = sumBy((await getRoute(dispatcher, route)).stops.slice(0, 4), (stop) => stop.legKm);
  const work = { stops: 4, km: expect.closeTo(km, 0), successRate: 0.75, onTimeRate: 0.5 };
  expect(await dispatcher.call(statsApi.get, { query: EVER })).toMatchObject({
    work,
    drivers: [{ ...work, routes: 1 }],
    routes: [{ ...work, id: route.id, collected: [{ currency: 'RON', amount: 150 }] }],
  });
});

test("the workbook holds real numbers and dates, and users' text stays text in it and in print", async () => {
  const company = await signUpCompany(server);
  const { dispatcher, driver } = company;
  const name = '=HYPERLINK("x") <b>&';
  const order = await createOrder(dispatcher, { recipient: { name } });
  await spend(driver, await assignedRoute(company, [order]));
  const payment = await pay(driver, order, { amount: 99.99, recordedAt: '2024-06-30T21:30:00Z' });

  const bytes = await exported(dispatcher, { ...EVER, format: 'xlsx' });

  expect(await sheetsOf(bytes)).toMatchObject({
    Summary: [{ From: new Date(EVER.from), Currency: 'RON', Collected: 99.99, Expenses: 40 }],
    Methods: [{ Method: 'Cash', Payments: 1, Amount: 99.99 }],
    Payments: [{ 'Paid by': name, Driver: driver.user.name, Amount: 99.99 }],
    Orders: [{ Waybill: order.awb, Recipient: name, 'Weight (kg)': 30, 'Cash on delivery': 150 }],
    Expenses: [{ Kind: 'Fuel', Amount: 40 }],
  });
  const sheet = (await new ExcelJS.Workbook().xlsx.load(bytes)).getWorksheet('Payments');
  expect(sheet.getCell('A2').value).toEqual(new Date('2024-07-01T00:30:00Z'));
  expect(sheet.getCell('C2').type).toBe(ExcelJS.ValueType.String);
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(sheet.getColumn('C').width).toBeGreaterThan(name.length);

  const receipt = await (await driver.send(statsApi.receipt, { params: payment })).text();
  expect(receipt).toContain('99.99 RON');
  expect(receipt).toContain('&lt;b&gt;&amp;');
});

test("a sheet is too long by the period's orders or payments, not by the company's", async () => {
  const { id, admin } = await signUpCompany(server);
  const [order] = await createOrders(admin, 2);
  const exceeds = (rows, year) =>
    server.app
      .get(Database)
      .transactionFor(id, () =>
        server.app
          .get(ExportRowsRepository)
          .hasSheetLongerThan(rows, { start: '2000-01-01', end: `${year}-01-01` }),
      );

  expect([await exceeds(1, 2100), await exceeds(2, 2100), await exceeds(0, 2021)]).toEqual([
    true,
    false,
    false,
  ]);
  await pay(admin, order, { recordedAt: '2020-05-01T10:00:00Z' });
  expect(await exceeds(0, 2021)).toBe(true);
});
