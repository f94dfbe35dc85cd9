import { distanceKm } from '@drumbun/shared/rules/geo';
import { sumBy, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { MainRoads } from '../src/main-roads/main-roads.ts';
import { overDistinctPoints } from '../src/matrix.ts';
import { neighbourhoodsOf } from '../src/streets/neighbourhoods.ts';

const roads = new MainRoads();
const at = (lat, lon) => ({ lat, lon });
const [bucharest, suceava, london] = [at(44.43, 26.1), at(47.65, 26.25), at(51.5, -0.13)];
const legBetween = (from, to) => roads.legs([from, to])[0];
const kindsOf = ({ segments }) => segments.map(({ kind }) => kind);
const passesThrough = ({ shape }, [south, west, north, east]) =>
  shape.some(([lat, lon]) => lat > south && lat < north && lon > west && lon < east);

const WEST_UKRAINE = [48.3, 22.5, 51, 26.5];
const SERBIA = [43, 19.3, 45.4, 20.8];
const SWITZERLAND = [46.5, 7, 47.4, 9.3];

const offset = fc.integer({ min: -700, max: 700 }).map((n) => n / 1000);
const point = fc
  .tuple(fc.constantFrom(suceava, london, at(48.1, 11.6)), offset, offset)
  .map(([{ lat, lon }, north, east]) => at(lat + north, lon + east));

test('Bucharest to London is 2,350–2,650 km, with a short Channel crossing', () => {
  const leg = legBetween(bucharest, london);

  expect(leg.km).toBeGreaterThan(2350);
  expect(leg.km).toBeLessThan(2650);
  expect(kindsOf(leg)).toEqual(['drive', 'ferry', 'drive']);
  expect(leg.segments[1].km).toBeLessThan(60);
  expect(leg.estimated).toBe(false);
});

test.each([
  ['Suceava to London stays out of Ukraine', suceava, london, WEST_UKRAINE],
  [
    'Chișinău to Warsaw stays out of Ukraine',
    at(47.01, 28.86),
    at(52.23, 21.01),
    [48.5, 23.5, 51, 30],
  ],
  ['Craiova to Rome stays out of Serbia', at(44.32, 23.8), at(41.9, 12.5), SERBIA],
  [
    'A village on the Danube is reached from its own bank',
    london,
    at(44.37, 22.59),
    [43.5, 21, 44.4, 22.4],
  ],
  ['Milan to Stuttgart stays out of Switzerland', at(45.46, 9.19), at(48.78, 9.18), SWITZERLAND],
])('%s', (_, from, to, country) => {
  const leg = legBetween(from, to);

  expect(leg.unreachable).toBe(false);
  expect(passesThrough(leg, country)).toBe(false);
});

test('a stop outside the EU is driven to', () => {
  const toChernivtsi = legBetween(suceava, at(48.29, 25.94));

  expect(toChernivtsi.km).toBeGreaterThan(75);
  expect(toChernivtsi.km).toBeLessThan(110);
});

test('Dublin is two ferries away, and the open sea cannot be reached', () => {
  const atlantic = at(45, -20);

  expect(
    kindsOf(legBetween(suceava, at(53.35, -6.26))).filter((kind) => kind === 'ferry'),
  ).toHaveLength(2);
  expect(legBetween(london, atlantic)).toMatchObject({ unreachable: true, km: 0, segments: [] });
  expect([...roads.matrix([london, atlantic]).minutes]).toEqual([0, Infinity, Infinity, 0]);
});

test('the Isle of Wight is reached by ferry', () => {
  expect(kindsOf(legBetween(london, at(50.7, -1.29)))).toEqual(['drive', 'ferry', 'drive']);
});

test('a leg within a town is an estimate, and one to the same door is nothing', () => {
  expect(legBetween(suceava, at(47.66, 26.27))).toMatchObject({
    estimated: true,
    km: expect.closeTo(2.8, 1),
  });
  expect(legBetween(suceava, suceava)).toMatchObject({
    km: 0,
    estimated: false,
    unreachable: false,
  });
});

test('Cardiff to Weston-super-Mare goes round the estuary', () => {
  expect(legBetween(at(51.48, -3.18), at(51.34, -2.96)).km).toBeGreaterThan(70);
});

test('the matrix, the legs and their shapes agree', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(point, { minLength: 2, maxLength: 6 }), async (some) => {
      const points = [...some, some[0]];
      const { size, km, minutes } = await overDistinctPoints(points, async (distinct) =>
        roads.matrix(distinct),
      );

      roads.legs(points).forEach((leg, from) => {
        const drawnKm = sumBy(windowed(leg.shape, 2), ([a, b]) => distanceKm(at(...a), at(...b)));
        expect(km[from * size + from + 1]).toBeCloseTo(leg.km, 3);
        expect(minutes[from * size + from + 1]).toBeCloseTo(leg.minutes, 3);
        expect(leg.km).toBeGreaterThanOrEqual(drawnKm);
        expect(leg.km).toBeLessThanOrEqual(drawnKm * 1.51);
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('streets are measured in neighbourhoods, none of which spans the continent', () => {
  const stops = fc.sample(point, { seed: 1, numRuns: 400, unbiased: true });

  const groups = neighbourhoodsOf(stops).map((neighbourhood) => neighbourhood.stops);

  expect(new Set(groups.flat())).toEqual(new Set(stops));
  for (const group of groups) {
    expect(group.length).toBeLessThanOrEqual(60);
    expect(Math.max(...group.map((stop) => distanceKm(stop, group[0])))).toBeLessThan(1000);
  }
});
