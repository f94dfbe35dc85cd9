import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { placesApi } from '@drumbun/shared/contracts/places';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { strToU8, zipSync } from 'fflate';
import { pack } from 'tar-stream';
import { signUpCompany } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { importPlaces } from '../../src/admin/import-places.ts';
import { importRoads } from '../../src/admin/import-roads.ts';
import { RoadNetwork } from '../../src/common/road-network.ts';
import { oneWayRing } from '../support/street-extract.ts';

jest.mock('../../src/admin/say.ts');

const server = serverForFile();
let admin;
beforeAll(async () => {
  const { DATABASE_URL, DATA_DIR } = server.config.env;
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL, DATA_DIR });
  ({ admin } = await signUpCompany(server));
});

const run = (command, ...sources) => command.parseAsync(sources, { from: 'user' });
const locate = async (body) => (await admin.call(placesApi.locate, { body })).place;
async function file(name, content) {
  const path = join(server.config.env.DATA_DIR, name);
  await writeFile(path, content);
  return path;
}

const codePoint = (postcode, quality, east, north) =>
  `"${postcode}",${quality},${east},${north},"E1","","E2","","E3","E4"\r\n`;
const geoNamesPostal = (...cells) =>
  `RO\t${cells.slice(0, 3).join('\t')}\t34\t\t\t\t\t${cells.slice(3).join('\t')}\t4\n`;

test('Code-Point Open, zipped or in a tarball, places postcodes within 10 m', async () => {
  const zip = zipSync({
    'Doc/licence.txt': strToU8('Terms of use'),
    'Data/CSV/nr.csv': strToU8(
      codePoint('NR309ZZ', 10, 651410, 313177) + codePoint('NR309ZY', 90, 0, 0),
    ),
  });
  const tar = pack();
  tar.entry({ name: 'Data/CSV/lu.csv' }, codePoint('LU1 9ZZ', 10, 509000, 221000));
  tar.finalize();

  await run(
    importPlaces,
    await file('codepo_gb.zip', zip),
    await file('more.tar.gz', gzipSync(await buffer(tar))),
  );

  const place = await locate({ postcode: 'NR30 9ZZ' });
  expect(place.precision).toBe('postcode');
  expect(distanceKm(place, { lat: 52.65798, lon: 1.71605 })).toBeLessThan(0.01);
  expect(await locate({ address: '1 Oak Rd, lu19zz' })).toMatchObject({
    precision: 'postcode',
    town: 'Luton',
  });
  expect((await locate({ postcode: 'NR30 9ZY' })).precision).toBe('district');
  expect((await admin.call(placesApi.mapData)).places).toContainEqual(
    expect.objectContaining({ country: 'GB', postcodes: 2 }),
  );
});

test.each([
  [
    'as published',
    'BT1 9ZA',
    'pcds,doterm,lat,long\n"BT1 9ZA","",54.6,-5.93\nBT1 9ZX,,99.999999,0\n',
  ],
  [
    'as a spreadsheet saves it',
    'BT1 9ZB',
    '\ufeffPostcodes\r\n\r\nLONG;PCDS;LAT\r\n-5,93;bt1 9zb;54,6\r\n;;\r\n',
  ],
])('an ONS directory is read %s', async (_, postcode, content) => {
  await run(importPlaces, await file('onspd.csv', content));

  expect(await locate({ postcode })).toMatchObject({ lat: 54.6, lon: -5.93, town: 'Belfast' });
});

test('villages downloaded from GeoNames reach a running server, and double no bundled town', async () => {
  const village = { locality: 'Poiana Testului', county: 'SV', country: 'RO' };
  const postal =
    geoNamesPostal('727999', 'Poiana Testului (Arbore)', 'Suceava', 47.7, 25.9) +
    geoNamesPostal('725400', 'Rădăuţi', 'Suceava', 47.84, 25.92);
  const dump =
    '1\tCătunu Nou\t\t\t47.6\t26.1\tP\tPPL\tRO\t\t34\t\t\t\t0\t\t300\tEurope/Bucharest\t2020-01-01\n';
  const host = createServer((_, response) => response.end(gzipSync(postal))).listen(0, '127.0.0.1');
  await once(host, 'listening');
  expect(await locate(village)).toBeNull();

  await run(
    importPlaces,
    `http://127.0.0.1:${host.address().port}/RO.txt.gz`,
    await file('RO.txt', dump),
  ).finally(() => host.close());

  expect(await locate(village)).toMatchObject({
    lat: 47.7,
    lon: 25.9,
    timeZone: 'Europe/Bucharest',
  });
  expect(await locate({ ...village, locality: 'catunu nou' })).toMatchObject({
    lat: 47.6,
    county: 'Suceava',
  });
  expect(await admin.call(placesApi.suggest, { query: { q: 'radauti sv' } })).toHaveLength(1);
});

test.each([
  [
    'cut-off.csv',
    `${codePoint('LU1 8ZY', 10, 509000, 221000)}"LU1 8ZX",10,5090`,
    'cut-off.csv: line 2',
  ],
  [
    'first.csv',
    codePoint('LU1 8ZY', 10, 'n/a', 1) + codePoint('LU1 8ZX', 10, 1, 1),
    'first.csv: line 1',
  ],
  ['page.csv', '<html>Not found</html>', 'page.csv: it holds no places'],
  ['broken.csv.gz', gzipSync('a,b,c').subarray(0, 15), 'broken.csv.gz: unexpected end of file'],
])('a bad %s is named, and nothing of the import is kept', async (name, content, message) => {
  const good = await file('good.csv', codePoint('LU1 8ZZ', 10, 509000, 221000));

  await expect(run(importPlaces, good, await file(name, content))).rejects.toThrow(message);

  expect((await locate({ postcode: 'LU1 8ZZ' })).precision).toBe('district');
});

test('imported streets are followed one way, and outlive a failed import', async () => {
  const roads = server.app.get(RoadNetwork);
  const onRing = (turn) => ({
    lat: 47.65 + Math.sin(turn * 2 * Math.PI) / 100,
    lon: 26.25 + Math.cos(turn * 2 * Math.PI) / 67,
  });
  const ring = oneWayRing(Array.from({ length: 60 }, (_, index) => onRing(index / 60)));
  const stops = [onRing(0.01), onRing(0.26), onRing(0.01), { lat: 47.16, lon: 27.59 }];
  expect((await roads.legs(stops))[0].estimated).toBe(true);

  await run(importRoads, await file('ring.osm.pbf', ring));
  await expect(
    run(importRoads, await file('cut-off.osm.pbf', ring.subarray(0, 200))),
  ).rejects.toThrow('could not be built');

  const [along, back, toIasi] = await roads.legs(stops);
  const { km } = await roads.matrix(stops);
  expect(along).toMatchObject({ estimated: false, km: expect.closeTo(1.75, 1) });
  expect(back.km).toBeCloseTo(3 * along.km, 1);
  expect(toIasi.km).toBeGreaterThan(120);
  expect([km[1], km[4], km[3]]).toEqual(
    [along, back, toIasi].map((leg) => expect.closeTo(leg.km, 1)),
  );
  expect((await admin.call(placesApi.mapData)).streets.files).toEqual(['ring.osm.pbf']);
});
