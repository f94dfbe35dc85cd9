import { toLoad, toUnload } from '../src/rules/cargo.ts';

/** Each order is named by who holds it; each stop is `order kind [state]`. */
const routeOf = (holders, stops) => ({
  id: 'van',
  orders: Object.entries(holders).map(([id, holder]) => ({ id, holder: { id: holder } })),
  stops: stops.map((words, index) => {
    const [orderId, kind, state = 'pending'] = words.split(' ');
    return { orderId, kind, state, seq: index + 1, partnerId: null, depotId: null };
  }),
});
const named = (lines) => lines.map(({ order, optional }) => order.id + (optional ? '?' : ''));

test('loading puts what stays on board deepest, and does not miss what comes on later', () => {
  const route = routeOf(
    { delivered: null, refused: 'van', stored: 'depot', uncollected: null, relayed: 'partner' },
    [
      'delivered delivery done',
      'refused delivery failed',
      'stored load',
      'uncollected pickup',
      'stored delivery',
      'relayed delivery',
      'uncollected delivery',
    ],
  );
  expect(named(toLoad(route))).toEqual(['refused', 'uncollected?', 'relayed?', 'stored']);
});

test('when every parcel is still to be picked up, loading expects them all', () => {
  const route = routeOf({ first: null }, ['first pickup', 'first delivery']);
  expect(named(toLoad(route))).toEqual(['first']);
});

test('unloading takes failed parcels too, but none that is still to be delivered', () => {
  const route = routeOf({ refused: 'van', collected: 'van', onward: 'van' }, [
    'refused delivery failed',
    'collected unload',
    'onward delivery',
  ]);
  expect(named(toUnload(route).parcels)).toEqual(['refused?', 'collected']);
});
