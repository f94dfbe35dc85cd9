import { requestedAt } from '../src/rules/stops.ts';

const requestedPickup = { from: '2027-02-01T08:00:00Z', to: null };
const requestedDelivery = { from: null, to: '2027-02-04T18:00:00Z' };

test.each([
  ['pickup', 'sender', requestedPickup],
  ['delivery', 'recipient', requestedDelivery],
  ['pickup', 'recipient', null],
  ['delivery', 'sender', null],
  ['unload', null, null],
])('requested times hold only on the way out: %s at %s', (kind, side, expected) => {
  expect(requestedAt({ kind, side }, { requestedPickup, requestedDelivery })).toBe(expected);
});
