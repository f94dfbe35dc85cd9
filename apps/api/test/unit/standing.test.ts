import fc from 'fast-check';
import { standingOf } from '../../src/domain/accounts/standing.calculator.ts';

const dayOf = (days) => new Date(Date.UTC(2027, 0, 1 + days));
const account = {
  signedUpAt: dayOf(0).toISOString(),
  plansSince: dayOf(-100).toISOString(),
  trialDays: 14,
  purchases: [],
};
const bought = (day, months, maxDrivers = 5) => ({
  planName: `For ${maxDrivers}`,
  maxDrivers,
  months,
  paidAt: dayOf(day).toISOString(),
});

test('months paid during the trial start when it ends', () => {
  expect(standingOf({ ...account, purchases: [bought(2, 1)] }, dayOf(3))).toMatchObject({
    state: 'paid',
    until: '2027-02-15T00:00:00.000Z',
  });
});

test('a payment never shortens a subscription, lapses it or lowers its limit', () => {
  const purchase = fc.tuple(
    fc.nat(400),
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 1, max: 50 }),
  );
  fc.assert(
    fc.property(fc.array(purchase), purchase, (earlier, [, months, maxDrivers]) => {
      const purchases = earlier.map((each) => bought(...each));
      const before = standingOf({ ...account, purchases }, dayOf(401));
      const after = standingOf(
        { ...account, purchases: [...purchases, bought(401, months, maxDrivers)] },
        dayOf(401),
      );

      expect(after.state).toBe('paid');
      expect(after.until > before.until).toBe(true);
      expect(after.maxDrivers).toBe(Math.max(maxDrivers, before.maxDrivers ?? 0));
    }),
    { seed: 2027 },
  );
});
