import fc from 'fast-check';
import { orderEvent } from '../src/contracts/order-events.ts';
import { orderStateOf, type StateEvent } from '../src/rules/order-state.ts';

const RUNS = { seed: 2, numRuns: 500 };

/** Events a minute apart; "assigned:B" happens on route B. */
const story = (...steps: string[]) =>
  steps.map((step, minute) => {
    const [type, routeId = 'A'] = step.split(':');
    return {
      id: `e${minute}`,
      type,
      routeId,
      at: new Date(minute * 60_000).toISOString(),
      data: {},
    } as StateEvent;
  });
const after = (...steps: string[]) => orderStateOf(story(...steps));

const types = orderEvent.shape.type.options;
const stepsWithout = (...left: string[]) =>
  fc.array(
    fc.constantFrom(
      ...types.filter((type) => !left.includes(type)).flatMap((type) => [type, `${type}:B`]),
    ),
    { maxLength: 12 },
  );

test.each([
  ['', 'new', 'pickup', 'sender'],
  ['assigned released', 'new', 'pickup', 'sender'],
  ['assigned assigned:B released', 'assigned', 'pickup', 'sender'],
  ['assigned pickup_failed assigned:B released:B', 'failed', 'pickup', 'sender'],
  ['pickup_failed assigned', 'failed', 'pickup', 'sender'],
  ['picked_up:B pickup_failed', 'picked_up', 'in_transit', 'van'],
  ['picked_up moved_on out_for_delivery', 'in_transit', 'delivery', 'van'],
  ['picked_up out_for_delivery released', 'picked_up', 'in_transit', 'van'],
  ['picked_up delivery_failed', 'failed', 'delivery', 'van'],
  ['picked_up delivery_failed at_depot', 'at_depot', 'in_transit', 'depot'],
  ['picked_up cancelled', 'cancelled', 'cancelled', 'van'],
  ['picked_up cancelled return_requested returned', 'returned', 'return', 'sender'],
  [
    'delivery_failed delivered return_requested assigned:B released:B',
    'new',
    'return',
    'recipient',
  ],
  ['delivered return_requested cancelled', 'delivered', 'delivery', 'recipient'],
  ['delivered return_requested cancelled picked_up:B', 'picked_up', 'return', 'van'],
])('after "%s" an order is %s, under %s, with the %s', (steps, status, tab, kind) => {
  expect(after(...steps.split(' '))).toMatchObject({ status, tab, holder: { kind } });
});

test('the order in which events arrive changes nothing', () => {
  const arrivals = stepsWithout().chain((steps) =>
    fc.tuple(fc.constant(steps), fc.shuffledSubarray(story(...steps), { minLength: steps.length })),
  );
  fc.assert(
    fc.property(arrivals, ([steps, shuffled]) =>
      expect(orderStateOf(shuffled)).toEqual(after(...steps)),
    ),
    RUNS,
  );
});

test('a delivery outranks all but a return', () => {
  const others = stepsWithout('return_requested', 'returned');
  fc.assert(
    fc.property(others, others, (before, later) =>
      expect(after(...before, 'delivered', ...later)).toMatchObject({
        status: 'delivered',
        tab: 'delivery',
        holder: { kind: 'recipient' },
      }),
    ),
    RUNS,
  );
});

test('a struck-out event is as if it never happened', () => {
  fc.assert(
    fc.property(stepsWithout(), fc.nat(11), (steps, index) => {
      const events = story(...steps);
      const correction = { ...story('corrected')[0], id: 'c', data: { voids: [`e${index}`] } };
      expect(orderStateOf([...events, correction])).toEqual(
        orderStateOf(events.toSpliced(index, 1)),
      );
    }),
    RUNS,
  );
});

test('an order has an end time exactly when it is over, and its tab fits its status', () => {
  const TABS = { delivered: 'delivery', returned: 'return', cancelled: 'cancelled' };
  fc.assert(
    fc.property(stepsWithout(), (steps) => {
      const { status, tab, endedAt } = after(...steps);
      expect(endedAt !== null).toBe(status in TABS);
      expect(endedAt ? [TABS[status]] : ['pickup', 'in_transit', 'delivery', 'return']).toContain(
        tab,
      );
    }),
    RUNS,
  );
});
