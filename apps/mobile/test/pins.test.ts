import fc from 'fast-check';
import { boundsOf, gather, rangeLabel, type Pin } from '../src/components/map/pins';

const settings = { seed: 7, numRuns: 100 };
const anyPins = fc
  .array(
    fc.record({
      lat: fc.integer({ min: 4700, max: 4720 }).map((value) => value / 100),
      lon: fc.integer({ min: 2600, max: 2620 }).map((value) => value / 100),
      shape: fc.constantFrom('ring', 'disc', 'van'),
      color: fc.constantFrom('teal', 'indigo'),
    }),
    { minLength: 1, maxLength: 60 },
  )
  .map((pins) => pins.map((pin, index): Pin => ({ ...pin, id: String(index), title: '' })));

test('at any zoom each pin is drawn once, and vans and other routes keep their own', () => {
  fc.assert(
    fc.property(anyPins, fc.integer({ min: 3, max: 18 }), (pins, zoom) => {
      const groups = gather(pins, zoom);
      expect(groups.flat().sort((a, b) => +a.id - +b.id)).toEqual(pins);
      for (const group of groups.filter(({ length }) => length > 1)) {
        expect(new Set(group.map(({ color }) => color)).size).toBe(1);
        expect(group.map(({ shape }) => shape)).not.toContain('van');
      }
    }),
    settings,
  );
});

test('stops at one place share a pin at street level, and neighbours only from afar', () => {
  const pinAt = (lon: number): Pin => ({
    id: '',
    title: '',
    lat: 47,
    lon,
    shape: 'disc',
    color: '',
  });
  const pins = [pinAt(26), pinAt(26), pinAt(26.3)];
  expect(gather(pins, 18).map((group) => group.length)).toEqual([2, 1]);
  expect(gather(pins, 4).map((group) => group.length)).toEqual([3]);
});

test('the bounds hold every pin and never shrink to a point', () => {
  fc.assert(
    fc.property(anyPins, (pins) => {
      const { southWest, northEast } = boundsOf(pins);
      for (const axis of ['lat', 'lon'] as const) {
        expect(northEast[axis]).toBeGreaterThan(southWest[axis]);
        expect(pins.filter((pin) => pin[axis] < southWest[axis])).toEqual([]);
        expect(pins.filter((pin) => pin[axis] > northEast[axis])).toEqual([]);
      }
    }),
    settings,
  );
});

test.each([
  [[4], '4'],
  [[6, 4, 5], '4–6'],
  [[4, 9, 12], '4 +2'],
])('stops %j are labelled %s', (numbers, label) => {
  expect(rangeLabel(numbers)).toBe(label);
});
