import { sharesOf } from '@drumbun/api/domain/day-plans/sharing.policy';
import { range } from 'es-toolkit';
import fc from 'fast-check';

test('every order gets one van and no van over 125, whatever the optimiser placed', () => {
  const UNPLACED = 4;
  const vanOfEachOrder = fc.array(fc.constantFrom(0, 0, 0, 1, 3, UNPLACED), {
    maxLength: 500,
    size: 'max',
  });

  const holds = (vanOf) => {
    const stops = vanOf.map((_, orderId) => ({ orderId, kind: 'pickup', weightKg: 10 }));
    const solved = range(UNPLACED).map((van) => ({
      van: { capacityKg: 1000 },
      visits: stops.filter(({ orderId }) => vanOf[orderId] === van),
    }));

    const shares = sharesOf(stops, solved).map(({ orderIds }) => orderIds);

    expect(shares.flat().sort((a, b) => a - b)).toEqual(range(vanOf.length));
    expect(shares.filter(({ length }) => length === 0 || length > 125)).toEqual([]);
  };
  fc.assert(fc.property(vanOfEachOrder, holds), { seed: 3, numRuns: 40 });
});
