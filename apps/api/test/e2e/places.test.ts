import { placesApi } from '@drumbun/shared/contracts/places';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { Client } from '../../../../dev/client.ts';
import { signUpCompany } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';
import { Database } from '../../src/common/database/database.ts';
import { PlacesService } from '../../src/modules/places/services/places.service.ts';

const server = serverForFile();
let company;
beforeAll(async () => (company = await signUpCompany(server)));

const locate = (body, person = company.dispatcher) => person.call(placesApi.locate, { body });
const suggest = (q, country?) => company.driver.call(placesApi.suggest, { query: { q, country } });

test('a UK postcode is placed in its district, and gives the country', async () => {
  const { place } = await locate({ postcode: 'sw1a1aa' });

  expect(place).toMatchObject({
    precision: 'district',
    town: 'London',
    country: 'GB',
    timeZone: 'Europe/London',
  });
  expect(distanceKm(place, { lat: 51.501, lon: -0.1416 })).toBeLessThan(1);
});

test('a district that is not bundled falls back to the town, and says so', async () => {
  const address = { postcode: 'S5 7AU', country: 'GB' };

  expect((await locate(address)).place).toBeNull();
  expect((await locate({ ...address, locality: 'Sheffield' })).place).toMatchObject({
    precision: 'locality',
    town: 'Sheffield',
  });
});

test('a town and a postcode that disagree are both offered', async () => {
  const { place, candidates } = await locate({
    locality: 'Hamburg',
    postcode: '80331',
    country: 'DE',
  });

  expect(place).toBeNull();
  expect(candidates.map(({ name }) => name)).toEqual(['Hamburg', 'Munich']);
});

test('localities are suggested by any of their names, with their county', async () => {
  expect((await suggest('vicovu', 'RO'))[0]).toMatchObject({
    name: 'Vicovu de Sus',
    county: 'Suceava',
  });
  expect((await suggest('Londr'))[0]).toMatchObject({ name: 'London', country: 'GB' });
  expect(await suggest('dumbraveni, sv', 'RO')).toMatchObject([{ county: 'Suceava' }]);
  expect(await suggest('a', 'ZZ')).toEqual([]);
});

test('each suggestion leads back to its own village, even beside a namesake in its county', async () => {
  const offered = await suggest('poiana', 'RO');

  expect(offered.some(({ name }) => name.startsWith('Poiana ('))).toBe(true);
  for (const { name, county, lat, lon } of offered) {
    expect((await locate({ locality: name, county, country: 'RO' })).place).toMatchObject({
      lat,
      lon,
    });
  }
});

test("a learned pin serves its own company's next visit, until it is forgotten", async () => {
  const stranger = await signUpCompany(server);
  const places = server.app.get(PlacesService);
  const asCompany = (work) => server.app.get(Database).transactionFor(company.id, work);
  const door = {
    address: 'Str. Școlii nr. 4',
    locality: 'Dumbrăveni',
    county: 'Suceava',
    country: 'RO',
  };
  const gate = { lat: 47.6612, lon: 26.4301 };

  await asCompany(() => places.learn(door, gate));

  const retyped = {
    address: 'scolii 4',
    locality: 'dumbraveni',
    postcode: '727225',
    country: 'RO',
  };
  expect((await locate(retyped)).place).toMatchObject({
    ...gate,
    precision: 'pin',
    town: 'Dumbrăveni',
  });
  expect((await locate({ ...door, county: 'Sibiu' })).place.precision).toBe('locality');
  expect((await locate(door, stranger.admin)).place.precision).toBe('locality');

  await asCompany(() => places.forget([door]));
  expect((await locate(door)).place.precision).toBe('locality');
});

test('the base map draws roads and towns for anyone, and may be cached', async () => {
  const tileAt = (z, x, y) =>
    new Client(server.url).send(placesApi.baseMap, { params: { z, x, y } });

  const tile = await tileAt(8, 146, 89);

  expect(tile.headers.get('content-type')).toContain('image/svg+xml');
  expect(tile.headers.get('cache-control')).toContain('public');
  expect(await tile.text()).toMatch(/<path d="M[^"]+" stroke=.*>Suceava</s);
  expect((await tileAt(2, 4, 0)).status).toBe(400);
});
