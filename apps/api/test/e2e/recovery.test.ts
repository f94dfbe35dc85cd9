import { partnersApi } from '@drumbun/shared/contracts/partners';
import { usersApi } from '@drumbun/shared/contracts/users';
import { retry } from 'es-toolkit';
import { Pool } from 'pg';
import { firstValueFrom } from 'rxjs';
import { signUpCompany, uniqueEmail } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { Changes } from '../../src/common/changes.ts';
import { Jobs } from '../../src/common/jobs.ts';

const server = serverForFile({ env: { LOG_LEVEL: 'silent' } });

test('a connection that breaks as its transaction begins is not lost to the pool', async () => {
  const { admin } = await signUpCompany(server);
  const pool = server.app.get(Pool);
  pool.once('acquire', (client) => client.connection.stream.destroy());

  expect((await admin.send(partnersApi.list)).status).toBe(500);
  expect(pool.totalCount).toBe(pool.idleCount);
});

test('once the database has dropped every connection, consoles are told to catch up', async () => {
  const { id, admin } = await signUpCompany(server);
  const nextChange = () => firstValueFrom(server.app.get(Changes).watch(id));

  const catchUp = nextChange();
  await server.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  expect(await catchUp).toContain('orders');

  const change = nextChange();
  await admin.call(partnersApi.create, { body: { name: 'Nord', contactPhone: '07400 123456' } });
  expect(await change).toEqual(['partners']);
});

test("a dead server's job is taken over, and a living server's is left to it", async () => {
  const { admin } = await signUpCompany(server);
  async function invitationLockedFor(time) {
    const body = { role: 'driver', name: 'Ion', phone: '0740 000 001', email: uniqueEmail() };
    await admin.call(usersApi.create, { body });
    await server.sql(
      `update graphile_worker._private_jobs set locked_by = 'another', locked_at = now() - $1::interval
      where locked_at is null`,
      [time],
    );
    return body.email;
  }
  const abandoned = await invitationLockedFor('1 minute');
  const inHand = await invitationLockedFor('0');

  await server.app.get(Jobs).start();

  const mailed = () => server.outbox.messages.map(({ to }) => to);
  await retry(async () => expect(mailed()).toContain(abandoned), {
    delay: 100,
    retries: 300,
  });
  expect(mailed()).not.toContain(inHand);
});
