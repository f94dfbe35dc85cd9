import { EVERY_ROLE } from '@drumbun/shared/contracts/endpoint';
import { Client } from '../../../../dev/client.ts';
import { busyCompany } from '../../../../test/support/busy-company.ts';
import { hire } from '../../../../test/support/company.ts';
import { dumpOf } from '../../../../test/support/dump.ts';
import { exampleRequest } from '../../../../test/support/example-request.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { servedContracts } from '../../src/common/http/served-contracts.ts';

const server = serverForFile();
const nameOf = ({ method, path }) => `${method} ${path}`;
const guarded = () => servedContracts(server.app).filter(({ access }) => access !== 'public');

let ours;
beforeAll(async () => {
  ours = await busyCompany(server);
});

/** Calls the endpoint, and names those of our records that the request and the answer mention. */
async function attempt(person, contract, request, words = Object.keys(ours.ids)) {
  const response = await person.send(contract, request);
  const isStream = response.headers.get('content-type') === 'text/event-stream';
  const text = isStream ? String(await response.body.cancel()) : await response.text();
  const namedIn = (content) => words.filter((word) => content.includes(ours.ids[word]));
  return {
    endpoint: nameOf(contract),
    status: response.status,
    asked: namedIn(JSON.stringify(request)),
    told: namedIn(text),
  };
}

/** A list filtered by someone else's id may simply be empty; anything else has to be not found. */
const isBreach = (contract, { status, asked, told }) =>
  told.length > 0 ||
  status >= 500 ||
  (asked.length > 0 &&
    status !== 404 &&
    !(contract.method === 'GET' && !contract.params && contract.response !== 'raw'));

test('only these endpoints are open to strangers', () => {
  const open = servedContracts(server.app).filter(({ access }) => access === 'public');

  expect(open.map(nameOf).sort()).toEqual([
    'GET /',
    'GET /base-map/:z/:x/:y',
    'GET /fonts/:file',
    'GET /health',
    'GET /logos/:companyId/:id',
    'GET /ready',
    'GET /t/:trackingToken',
    'GET /webhooks/whatsapp',
    'POST /auth/confirm',
    'POST /auth/forgot-password',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/password',
    'POST /auth/refresh',
    'POST /auth/signup',
    'POST /company/deletion/cancel',
    'POST /webhooks/whatsapp',
  ]);
});

test('every other endpoint refuses a stranger, and each role that it does not name', async () => {
  const people = { admin: ours.admin, dispatcher: ours.dispatcher, driver: ours.driver };
  for (const contract of guarded()) {
    const request = await exampleRequest(contract, ours.ids);
    const endpoint = nameOf(contract);
    expect(await attempt(new Client(server.url), contract, request)).toMatchObject({
      endpoint,
      status: 401,
    });
    for (const role of EVERY_ROLE.filter((each) => !contract.access.includes(each))) {
      expect(await attempt(people[role], contract, request)).toMatchObject({
        endpoint,
        status: 403,
      });
    }
  }
});

test("another company's admin finds none of our records, in a path or a body, and changes none", async () => {
  const theirs = await busyCompany(server);
  const before = await dumpOf(server, ours);
  const breaches = [];

  for (const contract of guarded().filter(({ access }) => access.includes('admin'))) {
    const request = await exampleRequest(contract, ours.ids);
    const onTheirOwn = { ...request, params: (await exampleRequest(contract, theirs.ids)).params };
    const mixes =
      contract.params &&
      Object.values(ours.ids).some((id) => JSON.stringify(onTheirOwn).includes(id));
    for (const each of mixes ? [request, onTheirOwn] : [request]) {
      const outcome = await attempt(theirs.admin, contract, each);
      if (isBreach(contract, outcome)) breaches.push(outcome);
    }
  }

  expect(breaches).toEqual([]);
  expect(await dumpOf(server, ours)).toEqual(before);
});

test("a driver finds nothing of a colleague's route, and changes none of it", async () => {
  const colleague = await hire(ours.admin, 'driver', 'Another Driver');
  const personal = [
    'order',
    'route',
    'toRoute',
    'stop',
    'photo',
    'payment',
    'expense',
    'message',
    'driver',
  ];
  const work = async () => ({ ...(await dumpOf(server, ours)), users: null });
  const before = await work();
  const breaches = [];

  for (const contract of guarded().filter(({ access }) => access.includes('driver'))) {
    const outcome = await attempt(
      colleague,
      contract,
      await exampleRequest(contract, ours.ids),
      personal,
    );
    if (isBreach(contract, outcome)) breaches.push(outcome);
  }

  expect(breaches).toEqual([]);
  expect(await work()).toEqual(before);
});
