import fc from 'fast-check';
import { distanceKm, readPoint } from '../src/rules/geo.ts';

const suceava = { lat: 47.6514, lon: 26.2556 };

test('Bucharest is 2,090 km from London as the crow flies', () => {
  expect(distanceKm({ lat: 44.43, lon: 26.1 }, { lat: 51.51, lon: -0.13 })).toBeCloseTo(2090, -1);
});

test.each([
  '47.6514, 26.2556',
  ' (47.6514 26.2556) ',
  '47,6514; 26,2556',
  '47,6514, 26,2556',
  'geo:47.6514,26.2556?z=17',
  'https://maps.google.com/maps?q=47.6514%2C26.2556&z=17',
  'https://www.google.com/maps/place/Suceava/@47.1,26.1,13z/data=!3m1!3d47.6514!4d26.2556',
  'https://www.google.com/maps/@47.6514,26.2556,15z',
  'https://waze.com/ul?ll=47.6514,26.2556&navigate=yes',
  'https://www.openstreetmap.org/?mlat=47.6514&mlon=26.2556#map=9/47.1/26.1',
])('%s is read as a point', (typed) => {
  expect(readPoint(typed)).toEqual(suceava);
});

test('degrees, minutes and seconds are read, west as negative', () => {
  expect(readPoint(`51°30'00.0"N 0°07'30.0"W`)).toEqual({ lat: 51.5, lon: -0.125 });
});

test.each(['', '12, 14', 'Str. Mare 12', '147.6, 26.2', 'https://maps.app.goo.gl/x1Y2'])(
  '"%s" holds no point',
  (typed) => {
    expect(readPoint(typed)).toBeNull();
  },
);

test('any written point is read back', () => {
  const degrees = (max: number) =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(readPoint(`${lat.toFixed(5)},${lon.toFixed(5)}`)).toEqual({ lat, lon });
    }),
    { seed: 1 },
  );
});
