import { partnersApi } from '@drumbun/shared/contracts/partners';
import { systemApi } from '@drumbun/shared/contracts/system';
import { usersApi } from '@drumbun/shared/contracts/users';
import { retry } from 'es-toolkit';
import { Pool } from 'pg';
import { firstValueFrom } from 'rxjs';
import { signUpCompany, uniqueEmail } from '../../../../test/support/company.ts';
import { orderOnRoute } from '../../../../test/support/order-on-route.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { Changes } from '../../src/common/changes.ts';
import { Database, LONGEST_QUEUE } from '../../src/common/database/database.ts';
import { Jobs } from '../../src/common/jobs.ts';
import { RoutesService } from '../../src/modules/routes/services/routes.service.ts';

const server = serverForFile({ env: { LOG_LEVEL: 'silent' } });

test('a connection that breaks as its transaction begins is not lost to the pool', async () => {
  const { admin } = await signUpCompany(server);
  const pool = server.app.get(Pool);
  pool.once('acquire', (client) => client.connection.stream.destroy());

  expect((await admin.send(partnersApi.list)).status).toBe(500);
  expect(pool.totalCount).toBe(pool.idleCount);
});

test('a swamped server refuses at once, says that it is alive, and recovers', async () => {
  const { admin } = await signUpCompany(server);
  const pool = server.app.get(Pool);
  const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queue = Array.from({ length: LONGEST_QUEUE }, () => pool.query('select'));

  await expect(admin.call(partnersApi.list)).rejects.toMatchObject({ status: 503, code: 'BUSY' });
  expect((await admin.send(systemApi.health)).status).toBe(200);

  held.forEach((connection) => connection.release());
  await Promise.all(queue);
  expect(await admin.call(partnersApi.list)).toEqual([]);
});

test('a stop that is being saved can still be pointed to, so a payment cannot deadlock', async () => {
  const { id, route } = await orderOnRoute(await signUpCompany(server));
  const routes = server.app.get(RoutesService);

  const shared = await server.app.get(Database).transactionFor(id, async () => {
    const before = await routes.lock(route.id);
    const stops = before.stops.map((stop) => ({ ...stop, announced: !stop.announced }));
    await routes.store(before, { ...before, stops });
    return server.sql('select from stops where route_id = $1 for key share nowait', [route.id]);
  });
  expect(shared).toHaveLength(2);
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
