import { formatsFor } from '../src/rules/formats.ts';

test('a rate keeps both of its decimals', () => {
  expect([7.25, 10].map(formatsFor('en', 'UTC').rate)).toEqual(['7.25%', '10%']);
  expect(formatsFor('ro', 'UTC').rate(7.25)).toBe('7,25%');
});

test("a moment reads on the zone's own calendar", () => {
  const { fullDateTime } = formatsFor('en', 'Europe/Bucharest');
  expect(fullDateTime('2026-12-31T22:30:00Z')).toBe('1 Jan 2027, 00:30');
});
