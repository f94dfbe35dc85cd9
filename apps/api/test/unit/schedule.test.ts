import { dutyAfter, RESTED } from '@drumbun/api/domain/routes/duty.calculator';
import { minutesOf, scheduleOf } from '@drumbun/api/domain/routes/schedule.calculator';
import { range } from 'es-toolkit';
import fc from 'fast-check';

const START = '2031-03-04T06:00:00.000Z';
const DOOR_HOURS = { from: '07:00', to: '22:00' };
const at = (minute) => new Date(Date.parse(START) + minute * 60_000).toISOString();
const drive = (minutes) => ({ kind: 'drive', minutes });
const ferry = (minutes) => ({ kind: 'ferry', minutes });

const visit = (segments, fields) => ({
  travel: { segments, estimated: false },
  side: 'recipient',
  timeZone: 'Europe/London',
  requested: null,
  loadsKg: 0,
  serviceMin: 5,
  ...fields,
});
const schedule = (visits, departure) =>
  scheduleOf(
    {
      at: START,
      crew: null,
      duty: RESTED,
      doorHours: null,
      loadKg: 0,
      ...departure,
    },
    visits,
  );

test.each([
  ['no pause at home', null, [drive(700)], 0, 0],
  ['none in four and a half hours', 1, [drive(270)], 0, 0],
  ['a break after them', 1, [drive(271)], 45, 0],
  ['a ferry as the break', 1, [drive(250), ferry(120), drive(250)], 0, 0],
  ['a rest after nine hours', 1, [drive(541)], 45, 660],
  ['a night crossing as the rest', 1, [drive(270), ferry(600), drive(540)], 45, 0],
  ['three days to England', 1, [drive(1500)], 135, 1320],
  ['one rest for a crew of two', 2, [drive(1500)], 0, 540],
])('legal pauses: %s', (_, crew, segments, breakMin, restMin) => {
  expect(schedule([visit(segments)], { crew })[0].leg).toMatchObject({ breakMin, restMin });
});

test('a wait that follows a rest does not bring on another', () => {
  const asked = { requested: { from: at(540 + 45 + 660 + 260 + 500), to: null } };

  const [first, second] = schedule([visit([drive(800)], asked), visit([drive(60)])], { crew: 1 });

  expect(first.leg).toMatchObject({ restMin: 660, waitMin: 500 });
  expect(second.leg).toMatchObject({ restMin: 0, breakMin: 0 });
});

test.each([
  [0, 660],
  [400, 260],
  [540, 0],
])('after a full day’s driving and %i minutes parked, %i of rest are left', (parked, restMin) => {
  const trace = range(0, 586 + parked, 5).map((minute) => {
    const driven = Math.min(minute, 270) + Math.min(Math.max(0, minute - 315), 270);
    return { lat: 47, lon: 26 - driven / 50, at: at(minute) };
  });

  const [{ leg }] = schedule([visit([drive(60)])], { crew: 1, duty: dutyAfter(trace, 1) });

  expect(leg).toMatchObject({ restMin, breakMin: 0 });
});

test.each([
  ['a door opens by its own clock', START, {}, '2031-03-04T07:00:00.000Z'],
  ['which is earlier in Romania', START, { timeZone: 'Europe/Bucharest' }, START],
  ['a depot is always open', START, { side: null }, START],
  ['a customer may ask for dawn', START, { requested: { from: at(10), to: at(40) } }, at(10)],
  ['the clocks go forward overnight', '2031-03-29T23:00:00.000Z', {}, '2031-03-30T06:00:00.000Z'],
  ['and back', '2031-10-25T23:00:00.000Z', {}, '2031-10-26T07:00:00.000Z'],
])('door hours: %s', (_, departure, fields, eta) => {
  expect(schedule([visit([], fields)], { at: departure, doorHours: DOOR_HOURS })[0].eta).toBe(eta);
});

test('every ETA is the sum of legs and service, within door hours and not before it was asked', () => {
  const anyVisit = fc
    .tuple(
      fc.array(fc.oneof(fc.nat(1500).map(drive), fc.nat(700).map(ferry)), { maxLength: 3 }),
      fc.record({
        timeZone: fc.constantFrom('Europe/London', 'Europe/Berlin', 'Europe/Bucharest'),
        requested: fc.nat(60_000).map((minute) => ({ from: at(minute), to: at(minute + 1440) })),
      }),
    )
    .map(([segments, fields]) => visit(segments, fields));

  const holds = (visits, crew) => {
    let elapsed = 0;
    schedule(visits, { crew, doorHours: DOOR_HOURS }).forEach(({ leg, eta, problems }, index) => {
      const { timeZone, requested } = visits[index];
      const clock = new Date(eta).toLocaleTimeString('en-GB', { timeZone });
      elapsed += minutesOf(leg);
      expect(eta).toBe(at(elapsed + 5 * index));
      expect(clock >= '07:00:00' && clock <= '22:00:00' && eta >= requested.from).toBe(true);
      expect(problems).toEqual(eta > requested.to ? ['late'] : []);
    });
  };
  fc.assert(fc.property(fc.array(anyVisit), fc.constantFrom(null, 1, 2), holds), { seed: 7 });
});
