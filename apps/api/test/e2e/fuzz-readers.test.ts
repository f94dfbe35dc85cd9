import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { point } from '@drumbun/shared/contracts/common';
import { importsApi } from '@drumbun/shared/contracts/imports';
import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { placesApi } from '@drumbun/shared/contracts/places';
import { readPoint } from '@drumbun/shared/rules/geo';
import fc from 'fast-check';
import { gzipSync, zipSync } from 'fflate';
import { signUpCompany } from '../../../../test/support/company.ts';
import { runs, SCALE } from '../../../../test/support/fuzz/settings.ts';
import {
  awkwardText,
  damaged,
  repetitiveText,
  spoiled,
} from '../../../../test/support/fuzz/texts.ts';
import { csvOf, HEADERS, workbookOf } from '../../../../test/support/order-files.ts';
import { createOrder } from '../../../../test/support/orders.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { readPlaces } from '../../src/modules/places/import/read-places.ts';

jest.setTimeout(120_000 * SCALE);
const server = serverForFile();

let admin;
beforeAll(async () => {
  ({ admin } = await signUpCompany(server));
});

// `call` throws on a refusal, and on an answer that is not in its contract's shape.
const forAll = (count, input, check) => fc.assert(fc.asyncProperty(input, check), runs(count));

test('any message is read, and no number is made up', () =>
  forAll(100, fc.oneof(awkwardText(4999), repetitiveText(4999)), async (typed) => {
    const text = `${typed}.`;
    const { sender, recipient } = await admin.call(orderEntryApi.parse, { body: { text } });
    if (!/\p{N}/u.test(text)) expect(sender.phone ?? recipient.phone).toBeUndefined();
  }));

test('any address is placed, or has candidates, but never both', () => {
  const address = fc.record(
    {
      address: awkwardText(200),
      locality: awkwardText(100),
      county: awkwardText(60),
      postcode: awkwardText(10),
      country: fc.constantFrom('RO', 'GB', 'IE', 'ZZ'),
    },
    { requiredKeys: [] },
  );
  return forAll(100, address, async (body) => {
    const { place, candidates } = await admin.call(placesApi.locate, { body });
    if (place) expect(candidates).toEqual([]);
    await admin.call(placesApi.suggest, { query: { q: body.locality, country: body.country } });
  });
});

test('any map link gives a point on Earth, or none', () =>
  forAll(1000, awkwardText(2000), async (link) => {
    expect(point.nullable().safeParse(readPoint(link)).success).toBe(true);
  }));

test('an order is found by any name that it was saved with', () =>
  forAll(40, awkwardText(90), async (typed) => {
    const order = await createOrder(admin, { sender: { name: `Ana ${typed}` } });
    const { items } = await admin.call(ordersApi.list, { query: { q: order.sender.name } });
    expect(items.map(({ id }) => id)).toContain(order.id);
    await admin.call(ordersApi.list, { query: { q: typed } });
    await admin.call(orderEntryApi.customers, { query: { q: typed } });
  }));

describe('a file of orders', () => {
  const parties = ['Maria Pop', '0740000101', 'Siret', 'Ion Pop', '07400123401', '14 Oak Road'];
  const row = [...parties, 'LU1 2BQ', '5', '150', 'RON', '2', '01.02.2027', 'GB', 'Haine'];
  const table = [
    [...HEADERS, 'Colete', 'Data ridicării', 'Țară destinatar', 'Conținut'],
    ...Array(10).fill(row),
  ];

  async function isImportedOrRefused(file) {
    const { data, error } = await (await admin.send(importsApi.run, { file })).json();
    if (error) expect(error.code).toMatch(/FILE|COLUMN/);
    else importsApi.run.response.parse(data);
  }

  test('may hold anything in its cells', () =>
    forAll(30, spoiled(table), (rows) => isImportedOrRefused(csvOf(rows))));

  test('may be damaged anywhere', async () => {
    for (const file of [csvOf(table), await workbookOf({ Orders: table })]) {
      const whole = new Uint8Array(await file.arrayBuffer());
      await forAll(30, damaged(whole), (bytes) => isImportedOrRefused(new Blob([bytes])));
    }
  });
});

describe.each([
  ['Code-Point Open', ',', ['LU1 2BQ,10,509200,221300,E92,,E18,,E06,E05']],
  ['ONSPD', ',', ['pcds,lat,long', 'LU1 2BQ,51.88,-0.41']],
  ['GeoNames postcodes', '\t', ['RO,725500,Siret,Suceava,34,,,,,47.95,26.06,4']],
  ['GeoNames towns', '\t', ['1,Siret,Siret,,47.95,26.06,P,PPL,RO,,34,,,,9000,,330,EET,2020']],
])('a file of %s', (_, separator, lines) => {
  const table = [...lines, ...lines, ...lines].map((line) => line.split(','));
  const bytesOf = (rows) => Buffer.from(rows.map((row) => row.join(separator)).join('\n'));
  const named = (name, contents) => fc.tuple(fc.constant(name), contents);
  const files = fc.oneof(
    named('places.csv', spoiled(table).map(bytesOf)),
    named('places.csv', damaged(bytesOf(table))),
    named('places.csv.gz', damaged(gzipSync(bytesOf(table)))),
    named('places.zip', damaged(zipSync({ 'places.csv': bytesOf(table) }))),
  );

  test('gives only places that can be stored, or says what is wrong', () =>
    forAll(80, files, async ([name, bytes]) => {
      const path = join(server.config.env.DATA_DIR, name);
      await writeFile(path, bytes);
      const rows = [];
      try {
        for await (const batch of readPlaces(path)) rows.push(...batch);
      } catch (error) {
        expect(error.message).toMatch(/^Cannot import places/);
        expect(error.cause?.name).not.toBe('TypeError');
      }
      for (const place of rows.flatMap(Object.values).filter(Boolean)) {
        point.parse(place);
        expect(place.code ?? place.name).toMatch(/^[^\0]+$/);
        expect(place.population ?? 0).toBe((place.population ?? 0) >>> 0);
      }
    }));
});
