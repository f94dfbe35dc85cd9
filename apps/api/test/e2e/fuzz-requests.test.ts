import { randomUUID } from 'node:crypto';
import { pathOf } from '@drumbun/shared/contracts/endpoint';
import { importsApi } from '@drumbun/shared/contracts/imports';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { systemApi } from '@drumbun/shared/contracts/system';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { busyCompany } from '../../../../test/support/busy-company.ts';
import { dumpOf } from '../../../../test/support/dump.ts';
import { exampleRequest } from '../../../../test/support/example-request.ts';
import { variationsOf } from '../../../../test/support/fuzz/requests.ts';
import { runs, SCALE, SEED } from '../../../../test/support/fuzz/settings.ts';
import { createOrder, createOrders } from '../../../../test/support/orders.ts';
import { getRoute } from '../../../../test/support/routes.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { SET_UP_ENV, SET_UPS } from '../../../../test/support/set-ups/all.ts';
import { servedContracts } from '../../src/common/http/served-contracts.ts';
import { Log } from '../../src/common/log.ts';

const ENDS_SOMETHING = /^DELETE|cancel|finish|close|remove|move$|erasure|assign/;
const THEIR_CUSTOMER = 'Zamfira Hrișcu';

const server = serverForFile({ env: { ...SET_UP_ENV, LOG_LEVEL: 'silent' } });
const endpoints = () => servedContracts(server.app).filter((each) => each !== systemApi.changes);

let theirs, faults;
beforeAll(async () => {
  theirs = await busyCompany(server);
  await createOrder(theirs.admin, { sender: { name: THEIR_CUSTOMER } });
  await server.runJobs();
  server.app.get(Log).faults.subscribe(({ where, error }) => faults.push([where, error.stack]));
});
beforeEach(() => {
  faults = [];
});

/** A busy company, and a choice of its records for a request to be about. */
async function companyToFuzz() {
  const company = await busyCompany(server);
  const { admin, ids } = company;
  const anyOf = (...records) => fc.constantFrom(...records.map((record) => record.id ?? record));
  const records = fc.record({
    order: fc.oneof(anyOf(ids.order), anyOf(...(await createOrders(admin, 6)))),
    route: anyOf(ids.route, ids.route, ids.toRoute),
    stop: anyOf(...(await getRoute(admin, { id: ids.route })).stops),
    user: anyOf(company.dispatcher.user),
    company: anyOf(company),
    logo: fc.uuid(),
  });
  return { ...company, records: records.map((chosen) => ({ ...ids, ...chosen })) };
}

async function flawIn(response, contract, request) {
  const text = await response.text();
  const secrets = [THEIR_CUSTOMER, theirs.id, ...Object.values(theirs.ids)];
  const asked = JSON.stringify(request);
  if (response.status >= 500) return text;
  if (secrets.some((secret) => text.includes(secret) && !asked.includes(secret))) return text;
  // A blank in the path leads to another endpoint.
  const isOwnAnswer = !/\/\.*(\/|\?|$)/.test(pathOf(contract, request));
  if (!response.ok || contract.response === 'raw' || !isOwnAnswer) return undefined;
  return contract.response.safeParse(JSON.parse(text).data).error?.message;
}

test.each(range(SCALE).map((round) => 1000 * SEED + round))(
  'no request breaks the server or reaches another company (seed %i)',
  async (seed) => {
    const ours = await companyToFuzz();
    const before = await dumpOf(server, theirs);
    let draws = seed * 10_000;
    const draw = (arbitrary) => fc.sample(fc.noBias(arbitrary), { seed: draws++, numRuns: 1 })[0];
    // Otherwise most requests would find their records already gone.
    const gentle = endpoints().filter(({ method, path }) => !ENDS_SOMETHING.test(method + path));
    const turns = [gentle, gentle, endpoints()].flatMap((pass) =>
      draw(fc.shuffledSubarray(pass, { minLength: pass.length })),
    );
    const flaws = [];
    let accepted = 0;

    for (const contract of turns) {
      const { file, ...example } = await exampleRequest(contract, draw(ours.records));
      const ids = [randomUUID(), randomUUID(), ...Object.values(ours.ids)];
      const request = draw(variationsOf(contract, example, ids));
      const roles = ['admin', 'driver'].filter((role) => contract.access.includes(role));
      const role = draw(fc.constantFrom(...(roles.length > 0 ? roles : ['admin'])));

      const response = await ours[role].send(contract, { ...request, file });
      const flaw = await flawIn(response, contract, request);
      if (flaw) flaws.push([role, contract.method, contract.path, JSON.stringify(request), flaw]);
      if (response.ok) accepted += 1;
    }
    await server.runJobs();

    expect({ flaws, faults }).toEqual({ flaws: [], faults: [] });
    expect(await dumpOf(server, theirs)).toEqual(before);
    expect(accepted).toBeGreaterThan(turns.length / 4);
  },
);

test('each call that needs set-up is accepted, and no variation of it breaks the server', async () => {
  const ours = await busyCompany(server);
  const ids = [randomUUID(), ...Object.values(ours.ids)];
  const flaws = [];

  for (const [contract, setUp] of SET_UPS) {
    await server.sql('delete from throttles');
    const { request, by = ours.admin, body = contract.body, undo } = await setUp(ours, server);
    const { file, ...example } = request;
    const varied = fc.sample(variationsOf({ ...contract, body }, example, ids), runs(8));
    let isAccepted = false;
    // The example goes last, since it would leave the variations nothing to act on.
    for (const each of [...varied, example]) {
      const response = await by.send(contract, { ...each, file });
      const flaw = await flawIn(response, contract, each);
      if (flaw) flaws.push([contract.path, JSON.stringify(each), flaw]);
      isAccepted ||= response.ok;
    }
    if (!isAccepted) flaws.push([contract.path, 'was never accepted']);
    await undo?.();
  }
  await server.runJobs();

  expect({ flaws, faults }).toEqual({ flaws: [], faults: [] });
});

test.each([
  ['cut-off JSON', 'application/json', '{"id": "'],
  ['a list', 'application/json', '[{}]'],
  ['deep nesting', 'application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['an unknown character set', 'application/json; charset=klingon', '{}'],
  ['a form with no boundary', 'multipart/form-data', 'file'],
  ['a cut-off form', 'multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-da'],
])('every endpoint with a body refuses %s', async (_, type, body) => {
  const headers = { 'Content-Type': type, Authorization: `Bearer ${theirs.admin.accessToken}` };
  for (const contract of endpoints().filter((each) => each.body)) {
    const { method } = contract;
    const path = pathOf(contract, await exampleRequest(contract, theirs.ids));
    const { success } = await (await fetch(server.url + path, { method, headers, body })).json();
    expect({ path, success, faults }).toEqual({ path, success: false, faults: [] });
  }
});

test('a body, a file or a form field past its limit is refused unread', async () => {
  const ofSize = (bytes) => new Blob([new Uint8Array(bytes)]);
  const uploads = endpoints().filter(({ upload }) => upload);

  for (const [contract, request] of [
    [ordersApi.create, { body: { note: 'x'.repeat(4_000_000) } }],
    [importsApi.preview, { file: ofSize(1), body: { fixes: 'x'.repeat(2_000_000) } }],
    ...uploads.map((each) => [each, { file: ofSize(each.upload.maxBytes + 1) }]),
  ]) {
    await expect(theirs.admin.call(contract, request)).rejects.toMatchObject({ status: 413 });
  }
});
