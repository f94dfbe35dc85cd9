import fc from 'fast-check';
import { dayIn, plusDays, spanOf } from '../src/rules/calendar.ts';
import { pctOn } from '../src/rules/commission.ts';
import { fromMinor, toMinor } from '../src/rules/money.ts';
import { entryFor, needsConfirmation, owedBy } from '../src/rules/owed.ts';
import { priceFor } from '../src/rules/tariff.ts';

fc.configureGlobal({ seed: 5 });

const amount = fc.integer({ min: 0, max: 50_000 }).map(fromMinor);
const side = fc.constantFrom('sender', 'recipient');
const open = { currency: 'GBP', paymentMethod: 'cash', status: 'new', returning: false };
const order = fc
  .record({ price: amount, codAmount: amount, payer: side })
  .map((charges) => ({ ...open, ...charges }));
const offer = fc.record({
  amount,
  currency: fc.constantFrom('GBP', 'GBP', 'RON'),
  method: fc.constantFrom('cash', 'transfer', 'free'),
  covers: fc.option(amount, { nil: undefined }),
});
const cash = (amount, more) => ({ amount, currency: 'GBP', method: 'cash', ...more });

test('every ban of a payment is carriage or cash on delivery, and no sender is credited too much', () => {
  fc.assert(
    fc.property(order, fc.array(fc.tuple(side, offer)), (order, offers) => {
      const entries = [];
      for (const [side, offer] of offers) {
        const entry = entryFor(order, entries, side, offer);
        entries.push(entry);
        expect(toMinor(entry.carriage) + toMinor(entry.cod)).toBe(
          offer.method === 'free' ? 0 : toMinor(offer.amount),
        );
        expect(Math.min(entry.carriage, entry.cod)).toBeGreaterThanOrEqual(0);
      }
      const credited = entries
        .filter(({ credit }) => credit.currency === 'GBP')
        .reduce((total, { credit }) => total + toMinor(credit.cod), 0);
      expect(credited).toBeLessThanOrEqual(toMinor(order.codAmount));
    }),
  );
});

test('a payment in another currency takes nothing off the debt, unless it says what it covers', () => {
  const order = { ...open, price: 0, codAmount: 60, payer: 'sender' };
  const owedAfter = (offer) =>
    owedBy(order, [entryFor(order, [], 'recipient', offer)], 'recipient');

  expect(owedAfter(cash(50, { currency: 'RON' }))).toBe(60);
  expect(owedAfter(cash(50, { currency: 'RON', covers: 9 }))).toBe(51);
});

test('part payments that add up to the debt clear it unquestioned, and one ban more is questioned', () => {
  fc.assert(
    fc.property(order, side, fc.nat(100), (order, side, percent) => {
      const owed = toMinor(owedBy(order, [], side));
      const first = Math.floor((owed * percent) / 100);
      const entries = [];
      for (const part of [first, owed - first].map(fromMinor)) {
        expect(needsConfirmation(order, entries, side, cash(part))).toBe(false);
        entries.push(entryFor(order, entries, side, cash(part)));
      }
      expect(owedBy(order, entries, side)).toBe(0);
      expect(needsConfirmation(order, entries, side, cash(0.01))).toBe(true);
    }),
  );
});

test('the sender owes sender-paid carriage, and the recipient the rest', () => {
  const debts = (changes) =>
    ['sender', 'recipient'].map((side) =>
      owedBy({ ...open, price: 40, codAmount: 60, payer: 'sender', ...changes }, [], side),
    );
  expect(debts()).toEqual([40, 60]);
  expect(debts({ payer: 'recipient' })).toEqual([0, 100]);
  expect(debts({ paymentMethod: 'free' })).toEqual([0, 60]);
  expect(debts({ returning: true })).toEqual([40, 0]);
  expect(debts({ status: 'cancelled' })).toEqual([0, 0]);
});

test('a tariff charges by weight, but never under its minimum', () => {
  const rate = { perKg: 1.75, minimum: 15 };
  expect([2, 30, 10.1 + 0.2].map((kg) => priceFor(rate, kg))).toEqual([15, 52.5, 18.03]);
});

test("a driver's own rate outranks the company's until it is lifted", () => {
  const rates = [
    { driverId: 'vasile', pct: null, since: '2024-03-01' },
    { driverId: 'vasile', pct: 0, since: '2024-02-01' },
    { driverId: null, pct: 10, since: '2024-01-01' },
  ];
  const days = ['2023-12-31', '2024-01-01', '2024-02-29', '2024-03-01'];
  expect(days.map((day) => pctOn(rates, 'vasile', day))).toEqual([0, 10, 0, 10]);
});

test("a day's span holds exactly the moments that fall on it", () => {
  const zone = fc.constantFrom('Europe/Bucharest', 'Europe/London', 'Europe/Berlin');
  const nearClockChange = fc
    .tuple(fc.constantFrom('2024-03-31', '2024-10-27'), fc.integer({ min: -2, max: 2 }))
    .map(([day, shift]) => plusDays(day, shift));
  fc.assert(
    fc.property(zone, nearClockChange, (zone, day) => {
      const { start, end } = spanOf(zone, { from: day, to: day });
      const edges = [start, end].flatMap((edge) => [Date.parse(edge) - 1, Date.parse(edge)]);
      expect(edges.map((edge) => dayIn(zone, new Date(edge)))).toEqual(
        [-1, 0, 0, 1].map((shift) => plusDays(day, shift)),
      );
    }),
  );
});
