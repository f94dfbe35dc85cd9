import { fold } from '@drumbun/shared/rules/text';
import fc from 'fast-check';
import { readAddress } from '../../src/domain/places/address-reader.ts';
import { matchTown } from '../../src/domain/places/locality.policy.ts';
import { pinKeyOf } from '../../src/domain/places/pin.policy.ts';
import { bundledPlaces, townNearest } from '../../src/modules/places/services/bundled-places.ts';

const match = (address) =>
  matchTown(readAddress(address), bundledPlaces(address.country).gazetteer);
const inRomania = (address, more = {}) => match({ country: 'RO', address, ...more });

test.each([
  ['Vicovu de Sus', 'Vicovu de Sus', 'Suceava'],
  ['Str. Principala nr 12, VICOVU DE SUS, Romania', 'Vicovu de Sus', 'Suceava'],
  ['str. Mihai Eminescu 12 bl. A sc. B ap. 4 Radauti', 'Rădăuți', 'Suceava'],
  ['Calea București 5, Braşov', 'Brașov', 'Brașov'],
  ['Mihai Eminescu 12, Botoșani', 'Botoșani', 'Botoșani'],
  ['Bd. 1 Decembrie 1918 nr. 3, Tg. Mures', 'Târgu-Mureș', 'Mureș'],
  ['Str. 1 Mai, Suceava', 'Suceava', 'Suceava'],
  ['Str. 23 August, Constanța', 'Constanța', 'Constanța'],
  ['Str. Zorilor 4, parter, Suceava', 'Suceava', 'Suceava'],
  ['Tirgu Neamt', 'Târgu Neamț', 'Neamț'],
  ['Aleea Teilor 2, sector 3', 'București', 'București'],
  ['Bucharest', 'București', 'București'],
  ['Cluj', 'Cluj-Napoca', 'Cluj'],
  ['Suceava, Bosanci', 'Bosanci', 'Suceava'],
  ['jud. SV com. Bosanci nr. 120', 'Bosanci', 'Suceava'],
  ['Bosanci nr. 120, jud. Suceava', 'Bosanci', 'Suceava'],
  ['sat Nicăieri, com. Bosanci, jud. Suceava', 'Bosanci', 'Suceava'],
  ['Satu Mare', 'Satu Mare', 'Satu Mare'],
  ['Satu Mare (Țibeni), jud. SV', 'Satu Mare', 'Suceava'],
  ['Satu Mare SV', 'Satu Mare', 'Suceava'],
  ['sat Satu Mare, 727480', 'Satu Mare', 'Suceava'],
])('"%s" is in %s, %s', (address, name, county) => {
  expect(inRomania(address).town).toMatchObject({ name, county });
});

test.each([
  ['GB', '14 Oak Rd Luton', 'Luton'],
  ['GB', 'Flat 2, 14 London Road, Luton, Bedfordshire, UK', 'Luton'],
  ['GB', '3 High St St Albans', 'St Albans'],
  ['GB', '9 Mill Lane, Bury St Edmunds', 'Bury St Edmunds'],
  ['GB', 'Londra, Anglia', 'London'],
  ['DE', 'Berliner Straße 5, 80331 München', 'Munich'],
  ['DE', 'Berliner Str. 5 Köln', 'Köln'],
  ['IT', 'Via Roma 10, Torino', 'Turin'],
  ['AT', 'Viena', 'Vienna'],
])('in %s, "%s" is in %s', (country, address, name) => {
  expect(match({ country, address }).town?.name).toBe(name);
});

test.each([
  ['RO', 'Calea București 5'],
  ['RO', 'Str. Suceava nr. 4'],
  ['RO', 'Mihai Eminescu 12'],
  ['RO', 'jud. Suceava'],
  ['RO', 'Nicăieri, Suceava'],
  ['RO', 'sat Bosanci de Sus'],
  ['RO', 'Bosanci, jud. Timiș'],
  ['GB', '14 London Road'],
  ['GB', 'Oxford Street'],
])('in %s, "%s" is not guessed at', (country, address) => {
  expect(match({ country, address }).town).toBeUndefined();
});

test('same-named villages are offered, and a county chooses among them', () => {
  const { town, candidates } = inRomania('nr. 4', { locality: 'Dumbrăveni' });

  expect(town).toBeUndefined();
  expect(candidates.map(({ county }) => county)).toEqual(
    expect.arrayContaining(['Suceava', 'Sibiu', 'Vrancea']),
  );
  expect(inRomania('nr. 4', { locality: 'Dumbrăveni', county: 'jud. VN' }).town.county).toBe(
    'Vrancea',
  );
});

test.each([
  ['GB', '14 Oak Rd Luton lu12bq', 'LU12BQ'],
  [null, 'SW1A 1AA', 'SW1A1AA'],
  ['GB', '5 Mare Street, London E8', 'E8'],
  ['GB', '5 Mare Street, Flat B2', null],
  ['NL', 'Damrak 1, 1012 LG Amsterdam', '1012'],
  ['RO', 'Str. Principală nr 1203 Bosanci', null],
])('in %s, the postcode of "%s" is %s', (country, address, postcode) => {
  expect(readAddress({ country, address }).postcode).toBe(postcode);
});

test('any Romanian locality is found or offered by name and county, however it is spelled', () => {
  const { towns } = bundledPlaces('RO').gazetteer;
  const spelling = fc.constantFrom(
    fold,
    (text) => text.toUpperCase(),
    (text) => text.replaceAll('ș', 'ş'),
  );
  fc.assert(
    fc.property(fc.nat(towns.length - 1), spelling, (index, spell) => {
      const { name, county } = towns[index];
      const { candidates } = inRomania('Str. Iași 1', {
        locality: spell(name),
        county: spell(county),
      });
      expect(candidates).toContain(towns[index]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('whatever is typed, a chosen town is one of the candidates', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('sat', 'jud', 'com', ',', '12', 'rd', 'Iași', 'Poiana', 'constructor'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const { town, candidates } = inRomania(words.join(' '));
      expect([undefined, ...candidates]).toContain(town);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a point takes the name of the city that it lies in, not of its borough', () => {
  expect(townNearest({ lat: 51.501, lon: -0.142 })).toMatchObject({
    name: 'London',
    timeZone: 'Europe/London',
  });
  expect(townNearest({ lat: 51.34, lon: 12.37 }).name).toBe('Leipzig');
  expect(townNearest({ lat: 47.58, lon: 26.32 })).toMatchObject({ name: 'Bosanci', country: 'RO' });
});

test('without a house number, a pin is one customer’s', () => {
  const doorOf = (address, phone) =>
    pinKeyOf({ country: 'RO', locality: 'Bosanci', address, phone }).door;

  expect(doorOf('Str. Principală', '+40740000001')).not.toBe(
    doorOf('Str. Principală', '+40740000002'),
  );
  expect(doorOf('Principală 4', '+40740000001')).toBe(doorOf('Principală 4', '+40740000002'));
});

test('a door has one key however it is written, and its neighbour another', () => {
  const keyOf = (address, county) =>
    pinKeyOf({ country: 'RO', locality: 'Bosanci', address, county });

  expect(keyOf('Strada Școlii, nr. 4', 'Suceava')).toEqual(keyOf('scolii 4', 'SV'));
  expect(keyOf('Școlii 4').door).not.toBe(keyOf('Școlii 14').door);
});
