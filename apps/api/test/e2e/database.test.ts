import { getTableColumns, sql } from 'drizzle-orm';
import { signUpCompany } from '../../../../test/support/company.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { asJson } from '../../src/common/database/as-json.ts';
import { CompanySizes } from '../../src/common/database/company-sizes.ts';
import { Database } from '../../src/common/database/database.ts';
import { prepared } from '../../src/common/database/prepared.ts';
import { companies } from '../../src/schema/companies.ts';
import { orderEvents, orders } from '../../src/schema/orders.ts';

const server = serverForFile();
const names = sql`select name from companies`;
const companyNames = prepared((tx) => tx.select({ name: companies.name }).from(companies));

test('a connection goes back to the pool with no company in scope and no failed work', async () => {
  const { id } = await signUpCompany(server);
  const db = server.app.get(Database);
  // The pool hands out the connection that was used last.
  const seenByNextUser = async () => (await db.unscoped.execute(names)).rows;

  const abandoned = db.transactionFor(id, async () => {
    await db.tx.execute(sql`update companies set name = 'Half done'`);
    throw new Error('Abandoned');
  });
  await expect(abandoned).rejects.toThrow('Abandoned');
  expect(await seenByNextUser()).toEqual([]);

  const read = () => companyNames(db.tx, {});
  expect(await db.readAtOnce(id, read)).toEqual([{ name: 'Bucovina Express' }]);
  expect(await seenByNextUser()).toEqual([]);
  await expect(db.readAtOnce(id, () => read().then(read))).rejects.toThrow('No transaction');
});

test('work that outlives its failed transaction cannot reach the connection', async () => {
  const { id } = await signUpCompany(server);
  const db = server.app.get(Database);
  let straggler;
  const failed = db.transactionFor(id, () => {
    straggler = db.tx.execute(names).then(() => db.tx.execute(names));
    return Promise.all([Promise.reject(new Error('Refused')), straggler]);
  });
  await expect(failed).rejects.toThrow('Refused');
  await expect(straggler).rejects.toThrow('No transaction');
});

test('only companies of one size share a plan', async () => {
  const [small, alike, large] = await Promise.all([1, 2, 3].map(() => signUpCompany(server)));
  await server.sql(`insert into counters values ($1, 'orders', 50000)`, [large.id]);
  const db = server.app.get(Database);
  const sizes = new CompanySizes();
  for (const { id } of [small, alike, large])
    await db.transactionFor(id, () => sizes.keepFresh(id, db.tx));

  expect([small, alike, large].map(({ id }) => sizes.of(id))).toEqual([
    'small',
    'small',
    'orders 5',
  ]);
});

test('a prepared query that was first sent into a failed transaction works afterwards', async () => {
  const { id } = await signUpCompany(server);
  const db = server.app.get(Database);
  await db.readAtOnce(id, async () => {});
  const query = prepared((tx) => tx.select({ id: companies.id }).from(companies));
  const twice = () => Promise.all([query(db.tx, {}), query(db.tx, {})]);

  const failed = db.transactionFor(id, () =>
    Promise.all([db.tx.execute('select 1 / 0').execute(), twice()]),
  );
  await expect(failed).rejects.toMatchObject({ cause: { message: 'division by zero' } });
  expect(await db.transactionFor(id, twice)).toEqual([[{ id }], [{ id }]]);
});

test('a row selected as JSON equals the row that Drizzle reads', async () => {
  const company = await signUpCompany(server);
  await createOrder(company.admin, { notes: 'Sună "înainte" \\ 🙂' });
  const db = server.app.get(Database);
  for (const table of [companies, orders, orderEvents]) {
    const columns = getTableColumns(table);
    const [{ plain, json }] = await db.transactionFor(company.id, () =>
      db.tx.select({ plain: columns, json: asJson(columns) }).from(table),
    );
    expect(json).toEqual(plain);
  }
});

test('reads alongside a snapshot see its moment, however many ask at once', async () => {
  const { id } = await signUpCompany(server);
  const db = server.app.get(Database);
  const inSnapshot = (work) => db.forCompany(id, () => db.snapshot(work));
  const readAlongside = () => db.alongside(() => companyNames(db.tx, {}));

  const seen = await inSnapshot(async () => {
    await db.tx.execute(names);
    await server.sql(`update companies set name = 'Renamed' where id = $1`, [id]);
    return readAlongside();
  });
  expect(seen).toEqual([{ name: 'Bucovina Express' }]);

  const moreThanThePool = Array.from({ length: 50 }, () => inSnapshot(readAlongside));
  expect(await Promise.all(moreThanThePool)).toEqual(Array(50).fill([{ name: 'Renamed' }]));
});
