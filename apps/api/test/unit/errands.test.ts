import { workOf } from '@drumbun/api/domain/routes/errands.calculator';

const DEPOT = { lat: 47, lon: 26 };
const DOOR = { lat: 48, lon: 26, timeZone: 'Europe/Bucharest' };
const anHourApart = () => Float64Array.of(0, 60, 60, 0);

const workFor = (...stops) =>
  workOf(
    {
      ...{ from: DEPOT, end: null, crew: null, doorHours: null, serviceMinutes: 5 },
      stops: stops.map((stop) => ({ orderId: 'a', partnerId: null, side: null, ...stop })),
    },
    { size: 2, km: anHourApart(), minutes: anHourApart() },
  );

test('the optimiser pays for a depot visit on the way out, and for a door at the door', () => {
  const { problem, van } = workFor(
    { ...DEPOT, kind: 'load' },
    { ...DOOR, kind: 'delivery', side: 'recipient' },
  );

  expect(problem.stops.map(({ service }) => service)).toEqual([0, 5]);
  expect([...problem.durations]).toEqual([0, 65, 60, 0]);
  expect(van.startAt).toBe(0);
});

test('a van that sets off empty reaches its first door with no service time', () => {
  const { problem, van } = workFor(
    { ...DOOR, kind: 'pickup', side: 'sender' },
    { ...DEPOT, kind: 'unload' },
  );

  expect(van.startAt + problem.durations[1]).toBe(60);
});
