import { sql } from 'drizzle-orm';
import { signUpCompany } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { Database } from '../../src/common/database/database.ts';

const server = serverForFile();
const names = sql`select name from companies`;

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

  expect(await db.readFor(id, names)).toEqual([{ name: 'Bucovina Express' }]);
  expect(await seenByNextUser()).toEqual([]);

  const text = String.raw`O'Neil \'; select 1; --`;
  expect(await db.readFor(id, sql`select ${text} as text`)).toEqual([{ text }]);
});
