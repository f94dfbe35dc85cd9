import { DrizzleQueryError } from 'drizzle-orm';
import express from 'express';
import { DatabaseError } from 'pg';
import request from 'supertest';
import { Log } from '../../src/common/log.ts';

const quietLog = () => new Log({ env: { LOG_LEVEL: 'silent' } });

test("a failed query's report holds neither its parameters nor the value that PostgreSQL quotes", () => {
  const log = quietLog();
  const reports = [];
  log.faults.subscribe(({ error }) => reports.push(error));
  const cause = Object.assign(new DatabaseError('invalid input: "Maria Pop"', 0, 'error'), {
    code: '22P02',
  });

  log.fault('a test', new DrizzleQueryError('insert $1', ['+40740000101'], cause));

  expect(reports).toMatchObject([{ message: 'data error 22P02' }]);
  expect(reports[0].stack).not.toMatch(/Maria|40740/);
});

test('a request is logged under its id and route pattern, without the token in its address', async () => {
  const log = quietLog();
  const line = new Promise((resolve) => (log.pino.info = resolve));
  const app = express()
    .use(log.requests)
    .get('/t/:token', (_, response) => response.end());

  const { headers } = await request(app).get('/t/secret?phone=0740');

  expect(await line).toMatchObject({
    requestId: headers['x-request-id'],
    route: '/t/:token',
    status: 200,
  });
  expect(JSON.stringify(await line)).not.toMatch(/secret|phone/);
});
