import { heaviestLoad } from '../src/features/route-builder/model/heaviestLoad';
import { nearestDepot } from '../src/features/route-builder/model/nearestDepot';
import { stopsNeededBy } from '../src/features/route-builder/model/stopCount';

const luton = { id: 'luton', lat: 51.88, lon: -0.42 };
const suceava = { id: 'suceava', lat: 47.66, lon: 26.27 };

const heldBy = (kind, id = null) => ({
  holder: { kind, id },
  sender: { lat: 47.84, lon: 25.92 },
  recipient: { lat: 52.41, lon: -1.51 },
});

test('a trip starts from the depot nearest to where its parcels are now', () => {
  const startFor = (...orders) => nearestDepot([luton, suceava], orders);
  const unlocated = { ...heldBy('sender'), sender: { lat: null, lon: null } };

  expect(startFor(heldBy('sender'), unlocated)).toBe(suceava);
  expect(startFor(heldBy('depot', 'luton'))).toBe(luton);
  expect(startFor(heldBy('sender'), heldBy('depot', 'suceava'), heldBy('van'))).toBe(suceava);
  expect(nearestDepot([], [heldBy('sender')])).toBeUndefined();
});

test("an order needs two stops, unless it is already on the route's van", () => {
  const orders = [heldBy('sender'), heldBy('van', 'this route')];
  expect(stopsNeededBy(orders)).toBe(4);
  expect(stopsNeededBy(orders, 'this route')).toBe(3);
});

test('the loads out and back are weighed apart', () => {
  const zones = ['Europe/Bucharest', 'Europe/Bucharest', 'Europe/London'];
  const pickup = { kind: 'pickup', state: 'pending', partnerId: null };
  const route = {
    stops: zones.map((timeZone, orderId) => ({ ...pickup, timeZone, orderId })),
    orders: zones.map((_, id) => ({ id, parcels: [{ count: 1, weightKg: 400 }] })),
  };
  expect(heaviestLoad(route)).toBe(800);
});
